import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme, type Tone } from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Row } from './layout';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { text, badge } = useTheme().tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: badge }]}>
      {icon && <Icon name={icon} size={12} weight="fill" color={text} />}
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

export function Dot({ color }: { color: string | undefined }) {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

/** An icon, or a name's initials, on a tinted square. */
export function Tile({
  icon,
  name = '',
  tone = 'accent',
  size = 40,
}: {
  icon?: IconName;
  name?: string;
  tone?: Tone;
  size?: number;
}) {
  const { text, badge } = useTheme().tones[tone];
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map(([first]) => first);
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor: badge }]}>
      {icon ? (
        <Icon name={icon} size={size * 0.55} weight="duotone" color={text} />
      ) : (
        <Text variant="heading" tone={tone} allowFontScaling={false}>
          {initials.join('').toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius, paddingHorizontal: space.sm, paddingVertical: space.xs },
  dot: { width: 8, height: 8, borderRadius: 4 },
  tile: { borderRadius: radius, alignItems: 'center', justifyContent: 'center' },
});
