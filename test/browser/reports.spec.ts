import { createCast } from '../../dev/sample/cast';
import { formatMonth, monthAt, shiftMonth, wholeMonth } from '../../domain/periods';
import { DAY, instantOf } from '../../domain/time';
import { advance } from '../../domain/requests/clock';
import { requests } from '../../functions/src/data/collections';
import { applyToEach } from '../../functions/src/requests/changing';
import { checkScreen, expect, phoneOf, pushesTo, server, test, ZONE } from '../support/browser';
import { answer, button, isOn, openGroup, sees, tap } from './steps';

const MONTH = shiftMonth(monthAt(Date.now(), ZONE), -1);
const LAST_DAY = wholeMonth(MONTH).to;

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const sharedRows = (page) =>
  expect.poll(async () => (await phoneOf(page).get('shared')).at(-1)?.text.split('\r\n'));
const people = (cast) => Promise.all(['Ana Ruiz', 'Zoë Müller', 'Cal Reed'].map((name) => cast.person(name)));

/** Last month: three covers taught at Harbor Yoga and one in Paris, a release, a cancellation, a no-show and a class nobody took. */
async function workedExample() {
  let now = Date.parse(`${MONTH}-01`) - 40 * DAY;
  const cast = createCast({ ...server, now: async () => now });
  const [ana, zoe, cal] = await people(cast);
  const group = await cast.group(ana, [zoe, cal]);
  const paris = await cast.group(cal, [zoe], { name: 'Paris', currency: 'EUR' });
  const post = (date, title, pay_minor, { time = '09:00', poster = ana, at = group, ...fields } = {}) =>
    cast.post(poster, at, { title, pay_minor, starts_at: instantOf(date, time, ZONE), ...fields });

  const [released, cancelled, noShow, , ...taught] = [
    await post(`${MONTH}-10`, 'Hatha', 4000),
    await post(`${MONTH}-11`, 'Cancelled', 9900),
    await post(`${MONTH}-12`, 'No-show', 9900),
    await post(`${MONTH}-20`, 'Untaken', 9900),
    await post(`${MONTH}-03`, '=1+1', 4550, { studio: 'Café Flow' }),
    await post(LAST_DAY, 'Late Yin', 5000, { time: '22:30' }),
    await post(`${MONTH}-15`, 'Barre', 3000, { studio: 'Le Marais', poster: cal, at: paris }),
    await post(`${shiftMonth(MONTH, -1)}-15`, 'Earlier', 6000),
  ];
  now += 20 * 60_000;
  for (const request of [released, cancelled, noShow, ...taught]) await cast.claim(zoe, request);
  await cast.act(zoe, 'releaseClaim', { request_id: released.id, revision: released.revision });
  await cast.claim(cal, released);
  await cast.act(ana, 'cancelRequest', { request_id: cancelled.id });
  now = instantOf(LAST_DAY, '23:59', ZONE);
  // Not a whole sweep: on this clock it would take other tests' events under leases that have run out.
  const theirs = requests(server.db).where('poster_id', 'in', [ana.uid, cal.uid]);
  await applyToEach({ ...server, now: async () => now }, theirs, advance);
  await cast.act(ana, 'markNoShow', { request_id: noShow.id });
  await cast.act(cal, 'deleteGroup', { group_id: paris });
  return { ana, zoe };
}

test.describe('last month’s worked example', () => {
  test.describe.configure({ mode: 'default' });
  let ana, zoe;
  test.beforeAll(async () => ({ ana, zoe } = await workedExample()));

  test('My covers keeps currencies apart, outlives a deleted group, and has a month’s CSV out in 3 taps', async ({
    open,
  }) => {
    const page = await open(zoe);
    for (const name of ['My covers', 'Previous month', 'Share CSV']) await tap(page, name);
    await sharedRows(page).toEqual([
      '\uFEFFDate,Time,Studio,Class,Format,Minutes,Covered for,Pay,Currency,Paid',
      `${MONTH}-03,09:00,Café Flow,"'=1+1",Yoga,60,Ana Ruiz,45.50,USD,No`,
      `${MONTH}-15,09:00,Le Marais,Barre,Yoga,60,Cal Reed,30.00,EUR,No`,
      `${LAST_DAY},22:30,Harbor Studio,Late Yin,Yoga,60,Ana Ruiz,50.00,USD,No`,
    ]);
    await sees(page, '$95.50 · €30.00 still unpaid');
    await expect(button(page, `${formatMonth(MONTH)}: 3 covers`)).toBeVisible();
    await choose(page, 'USD');
    const earlier = button(page, `${formatMonth(shiftMonth(MONTH, -1))}: $60.00`);
    await expect(earlier).toBeVisible();
    await checkScreen(page, 'my-covers');

    await page.getByRole('checkbox', { name: 'Late Yin' }).click();
    await sees(page, '$45.50 · €30.00 still unpaid');
    await checkScreen(page, 'my-covers-paid');
    await choose(page, 'Harbor Studio');
    await tap(page, 'Share this studio’s CSV');
    await sharedRows(page).toEqual([expect.any(String), expect.stringMatching(/Late Yin.*,Yes$/)]);

    await earlier.click();
    await expect(page.getByRole('checkbox', { name: 'Earlier' })).not.toBeChecked();
  });

  test('insights, the payroll CSV and give and take count only what was taught', async ({ open }) => {
    const page = await open(ana);
    await openGroup(page, 'Insights');
    await sees(page, 'No covers in this period');
    await checkScreen(page, 'insights-empty');
    await tap(page, 'Previous month');
    for (const text of ['60%', '3 of 5 classes had a substitute', /^20 min$/]) await sees(page, text);
    await expect(page.getByTestId('substitute')).toHaveText([
      /Zoë Müller\$95\.502 covers/,
      /Cal Reed\$40\.001 cover/,
    ]);
    await checkScreen(page, 'insights');

    await tap(page, 'Share payroll CSV');
    await sharedRows(page).toEqual([
      '\uFEFFSubstitute,Date,Time,Studio,Class,Format,Minutes,Covered for,Pay,Currency',
      `Cal Reed,${MONTH}-10,09:00,Harbor Studio,Hatha,Yoga,60,Ana Ruiz,40.00,USD`,
      `Zoë Müller,${MONTH}-03,09:00,Café Flow,"'=1+1",Yoga,60,Ana Ruiz,45.50,USD`,
      `Zoë Müller,${LAST_DAY},22:30,Harbor Studio,Late Yin,Yoga,60,Ana Ruiz,50.00,USD`,
    ]);

    await choose(page, 'Year');
    await expect(page.getByRole('img', { name: '3 covered, 2 not covered' })).toBeVisible();
    await checkScreen(page, 'insights-year');
    await choose(page, 'Dates');
    for (const [name, day] of [
      [/^First day/, '10'],
      [/^Last day/, '12'],
    ]) {
      await tap(page, name);
      await phoneOf(page).pickDate(`${MONTH}-${day}`);
    }
    await sees(page, '1 of 2 classes had a substitute');
    await tap(page, /Cal Reed/);
    await checkScreen(page, 'insights-dates');
    await tap(page, /Hatha/);
    await expect(button(page, /Didn.t happen/)).toBeVisible();
    await tap(page, 'Back');
    await isOn(page, 'Insights');

    await tap(page, 'Back');
    await tap(page, 'Give and take');
    await expect(page.getByTestId('tally')).toHaveText([
      'Zoë MüllerCovered3Had covered0',
      'Cal ReedCovered1Had covered0',
      'Ana Ruiz (you)Covered0Had covered4',
    ]);
    await checkScreen(page, 'give-and-take');
  });
});

test('the board leads with trouble, reopens a cover, and posts a removed member’s class again', async ({
  cast,
  open,
}) => {
  const [ana, zoe, cal] = await people(cast);
  const dee = await cast.person('Dee Park');
  const group = await cast.group(ana, [zoe, cal, dee]);
  await cast.claim(zoe, await cast.post(dee, group, { title: 'Sunrise Flow' }));
  await cast.claim(cal, await cast.post(dee, group, { title: 'Power Hour' }));
  await cast.post(cal, group, { title: 'Mat Pilates' });
  const untaken = await cast.post(dee, group, { title: 'Candlelight Yin' });
  await cast.act(ana, 'removeMember', { group_id: group, user_id: cal.uid });

  const page = await open(ana);
  await openGroup(page);
  await page.getByRole('switch', { name: 'Tell me of each claim' }).click();
  await tap(page, 'Coverage board');
  const cards = page.getByTestId('class-card').filter({ visible: true });
  await expect(cards).toHaveText([
    /Open.*Candlelight Yin/,
    /Left the group.*Power Hour/,
    /Cancelled.*Mat Pilates/,
    /Covered.*Sunrise Flow.*Zoë Müller for Dee Park/,
  ]);
  await checkScreen(page, 'board');

  await tap(cards.filter({ hasText: 'Power Hour' }), 'Reopen');
  await answer(page, 'Reopen');
  await expect(cards.first()).toHaveText(/Open.*Power Hour/);

  await cast.claim(zoe, untaken);
  await expect.poll(async () => JSON.stringify(await pushesTo(ana))).toContain('Zoë Müller is covering');

  await tap(page, 'Post again');
  await tap(page, 'Publish');
  await sees(page, 'Request posted');
  await page.goto('/');
  await openGroup(page, 'Coverage board');
  await expect(cards.filter({ hasText: 'Mat Pilates' })).toHaveText([/Open.*Your request/]);
});
