import { formatDate, shiftDate } from '../../../domain/time';

// A weekly class has no date, so its form holds one from this week, read in UTC.
const A_SUNDAY = '2000-01-02';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export const sampleDate = (weekday: number) => shiftDate(A_SUNDAY, weekday);

export const weekdayName = (weekday: number, pattern = 'EEEE') => formatDate(sampleDate(weekday), pattern);
