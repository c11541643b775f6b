import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useTheme, type Tone } from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Column, Row } from './layout';
import { Text } from './Text';
import { Touch } from './Touch';

export function ValueRow({ label, value }: { label: string; value: ReactNode }) {
  return (
    <Row align="flex-start" gap="md" style={styles.padded}>
      <Text variant="label" muted style={styles.label}>
        {label}
      </Text>
      <Column grow gap="xs">
        {typeof value === 'object' ? value : <Text selectable>{value}</Text>}
      </Column>
    </Row>
  );
}

interface Caption {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  disabled?: boolean;
}

function RowCaption({ label, detail, icon, tone, disabled }: Caption) {
  const { tones } = useTheme();
  return (
    <>
      {icon && <Icon name={icon} size={22} color={tones[disabled ? 'neutral' : (tone ?? 'accent')].text} />}
      <Column grow gap="none">
        <Text tone={disabled ? 'neutral' : tone}>{label}</Text>
        {detail ? (
          <Text variant="small" muted>
            {detail}
          </Text>
        ) : null}
      </Column>
    </>
  );
}

/** `trailing` replaces the chevron. */
export function LinkRow({
  onPress,
  trailing,
  ...caption
}: Caption & { onPress: () => unknown; trailing?: ReactNode }) {
  return (
    <Touch onPress={() => void onPress()} disabled={caption.disabled} style={styles.row}>
      <RowCaption {...caption} />
      {trailing === undefined ? <Icon name="next" size={16} /> : trailing}
    </Touch>
  );
}

export interface ToggleProps extends Caption {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

function ToggleRow({
  role,
  value,
  onChange,
  children,
  ...caption
}: ToggleProps & { role: 'switch' | 'checkbox'; children: ReactNode }) {
  return (
    <Touch
      role={role}
      aria-checked={value}
      disabled={caption.disabled}
      onPress={() => void onChange(!value)}
      style={styles.row}
    >
      <RowCaption {...caption} />
      {children}
    </Touch>
  );
}

/** The whole row is the switch, so the track is only its picture: a second control inside would be read twice. */
export function SwitchRow(props: ToggleProps) {
  const { colors } = useTheme();
  const ink = props.value && !props.disabled ? colors.accent : colors.outline;
  const [track, thumb] = props.value ? [ink, colors.surface] : [colors.raised, ink];
  return (
    <ToggleRow role="switch" {...props}>
      <View
        style={[
          styles.track,
          { backgroundColor: track, alignItems: props.value ? 'flex-end' : 'flex-start' },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: thumb }]} />
      </View>
    </ToggleRow>
  );
}

export function CheckRow(props: ToggleProps) {
  const { colors } = useTheme();
  const color = props.value && !props.disabled ? colors.accent : colors.outline;
  return (
    <ToggleRow role="checkbox" {...props}>
      <Icon
        name={props.value ? 'checked' : 'unchecked'}
        weight={props.value ? 'fill' : 'regular'}
        size={28}
        color={color}
      />
    </ToggleRow>
  );
}

const styles = StyleSheet.create({
  padded: { paddingVertical: space.md },
  label: { width: '32%', paddingTop: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    minHeight: 52,
  },
  track: { width: 48, padding: space.xs, borderRadius: 14 },
  thumb: { width: 20, height: 20, borderRadius: 10 },
});
