import { useMemo } from 'react';
import { groupBy } from '../../domain/lists';
import { countClasses } from '../../domain/text';
import { dateIn, formatDate, shiftDate } from '../../domain/time';
import { selectToday, useAppSelector, useReader } from '../store';
import type { ListSection } from './common';

export function nameDay(date: string, today: string) {
  if (date === today) return 'Today';
  if (date === shiftDate(today, 1)) return 'Tomorrow';
  if (date === shiftDate(today, -1)) return 'Yesterday';
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'EEEE d MMMM' : 'EEE d MMM yyyy');
}

/** A `List`'s sections: classes, already in order, under the device's days. */
export function useDaySections<Item extends { starts_at: number }>(
  items: readonly Item[],
): ListSection<Item>[] {
  const { timezone } = useReader();
  const today = useAppSelector(selectToday);
  return useMemo(
    () =>
      [...groupBy(items, (item) => dateIn(item.starts_at, timezone))].map(([date, data]) => ({
        key: date,
        title: nameDay(date, today),
        count: countClasses(data.length),
        data,
      })),
    [items, timezone, today],
  );
}
