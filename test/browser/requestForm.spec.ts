import { instantOf, shiftDate } from '../../domain/time';
import { checkScreen, expect, mailsTo, phoneOf, server, test, ZONE } from '../support/browser';
import {
  agreeTo,
  alertKindsOf,
  cards,
  clockIn,
  dateAhead,
  fillClass,
  nextSpringForward,
  openCard,
  requestsBy,
  screenOf,
  startRequest,
  team,
} from './requestSteps';
import { button, field, openTab, tap } from './steps';

test('a double-tapped Publish makes one request, one alert and one saved class', async ({ cast, open }) => {
  const { ana, ben } = await team(cast);
  const page = await open(ana);
  await startRequest(page);
  await checkScreen(page, 'request-form');
  // Both taps land before the button can turn busy.
  await button(page, 'Publish').evaluate((node: HTMLElement) => [node.click(), node.click()]);

  await expect(cards(page)).toHaveCount(1);
  await expect.poll(() => alertKindsOf(ben)).toEqual(['new_request']);
  await tap(page, 'My classes');
  await expect(screenOf(page).getByTestId('saved-class')).toHaveCount(1);
  expect(await requestsBy(ana)).toHaveLength(1);
});

test('each invalid field is named, and nothing typed is lost', async ({ cast, open }) => {
  const { ana } = await team(cast);
  await cast.group(ana, [], { name: 'Just me' });
  const page = await open(ana);
  const faults = screenOf(page).getByRole('alert');
  await tap(page, 'New request');
  await fillClass(page, { Duration: '' });
  await tap(page, 'Publish');
  await expect(faults).toHaveText([
    'Group is required.',
    'Class title is required.',
    'Studio is required.',
    'Start time needs a date and a time.',
    'Duration must be a whole number between 15 and 240 minutes.',
    'Format is required.',
  ]);
  await checkScreen(page, 'request-form-invalid');

  const texts = [
    'Class title',
    'Studio',
    'Address',
    'Door code',
    'Regulars notes',
    'Music',
    'Mat orientation',
    'Notes',
  ];
  const typed = {
    ...Object.fromEntries(texts.map((label) => [label, 'x'.repeat(501)])),
    Duration: '241',
    'Expected attendance': '501',
    Pay: '€45',
  };
  await fillClass(page, {
    ...typed,
    Group: 'Just me',
    Format: 'Yoga',
    Date: await dateAhead(0),
    'Start time': '00:00',
  });
  await tap(page, 'Publish');
  for (const message of [
    ...texts.map((label) => `${label} holds at most 500 characters.`),
    'Start time must be in the future.',
    'Duration must be a whole number between 15 and 240 minutes.',
    'Expected attendance must be a whole number between 0 and 500.',
    'Pay is in USD',
    'Reaches nobody',
  ])
    await expect(screenOf(page)).toContainText(message);
  for (const [label, value] of Object.entries(typed)) await expect(field(page, label)).toHaveValue(value);
  expect(await requestsBy(ana)).toEqual([]);
});

test('a half-filled form survives Back, a restart and no signal, with its door code kept secure', async ({
  cast,
  open,
}) => {
  const page = await open((await team(cast)).ana);
  await startRequest(page, { 'Door code': 'gate-7Q42' });
  await tap(page, 'Back');
  await expect.poll(async () => JSON.stringify(await phoneOf(page).get('secure'))).toContain('gate-7Q42');
  await page.reload();
  await tap(page, 'New request');
  await expect(field(page, 'Door code')).toHaveValue('gate-7Q42');
  await expect(button(page, 'Start time: 6:00 PM')).toBeVisible();
  expect(await phoneOf(page).plainStorage()).not.toContain('gate-7Q42');

  await phoneOf(page).set({ connected: false });
  await expect(button(page, 'Publish')).toBeDisabled();
  await expect(screenOf(page)).toContainText('Connect to claim');
  await checkScreen(page, 'request-form-offline');
  await tap(page, 'Start over');
  await expect(field(page, 'Door code')).toHaveValue('');
});

test('a draft may be incomplete, alerts nobody, and is later published or deleted', async ({
  cast,
  open,
}) => {
  const { ana, ben, group } = await team(cast);
  const page = await open(ana);
  await tap(page, 'New request');
  await fillClass(page, { 'Class title': 'Yin', 'Door code': '0042#', Date: await dateAhead(2) });
  await tap(page, 'Save draft');
  await expect(cards(page, 'Yin')).toContainText('Draft');
  expect(await alertKindsOf(ben)).toEqual([]);

  await openCard(page, 'Yin');
  await fillClass(page, { Studio: 'Loft', Format: 'Yoga', 'Start time': '07:00' });
  await tap(page, 'Publish');
  await expect(cards(page)).toHaveText([/Open/]);
  const [{ id }] = await requestsBy(ana);
  expect((await server.db.doc(`requests/${id}/private/handoff`).get()).get('door_code')).toBe('0042#');

  await cast.act(ana, 'saveDraft', await cast.classInput(group, { title: 'Second thoughts' }));
  await openCard(page, 'Second thoughts');
  await agreeTo(page, 'Delete draft', 'Delete');
  await expect(cards(page)).toHaveText([/Yin/]);
});

test('posting a class twice is refused, points to the first and keeps the form', async ({ cast, open }) => {
  const { ana, group } = await team(cast);
  await cast.post(ana, group, {
    starts_at: instantOf(await dateAhead(2), '18:00', ZONE),
    notes: 'The first one',
  });
  const page = await open(ana);
  await startRequest(page, { 'Class title': 'vinyasa  flow' });
  await tap(page, 'Publish');
  await expect(screenOf(page)).toContainText('You have already posted this class.');
  await checkScreen(page, 'request-form-duplicate');
  await tap(page, 'See that request');
  await expect(screenOf(page)).toContainText('The first one');
  await tap(page, 'Back');
  await expect(field(page, 'Class title')).toHaveValue('vinyasa  flow');
  expect(await requestsBy(ana)).toHaveLength(1);
});

test('times typed in another zone, on each side of a clock change, are right in the Feed, Inbox and mail', async ({
  cast,
  open,
}) => {
  const { zone, city, date } = await nextSpringForward();
  const reader = 'Asia/Tokyo';
  const [ana, ben] = await Promise.all([
    cast.person('Ana Ruiz'),
    cast.person('Ben Okafor', { timezone: reader }),
  ]);
  await cast.group(ana, [ben], { timezone: zone });
  const [poster, colleague] = await Promise.all([
    open(ana, { timezoneId: 'Europe/Lisbon' }),
    open(ben, { timezoneId: reader, path: '/feed' }),
  ]);

  await startRequest(poster, { 'Class title': 'Eve Flow', Date: shiftDate(date, -1), 'Start time': '06:15' });
  await expect(screenOf(poster)).toContainText(`${city} time, as at the studio`);
  await tap(poster, 'Publish');
  await tap(poster, 'New request');
  await tap(poster, 'Another class');
  await fillClass(poster, {
    'Class title': 'Morrow Flow',
    Studio: 'Loft',
    Format: 'Yoga',
    Date: date,
    'Start time': '02:30',
  });
  await tap(poster, 'Publish');
  await expect(screenOf(poster)).toContainText('skip this start time. Choose another.');
  await fillClass(poster, { 'Start time': '06:15' });
  await tap(poster, 'Publish');
  await expect(cards(colleague)).toHaveCount(2);

  const requests = await requestsBy(ana);
  const expected = requests.map(({ title, starts_at }) => {
    expect(clockIn(starts_at, zone)).toBe('6:15 AM');
    return new RegExp(`${title}.*${clockIn(starts_at, reader)} \\(6:15 AM ${city} time\\)`);
  });
  expect(clockIn(requests[0].starts_at, reader)).not.toBe(clockIn(requests[1].starts_at, reader));
  for (const line of expected) await expect(cards(colleague).filter({ hasText: line })).toHaveCount(1);
  await openTab(colleague, 'Inbox');
  for (const line of expected) {
    await expect(colleague.getByTestId('inbox-item').filter({ hasText: line })).toHaveCount(1);
    await expect.poll(async () => (await mailsTo(ben)).filter(({ body }) => line.test(body))).toHaveLength(1);
  }
});

test('a form whose reply was lost is dropped once its request turns up', async ({ cast, open }) => {
  const page = await open((await team(cast)).ana);
  await page.route('**/publishRequest', (route) => route.fetch().then(() => route.abort()));
  await startRequest(page);
  await tap(page, 'Publish');
  await expect(screenOf(page)).toContainText('could not be reached');
  await tap(page, 'Back');
  await expect(cards(page)).toHaveCount(1);
  await tap(page, 'New request');
  await expect(field(page, 'Class title')).toHaveValue('');
});
