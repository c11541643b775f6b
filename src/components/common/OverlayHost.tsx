import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, Modal, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { floatingShadow, radius, space, useTheme } from '../../theme';
import type { Layer } from './Overlay';

interface Props {
  layers: Layer[];
  /** The one that shows. Those beneath it stay mounted, and keep what was typed. */
  top: Layer;
  toast: ReactNode;
}

/**
 * The one system modal, which takes focus and gives it back. Every sheet and dialog shares it, since iOS can
 * leave a dead modal over the app when two are dismissed or swapped at once.
 */
export function OverlayHost({ layers, top, toast }: Props) {
  const { id, label, onClose } = top;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const drop = useSharedValue<number>(space.xxl);
  const rise = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useEffect(() => drop.set(withTiming(0, { duration: 180 })), [drop]);

  const topView = useRef<View>(null);
  const shownId = useRef(id);
  useEffect(() => {
    if (shownId.current === id) return;
    shownId.current = id;
    Keyboard.dismiss();
    topView.current?.focus();
    AccessibilityInfo.announceForAccessibility(label);
  }, [id, label]);

  const atBottom = top.placement === 'bottom';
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
          {layers.map((layer) => (
            <View
              key={layer.id}
              ref={layer === top ? topView : undefined}
              tabIndex={-1}
              style={layer === top ? styles.shown : styles.beneath}
            >
              {layer.children}
            </View>
          ))}
        </Animated.View>
      </KeyboardAvoidingView>
      {toast}
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center' },
  panel: { flexShrink: 1, boxShadow: floatingShadow },
  sheet: { width: '100%', maxWidth: 480, borderTopLeftRadius: radius, borderTopRightRadius: radius },
  dialog: { width: '88%', maxWidth: 360, borderRadius: radius },
  shown: { flexShrink: 1, outlineWidth: 0, outlineStyle: 'solid' },
  beneath: { display: 'none' },
});
