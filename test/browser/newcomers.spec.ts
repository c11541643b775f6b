import type { Page } from '@playwright/test';
import { checkScreen, codeMailedTo, expect, mailsTo, test } from '../support/browser';
import { cards, colourOf, openCard, startRequest } from './requestSteps';
import { answer, button, fill, isOn, openGroup, openTab, sees, tap } from './steps';

async function signUp(page: Page, name: string, email: string) {
  await tap(page, 'Create account');
  await fill(page, { Email: email, Password: 'long enough' });
  await tap(page, 'Create account');
  await fill(page, { Code: await codeMailedTo(email) });
  await tap(page, 'Continue');
  await fill(page, { 'Your name': name });
  await page.getByRole('checkbox', { name: 'Yoga' }).click();
  await tap(page, 'Get started');
  await isOn(page, 'Dashboard');
}

async function createGroup(page: Page) {
  await openTab(page, 'Groups');
  await tap(page, 'Create group');
  await fill(page, { 'Group name': 'Harbor Yoga' });
  await answer(page, 'Create');
  await sees(page, 'Group created');
}

async function invite(page: Page, email: string) {
  await openGroup(page, 'Invite people');
  await fill(page, { 'Email addresses': email });
  await tap(page, 'Send 1 invite');
  await sees(page, '1 invite sent');
}

async function accept(page: Page) {
  await openTab(page, 'Groups');
  await tap(page, 'Accept invite to Harbor Yoga');
  await sees(page, '2 members');
}

test('Acceptance 1: a new account creates a group, is its admin, and has an empty Dashboard', async ({
  cast,
  open,
}) => {
  const page = await open();
  await signUp(page, 'Ana Ruiz', cast.newEmail('Ana'));
  await createGroup(page);
  await expect(button(page, /\d members?/)).toHaveText([/Harbor Yoga.*Admin/]);
  await checkScreen(page, 'groups');
  await tap(page, 'Help');
  await checkScreen(page, 'help');
  await answer(page, 'Close');

  await openTab(page, 'Dashboard');
  await sees(page, 'No classes to cover');
  await expect(button(page, 'Post a request')).toBeVisible();
});

test('Acceptance 2: an invited person signs up, accepts, and appears in Members', async ({ cast, open }) => {
  const ana = await cast.person('Ana Ruiz');
  await cast.group(ana);
  const email = cast.newEmail('Ben');
  const [admin, guest] = [await open(ana), await open()];
  await invite(admin, email.toUpperCase());
  await tap(admin, 'Members');
  await sees(admin, email);
  await expect
    .poll(() => mailsTo({ email }))
    .toMatchObject([{ body: expect.stringContaining('Harbor Yoga') }]);

  await signUp(guest, 'Ben Okafor', email);
  await accept(guest);
  await expect(button(admin, /Ben Okafor/)).toBeVisible();
  await expect(button(admin, /^Revoke/)).toHaveCount(0);
});

test('two newcomers go from nothing to a covered class', async ({ cast, open }) => {
  const [ana, ben] = [await open(), await open()];
  const email = cast.newEmail('Ben');
  await Promise.all([signUp(ana, 'Ana Ruiz', cast.newEmail('Ana')), signUp(ben, 'Ben Okafor', email)]);
  await createGroup(ana);
  await invite(ana, email);
  await accept(ben);
  await openTab(ben, 'Feed');

  await tap(ana, 'Back');
  await openTab(ana, 'Dashboard');
  await startRequest(ana, { 'Door code': '0042#' });
  await tap(ana, 'Publish');

  await openCard(ben, 'Vinyasa Flow');
  await expect(button(ben, 'Back')).toBeVisible();
  await expect(ben.getByText('0042#')).toHaveCount(0);
  await tap(ben, /^Claim/);
  await sees(ben, '0042#');

  const card = cards(ana, 'Vinyasa Flow');
  await expect(card).toContainText('Ben Okafor');
  expect(await colourOf(card)).toBe('green');
});
