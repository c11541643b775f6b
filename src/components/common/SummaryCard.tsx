import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import { AccentFill } from './Button';
import { Column, Row } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  figures: readonly { value: string | number; label: string }[];
  note?: string;
}

export function SummaryCard({ title, figures, note }: Props) {
  const { colors, gradient } = useTheme();
  const bright = { color: colors.onGradient };
  const soft = { color: colors.onGradientMuted };
  return (
    <Column gap="sm" style={[styles.card, { backgroundColor: gradient[0] }]}>
      <AccentFill />
      <Text style={soft}>{title}</Text>
      <Row wrap gap="lg" align="flex-start">
        {figures.map(({ value, label }) => (
          <View key={label} accessible style={styles.figure}>
            <Text variant="figure" maxFontSizeMultiplier={1.4} style={bright}>
              {value}
            </Text>
            <Text variant="label" style={soft}>
              {label}
            </Text>
          </View>
        ))}
      </Row>
      {note ? (
        <Text variant="small" style={soft}>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius, padding: space.lg },
  figure: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
