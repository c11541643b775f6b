import { DAY } from '../../../domain/time';
import { selectNow } from '../slices/time';
import { selectMyClasses, selectNeedsAttention } from './classes';
import { createListSelector } from './lists';

/** Troubled claims, and requests that are still open a day before their class. */
export const selectPressing = createListSelector(
  [selectMyClasses, selectNeedsAttention, selectNow],
  (classes, troubled, now) =>
    classes.filter(
      (item) => troubled.includes(item) || (item.status === 'open' && item.starts_at - now <= DAY),
    ),
);
