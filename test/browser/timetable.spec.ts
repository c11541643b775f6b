import { randomUUID } from 'node:crypto';
import { requestFieldsInput } from '../../domain/requests/fields';
import { formatDate, instantOf, shiftDate } from '../../domain/time';
import { weekdayOf } from '../../domain/timetable/occurrences';
import { toSaved } from '../../domain/timetable/saving';
import { checkScreen, expect, phoneOf, server, test, ZONE } from '../support/browser';
import {
  agreeTo,
  alertKindsOf,
  cards,
  clockIn,
  dateAhead,
  dialogOf,
  fillClass,
  nextSpringForward,
  requestsBy,
  screenOf,
  startRequest,
  stored,
  team,
} from './requestSteps';
import { field, openTab, tap } from './steps';

/** Gives a person weekly classes at one studio. Each is a group, a weekday and a time. */
async function teach(cast, { uid }, classes) {
  const studios = [];
  for (const [group, weekday, time] of classes) {
    const fields = requestFieldsInput.parse(await cast.classInput(group, { door_code: '0042#' }));
    const { studio, savedClass } = toSaved(
      { ...fields, weekday, time, weekly: true },
      { studios, classes: [] },
      randomUUID,
      0,
    );
    studios.push(studio);
    await server.db.doc(`profiles/${uid}/savedClasses/${savedClass.id}`).set(savedClass);
  }
  await server.db.doc(`profiles/${uid}/studios/${studios[0].id}`).set(studios[0]);
}

const twiceDaily = (mornings, evenings = mornings) =>
  [0, 1, 2, 3, 4, 5, 6].flatMap((weekday) => [
    [mornings, weekday, '06:15'],
    [evenings, weekday, '18:00'],
  ]);

/** Counts what the page itself receives from now on. */
async function countTaps(page) {
  const counts = await page.evaluateHandle(() => {
    const seen = { taps: 0, keys: 0 };
    addEventListener('pointerdown', () => seen.taps++, true);
    addEventListener('input', () => seen.keys++, true);
    return seen;
  });
  return () => counts.jsonValue();
}

async function chooseTimeOff(page, today, ...dates) {
  await tap(page, 'Time off');
  let month = today.slice(0, 7);
  for (const date of dates) {
    for (; month < date.slice(0, 7); month = shiftDate(`${month}-01`, 31).slice(0, 7))
      await tap(page, 'Next month');
    await tap(page, new RegExp(`^${formatDate(date, 'EEEE d MMMM')}`));
  }
}

const occurrences = (page) => screenOf(page).getByTestId('occurrence');
const doorCodeOf = async ({ id }) =>
  (await server.db.doc(`requests/${id}/private/handoff`).get()).get('door_code');

for (const [name, sos] of [
  ['Post', false],
  ['Post as SOS', true],
] as const)
  test(`“${name}” takes 3 taps for a saved class, and claiming it takes 2`, async ({ cast, open }) => {
    const { ana, ben, group } = await team(cast);
    const date = await dateAhead(3);
    await teach(cast, ana, [[group, weekdayOf(date), '06:15']]);
    const [poster, colleague] = await Promise.all([open(ana), open(ben)]);
    const [posting, claiming] = await Promise.all([poster, colleague].map(countTaps));

    await tap(poster, 'New request');
    await occurrences(poster).first().click();
    await tap(poster, name);
    await expect(cards(poster)).toHaveCount(1);
    expect(await posting()).toEqual({ taps: 3, keys: 0 });

    await openTab(colleague, 'Feed');
    await tap(colleague, 'Claim');
    await expect(cards(poster)).toContainText('Covered by Ben Okafor');
    expect(await claiming()).toEqual({ taps: 2, keys: 0 });
    const [request] = await requestsBy(ana);
    expect(request).toMatchObject({ sos, starts_at: instantOf(date, '06:15', ZONE) });
    expect(await doorCodeOf(request)).toBe('0042#');
  });

test('a quick post takes another date or the full form, and knows what is posted', async ({ cast, open }) => {
  const { ana, group } = await team(cast);
  const date = await dateAhead(3);
  await teach(cast, ana, [[group, weekdayOf(date), '06:15']]);
  await cast.post(ana, group, { starts_at: instantOf(date, '06:15', ZONE) });
  const page = await open(ana);
  await tap(page, 'New request');
  await expect(occurrences(page).first()).toContainText('Posted');
  await checkScreen(page, 'quick-post');
  await occurrences(page).first().click();
  await expect(dialogOf(page)).toContainText('You have already posted this class.');

  await tap(page, 'Another date');
  await phoneOf(page).pickDate(shiftDate(date, 21));
  await expect(dialogOf(page)).toContainText('Reaches 2 people');
  await checkScreen(page, 'quick-post-summary');
  await tap(page, 'Full form');
  await expect(field(page, 'Door code')).toHaveValue('0042#');
  await expect(page.getByRole('switch', { name: 'I teach this every week' })).toBeChecked();
  await tap(page, 'Publish');
  await expect(cards(page)).toHaveCount(2);
  expect((await requestsBy(ana)).map((request) => request.date).sort()).toEqual([date, shiftDate(date, 21)]);
});

test('two weeks of a 14-class timetable take at most 7 taps, and the time off can be ended', async ({
  cast,
  open,
}) => {
  const { ana, group } = await team(cast);
  await teach(cast, ana, twiceDaily(group));
  const page = await open(ana);
  const counted = await countTaps(page);
  const today = await dateAhead(0);
  await chooseTimeOff(page, today, shiftDate(today, 2), shiftDate(today, 15));
  await checkScreen(page, 'time-off');
  await tap(page, 'Post 28 classes');
  await expect(screenOf(page)).toContainText(/28\s*still open/);
  const { taps, keys } = await counted();
  expect(taps).toBeLessThanOrEqual(7);
  expect(keys).toBe(0);

  const away = async () => (await server.db.doc(`profiles/${ana.uid}`).get()).get('away');
  const [from, until] = [2, 16].map((days) => instantOf(shiftDate(today, days), '00:00', ZONE));
  expect(await away()).toEqual([{ from, until }]);
  await checkScreen(page, 'dashboard-away');
  await tap(page, 'End time off');
  await expect.poll(away).toEqual([]);
});

test('28 classes across a clock change, posted from another zone, keep their times and make one alert', async ({
  cast,
  open,
}) => {
  const { zone, date } = await nextSpringForward();
  const { ana, ben, group } = await team(cast, { timezone: zone });
  const other = await cast.group(ana, [ben], { name: 'Uptown Barre', timezone: zone });
  await teach(cast, ana, twiceDaily(group, other));
  const page = await open(ana, { timezoneId: 'Europe/Lisbon' });
  await chooseTimeOff(page, await dateAhead(0, 'Europe/Lisbon'), shiftDate(date, -6), shiftDate(date, 7));
  await tap(page, 'Post 28 classes');
  await expect(screenOf(page)).toContainText(/28\s*still open/);

  const times = (await requestsBy(ana))
    .sort((a, b) => a.starts_at - b.starts_at)
    .map(({ starts_at }) => clockIn(starts_at, zone));
  expect(times).toEqual(Array(14).fill(['6:15 AM', '6:00 PM']).flat());
  await expect.poll(() => alertKindsOf(ben)).toEqual(['new_request']);
  const alert = (await stored('notifications', 'user_id', ben.uid)).find(
    ({ kind }) => kind === 'new_request',
  );
  expect(alert.request_ids).toHaveLength(28);
});

test('time off points out a skipped time, and leaves out what is unticked', async ({ cast, open }) => {
  const { zone, date } = await nextSpringForward();
  const { ana, group } = await team(cast, { timezone: zone });
  await teach(
    cast,
    ana,
    ['02:30', '09:00', '11:00'].map((time) => [group, weekdayOf(date), time]),
  );
  const page = await open(ana);
  await chooseTimeOff(page, await dateAhead(0), date, date);
  await expect(page.getByRole('checkbox', { name: /2:30 AM.*skip this start time/ })).toBeDisabled();
  await page.getByRole('checkbox', { name: '11:00 AM' }).click();
  await checkScreen(page, 'time-off-skipped');
  await tap(page, 'Post 1 class');
  await expect(cards(page)).toHaveCount(1);
  expect(await requestsBy(ana)).toMatchObject([{ starts_at: instantOf(date, '09:00', zone) }]);
});

test('a long time off shows its progress, and a retry posts only what is missing', async ({ cast, open }) => {
  const { ana, group } = await team(cast);
  await teach(cast, ana, twiceDaily(group));
  const page = await open(ana);
  const sizes = [];
  await page.route('**/publishRequests', async (route) => {
    if (sizes.push(route.request().postDataJSON().data.classes.length) !== 2) return route.continue();
    await expect(screenOf(page)).toContainText('Posted 100 of 112');
    await route.abort();
  });
  const today = await dateAhead(0);
  await chooseTimeOff(page, today, shiftDate(today, 2), shiftDate(today, 57));
  await tap(page, 'Post 112 classes');
  await expect(screenOf(page)).toContainText('could not be reached', { timeout: 60_000 });
  await tap(page, 'Post 12 classes');
  await expect(screenOf(page)).toContainText(/112\s*still open/);
  expect(sizes).toEqual([100, 12, 12]);
});

test('the Feed marks a clash with the reader’s timetable, and several classes are claimed at once', async ({
  cast,
  open,
}) => {
  const { ana, ben, cleo, group } = await team(cast);
  const date = await dateAhead(3);
  await teach(cast, ben, [[group, weekdayOf(date), '07:30']]);
  const classes = await Promise.all(
    ['07:00', '10:00', '12:00', '14:00', '16:00'].map((time) =>
      cast.classInput(group, { title: 'Hatha', starts_at: instantOf(date, time, ZONE) }),
    ),
  );
  await cast.act(ana, 'publishRequests', { classes });
  const page = await open(ben, { path: '/feed' });
  await expect(cards(page, 'Clashes with your Vinyasa Flow')).toHaveText([/7:00 AM/]);
  await checkScreen(page, 'feed-clash');

  await tap(page, /Ana Ruiz posted 5 classes/);
  await page.getByRole('checkbox', { name: '4:00 PM' }).click();
  await cast.claim(cleo, { id: classes[1].request_id });
  await tap(page, 'Claim 3 classes');
  await expect(page.getByRole('checkbox', { name: '10:00 AM' })).toContainText('Already covered');
  await checkScreen(page, 'claim-several');
  const held = (await stored('covers', 'user_id', ben.uid)).map(({ starts_at }) => clockIn(starts_at, ZONE));
  expect(held.sort()).toEqual(['12:00 PM', '2:00 PM']);
});

test('posting saves the class and its studio, whose new door code is offered to upcoming requests', async ({
  cast,
  open,
}) => {
  const { ana } = await team(cast);
  const page = await open(ana);
  await startRequest(page, { 'Door code': '0042#', Address: '12 Pier Road' });
  await page.getByRole('switch', { name: 'I teach this every week' }).click();
  await tap(page, 'Publish');
  await tap(page, 'My classes');
  await expect(page.getByRole('heading', { name: formatDate(await dateAhead(2), 'EEEE') })).toBeVisible();

  await tap(page, 'Add a class');
  await fillClass(page, {
    'Class title': 'Mat Pilates',
    Studio: 'harbor studio',
    Format: 'Pilates',
    Day: 'Wed',
    'Start time': '12:00',
  });
  await expect(field(page, 'Door code')).toHaveValue('0042#');
  await checkScreen(page, 'saved-class');
  await tap(page, 'Save class');
  const saved = screenOf(page).getByTestId('saved-class');
  await expect(saved).toHaveCount(2);
  await checkScreen(page, 'my-classes');
  await saved.filter({ hasText: 'Mat Pilates' }).click();
  await agreeTo(page, 'Delete class', 'Delete');
  await expect(saved).toHaveText([/Vinyasa Flow/]);

  await page.getByRole('radio', { name: 'Studios' }).click();
  await checkScreen(page, 'my-studios');
  await tap(page, /Harbor Studio/i);
  await fillClass(page, { 'Door code': '7788*' });
  await checkScreen(page, 'studio');
  await tap(page, 'Save studio');
  await expect(dialogOf(page)).toContainText('Update 1 upcoming request?');
  await tap(page, 'Update');
  const [request] = await requestsBy(ana);
  await expect.poll(() => doorCodeOf(request)).toBe('7788*');
});
