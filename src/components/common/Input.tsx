import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { radius, space, typeScale, useTheme } from '../../theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Column, Row } from './layout';
import { Text } from './Text';
import { Touch } from './Touch';
import { useAnnouncement } from './useAnnouncement';

export interface Labelled {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above any control, and its hint or error below. */
export function FieldFrame({ label, hint, error, children }: Labelled & { children: ReactNode }) {
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="label" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" muted>
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

function useBox(state: { error?: string; focused?: boolean; disabled?: boolean }) {
  const { colors, tones } = useTheme();
  const borderColor = state.error ? tones.danger.text : state.focused ? colors.accent : colors.outline;
  return [
    styles.box,
    { borderColor, backgroundColor: state.disabled ? colors.raised : colors.surface },
    state.focused && { boxShadow: `0 0 0 1px ${borderColor}` },
  ];
}

export interface InputProps extends Labelled, TextInputProps {
  ref?: Ref<TextInput>;
  /** A button at the end of the box. */
  trailing?: ReactNode;
}

export function Input({
  label,
  hint,
  error,
  trailing,
  secureTextEntry,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputProps) {
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const box = useBox({ error, focused, disabled: rest.editable === false });
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row gap="none" style={box}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          secureTextEntry={secureTextEntry && !revealed}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          keyboardAppearance={dark ? 'dark' : 'light'}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, rest.multiline && styles.multiline, { color: colors.text }, style]}
          {...rest}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'hide' : 'show'}
            label={revealed ? 'Hide characters' : 'Show characters'}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </Row>
    </FieldFrame>
  );
}

interface PickerButtonProps extends Labelled {
  value: string | undefined;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => unknown;
}

/** Looks like an input, and opens a picker or a sheet. */
export function PickerButton({
  value,
  placeholder = 'Choose',
  icon = 'down',
  disabled,
  onPress,
  ...frame
}: PickerButtonProps) {
  const box = useBox({ error: frame.error, disabled });
  const shown = value || placeholder;
  return (
    <FieldFrame {...frame}>
      <Touch
        aria-label={`${frame.label}: ${shown}`}
        disabled={disabled}
        onPress={() => void onPress()}
        style={[box, styles.picker]}
      >
        <Text grow muted={!value}>
          {shown}
        </Text>
        <Icon name={icon} />
      </Touch>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 48, borderRadius: radius, borderWidth: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: space.md,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 92, maxHeight: 220, textAlignVertical: 'top' },
  picker: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.md },
});
