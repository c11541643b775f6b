import { expect, test } from 'vitest';
import { monthAt, shiftMonth, slicesOf, wholeMonth, wholeYear } from '../../domain/periods';

test('months step across years and end on their own last day', () => {
  expect([shiftMonth('2027-01', -1), shiftMonth('2027-11', 3)]).toEqual(['2026-12', '2028-02']);
  expect(wholeMonth('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('the last evening of a month belongs to it in the studio’s zone', () => {
  expect(monthAt(Date.parse('2027-04-01T02:30Z'), 'America/New_York')).toBe('2027-03');
});

test('a month is charted by weeks and a year by months', () => {
  const labels = (period) => slicesOf(period).slices.map((slice) => slice.label);
  expect(labels(wholeMonth('2028-02'))).toEqual(['1–7', '8–14', '15–21', '22–28', '29']);
  expect(labels(wholeYear('2027'))).toHaveLength(12);
});

test('slices keep inside a period that starts and ends mid-month', () => {
  expect(slicesOf({ from: '2026-12-20', to: '2027-02-03' }).slices).toEqual([
    { from: '2026-12-20', to: '2026-12-31', label: 'Dec' },
    { from: '2027-01-01', to: '2027-01-31', label: 'Jan' },
    { from: '2027-02-01', to: '2027-02-03', label: 'Feb' },
  ]);
});
