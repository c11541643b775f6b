import { type Tone, useTheme } from '../theme';
import { Dot, Row, Text } from './common';

export interface LegendEntry {
  label: string;
  tone: Tone;
}

/** Hidden from screen readers, which get the same words with each mark. */
export function Legend({ entries }: { entries: readonly LegendEntry[] }) {
  const { tones } = useTheme();
  return (
    <Row aria-hidden wrap gap="md">
      {entries.map(({ label, tone }) => (
        <Row key={label} gap="xs">
          <Dot color={tones[tone].text} />
          <Text variant="caption" muted>
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
