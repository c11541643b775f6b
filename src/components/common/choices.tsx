import { ScrollView, StyleSheet } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import { Dot } from './Badge';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { Touch } from './Touch';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  dot?: string;
  disabled?: boolean;
}

export function Chip({ label, selected, onPress, role = 'checkbox', dot, disabled }: ChipProps) {
  const { colors } = useTheme();
  const box = selected
    ? { backgroundColor: colors.accentSoft, borderColor: colors.accent }
    : { backgroundColor: disabled ? colors.raised : colors.surface, borderColor: colors.border };
  return (
    <Touch
      role={role}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, box]}
    >
      {(dot || (selected && role === 'checkbox')) && (
        <Row style={styles.mark}>
          {selected ? (
            <Icon name="check" size={14} weight="bold" color={colors.accent} />
          ) : (
            <Dot color={dot} />
          )}
        </Row>
      )}
      <Text variant="label" tone={selected ? 'accent' : 'neutral'} numberOfLines={2}>
        {label}
      </Text>
    </Touch>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  dot?: string;
}

interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** One of several. They wrap, or with `scroll` keep to one line. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
  scroll,
}: ChoiceProps<Value> & { scroll?: boolean }) {
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={!scroll}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          dot={option.dot}
          selected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.line}
    >
      {chips}
    </ScrollView>
  );
}

export function Segmented<Value>({ label, options, value, onChange, disabled }: ChoiceProps<Value>) {
  const { colors } = useTheme();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap="none"
      align="stretch"
      style={[styles.segments, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touch
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && { backgroundColor: colors.accent }]}
          >
            <Text variant="label" center style={{ color: selected ? colors.surface : colors.muted }}>
              {option.label}
            </Text>
          </Touch>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius,
    borderWidth: 1,
  },
  mark: { width: 14, justifyContent: 'center' },
  line: { flexGrow: 0 },
  segments: { borderRadius: radius, borderWidth: 1, overflow: 'hidden' },
  segment: { flex: 1, padding: space.xs },
});
