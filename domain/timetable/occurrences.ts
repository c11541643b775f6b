import type { Group } from '../model/groups';
import type { ClassRequest } from '../model/requests';
import type { SavedClass, Studio } from '../model/timetable';
import { slotOf } from '../requests/posting';
import { dateIn, DAY, instantOf, overlaps, shiftDate, type Span, timeIn } from '../time';

/** A saved class with what it points to. It has no group once its teacher has left that group. */
export type OwnClass = SavedClass & { studio: Studio; group: Group | undefined };
export type PostableClass = OwnClass & { group: Group };

/** A saved class on one date of its group's calendar. */
export interface Occurrence {
  key: string;
  taught: PostableClass;
  date: string;
  /** Null when a clock change skips the class's time on that date. */
  starts_at: number | null;
}

export type TimedOccurrence = Occurrence & { starts_at: number };

export const isTimed = (occurrence: Occurrence): occurrence is TimedOccurrence =>
  occurrence.starts_at !== null;

export const weekdayOf = (date: string) => new Date(date).getUTCDay();

const fromMonday = ({ weekday }: SavedClass) => (weekday + 6) % 7;

/** In the order of a week that starts on Monday. */
export function ownClasses(
  saved: readonly SavedClass[],
  studios: readonly Studio[],
  groups: readonly Group[],
): OwnClass[] {
  return saved
    .flatMap((item) => {
      const studio = studios.find(({ id }) => id === item.studio_id);
      return studio ? { ...item, studio, group: groups.find(({ id }) => id === item.group_id) } : [];
    })
    .sort((a, b) => fromMonday(a) - fromMonday(b) || a.time.localeCompare(b.time));
}

export const isPostable = (taught: OwnClass): taught is PostableClass => taught.group !== undefined;

export const occurrenceOn = (taught: PostableClass, date: string): Occurrence => ({
  key: `${taught.id}/${date}`,
  taught,
  date,
  starts_at: instantOf(date, taught.time, taught.group.timezone),
});

/** A skipped time has no instant, so it sorts where the day before would have put it. */
const orderOf = ({ starts_at, taught, date }: Occurrence) =>
  starts_at ?? (occurrenceOn(taught, shiftDate(date, -1)).starts_at ?? 0) + DAY;

const firstDateFrom = (date: string, weekday: number) => shiftDate(date, (weekday - weekdayOf(date) + 7) % 7);

/** The next date on which a zone's clocks reach this weekday and time. */
export function nextDate({ weekday, time }: Pick<SavedClass, 'weekday' | 'time'>, zone: string, now: number) {
  const today = dateIn(now, zone);
  return firstDateFrom(time > timeIn(now, zone) ? today : shiftDate(today, 1), weekday);
}

export const nextOccurrence = (taught: PostableClass, now: number) =>
  occurrenceOn(taught, nextDate(taught, taught.group.timezone, now));

function datesOf({ weekday }: SavedClass, from: string, until: string) {
  const dates = [];
  for (let date = firstDateFrom(from, weekday); date <= until; date = shiftDate(date, 7)) dates.push(date);
  return dates;
}

const timetableOf = (classes: readonly OwnClass[]) =>
  classes.filter(isPostable).filter(({ weekly }) => weekly);

/** Every weekly class still to come between two dates, both included, soonest first. */
export const occurrencesBetween = (classes: readonly OwnClass[], from: string, until: string, now: number) =>
  timetableOf(classes)
    .flatMap((taught) => datesOf(taught, from, until).map((date) => occurrenceOn(taught, date)))
    .filter((occurrence) => orderOf(occurrence) > now)
    .sort((a, b) => a.date.localeCompare(b.date) || orderOf(a) - orderOf(b));

/** The open or covered request, in any group, that posting this occurrence would repeat. */
export const findPosted = ({ taught, starts_at }: Occurrence, own: readonly ClassRequest[]) =>
  own.find(
    (request) =>
      request.starts_at === starts_at &&
      (request.status === 'open' || request.status === 'claimed') &&
      slotOf(request) === slotOf({ studio: taught.studio.name, title: taught.title, starts_at }),
  );

/** The weekly class that its teacher would be giving during `span`, unless a substitute has it. */
export const findTimetableClash = (span: Span, classes: readonly OwnClass[], own: readonly ClassRequest[]) =>
  timetableOf(classes).find((taught) => {
    const date = dateIn(span.starts_at, taught.group.timezone);
    return datesOf(taught, shiftDate(date, -1), shiftDate(date, 1)).some((near) => {
      const occurrence = occurrenceOn(taught, near);
      const { starts_at } = occurrence;
      return (
        starts_at !== null &&
        overlaps(span, { starts_at, duration_min: taught.duration_min }) &&
        findPosted(occurrence, own)?.status !== 'claimed'
      );
    });
  });
