import { groupBy } from '../../../domain/lists';
import { countClasses } from '../../../domain/text';
import type { ListSection } from '../../components/common';
import { nameDay } from '../../components/days';

export const sectionsByDate = <Item>(
  items: readonly Item[],
  dateOf: (item: Item) => string,
  today: string,
): ListSection<Item>[] =>
  [...groupBy(items, dateOf)].map(([date, data]) => ({
    key: date,
    title: nameDay(date, today),
    count: countClasses(data.length),
    data,
  }));
