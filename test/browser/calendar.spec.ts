import { dateIn, DAY, formatIn, HOUR } from '../../domain/time';
import { checkScreen, expect, phoneOf, test, ZONE } from '../support/browser';
import { button, sees, tap } from './steps';

const GRANTED = { calendarPermission: 'granted' };

const events = (page) => expect.poll(() => phoneOf(page).get('events'));
const eventFor = (request, more = {}) => expect.objectContaining({ requestId: request.id, ...more });
const seen = ({ id, revision }) => ({ request_id: id, revision });

async function studio(cast) {
  const [ana, ben] = await Promise.all([cast.person('Ana Ruiz'), cast.person('Ben Okafor')]);
  const group = await cast.group(ana, [ben]);
  const cover = async (title) => cast.claim(ben, await cast.post(ana, group, { title }));
  return { ana, ben, group, cover };
}

test('Acceptance 7: a claim puts an event with four alarms in the calendar, and the poster’s card turns green', async ({
  cast,
  open,
}) => {
  const { ana, ben, group } = await studio(cast);
  const request = await cast.post(ana, group, { door_code: '0042#' });
  const card = (await open(ana)).getByTestId('class-card');
  await expect(card).toContainText('Open');

  const page = await open(ben, { path: '/feed', phone: GRANTED });
  await tap(page, 'Claim');

  const { starts_at } = request;
  await events(page).toEqual([
    eventFor(request, { startsAt: starts_at, endsAt: starts_at + HOUR, alarms: [1440, 240, 60, 30] }),
  ]);
  expect(JSON.stringify(await phoneOf(page).get('events'))).not.toContain('0042#');
  await expect(card).toContainText('Covered by Ben Okafor');
  await expect(card.locator('..')).toHaveCSS('background-color', 'rgb(233, 247, 238)');
});

test('events follow edits, cancellations and releases, also those made while the app was closed', async ({
  cast,
  open,
}) => {
  const { ana, ben, cover } = await studio(cast);
  const moved = await cover('Flow');
  const cancelled = await cover('Yin');
  const released = await cover('Hatha');
  const reopened = await cover('Power');
  const page = await open(ben, { phone: GRANTED });
  await events(page).toHaveLength(4);
  const { eventId } = (await phoneOf(page).get('events')).find((event) => event.requestId === moved.id);

  const startsAt = moved.starts_at + DAY;
  await cast.act(ana, 'editRequest', { ...seen(moved), starts_at: new Date(startsAt).toISOString() });
  await cast.act(ana, 'cancelRequest', seen(cancelled));
  await cast.act(ben, 'releaseClaim', seen(released));
  await events(page).toHaveLength(2);
  await events(page).toContainEqual(eventFor(moved, { eventId, startsAt }));

  await page.goto('about:blank');
  await cast.act(ana, 'reopenRequest', seen(reopened));
  await cast.act(ana, 'editRequest', { ...seen(await cast.request(moved.id)), studio: 'Hilltop' });
  await page.goto('/');
  await events(page).toEqual([eventFor(moved, { eventId, location: 'Hilltop' })]);
});

test('a reinstall adopts the events that it finds, and keeps those of classes already taught', async ({
  cast,
  open,
}) => {
  const { ben, cover } = await studio(cast);
  await cover('Flow');
  const before = await open(ben, { phone: GRANTED });
  await events(before).toHaveLength(1);
  const [kept] = await phoneOf(before).get('events');
  await before.close();

  const startsAt = Date.now() - 30 * DAY;
  const taught = { ...kept, eventId: 'old', requestId: 'old', startsAt, endsAt: startsAt + HOUR };
  const added = await cover('Yin');
  const after = await open(ben, { phone: { ...GRANTED, events: [taught, kept] } });
  await events(after).toEqual([taught, kept, eventFor(added)]);
});

test('with calendar access denied the claim stands, and granting it later fills the calendar in', async ({
  cast,
  open,
}) => {
  const { ana, ben, group } = await studio(cast);
  const request = await cast.post(ana, group);
  const page = await open(ben, { path: '/feed', phone: { calendarPermission: 'refuses' } });
  await tap(page, 'Claim');
  await expect.poll(() => phoneOf(page).get('calendarPermission')).toBe('denied');
  expect((await cast.request(request.id)).claimed_by).toBe(ben.uid);

  await page.goto('/calendar');
  await sees(page, 'Calendar access is denied');
  await checkScreen(page, 'calendar-denied');
  await tap(page, 'Open Settings');
  await expect.poll(() => phoneOf(page).get('opened')).toEqual([{ app: 'settings' }]);
  await events(page).toEqual([]);

  await phoneOf(page).set(GRANTED);
  await events(page).toEqual([eventFor(request)]);
  await sees(page, 'Calendar sync is on');
});

test('the Calendar shows own requests and covers by month and as an agenda', async ({ cast, open }) => {
  const { ana, ben, group, cover } = await studio(cast);
  const held = await cover('Sunrise Flow');
  const { starts_at } = held;
  await cast.post(ben, group, { title: 'Barre Basics', format: 'Barre', starts_at, sos: true });
  await cast.post(ben, group, { title: 'Mat Pilates', format: 'Pilates', starts_at: starts_at + 5 * DAY });
  await cast.post(ana, group, { title: 'Not Ben’s', starts_at });
  const page = await open(ben, { path: '/calendar' });
  const cards = page.getByTestId('class-card').filter({ visible: true });

  await tap(page, 'Allow calendar access');
  await events(page).toEqual([eventFor(held)]);
  await sees(page, 'No requests or covers on this day.');
  if (dateIn(starts_at, ZONE).slice(0, 7) !== dateIn(Date.now(), ZONE).slice(0, 7))
    await tap(page, 'Next month');
  const day = button(page, new RegExp(`^${formatIn(starts_at, ZONE, 'EEEE d MMMM')}, 1 SOS, 1 Covered`));
  await day.click();
  await expect(cards).toContainText(['Barre Basics', 'Sunrise Flow']);
  await checkScreen(page, 'calendar-month');

  await tap(page, 'Next month');
  await expect(day).toBeHidden();
  await tap(page, 'Go to today');
  await expect(button(page, /today, selected/)).toBeVisible();

  await page.getByRole('radio', { name: 'Agenda' }).click();
  await expect(cards).toHaveText([/Barre Basics/, /Sunrise Flow/, /Mat Pilates/]);
  await checkScreen(page, 'calendar-agenda');
  await tap(page, /Mat Pilates/);
  await expect(button(page, 'Edit')).toBeVisible();
});
