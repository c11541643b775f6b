import { formatMonth, shiftMonth } from '../../domain/periods';
import { IconButton, Row, Text } from './common';

const UNITS = {
  month: { months: 1, pattern: 'MMMM yyyy' },
  year: { months: 12, pattern: 'yyyy' },
};

interface Props {
  /** `2027-03` */
  month: string;
  onChange: (month: string) => void;
  unit?: keyof typeof UNITS;
  atFirst?: boolean;
  atLast?: boolean;
}

/** Steps through months or years. */
export function Stepper({ month, onChange, unit = 'month', atFirst, atLast }: Props) {
  const { months, pattern } = UNITS[unit];
  const step = (direction: number) => () => onChange(shiftMonth(month, direction * months));
  return (
    <Row>
      <IconButton icon="previous" label={`Previous ${unit}`} disabled={atFirst} onPress={step(-1)} />
      <Text variant="heading" headingLevel={2} aria-live="polite" center grow>
        {formatMonth(month, pattern)}
      </Text>
      <IconButton icon="next" label={`Next ${unit}`} disabled={atLast} onPress={step(1)} />
    </Row>
  );
}
