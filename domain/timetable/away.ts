import { TZDate } from '@date-fns/tz';
import type { Profile } from '../model/people';
import { shiftDate } from '../time';

/** `until` is the first instant back. */
export type Away = Profile['away'][number];

export const MAX_AWAY_PERIODS = 20;

function startOfDate(date: string, zone: string) {
  const day = new Date(date);
  return new TZDate(day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate(), zone).getTime();
}

export const awayBetween = (first: string, last: string, zone: string): Away => ({
  from: startOfDate(first, zone),
  until: startOfDate(shiftDate(last, 1), zone),
});

export const comingAway = (periods: readonly Away[], now: number) =>
  periods.filter(({ until }) => until > now);

/** Adds a period, joining those that it touches and dropping those that are over. */
export function withAway(periods: readonly Away[], added: Away, now: number): Away[] {
  const joined: Away[] = [];
  for (const period of comingAway([...periods, added], now).sort((a, b) => a.from - b.from)) {
    const last = joined.at(-1);
    if (last && period.from <= last.until) last.until = Math.max(last.until, period.until);
    else joined.push({ ...period });
  }
  return joined;
}
