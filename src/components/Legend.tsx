import { Dot, Row, Text } from './common';

interface LegendEntry {
  label: string;
  color: string;
}

/** Hidden from screen readers, which get the same words with each mark. */
export function Legend({ entries }: { entries: readonly LegendEntry[] }) {
  return (
    <Row aria-hidden wrap gap="md">
      {entries.map(({ label, color }) => (
        <Row key={label} gap="xs">
          <Dot color={color} />
          <Text variant="caption" muted>
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
