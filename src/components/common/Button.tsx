import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { Touch } from './Touch';

/** Fills its parent with the accent's gradient, behind the parent's other children. */
export function AccentFill() {
  const { gradient } = useTheme();
  return <LinearGradient colors={gradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.fill} />;
}

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  kind?: 'main' | 'secondary' | 'danger' | 'quiet';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  compact?: boolean;
  /** A fuller name for screen readers, where the label repeats down a list. */
  accessibilityLabel?: string;
}

export function Button(props: ButtonProps) {
  const { label, onPress, kind = 'secondary', icon, busy, disabled, grow, compact } = props;
  const { colors, tones } = useTheme();
  const looks = {
    main: { color: colors.onGradient, borderWidth: 0 },
    secondary: { color: colors.accent, backgroundColor: colors.surface, borderColor: colors.outline },
    danger: {
      color: tones.danger.text,
      backgroundColor: tones.danger.fill,
      borderColor: tones.danger.border,
    },
    quiet: { color: disabled ? colors.muted : colors.accent, borderWidth: 0 },
    off: { color: colors.muted, backgroundColor: colors.raised, borderColor: colors.raised },
  };
  const { color, ...box } = looks[disabled && kind !== 'quiet' ? 'off' : kind];
  return (
    <Touch
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => void onPress()}
      style={[styles.button, box, compact ? styles.compact : styles.regular, grow && styles.grow]}
    >
      {kind === 'main' && !disabled && <AccentFill />}
      {busy ? (
        <ActivityIndicator aria-label="Working" color={color} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant={compact ? 'label' : 'strong'} center style={{ color }}>
        {label}
      </Text>
    </Touch>
  );
}

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, disabled }: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touch aria-label={label} disabled={disabled} onPress={() => void onPress()} style={styles.iconButton}>
      <Icon name={icon} size={24} color={disabled ? colors.outline : colors.accent} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, borderRadius: radius },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radius,
    borderWidth: 1,
    paddingVertical: space.xs,
  },
  regular: { minHeight: 48, paddingHorizontal: space.lg },
  compact: { paddingHorizontal: space.md },
  grow: { flexGrow: 1, flexShrink: 1 },
  iconButton: { alignItems: 'center' },
});
