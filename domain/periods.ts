import { monthOf } from './reports';
import { DAY, dateIn, formatDate, shiftDate } from './time';

/** A run of dates, `yyyy-MM-dd`, with both ends included. */
export interface Period {
  from: string;
  to: string;
}

export const isWithin = (date: string, { from, to }: Period) => from <= date && date <= to;

export const daysIn = ({ from, to }: Period) => (Date.parse(to) - Date.parse(from)) / DAY + 1;

export const monthAt = (at: number, zone: string) => monthOf({ date: dateIn(at, zone) });

export function shiftMonth(month: string, by: number) {
  const first = new Date(`${month}-01`);
  return monthAt(first.setUTCMonth(first.getUTCMonth() + by), 'UTC');
}

export const formatMonth = (month: string, pattern = 'MMMM yyyy') => formatDate(`${month}-01`, pattern);

export const wholeMonth = (month: string): Period => ({
  from: `${month}-01`,
  to: shiftDate(`${shiftMonth(month, 1)}-01`, -1),
});

export const wholeYear = (year: string): Period => ({ from: `${year}-01-01`, to: `${year}-12-31` });

export const formatPeriod = ({ from, to }: Period) =>
  `${formatDate(from, 'd MMM')} to ${formatDate(to, 'd MMM yyyy')}`;

const MOST_DAYS_BY_WEEK = 42;

/** The bars of a chart: a short period by weeks from its first day, a long one by months. */
export function slicesOf(period: Period) {
  const byWeek = daysIn(period) <= MOST_DAYS_BY_WEEK;
  const slices: (Period & { label: string })[] = [];
  for (let { from } = period; from <= period.to;) {
    const end = byWeek ? shiftDate(from, 6) : wholeMonth(monthOf({ date: from })).to;
    const to = end < period.to ? end : period.to;
    const label = byWeek ? `${formatDate(from, 'd')}–${formatDate(to, 'd')}` : formatDate(from, 'MMM');
    slices.push({ from, to, label: byWeek && from === to ? formatDate(from, 'd') : label });
    from = shiftDate(to, 1);
  }
  return { unit: byWeek ? 'week' : 'month', slices };
}
