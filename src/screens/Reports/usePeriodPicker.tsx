import { useState } from 'react';
import { daysIn, type Period, wholeMonth, wholeYear } from '../../../domain/periods';
import { monthOf } from '../../../domain/reports';
import { shiftDate } from '../../../domain/time';
import { Column, Segmented } from '../../components/common';
import { Stepper } from '../../components/Stepper';
import { WallClockField } from '../../components/WallClockPicker';

const UNITS = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
  { value: 'dates', label: 'Dates' },
] as const;

const MOST_DAYS = 366;
const FORTNIGHT = 14;

const fits = (period: Period) => daysIn(period) >= 1 && daysIn(period) <= MOST_DAYS;

/** A month, a year, or any dates such as a pay period. */
export function usePeriodPicker(today: string) {
  const [unit, setUnit] = useState<(typeof UNITS)[number]['value']>('month');
  const [month, setMonth] = useState(monthOf({ date: today }));
  const [dates, setDates] = useState({ from: shiftDate(today, 1 - FORTNIGHT), to: today });
  const period = { month: wholeMonth(month), year: wholeYear(month.slice(0, 4)), dates }[unit];

  // A date that leaves no period takes the other one along, so that the length stays.
  const span = daysIn(dates) - 1;
  const setFrom = (from: string) =>
    setDates({ from, to: fits({ ...dates, from }) ? dates.to : shiftDate(from, span) });
  const setTo = (to: string) =>
    setDates({ to, from: fits({ ...dates, to }) ? dates.from : shiftDate(to, -span) });

  const picker = (
    <Column gap={unit === 'dates' ? 'md' : 'xs'}>
      <Segmented label="Period" options={UNITS} value={unit} onChange={setUnit} />
      {unit === 'dates' ? (
        <>
          <WallClockField mode="date" label="First day" value={dates.from} onChange={setFrom} />
          <WallClockField
            mode="date"
            label="Last day"
            hint="Up to a year after the first."
            value={dates.to}
            onChange={setTo}
          />
        </>
      ) : (
        <Stepper unit={unit} month={month} onChange={setMonth} atLast={period.to >= today} />
      )}
    </Column>
  );
  return { period, picker };
}
