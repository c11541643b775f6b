import { formatDate, instantOf, shiftDate } from '../../domain/time';
import { weekdayOf } from '../../domain/timetable/occurrences';
import { checkScreen, expect, server, test, ZONE } from '../support/browser';
import {
  alertKindsOf,
  cards,
  clockIn,
  dateAhead,
  nextSpringForward,
  requestsBy,
  screenOf,
  stored,
  team,
} from './requestSteps';
import { tap } from './steps';
import { countTaps, teach } from './timetableSteps';

const twiceDaily = (mornings, evenings = mornings) =>
  [0, 1, 2, 3, 4, 5, 6].flatMap((weekday) => [
    [mornings, weekday, '06:15'],
    [evenings, weekday, '18:00'],
  ]);

async function chooseTimeOff(page, today, ...dates) {
  await tap(page, 'Time off');
  let month = today.slice(0, 7);
  for (const date of dates) {
    for (; month < date.slice(0, 7); month = shiftDate(`${month}-01`, 31).slice(0, 7))
      await tap(page, 'Next month');
    await tap(page, new RegExp(`^${formatDate(date, 'EEEE d MMMM')}`));
  }
}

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
