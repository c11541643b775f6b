import { useState } from 'react';
import { unique } from '../../../domain/lists';
import type { Cover } from '../../../domain/model/requests';
import { formatMoney, plainAmount } from '../../../domain/money';
import { formatMonth, shiftMonth } from '../../../domain/periods';
import { earnings } from '../../../domain/reports';
import { plural } from '../../../domain/text';
import { Button, Card, Chips, Row, Text } from '../../components/common';
import { selectGroups, useAppSelector, useMonthlyTotals } from '../../store';
import { useTheme } from '../../theme';
import { type Bar, BarChart } from './BarChart';
import { formatRoughly } from './figures';

const MONTHS_SHOWN = 6;

/** Pages back from the present, so that the bars stand still while one of them is chosen. */
function monthsAround(month: string, latest: string) {
  let first = shiftMonth(latest, 1 - MONTHS_SHOWN);
  while (first > month) first = shiftMonth(first, -MONTHS_SHOWN);
  return Array.from({ length: MONTHS_SHOWN }, (_, index) => shiftMonth(first, index));
}

function barOf(month: string, value: number, currency: string | null, color: string): Bar {
  return {
    key: month,
    label: formatMonth(month, 'MMM'),
    caption: formatRoughly(currency ? Number(plainAmount(value, currency)) : value),
    description: `${formatMonth(month)}: ${currency ? formatMoney(value, currency) : plural(value, 'cover')}`,
    parts: [{ color, value }],
  };
}

interface Props {
  month: string;
  latest: string;
  onSelect: (month: string) => void;
  /** The chosen month's taught covers, once they have arrived. They keep its bar live. */
  covers: Cover[] | undefined;
}

export function MonthlyChart({ month, latest, onSelect, covers }: Props) {
  const { colors } = useTheme();
  const groups = useAppSelector(selectGroups);
  const [currency, setCurrency] = useState<string | null>(null);
  const months = monthsAround(month, latest);
  const { totals, error, retry } = useMonthlyTotals(months, currency);

  const earned = earnings(covers ?? []);
  const measures = unique([null, ...[...groups, ...earned].map((each) => each.currency), currency]);
  const live = currency
    ? (earned.find((total) => total.currency === currency)?.pay_minor ?? 0)
    : covers?.length;
  const bars = months.map((each, index) =>
    barOf(each, (covers && each === month ? live : totals?.[index]) ?? 0, currency, colors.accent),
  );

  return (
    <Card>
      <Row wrap spread>
        <Text variant="heading" headingLevel={2}>
          By month
        </Text>
        <Chips
          label="Chart shows"
          options={measures.map((value) => ({ value, label: value ?? 'Covers' }))}
          value={currency}
          onChange={setCurrency}
        />
      </Row>
      {error ? (
        <>
          <Text variant="small" muted>
            {error}
          </Text>
          <Button compact label="Load the chart" onPress={() => retry()} />
        </>
      ) : (
        <BarChart bars={bars} selected={month} onSelect={onSelect} loading={!totals} />
      )}
    </Card>
  );
}
