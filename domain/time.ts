import { tzOffset } from '@date-fns/tz';
import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** How one person reads times: their zone and their 12- or 24-hour habit. */
export interface Reader {
  timezone: string;
  hour12: boolean;
}

export interface Span {
  starts_at: number;
  duration_min: number;
}

interface ZonedStart {
  starts_at: number;
  timezone: string;
}

export const endOf = (span: Span) => span.starts_at + span.duration_min * MINUTE;

/** Back-to-back classes do not overlap. */
export const overlaps = (a: Span, b: Span) => a.starts_at < endOf(b) && b.starts_at < endOf(a);

const OFFSETS_KEPT = 10_000;
const offsets = new Map<string, number>();

/** Remembered by the quarter hour, on which clocks change: on a phone, Intl is a slow polyfill. */
function offsetAt(at: number, zone: string) {
  const key = `${zone} ${Math.floor(at / (15 * MINUTE))}`;
  const offset = offsets.get(key) ?? tzOffset(zone, new Date(at)) * MINUTE;
  if (offsets.size >= OFFSETS_KEPT) offsets.clear();
  offsets.set(key, offset);
  return offset;
}

export const isTimeZone = (zone: string) =>
  /^([A-Za-z_/-]+|Etc\/GMT[+-]\d{1,2})$/.test(zone) && !Number.isNaN(offsetAt(0, zone));

export const formatIn = (at: number, zone: string, pattern: string) =>
  format(new UTCDateMini(at + offsetAt(at, zone)), pattern);

/** The calendar date in a zone, as `2027-03-14`. */
export const dateIn = (at: number, zone: string) =>
  new Date(at + offsetAt(at, zone)).toISOString().slice(0, 10);

/** The wall clock in a zone, as `06:15`. */
export const timeIn = (at: number, zone: string) => formatIn(at, zone, 'HH:mm');

/**
 * The instant at which a zone's clocks show this date and time. Null when a clock change skips that
 * time; the first of the two when a clock change repeats it.
 */
export function instantOf(date: string, time: string, zone: string): number | null {
  const wall = Date.parse(`${date}T${time}:00Z`);
  const candidates = [wall - DAY, wall + DAY].map((near) => wall - offsetAt(near, zone));
  return candidates.find((at) => at + offsetAt(at, zone) === wall) ?? null;
}

export const shiftDate = (date: string, days: number) => dateIn(Date.parse(date) + days * DAY, 'UTC');

export const formatDate = (date: string, pattern: string) => formatIn(Date.parse(date), 'UTC', pattern);

export const zoneName = (zone: string) => zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');

export const formatDay = (at: number, zone: string) => formatIn(at, zone, 'EEE d MMM');

export const formatClock = (at: number, reader: Reader) =>
  formatIn(at, reader.timezone, reader.hour12 ? 'h:mm a' : 'HH:mm');

export const formatMoment = (at: number, reader: Reader) =>
  `${formatDay(at, reader.timezone)}, ${formatClock(at, reader)}`;

/** The studio's own time, labelled, where the reader's clock shows another. */
export function studioTime({ starts_at, timezone }: ZonedStart, reader: Reader): string | null {
  if (offsetAt(starts_at, timezone) === offsetAt(starts_at, reader.timezone)) return null;
  const sameDay = dateIn(starts_at, timezone) === dateIn(starts_at, reader.timezone);
  const time = (sameDay ? formatClock : formatMoment)(starts_at, { ...reader, timezone });
  return `${time} ${zoneName(timezone)} time`;
}

/** `Tue 9 Mar, 11:15 (06:15 New York time)` */
export function formatStart(start: ZonedStart, reader: Reader) {
  const studio = studioTime(start, reader);
  return formatMoment(start.starts_at, reader) + (studio ? ` (${studio})` : '');
}
