import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { floatingShadow, radius, space, useTheme } from '../../theme';
import { ADD_BUTTON_SIZE, TAB_BAR_HEIGHT, tabBarOffset } from './frame';
import { Row } from './layout';
import { Text } from './Text';
import { Touch } from './Touch';
import { useAnnouncement } from './useAnnouncement';

export interface Notice {
  message: string;
  action?: { label: string; onPress: () => unknown };
}

/** Long enough to read it, and then to reach its action. */
const shownFor = ({ message, action }: Notice) => 3000 + 50 * message.length + (action ? 4000 : 0);

interface Props {
  notice: Notice | undefined;
  atTop?: boolean;
  onDone: () => void;
}

export function Toast({ notice, atTop, onDone }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottom = tabBarOffset(insets.bottom) + TAB_BAR_HEIGHT + ADD_BUTTON_SIZE + space.xl;
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  const ink = { color: colors.background };
  useAnnouncement(notice?.message);
  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(onDone, shownFor(notice));
    return () => clearTimeout(timer);
  }, [notice, onDone]);

  const act = () => {
    onDone();
    notice?.action?.onPress();
  };
  return (
    <View role="status" style={[styles.slot, atTop || typing ? { top: insets.top + space.sm } : { bottom }]}>
      {notice && (
        <Row style={[styles.toast, { backgroundColor: colors.text }]}>
          <View style={styles.message}>
            <Text variant="small" style={ink}>
              {notice.message}
            </Text>
          </View>
          {notice.action && (
            <Touch onPress={act}>
              <Text variant="label" center style={[ink, styles.action]}>
                {notice.action.label}
              </Text>
            </Touch>
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: radius,
    boxShadow: floatingShadow,
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, paddingVertical: space.md, pointerEvents: 'none' },
  action: { textDecorationLine: 'underline' },
});
