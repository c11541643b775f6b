import { checkScreen, codeMailedTo, expect, phoneOf, server, test } from '../support/browser';
import { answer, button, fill, isOn, sees, signIn, tap } from './steps';

const profileOf = async ({ uid }) => (await server.db.doc(`profiles/${uid}`).get()).data();

async function openSettings(opening, row?: string | RegExp) {
  const page = await opening;
  await tap(page, 'Settings');
  await isOn(page, 'Settings');
  if (row) await tap(page, row);
  return page;
}

test('the theme and accent change at once, and outlast a restart', async ({ cast, open }) => {
  const page = await openSettings(open(await cast.person('Ana Ruiz')));
  await checkScreen(page, 'settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Plum' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toHaveCSS('background-color', 'rgb(227, 170, 242)');
  await expect.poll(phoneOf(page).plainStorage).toContain('plum');

  await page.reload();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(14, 16, 24)');
  await openSettings(page);
  await expect(page.getByRole('radio', { name: 'Plum' })).toBeChecked();
});

test('the profile takes a phone number as people write it', async ({ cast, open }) => {
  const ana = await cast.person('Ana');
  const page = await openSettings(open(ana), /^Ana/);
  await fill(page, { 'Your name': 'Ana Ruiz', 'Phone number (optional)': 'ask at the desk' });
  await tap(page, 'Save changes');
  await expect(page.getByRole('alert')).toHaveText(/Phone number needs/);
  await checkScreen(page, 'profile');
  await fill(page, { 'Phone number (optional)': '+1 (212) 555-0142' });
  await tap(page, 'Save changes');
  await expect(button(page, /^Ana Ruiz/)).toBeVisible();
  expect(await profileOf(ana)).toMatchObject({
    display_name: 'Ana Ruiz',
    phone: '+12125550142',
    formats: ['Yoga'],
  });
});

test('the password changes with the current one, or with the mailed link', async ({ cast, open }) => {
  const ana = await cast.person('Ana');
  const page = await openSettings(open(ana), 'Password');
  await fill(page, { 'Current password': 'a wrong guess', 'New password': 'the second one' });
  await tap(page, 'Save password');
  await expect(page.getByRole('alert')).toHaveText('That is not your current password.');
  await checkScreen(page, 'password');
  await fill(page, { 'Current password': ana.password });
  await tap(page, 'Save password');

  await tap(page, 'Password');
  await tap(page, 'Forgot it, or never had one?');
  // A browser would reload for the link, so it comes the other way that a running app gets one.
  const path = `sign-in?${new URLSearchParams({ email: ana.email, code: await codeMailedTo(ana.email) })}`;
  await page.evaluate((link) => understudy.tapNotification(link), {
    id: 'link',
    title: '',
    body: '',
    urgent: false,
    path,
  });
  await sees(page, 'the old password is not needed');
  await fill(page, { 'New password': 'the third one' });
  await tap(page, 'Save password');

  await tap(page, 'Sign out');
  await answer(page, 'Sign out');
  await tap(page, 'Sign in');
  await signIn(page, ana.email, 'the third one');
  await isOn(page, 'Dashboard');
});

test('alert preferences are saved as they are switched', async ({ cast, open }) => {
  const ana = await cast.person('Ana');
  const group = await cast.group(ana);
  const page = await openSettings(open(ana), 'Alerts');
  await checkScreen(page, 'alerts');
  await tap(page, 'Turn on notifications');
  await expect(button(page, 'Turn on notifications')).toHaveCount(0);

  for (const name of ['New requests', 'Invites', 'Mute Harbor Yoga', 'Quiet hours'])
    await page.getByRole('switch', { name }).click();
  await tap(page, /^From/);
  await phoneOf(page).pickTime('21:30');
  await expect
    .poll(() => profileOf(ana))
    .toMatchObject({
      mail_off: ['new_request', 'invite'],
      muted_groups: [group],
      quiet_hours: { from: '21:30', until: '07:00' },
    });
  await checkScreen(page, 'quiet-hours');
});

test('calendar sync fills the calendar, and empties it when switched off', async ({ cast, open }) => {
  const [ana, ben] = [await cast.person('Ana'), await cast.person('Ben')];
  await cast.claim(ben, await cast.post(ana, await cast.group(ana, [ben])));
  const page = await openSettings(open(ben));
  for (const events of [1, 0]) {
    await page.getByRole('switch', { name: 'Calendar sync' }).click();
    await expect.poll(() => phoneOf(page).get('events')).toHaveLength(events);
  }
});

test('a person reads the privacy page, exports their data and deletes their account', async ({
  cast,
  open,
}) => {
  const ana = await cast.person('Ana');
  await cast.post(ana, await cast.group(ana), { title: 'Sunrise Flow' });
  const page = await openSettings(open(ana), 'Privacy');
  await sees(page, 'no ads, analytics or tracking');
  await checkScreen(page, 'privacy');
  await tap(page, 'Back');

  await tap(page, 'Export my data');
  await expect
    .poll(() => phoneOf(page).get('shared'))
    .toMatchObject([{ text: expect.stringContaining('Sunrise Flow') }]);

  await tap(page, 'Delete my account');
  await isOn(page, 'Delete account');
  await checkScreen(page, 'delete-account');
  await tap(page, 'Delete my account');
  await answer(page, 'Delete for good');
  await expect(button(page, 'Create account')).toBeVisible();
  expect(await profileOf(ana)).toBeUndefined();
});
