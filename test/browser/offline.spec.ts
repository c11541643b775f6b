import type { Page } from '@playwright/test';
import type { Cast } from '../../dev/sample/cast';
import { endOf } from '../../domain/time';
import { checkScreen, cutOff, expect, phoneOf, server, test } from '../support/browser';
import { answer, button, field, openTab, tap } from './steps';

const ALLOWED = { phone: { calendarPermission: 'granted', notificationPermission: 'granted' } } as const;
const SECRETS = { door_code: '0042#', regulars_notes: 'Mia has a bad knee' };

const text = (page: Page, words: string) => page.getByText(words, { exact: true }).filter({ visible: true });
const secureText = async (page: Page) => JSON.stringify(await phoneOf(page).get('secure'));

/** Ben covers one of Ana's classes, and another is open to him. */
async function studio(cast: Cast) {
  const [ana, ben] = [await cast.person('Ana', { phone: '+15550100' }), await cast.person('Ben')];
  const group = await cast.group(ana, [ben]);
  const covered = await cast.claim(
    ben,
    await cast.post(ana, group, { title: 'Sunrise Flow', music: 'Quiet piano', ...SECRETS }),
  );
  return { ana, ben, group, covered, offered: await cast.post(ana, group, { title: 'Evening Yin' }) };
}

async function expectSaved(page: Page) {
  await expect.poll(() => secureText(page)).toMatch(/^(?=.*0042#)(?=.*15550100)/);
  await expect.poll(phoneOf(page).plainStorage).toMatch(/^(?=.*lists\/open\/)(?=.*Quiet piano)/);
  await expect.poll(() => phoneOf(page).get('events')).toHaveLength(1);
}

test('Acceptance 10: offline, the Feed shows cached items with a banner, and Claim is disabled', async ({
  cast,
  open,
}) => {
  const { ana, ben, group } = await studio(cast);
  const page = await open(ben, ALLOWED);
  await expectSaved(page);

  await page.context().setOffline(true);
  await openTab(page, 'Feed');
  await expect(text(page, 'Offline').last()).toBeVisible();
  await expect(text(page, 'Evening Yin')).toBeVisible();
  await expect(button(page, 'Claim')).toBeDisabled();
  await expect(button(page, 'Pass')).toBeDisabled();
  await expect(text(page, 'Connect to claim')).toBeVisible();
  await checkScreen(page, 'feed-offline');

  await cast.post(ana, group, { title: 'Posted meanwhile' });
  await page.context().setOffline(false);
  await expect(text(page, 'Posted meanwhile')).toBeVisible();
  await expect(text(page, 'Offline')).toHaveCount(0);
  await expect(button(page, 'Claim').first()).toBeEnabled();
});

for (const how of ['fail', 'hang'] as const) {
  test(`a cold start while requests ${how} shows the Feed and the door code, and erases nothing`, async ({
    cast,
    open,
  }) => {
    const { ana, ben, group } = await studio(cast);
    const page = await open(ben, ALLOWED);
    await expectSaved(page);

    const reconnect = await cutOff(page, how);
    await page.reload();
    await tap(page, 'Door code');
    for (const words of [...Object.values(SECRETS), 'Quiet piano'])
      await expect(text(page, words)).toBeVisible();
    await expect(page.getByRole('button', { name: /^Call/ })).toBeEnabled();
    await expect(text(page, 'Offline').last()).toBeVisible();
    await checkScreen(page, 'door-offline');

    await tap(page, 'Back');
    await openTab(page, 'Feed');
    await expect(text(page, 'Evening Yin')).toBeVisible();
    await expect(button(page, 'Claim')).toBeDisabled();
    await expectSaved(page);
    expect(await phoneOf(page).plainStorage()).not.toMatch(/0042#|bad knee|15550100/);

    await cast.post(ana, group, { title: 'Posted meanwhile' });
    await reconnect();
    await expect(text(page, 'Posted meanwhile')).toBeVisible();
    await expect(text(page, 'Offline')).toHaveCount(0);
  });
}

test('a corrupt cache entry is dropped, and the rest still shows', async ({ cast, open }) => {
  const page = await open((await studio(cast)).ben, ALLOWED);
  await expectSaved(page);
  const reconnect = await cutOff(page, 'fail');
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) {
      if (/lists\/open\/|preferences/.test(key)) localStorage.setItem(key, '[{"corrupt');
      if (key.endsWith('lists/inbox')) localStorage.setItem(key, '[{"kind":"corrupt"}]');
    }
  });
  await page.reload();
  await expect(text(page, 'Sunrise Flow')).toBeVisible();
  expect(await phoneOf(page).plainStorage()).not.toContain('corrupt');

  await openTab(page, 'Feed');
  await reconnect();
  await expect(text(page, 'Evening Yin')).toBeVisible();
});

test('a half-filled form survives a restart in secure storage, and sign-out with no signal leaves nothing', async ({
  cast,
  open,
}) => {
  const { ben, group } = await studio(cast);
  const page = await open(ben, ALLOWED);
  const phone = phoneOf(page);
  await expectSaved(page);
  await tap(page, 'New request');
  await field(page, 'Door code').fill('7781*');
  await expect.poll(() => secureText(page)).toContain('7781*');
  expect(await phone.plainStorage()).not.toContain('7781*');

  const reconnect = await cutOff(page, 'hang');
  await page.reload();
  await tap(page, 'New request');
  await expect(field(page, 'Door code')).toHaveValue('7781*');

  await page.reload();
  await tap(page, 'Settings');
  await tap(page, 'Sign out');
  await answer(page, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => phone.get('secure')).toEqual({});
  for (const part of ['events', 'scheduled', 'tray'] as const)
    await expect.poll(() => phone.get(part)).toEqual([]);
  expect(await phone.get('backgroundRefresh')).toBe(false);
  expect(await phone.plainStorage()).not.toContain(group);

  // Auth was still waiting for the network, and has yet to forget Ben.
  await page.reload();
  await reconnect();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(phone.plainStorage).not.toContain(ben.uid);
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('the network dropping mid-claim loses nothing, whether the call or its reply is lost', async ({
  cast,
  open,
}) => {
  const { ben, offered } = await studio(cast);
  const page = await open(ben, ALLOWED);
  await openTab(page, 'Feed');

  await page.route('**/claimRequest', (route) => route.abort());
  await tap(page, 'Claim');
  await expect(page.getByText(/Check your connection/)).toBeVisible();
  expect((await cast.request(offered.id)).status).toBe('open');

  await page.route('**/claimRequest', (route) => route.fetch().then(() => route.abort()));
  await tap(page, 'Claim');
  await expect(text(page, 'No open requests')).toBeVisible();
  await openTab(page, 'Dashboard');
  await expect(text(page, 'Evening Yin')).toBeVisible();
  await expect.poll(() => phoneOf(page).get('events')).toHaveLength(2);
  expect((await server.db.collection('covers').where('request_id', '==', offered.id).get()).size).toBe(1);
});

test(
  'the after-cover reminder fires with no signal, and the server’s copy does not repeat it',
  { tag: '@alone' },
  async ({ cast, open, backend }) => {
    const { ana, ben, group, covered } = await studio(cast);
    const page = await open(ben, ALLOWED);
    const phone = phoneOf(page);
    const shownPaths = async () => (await phone.get('tray')).map(({ path }) => path);
    await expect.poll(() => phone.get('scheduled')).toHaveLength(1);

    await phone.set({ connected: false });
    await backend.advance(endOf(covered) - (await server.now()));
    await expect.poll(shownPaths).toContain(`after-cover/${covered.id}`);

    await phone.set({ tray: [], connected: true });
    await openTab(page, 'Inbox');
    await expect(page.getByTestId('inbox-item').filter({ hasText: 'Thanks for covering' })).toBeVisible();
    const later = await cast.post(ana, group);
    await expect.poll(shownPaths).toContain(`request/${later.id}`);
    expect(await shownPaths()).not.toContain(`after-cover/${covered.id}`);
  },
);

test('Wi-Fi that starts to hang while the app is open shows as offline, until it answers again', async ({
  cast,
  open,
}) => {
  const { ben } = await studio(cast);
  const page = await open(ben, { path: '/feed' });
  await expect(button(page, 'Claim')).toBeEnabled();

  const restore = await cutOff(page, 'hang');
  await expect(text(page, 'Connect to claim')).toBeVisible({ timeout: 90_000 });
  await restore();
  await expect(button(page, 'Claim')).toBeEnabled();
});
