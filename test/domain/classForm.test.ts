import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { requestFieldsInput } from '../../domain/requests/fields';
import {
  classFormInput,
  draftFormInput,
  onlyChanged,
  openingText,
  toText,
  toWire,
} from '../../domain/requests/form';
import { changesIn, withChanges } from '../../domain/requests/unsent';

const newYork = { timezone: 'America/New_York', currency: 'USD' };
const now = Date.parse('2027-03-01T00:00Z');
const blank = toText({}, newYork);
const typed = {
  ...blank,
  group_id: randomUUID(),
  studio: 'Harbor Studio',
  title: 'Flow',
  format: 'Yoga',
  starts_at: '2027-03-15T06:15',
  duration_min: '60',
  expected_attendance: '0',
  pay_minor: '45.50',
  door_code: '0042#',
};

test('the form takes the studio’s time, and reads back as it was typed', () => {
  const wire = toWire(classFormInput(newYork, now).parse(typed));
  expect(wire).toMatchObject({ starts_at: '2027-03-15T10:15:00.000Z', pay_minor: 4550, notes: null });
  expect(toText(requestFieldsInput.parse(wire), newYork)).toEqual(typed);
});

test.each([
  ['', 'Start time needs a date and a time.'],
  ['2027-03-15T', 'Start time needs a time.'],
  ['T06:15', 'Start time needs a date.'],
  ['2027-02-28T06:15', 'Start time must be in the future.'],
  ['2028-03-15T06:15', 'Start time must be at most 366 days ahead.'],
  [
    '2027-03-14T02:30',
    'The clocks go forward in New York on Sun 14 Mar and skip this start time. Choose another.',
  ],
])('the start “%s” is refused at its field', (starts_at, message) => {
  const { error } = classFormInput(newYork, now).safeParse({ ...typed, starts_at });
  expect(error.issues).toMatchObject([{ path: ['starts_at'], message }]);
});

test('a draft may be blank', () => {
  expect(draftFormInput(newYork).parse(blank)).toMatchObject({
    group_id: null,
    starts_at: null,
    level: 'all',
  });
});

test('an edit holds only the fields that were changed, cleared ones included', () => {
  const edited = { ...typed, door_code: '', title: 'Slow Flow' };
  expect(onlyChanged(classFormInput(newYork).parse(edited), typed, edited)).toEqual({
    door_code: null,
    title: 'Slow Flow',
  });
});

test('a draft’s pay is not read in another currency', () => {
  const draft = { pay_minor: 4500, currency: 'USD' };
  const payIn = (currency) => openingText(draft, [{ ...newYork, currency }], newYork).pay_minor;
  expect([payIn('USD'), payIn('JPY')]).toEqual(['45.00', '']);
});

test('an unsent form comes back with its studio’s present door code', () => {
  const studio = { group_id: typed.group_id, name: typed.studio, door_code: typed.door_code };
  const changes = changesIn(typed, blank, [studio]);
  expect(withChanges(blank, changes, [{ ...studio, door_code: '77' }])).toEqual({
    ...typed,
    door_code: '77',
  });
});

test('an abandoned edit does not undo a newer change', () => {
  const changes = changesIn({ ...typed, door_code: 'abandoned', title: 'Yin' }, typed, []);
  expect(withChanges({ ...typed, door_code: 'newer' }, changes, [])).toMatchObject({
    door_code: 'newer',
    title: 'Yin',
  });
});

test('a class never moves to another group by itself', () => {
  const groupOf = (group_id) => openingText({ group_id }, [{ ...newYork, id: 'barre' }], newYork).group_id;
  expect([null, 'barre', 'yoga'].map(groupOf)).toEqual(['barre', 'barre', '']);
});
