import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { requestFieldsInput } from '../../domain/requests/fields';
import { HOUR, timeIn } from '../../domain/time';
import { awayBetween, withAway } from '../../domain/timetable/away';
import {
  findPosted,
  findTimetableClash,
  nextOccurrence,
  occurrenceOn,
  occurrencesBetween,
  ownClasses,
} from '../../domain/timetable/occurrences';
import { detailsOf, weeklySlotOf, toSaved, upcomingAt } from '../../domain/timetable/saving';

// New York's clocks go forward on Sunday 14 March 2027, and back on Sunday 7 November.
const newYork = { id: randomUUID(), timezone: 'America/New_York' };
const auckland = { id: randomUUID(), timezone: 'Pacific/Auckland' };
const studio = {
  id: 's',
  group_id: newYork.id,
  name: 'Harbor Studio',
  address: '1 Pier Rd',
  door_code: '0042#',
  updated_at: 0,
};
const at = Date.parse;

const taught = (weekday, time, more = {}) => ({
  id: `${weekday}-${time}`,
  title: 'Flow',
  duration_min: 60,
  weekly: true,
  studio_id: studio.id,
  group_id: newYork.id,
  studio,
  group: newYork,
  weekday,
  time,
  ...more,
});

describe('the next occurrence', () => {
  const tuesday = taught(2, '06:15');

  test('is today until the class starts, then next week on the same wall clock', () => {
    expect(nextOccurrence(tuesday, at('2027-03-09T11:14:59Z')).starts_at).toBe(at('2027-03-09T11:15Z'));
    expect(nextOccurrence(tuesday, at('2027-03-09T11:15Z')).starts_at).toBe(at('2027-03-16T10:15Z'));
  });

  test('goes by the date in the group’s zone', () => {
    const mondayInUtc = at('2027-03-08T20:00Z');
    expect(nextOccurrence(tuesday, mondayInUtc).date).toBe('2027-03-09');
    expect(nextOccurrence({ ...tuesday, group: auckland }, mondayInUtc).date).toBe('2027-03-16');
  });

  test('is the first of a time that the clocks repeat', () => {
    expect(occurrenceOn(taught(0, '01:30'), '2027-11-07').starts_at).toBe(at('2027-11-07T05:30Z'));
  });
});

describe('the classes between two dates', () => {
  const now = at('2027-03-01T00:00Z');

  test('keep their wall-clock time across a clock change, soonest first', () => {
    const week = [0, 1, 2, 3, 4, 5, 6].flatMap((day) => [taught(day, '18:00'), taught(day, '06:15')]);
    const found = occurrencesBetween(week, '2027-03-08', '2027-03-21', now);
    expect(found.map(({ starts_at }) => timeIn(starts_at, newYork.timezone))).toEqual(
      Array(14).fill(['06:15', '18:00']).flat(),
    );
    expect([found[0].starts_at, found[27].starts_at]).toEqual([
      at('2027-03-08T11:15Z'),
      at('2027-03-21T22:00Z'),
    ]);
  });

  test('include a skipped time in its place, without moving it', () => {
    const sunday = [taught(0, '09:00'), taught(0, '02:30'), taught(0, '01:00')];
    const found = occurrencesBetween(sunday, '2027-03-14', '2027-03-14', now);
    expect(found.map(({ starts_at }) => starts_at)).toEqual([
      at('2027-03-14T06:00Z'),
      null,
      at('2027-03-14T13:00Z'),
    ]);
  });

  test('leave out one-offs, started classes and those of a group that was left', () => {
    const classes = [
      taught(1, '06:00'),
      taught(1, '18:00'),
      taught(1, '19:00', { weekly: false }),
      taught(1, '20:00', { group: undefined }),
    ];
    const found = occurrencesBetween(classes, '2027-03-08', '2027-03-08', at('2027-03-08T17:00Z'));
    expect(found.map((occurrence) => occurrence.taught.time)).toEqual(['18:00']);
  });
});

describe('clashes', () => {
  const evening = taught(1, '23:30');
  const starts_at = at('2027-03-09T04:30Z');
  const posted = {
    group_id: newYork.id,
    title: ' FLOW',
    studio: 'harbor  studio',
    starts_at,
    duration_min: 60,
    status: 'open',
  };
  const clash = (offset, own = [], classes = [evening]) =>
    findTimetableClash({ starts_at: starts_at + offset, duration_min: 60 }, classes, own);

  test('are found across midnight, but not back to back or with a one-off', () => {
    expect(clash(0.75 * HOUR)).toBe(evening);
    expect(clash(HOUR)).toBeUndefined();
    expect(clash(-HOUR)).toBeUndefined();
    expect(clash(0, [], [{ ...evening, weekly: false }])).toBeUndefined();
  });

  test('end once a substitute has the class', () => {
    expect(clash(0, [posted])).toBe(evening);
    expect(clash(0, [{ ...posted, status: 'claimed' }])).toBeUndefined();
  });

  test('a class counts as posted whatever its spelling, until it is cancelled', () => {
    const occurrence = occurrenceOn(evening, '2027-03-08');
    const cancelled = { ...posted, status: 'cancelled' };
    expect(findPosted(occurrence, [cancelled, posted])).toBe(posted);
    expect(
      upcomingAt(
        studio,
        [cancelled, posted, { ...posted, studio: 'Loft' }, { ...posted, group_id: auckland.id }],
        0,
      ),
    ).toEqual([posted]);
  });
});

describe('saving a posted class', () => {
  const { starts_at, ...details } = requestFieldsInput.parse({
    group_id: newYork.id,
    studio: 'Harbor Studio',
    address: '1 Pier Rd',
    door_code: '0042#',
    regulars_notes: 'Ana: knee',
    title: 'Flow',
    format: 'Yoga',
    starts_at: '2027-03-10T02:00:00Z',
    duration_min: 60,
    expected_attendance: 0,
  });
  const posting = { ...details, ...weeklySlotOf(starts_at, newYork.timezone), weekly: true, currency: 'USD' };
  const save = (changes, earlier?) =>
    toSaved(
      { ...posting, ...changes },
      { studios: earlier ? [earlier.studio] : [], classes: earlier ? [earlier.savedClass] : [] },
      randomUUID,
      1,
    );

  test('gives the same request back', () => {
    const { studio, savedClass } = save({});
    const [own] = ownClasses([savedClass], [studio], [newYork]);
    expect(savedClass).toMatchObject({ weekday: 2, time: '21:00' });
    expect(savedClass).not.toHaveProperty('door_code');
    expect(detailsOf(own)).toEqual(details);
    expect(nextOccurrence(own, starts_at - HOUR).starts_at).toBe(starts_at);
  });

  test('reuses the studio and the class whatever their spelling, and keeps a code left blank', () => {
    const first = save({});
    const again = save({ studio: 'harborstudio', title: 'FLOW', door_code: null }, first);
    expect(again.studio).toEqual(first.studio);
    expect(again.savedClass.id).toBe(first.savedClass.id);
    expect(save({ door_code: 'an old one' }, first).studio).toEqual(first.studio);
  });

  test.each(['77', null])('gives a studio the code %s once that is typed', (door_code) => {
    const first = save({});
    expect(save({ typed: { door_code } }, first).studio).toEqual({ ...first.studio, door_code });
  });

  test('keeps a studio of the same name in another group apart', () => {
    const first = save({});
    const { studio } = save({ group_id: auckland.id, door_code: null }, first);
    expect(studio.id).not.toBe(first.studio.id);
    expect(studio.door_code).toBeNull();
  });

  test('drops the pay once the group has another currency', () => {
    const { studio, savedClass } = save({ pay_minor: 4500 });
    const payIn = (currency) =>
      detailsOf(ownClasses([savedClass], [studio], [{ ...newYork, currency }])[0]).pay_minor;
    expect([payIn('USD'), payIn('JPY')]).toEqual([4500, null]);
  });

  test('at another time, adds to a weekly class but replaces a one-off', () => {
    const weekly = save({});
    const oneOff = save({ weekly: false });
    expect(save({ time: '09:00', weekly: false }, weekly).savedClass.id).not.toBe(weekly.savedClass.id);
    expect(save({ time: '09:00', weekly: false }, oneOff).savedClass.id).toBe(oneOff.savedClass.id);
  });
});

describe('time off', () => {
  test('runs from the first midnight to the last, even where a clock change skips one', () => {
    expect(awayBetween('2027-03-13', '2027-03-14', newYork.timezone)).toEqual({
      from: at('2027-03-13T05:00Z'),
      until: at('2027-03-15T04:00Z'),
    });
    expect(awayBetween('2027-03-14', '2027-03-14', 'America/Havana').from).toBe(at('2027-03-14T05:00Z'));
  });

  test('joins periods that touch and drops those that are over', () => {
    const period = (from, until) => Object.freeze({ from, until });
    expect(withAway([period(1, 5), period(10, 20), period(40, 50)], period(20, 30), 5)).toEqual([
      period(10, 30),
      period(40, 50),
    ]);
  });
});
