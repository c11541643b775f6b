import { useMemo } from 'react';
import { groupBy } from '../../domain/lists';
import { countClasses } from '../../domain/text';
import { dateIn, formatDate, shiftDate } from '../../domain/time';
import { selectToday, useAppSelector, useReader } from '../store';
import type { Tone } from '../theme';
import type { ListSection } from './common';

export function nameDay(date: string, today: string) {
  if (date === today) return 'Today';
  if (date === shiftDate(today, 1)) return 'Tomorrow';
  if (date === shiftDate(today, -1)) return 'Yesterday';
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'EEEE d MMMM' : 'EEE d MMM yyyy');
}

export const classSection = <Item>(title: string, data: readonly Item[], tone?: Tone): ListSection<Item> => ({
  key: title,
  title,
  count: countClasses(data.length),
  tone,
  data,
});

export const sectionsByDate = <Item>(items: readonly Item[], dateOf: (item: Item) => string, today: string) =>
  [...groupBy(items, dateOf)].map(([date, data]) => ({
    ...classSection<Item>(nameDay(date, today), data),
    key: date,
  }));

/** A `List`'s sections: classes, already in order, under the device's days. */
export function useDaySections<Item extends { starts_at: number }>(
  items: readonly Item[],
): ListSection<Item>[] {
  const { timezone } = useReader();
  const today = useAppSelector(selectToday);
  return useMemo(
    () => sectionsByDate(items, (item) => dateIn(item.starts_at, timezone), today),
    [items, timezone, today],
  );
}
