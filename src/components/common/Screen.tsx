import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { floatingShadow, radius, space, useTheme } from '../../theme';
import { Banner } from './Banner';
import { AccentFill } from './Button';
import { ADD_BUTTON_SIZE, ClearanceContext, TAB_BAR_HEIGHT, tabBarOffset } from './frame';
import { Icon } from './Icon';
import { Column } from './layout';
import { ScreenHeader, type HeaderProps } from './ScreenHeader';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props extends HeaderProps {
  /** `form` keeps the focused field and the footer above the keyboard; `list` leaves scrolling to a `List`. */
  body?: 'scroll' | 'form' | 'list';
  children: ReactNode;
  /** Actions pinned at the bottom. */
  footer?: ReactNode;
  /** Why an action in the footer is disabled. */
  reason?: string | null | false;
  /** Why the footer's last action failed. */
  error?: string | null;
  /** The floating "+". */
  add?: { label: string; onPress: () => void };
}

export function Screen({ body = 'scroll', children, footer, reason, error, add, ...header }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isTab = useNavigation().getState()?.type === 'tab';
  const [footerHeight, setFooterHeight] = useState(0);

  const floor = isTab ? tabBarOffset(insets.bottom) + TAB_BAR_HEIGHT : insets.bottom;
  const clearance = space.lg + (footer ? 0 : floor) + (add ? ADD_BUTTON_SIZE + space.md : 0);
  const scrolling = {
    children,
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { ...styles.content, paddingBottom: clearance },
  } as const;

  return (
    <View role="main" style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScreenHeader {...header} isTab={isTab} />
      {body === 'list' && <ClearanceContext value={clearance}>{children}</ClearanceContext>}
      {body === 'scroll' && <ScrollView {...scrolling} />}
      {body === 'form' && <KeyboardAwareScrollView bottomOffset={footerHeight + space.xxl} {...scrolling} />}
      {footer ? (
        <KeyboardStickyView offset={{ opened: floor }}>
          <Column
            gap="sm"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              {
                paddingBottom: floor + space.md,
                backgroundColor: colors.surface,
                borderColor: colors.border,
              },
            ]}
          >
            <Banner tone="danger" message={error} />
            {reason ? (
              <Text variant="small" muted>
                {reason}
              </Text>
            ) : null}
            {footer}
          </Column>
        </KeyboardStickyView>
      ) : null}
      {add && (
        <Touch
          aria-label={add.label}
          onPress={add.onPress}
          style={[styles.add, { bottom: (footer ? footerHeight : floor) + space.md }]}
        >
          <AccentFill />
          <Icon name="add" size={26} weight="bold" color={colors.onGradient} />
        </Touch>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.lg },
  footer: { borderTopWidth: 1, paddingHorizontal: space.lg, paddingTop: space.md },
  add: {
    position: 'absolute',
    right: space.lg,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    borderRadius: radius,
    boxShadow: floatingShadow,
  },
});
