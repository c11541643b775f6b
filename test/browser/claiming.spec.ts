import { endOf, HOUR, MINUTE } from '../../domain/time';
import { checkScreen, expect, phoneOf, pushesTo, server, test } from '../support/browser';
import {
  agreeTo,
  alertKindsOf,
  cards,
  colourOf,
  dialogOf,
  screenOf,
  startRequest,
  stored,
  team,
} from './requestSteps';
import { button, field, openTab, tap } from './steps';

const FEED = { path: '/feed' };
const alertsOn = { phone: { notificationPermission: 'granted' } } as const;
const pushesAbout = async (person, text) =>
  (await pushesTo(person)).filter(({ payload }) => JSON.stringify(payload).includes(text));

test('Acceptance 3: a published class is pushed, reaches the Feed and shows on a neutral card', async ({
  cast,
  open,
}) => {
  const { ana, ben, cleo, group } = await team(cast, { cleo: { qualified_formats: ['Barre'] } });
  await cast.act(ana, 'updateMember', { group_id: group, user_id: ben.uid, qualified_formats: ['Yoga'] });
  const [poster, colleague] = await Promise.all([open(ana), open(ben, FEED)]);
  await expect(screenOf(poster)).toContainText('No classes to cover');
  await checkScreen(poster, 'dashboard-empty');
  await expect(screenOf(colleague)).toContainText('No open requests');
  await checkScreen(colleague, 'feed-empty');

  await startRequest(poster, { Pay: '$45,50' });
  await expect(screenOf(poster)).toContainText('Reaches 1 person');
  await tap(poster, 'Publish');

  await expect(cards(colleague, 'Vinyasa Flow')).toContainText(/6:00 PM.*Posted by Ana Ruiz.*\$45\.50/);
  await expect(cards(poster, 'Vinyasa Flow')).toContainText('Open');
  expect(await colourOf(cards(poster))).toBe('neutral');
  await expect.poll(() => pushesAbout(ben, 'Vinyasa Flow')).toHaveLength(1);
  expect(await alertKindsOf(cleo)).toEqual([]);
});

test(
  'Acceptance 4: only a priority member sees a request until its head start ends',
  { tag: '@alone' },
  async ({ cast, open, backend }) => {
    const { ana, ben, cleo, group } = await team(cast, { cleo: { is_priority: true } });
    const [poster, ordinary, priority] = await Promise.all([open(ana), open(ben, FEED), open(cleo, FEED)]);
    await cast.post(ana, group);
    await expect(cards(priority)).toHaveCount(1);
    await expect(cards(poster)).toContainText('opens to everyone');

    await backend.advance(25 * MINUTE);
    await expect(screenOf(ordinary)).toContainText('No open requests');
    await backend.advance(5 * MINUTE);
    await expect(cards(ordinary)).toHaveCount(1);
    await expect(cards(poster)).not.toContainText('opens to everyone');
  },
);

test('Acceptance 5: SOS in the head start alerts everyone at once, and its button goes', async ({
  cast,
  open,
}) => {
  const { ana, ben, cleo, group } = await team(cast, { cleo: { is_priority: true } });
  const request = await cast.post(ana, group);
  await cast.post(cleo, group, { title: 'Posted later' });
  expect(request.phase).toBe('priority');
  const [poster, colleague] = await Promise.all([
    open(ana, { path: `/request/${request.id}` }),
    open(ben, FEED),
  ]);
  await expect(button(poster, 'SOS')).toBeVisible();
  await checkScreen(poster, 'request-poster');

  await tap(poster, 'SOS');
  await expect(button(poster, 'SOS')).toHaveCount(0);
  for (const person of [ben, cleo])
    await expect.poll(() => pushesAbout(person, 'SOS')).toMatchObject([{ priority: 'high' }]);
  await expect(cards(colleague)).toContainText([/SOS.*Vinyasa Flow/, 'Posted later']);
  expect(await colourOf(cards(colleague).first())).toBe('red');
  await checkScreen(colleague, 'feed');
});

test('Acceptance 6: of two claims at once one wins, and the other is told “Already covered”', async ({
  cast,
  open,
}) => {
  const { ana, ben, cleo, group } = await team(cast);
  const { id } = await cast.post(ana, group, { door_code: '0042#' });
  const [poster, ...rivals] = await Promise.all([open(ana), open(ben, FEED), open(cleo, FEED)]);

  // Each claim waits for the other, so that neither phone hears of a winner before its own tap.
  const held = [];
  for (const page of rivals)
    await page.route('**/claimRequest', async (route) => {
      if (held.push(route) === 2) await Promise.all(held.map((each) => each.continue()));
    });
  const told = await Promise.all(
    rivals.map(async (page) => {
      await tap(page, 'Claim');
      return page
        .getByText(/^(The class is yours|Already covered)$/)
        .first()
        .textContent({ timeout: 60_000 });
    }),
  );

  expect([...told].sort()).toEqual(['Already covered', 'The class is yours']);
  const won = told.indexOf('The class is yours');
  const winner = [ben, cleo][won];
  expect(await stored('covers', 'request_id', id)).toMatchObject([{ user_id: winner.uid }]);
  await expect(cards(poster)).toContainText(`Covered by ${winner.name}`);
  expect(await colourOf(cards(poster))).toBe('green');
  expect(await phoneOf(rivals[won]).get('haptics')).toEqual(['success']);
});

test('Acceptance 8: a pass is silent, moves under “Show passed” and can be undone', async ({
  cast,
  open,
}) => {
  const { ana, ben, group } = await team(cast);
  const request = await cast.post(ana, group);
  const page = await open(ben, FEED);
  const passes = () => stored('passes', 'user_id', ben.uid);
  const showPassed = page.getByRole('checkbox', { name: 'Show passed' });

  await tap(page, 'Pass');
  await expect(cards(page)).toHaveCount(0);
  await tap(page, 'Undo');
  await expect.poll(passes).toHaveLength(0);
  await tap(page, 'Pass');
  await expect.poll(passes).toHaveLength(1);

  await showPassed.click();
  await expect(page.getByRole('heading', { name: 'Passed' })).toBeVisible();
  await tap(page, 'Unpass');
  await showPassed.click();
  await expect(button(cards(page), 'Pass')).toBeVisible();
  await expect.poll(passes).toHaveLength(0);
  expect(await alertKindsOf(ana)).toEqual([]);
  expect(await cast.request(request.id)).toEqual(request);
});

test(
  'Acceptance 9: the reminder follows a cover, and “Got it” records it',
  { tag: '@alone' },
  async ({ cast, open, backend }) => {
    const { ana, ben, group } = await team(cast);
    const request = await cast.claim(
      ben,
      await cast.post(ana, group, { starts_at: (await server.now()) + HOUR }),
    );
    const page = await open(ben, alertsOn);
    await expect(cards(page)).toHaveCount(1);
    const acks = () => stored('coverAcks', 'user_id', ben.uid);

    await backend.advance(endOf(request) - (await server.now()) + MINUTE);
    await expect.poll(() => pushesAbout(ben, 'Thanks for covering')).toHaveLength(1);
    await phoneOf(page).tapNotification('Thanks for covering');
    await expect(dialogOf(page)).toContainText('don’t solicit them');
    await checkScreen(page, 'after-cover');
    await tap(dialogOf(page), 'Close');
    expect(await acks()).toMatchObject([{ acknowledged_at: null }]);

    await tap(page, /Thanks for covering/);
    await tap(page, 'Got it');
    await expect.poll(acks).toMatchObject([{ acknowledged_at: expect.any(Number) }]);
    await expect(screenOf(page)).not.toContainText('Thanks for covering');

    const poster = await open(ana, { path: `/request/${request.id}` });
    await agreeTo(poster, "Didn't happen", 'Mark it');
    await expect.poll(() => stored('covers', 'user_id', ben.uid)).toMatchObject([{ status: 'no_show' }]);
    await expect(button(poster, "Didn't happen")).toHaveCount(0);
  },
);

test('the Feed sorts, remembers its order, filters by group and bars an overlap', async ({ cast, open }) => {
  const { ana, ben, cleo, group } = await team(cast);
  const other = await cast.group(cleo, [ben], { name: 'Uptown Barre' });
  const sooner = await cast.post(ana, group, { title: 'Sooner' });
  await cast.post(cleo, other, { title: 'Newer', starts_at: sooner.starts_at + 30 * MINUTE });
  const page = await open(ben, FEED);
  await expect(cards(page)).toContainText(['Newer', 'Sooner']);
  await page.getByRole('radio', { name: 'Soonest' }).click();
  await expect.poll(phoneOf(page).plainStorage).toContain('soonest');
  await page.reload();
  await openTab(page, 'Feed');
  await expect(cards(page)).toContainText(['Sooner', 'Newer']);

  await page.getByRole('radio', { name: 'Uptown Barre' }).click();
  await expect(cards(page)).toHaveText([/Newer/]);
  await cast.claim(ben, sooner);
  await expect(cards(page)).toContainText('overlaps another that you are covering');
  await expect(button(page, 'Claim')).toBeDisabled();
  await checkScreen(page, 'feed-overlap');
});

test('a request can be reported, and a link says why its request is gone', async ({ cast, open }) => {
  const { ana, ben, group } = await team(cast);
  const { id } = await cast.post(ana, group);
  const page = await open(ben, { path: `/request/${id}` });
  await agreeTo(page, 'Report this request', 'Send report');
  await expect(dialogOf(page)).toContainText('Reason is required.');
  await checkScreen(page, 'report');
  await field(page, 'Reason').fill('It advertises a retreat.');
  await tap(page, 'Send report');
  await expect
    .poll(() => stored('reports', 'request_id', id))
    .toMatchObject([{ reason: 'It advertises a retreat.' }]);

  await cast.act(ana, 'cancelRequest', { request_id: id });
  await expect(screenOf(page)).toContainText('This request was cancelled.');
  await cast.act(ana, 'removeMember', { group_id: group, user_id: ben.uid });
  await expect(screenOf(page)).toContainText('This request is gone');
  await checkScreen(page, 'request-gone');
});
