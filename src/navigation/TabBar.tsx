import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { Icon, TAB_BAR_HEIGHT, tabBarOffset, Text, Touch, type IconName } from '../components/common';
import type { TabRoutes } from '../routes';
import { selectUnreadCount, useAppSelector } from '../store';
import { floatingShadow, radius, space, useTheme } from '../theme';

const tabIcons: Record<keyof TabRoutes, IconName> = {
  Dashboard: 'dashboard',
  Feed: 'feed',
  Calendar: 'calendar',
  Inbox: 'inbox',
  Groups: 'groups',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const unread = useAppSelector(selectUnreadCount);
  const { colors } = useTheme();
  return (
    <View role="navigation" style={[styles.dock, { bottom: tabBarOffset(insets.bottom) }]}>
      <View
        role="tablist"
        style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={key}
            name={name as keyof TabRoutes}
            active={index === state.index}
            count={name === 'Inbox' ? unread : 0}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabProps {
  name: keyof TabRoutes;
  active: boolean;
  count: number;
  onPress: () => void;
}

function Tab({ name, active, count, onPress }: TabProps) {
  const { colors } = useTheme();
  const color = active ? colors.accent : colors.muted;
  return (
    <Touch
      role="tab"
      aria-selected={active}
      aria-label={count > 0 ? `${name}, ${count} unread` : name}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, { backgroundColor: active ? colors.accentSoft : colors.surface }]}>
        <Icon name={tabIcons[name]} size={22} color={color} weight={active ? 'duotone' : 'regular'} />
      </View>
      <Text variant="caption" allowFontScaling={false} style={[styles.label, { color }]}>
        {name}
      </Text>
      {count > 0 && (
        <View style={[styles.count, { backgroundColor: colors.accent, borderColor: colors.surface }]}>
          <Text
            variant="caption"
            center
            allowFontScaling={false}
            style={[styles.label, { color: colors.surface }]}
          >
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: space.sm, right: space.sm },
  bar: {
    flexDirection: 'row',
    height: TAB_BAR_HEIGHT,
    paddingHorizontal: space.xs,
    borderRadius: radius,
    borderWidth: 1,
    boxShadow: floatingShadow,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2 },
  pill: { width: 48, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
  count: {
    position: 'absolute',
    top: 3,
    left: '56%',
    minWidth: 20,
    paddingHorizontal: space.xs,
    borderRadius: 10,
    borderWidth: 2,
  },
  label: { fontSize: 11 },
});
