import { loadSampleStudio } from '../../dev/sample/studio';
import { checkScreen, codeMailedTo, expect, phoneOf, test } from '../support/browser';
import { dateIn, DAY } from '../../domain/time';
import { fill, openTab, sees, tap } from './steps';

const withPanel = { phone: { showPanel: true } };

test(
  'the panel shows the sample studio, moves time and switches the phone',
  { tag: '@alone' },
  async ({ open, backend }) => {
    await loadSampleStudio(1);
    await backend.advance(0);
    const page = await open(null, { ...withPanel, viewport: { width: 1100, height: 880 } });
    const panel = page.getByRole('complementary', { name: 'Dev panel' });
    const card = (title) => page.getByTestId('class-card').filter({ hasText: title, visible: true });

    await tap(panel, /^Maya/);
    await expect(card('Sunrise Vinyasa')).toContainText('Theo Lindqvist');
    await tap(panel, 'Phone');
    await panel.getByLabel('Calendar permission').selectOption('granted');
    await expect(panel.getByLabel('Phone calendar')).toContainText('Alarms 24 h, 4 h, 1 h, 30 min before');

    await tap(panel, /^Dana/);
    await expect(panel.getByLabel('Phone calendar')).toContainText('No events');
    await sees(page, /, Dana$/);
    await openTab(page, 'Feed');
    await expect(card('Lunchtime Power Yoga')).toContainText('SOS');
    await expect(card('Core and Restore')).toHaveCount(0);
    await tap(panel, '+30 min');
    await expect(card('Core and Restore')).toBeVisible();

    await tap(panel, 'Pushes');
    await expect(panel.getByRole('listitem').filter({ hasText: 'SOS' }).first()).toContainText('high');
    await tap(panel, 'Phone');
    await panel.getByLabel('Network').uncheck();
    await sees(page, 'Connect to claim');
    await panel.getByLabel('Network').check();
    await expect(page.getByText('Connect to claim')).toHaveCount(0);
  },
);

test('a newcomer finds their code in a banner, and the mail behind the handle', async ({ open, cast }) => {
  const email = cast.newEmail('Nia');
  const page = await open(null, withPanel);
  await tap(page, /Create/);
  await fill(page, { Email: email, Password: 'long enough' });
  await tap(page, /Create/);
  await cast.act(null, 'sendCode', { email: cast.newEmail('Someone else') });
  await sees(page, `Your code is ${await codeMailedTo(email)}`);

  await tap(page, 'Dev panel');
  await expect(page.getByLabel('Mail sent').getByText(`${email} ·`)).toBeVisible();
});

test('the browser’s pickers set a date and a time', async ({ open, cast }) => {
  const ana = await cast.person('Ana');
  await cast.group(ana);
  const page = await open(ana);
  await tap(page, 'New request');

  await tap(page, /^Date/);
  await checkScreen(page, 'date-picker');
  await phoneOf(page).pickDate(`${dateIn(Date.now() + 70 * DAY, 'UTC').slice(0, 7)}-21`);
  await tap(page, /^Start time/);
  for (const name of ['PM', '6', ':15']) await page.getByRole('radio', { name, exact: true }).click();
  await expect(page.getByLabel('Time', { exact: true })).toHaveValue('18:15');
  await checkScreen(page, 'time-picker');
  await phoneOf(page).pickTime('18:17');

  await expect(page.getByRole('button', { name: /^Date: .*\b21\b/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start time: 6:17 PM' })).toBeVisible();
});
