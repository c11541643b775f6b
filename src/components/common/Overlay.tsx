import { useEffect, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { floatingShadow, radius, space, useTheme } from '../../theme';

interface Props {
  label: string;
  placement: 'bottom' | 'center';
  onClose: () => void;
  children: ReactNode;
  /** Drawn over the whole window, above the panel. */
  above?: ReactNode;
}

/** A panel over a scrim. The system's modal takes focus and gives it back; Reanimated honours reduced motion. */
export function Overlay({ label, placement, onClose, children, above }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const drop = useSharedValue<number>(space.xxl);
  const rise = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useEffect(() => drop.set(withTiming(0, { duration: 180 })), [drop]);

  const atBottom = placement === 'bottom';
  const shape = atBottom ? [styles.sheet, { paddingBottom: insets.bottom }] : styles.dialog;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.stage,
          { paddingTop: insets.top + space.xl, justifyContent: atBottom ? 'flex-end' : 'center' },
        ]}
      >
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, shape, { backgroundColor: colors.surface }, rise]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
      {above}
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center' },
  panel: { flexShrink: 1, boxShadow: floatingShadow },
  sheet: { width: '100%', maxWidth: 480, borderTopLeftRadius: radius, borderTopRightRadius: radius },
  dialog: { width: '88%', maxWidth: 360, borderRadius: radius },
});
