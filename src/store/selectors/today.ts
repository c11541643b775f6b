import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { dateIn } from '../../../domain/time';
import { selectReader } from '../slices/device';
import { selectNow } from '../slices/time';

/** The device's date, as `2027-03-14`. */
export const selectToday = createSelector(
  [selectNow, selectReader],
  (now, { timezone }) => dateIn(now, timezone),
  {
    memoize: lruMemoize,
  },
);
