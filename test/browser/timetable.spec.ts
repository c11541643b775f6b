import { formatDate, instantOf, shiftDate } from '../../domain/time';
import { weekdayOf } from '../../domain/timetable/occurrences';
import { checkScreen, expect, phoneOf, server, test, ZONE } from '../support/browser';
import {
  agreeTo,
  cards,
  clockIn,
  dateAhead,
  dialogOf,
  fillClass,
  openCard,
  requestsBy,
  screenOf,
  startRequest,
  stored,
  team,
} from './requestSteps';
import { button, field, openTab, tap } from './steps';
import { countTaps, teach } from './timetableSteps';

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
  await expect(page.getByRole('checkbox', { name: '10:00 AM' })).not.toBeChecked();
  await expect(button(page, 'Done')).toBeEnabled();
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

test('a door code fixed on a request reaches its studio, and an older draft does not undo that', async ({
  cast,
  open,
}) => {
  const { ana, group } = await team(cast);
  await teach(cast, ana, [[group, 1, '06:15']]);
  await cast.post(ana, group, { door_code: '0042#' });
  await cast.act(ana, 'saveDraft', await cast.classInput(group, { title: 'Yin', door_code: '0042#' }));
  const saved = async (kind) =>
    (await server.db.collection(`profiles/${ana.uid}/${kind}`).get()).docs.map((doc) => doc.data());
  const page = await open(ana);
  await openCard(page, 'Vinyasa Flow');
  await tap(page, 'Edit');
  await fillClass(page, { 'Door code': '7788*' });
  await tap(page, 'Save changes');
  await expect.poll(() => saved('studios')).toMatchObject([{ door_code: '7788*' }]);

  await tap(page, 'Back');
  await openCard(page, 'Draft');
  await expect(screenOf(page)).toContainText('Harbor Studio is saved with 7788*');
  await tap(page, 'Publish');
  await expect.poll(() => saved('savedClasses')).toHaveLength(2);
  expect(await saved('studios')).toMatchObject([{ door_code: '7788*' }]);
});

test('a door code survives a corrected studio name, stays in its group, and can be cleared', async ({
  cast,
  open,
}) => {
  const { ana, group } = await team(cast);
  await cast.group(ana, [], { name: 'Uptown Barre' });
  await teach(cast, ana, [[group, 1, '06:15']]);
  const page = await open(ana);
  await tap(page, 'My classes');
  await screenOf(page).getByTestId('saved-class').click();
  for (const [change, code] of [
    [{ Studio: 'Harbor Studio, room 2' }, '0042#'],
    [{ Studio: 'Harbor Studio', Group: 'Uptown Barre' }, ''],
    [{ Group: 'Harbor Yoga' }, '0042#'],
  ]) {
    await fillClass(page, change);
    await expect(field(page, 'Door code')).toHaveValue(code);
  }
  await fillClass(page, { 'Door code': '' });
  await tap(page, 'Save class');
  await page.getByRole('radio', { name: 'Studios' }).click();
  await expect(screenOf(page)).toContainText('No door code');
});

test('saving a studio again after a timeout still offers its new code to upcoming requests', async ({
  cast,
  open,
}) => {
  const { ana, group } = await team(cast);
  await teach(cast, ana, [[group, 1, '06:15']]);
  await cast.post(ana, group, { door_code: '0042#' });
  const page = await open(ana);
  await tap(page, 'My classes');
  await page.getByRole('radio', { name: 'Studios' }).click();
  await tap(page, /Harbor Studio/);
  await fillClass(page, { 'Door code': '7788*' });
  const timedOut = expect(screenOf(page)).toContainText('could not be reached', { timeout: 60_000 });
  await page.route(/Firestore\/Write/, (route) => timedOut.then(() => route.continue()));
  await tap(page, 'Save studio');
  await timedOut;
  await tap(page, 'Save studio');
  await expect(dialogOf(page)).toContainText('Update 1 upcoming request?');
});
