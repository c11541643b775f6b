import { HOUR, instantOf, MINUTE } from '../../domain/time';
import { checkScreen, expect, server, test, ZONE } from '../support/browser';
import {
  agreeTo,
  alertKindsOf,
  cards,
  colourOf,
  dateAhead,
  dialogOf,
  fillClass,
  openCard,
  requestsBy,
  screenOf,
  stored,
  team,
} from './requestSteps';
import { button, field, openTab, tap } from './steps';

/** Ben covers Ana's class at 6 PM in three days. */
async function covered(cast) {
  const people = await team(cast);
  const starts_at = instantOf(await dateAhead(3), '18:00', ZONE);
  const posted = await cast.post(people.ana, people.group, { starts_at, door_code: '0042#' });
  return {
    ...people,
    request: await cast.claim(people.ben, posted),
    detail: { path: `/request/${posted.id}` },
  };
}

test('an edit sends only what changed, and a new time is amber until the substitute confirms', async ({
  cast,
  open,
}) => {
  const { ana, ben, request, detail } = await covered(cast);
  const [poster, substitute] = await Promise.all([open(ana, detail), open(ben)]);
  await tap(poster, 'Edit');
  await expect(field(poster, 'Door code')).toHaveValue('0042#');
  await expect(poster.getByRole('radio', { name: 'Yoga', exact: true })).toBeDisabled();
  await checkScreen(poster, 'request-edit');
  await fillClass(poster, { 'Start time': '19:00' });
  const sent = poster.waitForRequest(
    (call) => call.url().endsWith('/editRequest') && call.method() === 'POST',
  );
  await tap(poster, 'Save changes');
  expect((await sent).postDataJSON().data).toEqual({
    request_id: request.id,
    revision: request.revision,
    starts_at: new Date(request.starts_at + HOUR).toISOString(),
  });

  await expect(cards(substitute)).toContainText(/Changed.*7:00 PM/);
  expect(await colourOf(cards(substitute))).toBe('amber');
  await expect(screenOf(poster)).toContainText('the substitute has not confirmed it yet');
  await expect(button(substitute, 'Allow calendar access')).toBeVisible();
  await openCard(substitute);
  await expect(button(substitute, 'Release')).toBeVisible();
  await checkScreen(substitute, 'request-changed');
  await tap(substitute, 'I’ll be there');
  await expect(screenOf(poster)).toContainText(
    /Covered by Ben Okafor.*History.*Ben Okafor claimed it.*Ana Ruiz edited it/,
  );
});

test('cancelling tells the substitute, and the class can be posted again', async ({ cast, open }) => {
  const { ana, ben, request, detail } = await covered(cast);
  const [poster, substitute] = await Promise.all([open(ana, detail), open(ben, detail)]);
  await expect(screenOf(substitute)).toContainText('0042#');
  await agreeTo(poster, 'Cancel', 'Cancel request');
  await expect(screenOf(substitute)).toContainText('This request was cancelled.');
  await expect(screenOf(substitute)).not.toContainText('0042#');
  await expect.poll(() => alertKindsOf(ben)).toContain('cancelled');

  await tap(poster, 'Back');
  await tap(poster, 'My classes');
  await checkScreen(poster, 'my-classes-empty');
  await poster.getByRole('radio', { name: 'Past' }).click();
  await openCard(poster, 'Cancelled');
  await checkScreen(poster, 'request-cancelled');
  await tap(poster, 'Post again');
  await expect(field(poster, 'Door code')).toHaveValue('0042#');
  await tap(poster, 'Publish');
  await expect
    .poll(() => requestsBy(ana))
    .toContainEqual(expect.objectContaining({ status: 'open', starts_at: request.starts_at }));
});

test('a release reopens the class and takes the handoff away', async ({ cast, open }) => {
  const { ana, ben, detail } = await covered(cast);
  const page = await open(ben, detail);
  await expect(screenOf(page)).toContainText('0042#');
  await agreeTo(page, 'Release');
  await expect(screenOf(page)).toContainText(/You released this class.*Door code hidden/);
  await expect(button(page, 'Claim')).toBeEnabled();
  await expect.poll(() => alertKindsOf(ana)).toContain('released');
});

test('inside 4 hours a claim asks first, “I can’t make it” flags it, and the poster reopens it', async ({
  cast,
  open,
}) => {
  const { ana, ben, group } = await team(cast);
  const { id } = await cast.post(ana, group, { starts_at: (await server.now()) + 3 * HOUR });
  const [poster, substitute] = await Promise.all([open(ana), open(ben, { path: `/request/${id}` })]);
  await tap(substitute, 'Claim');
  await expect(dialogOf(substitute)).toContainText('cannot be released');
  await tap(dialogOf(substitute), 'Claim');
  await expect(button(substitute, 'I can’t make it')).toBeVisible();
  await expect(button(substitute, 'Release')).toHaveCount(0);
  await agreeTo(substitute, 'I can’t make it', 'Alert them');

  await expect(cards(poster)).toContainText('The substitute can’t make it.');
  expect(await colourOf(cards(poster))).toBe('amber');
  await checkScreen(poster, 'dashboard-attention');
  await agreeTo(poster, 'Reopen');
  await expect(screenOf(substitute)).toContainText('your claim has ended');
  await tap(poster, 'SOS');
  await expect.poll(() => cast.request(id)).toMatchObject({ status: 'open', sos: true });
});

test(
  '“Still on?” left unanswered turns amber, and one tap confirms it',
  { tag: '@alone' },
  async ({ cast, open, backend }) => {
    const { ana, ben, request } = await covered(cast);
    const [poster, substitute] = await Promise.all([open(ana), open(ben)]);
    await expect(cards(substitute)).toContainText('Covered');
    await backend.advance(request.starts_at - 24 * HOUR - (await server.now()) + MINUTE);
    await expect(cards(substitute)).toContainText('Still on?');
    await checkScreen(substitute, 'dashboard-still-on');
    await backend.advance(12 * HOUR);
    await expect(cards(poster)).toContainText('Not confirmed');

    await tap(substitute, 'I’ll be there');
    await expect(cards(poster)).toContainText('Confirmed');
    expect(await colourOf(cards(poster))).toBe('green');
  },
);

test('a removed substitute keeps the cover without its handoff, and can release it', async ({
  cast,
  open,
}) => {
  const { ana, ben, group, detail } = await covered(cast);
  const page = await open(ben, detail);
  await expect(screenOf(page)).toContainText('0042#');
  await cast.act(ana, 'removeMember', { group_id: group, user_id: ben.uid });
  await expect(screenOf(page)).toContainText(/Vinyasa Flow.*no longer in this group.*Door code hidden/);
  await expect(screenOf(page)).not.toContainText('0042#');
  await checkScreen(page, 'request-removed');
  await agreeTo(page, 'Release');
  await expect.poll(() => stored('covers', 'user_id', ben.uid)).toMatchObject([{ status: 'released' }]);
});

test('the longest names and notes stay inside a small phone', async ({ cast, open }) => {
  const longest = (text, length) => text.repeat(50).slice(0, length - 1) + '.';
  const [ana, ben] = await Promise.all(
    ['Anastasia-Wilhelmina Featherstonehaugh ', 'Benedict'].map((name) =>
      cast.person(longest(name, 80), { phone: '+12125550142' }),
    ),
  );
  const group = await cast.group(ana, [ben], {
    name: longest('Harbor Movement Collective ', 80),
    timezone: 'America/Argentina/Buenos_Aires',
  });
  const note = longest(
    'Keep the lights low and see https://example.test/a-playlist-link-that-has-no-room-to-break-anywhere ',
    500,
  );
  const fields = {
    ...Object.fromEntries(
      ['address', 'door_code', 'regulars_notes', 'music', 'mat_orientation', 'notes'].map((name) => [
        name,
        note,
      ]),
    ),
    title: longest('Candlelit restorative flow ', 500),
    studio: longest('Riverside', 500),
    format: longest('Aerial hoop ', 40),
    pay_minor: 100_000_000,
  };
  await cast.claim(ben, await cast.post(ana, group, fields));
  await cast.post(ana, group, { ...fields, sos: true });
  const page = await open(ben, { viewport: { width: 320, height: 640 } });

  async function fits(name) {
    await expect(screenOf(page)).toContainText('Candlelit');
    const spilling = await screenOf(page).evaluate((screen) =>
      [...screen.querySelectorAll('*')]
        .filter((node) => node.getBoundingClientRect().right > innerWidth)
        .map((node) => node.textContent.slice(0, 40)),
    );
    expect.soft(spilling, name).toEqual([]);
    await checkScreen(page, `longest-${name}`);
  }

  await fits('dashboard');
  await tap(page, 'Door code');
  await fits('door');
  await tap(page, 'Back');
  await openTab(page, 'Feed');
  await fits('feed');
  await openCard(page);
  await fits('request');
});
