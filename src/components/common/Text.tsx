import { Text as NativeText, type TextProps } from 'react-native';
import { typeScale, useTheme, type TextVariant, type Tone } from '../../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  muted?: boolean;
  center?: boolean;
  /** Takes the rest of a row, and wraps within it. */
  grow?: boolean;
  headingLevel?: 1 | 2 | 3;
}

export function Text({ variant = 'body', tone, muted, center, grow, headingLevel, style, ...rest }: Props) {
  const { colors, tones } = useTheme();
  const color = tone ? tones[tone].text : muted ? colors.muted : colors.text;
  return (
    <NativeText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      style={[
        typeScale[variant],
        { color, flexShrink: 1, minWidth: 0 },
        center && { textAlign: 'center' },
        grow && { flex: 1 },
        style,
      ]}
      {...rest}
    />
  );
}
