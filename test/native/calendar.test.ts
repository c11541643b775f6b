import { Platform } from 'react-native';
import { calendar } from '../../src/device/calendar';
import { phoneCalendar, SOURCES } from './system/calendar';
import { ANSWERS } from './system/parts';

const DAY = 86_400_000;
const startsAt = Date.now() + 2 * DAY;
const listed = {
  requestId: '7b0c2c1e-55aa-4f0e-9d55-0c1f6f7a1b2c',
  title: 'Cover: Sunrise Flow',
  startsAt,
  endsAt: startsAt + 3_600_000,
  location: 'Riverside',
  notes: 'For Ana',
  alarms: [1440, 240, 60, 30],
};
const entry = { ...listed, timeZone: 'America/New_York' };

beforeEach(() => phoneCalendar.reset());

test.each([
  ['granted', 'granted'],
  ['undetermined', 'undetermined'],
  ['deniedOnce', 'undetermined'],
  ['denied', 'denied'],
])('the answer %s reads as %s', async (answer, expected) => {
  phoneCalendar.answer = ANSWERS[answer];
  expect(await calendar.permission()).toBe(expected);
  expect(await calendar.requestPermission()).toBe(expected);
});

test('covers share one calendar of the app’s own, each with four alarms before the start', async () => {
  const eventId = await calendar.add(entry);
  const other = {
    requestId: 'other',
    notes: '',
    startsAt: startsAt + 364 * DAY,
    endsAt: startsAt + 365 * DAY,
  };
  await calendar.add({ ...entry, ...other });

  expect(phoneCalendar.calendars.map((each) => each.title)).toEqual(['Home', 'Understudy']);
  expect(phoneCalendar.events[0].alarms.map((alarm) => alarm.relativeOffset)).toEqual([
    -1440, -240, -60, -30,
  ]);
  expect(await calendar.list()).toEqual([{ ...listed, eventId }, expect.objectContaining(other)]);
});

test('an event is changed in place, then removed, and removing it again is harmless', async () => {
  const eventId = await calendar.add(entry);
  await calendar.update(eventId, { ...entry, location: 'Hilltop', startsAt: startsAt - DAY });
  expect(await calendar.list()).toEqual([
    { ...listed, eventId, location: 'Hilltop', startsAt: startsAt - DAY },
  ]);

  await calendar.remove(eventId);
  await calendar.remove(eventId);
  expect(phoneCalendar.events).toEqual([]);
});

test('events that the app did not make are never listed, changed or removed', async () => {
  await calendar.add(entry);
  const [own] = phoneCalendar.events;
  const foreign = [
    { ...own, id: 'dentist', notes: 'Filed in our calendar by its owner' },
    { ...own, id: 'copy', calendarId: 'home' },
  ];
  phoneCalendar.events = structuredClone(foreign);

  expect(await calendar.list()).toEqual([]);
  for (const { id } of foreign) {
    await calendar.update(id, { ...entry, title: 'Changed' });
    await calendar.remove(id);
  }
  expect(phoneCalendar.events).toEqual(foreign);
});

test('listing makes no calendar', async () => {
  expect(await calendar.list()).toEqual([]);
  expect(phoneCalendar.calendars).toHaveLength(1);
});

test('a phone with only a Google account still gets its event', async () => {
  phoneCalendar.reset(SOURCES.google);
  const eventId = await calendar.add(entry);
  expect(await calendar.list()).toEqual([{ ...listed, eventId }]);
});

if (Platform.OS === 'android') {
  test('events are still found after the calendar was hidden and renamed', async () => {
    await calendar.add(entry);
    Object.assign(phoneCalendar.calendars[1], { isVisible: false, title: 'Work' });
    expect(await calendar.list()).toHaveLength(1);
  });
}
