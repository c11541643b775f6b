import { checkScreen, codeMailedTo, expect, mailsTo, phoneOf, server, test } from '../support/browser';
import { answer, button, field, fill, isOn, sees, signIn, tap } from './steps';

async function mailedLink(email: string) {
  await codeMailedTo(email);
  const [mail] = await mailsTo({ email });
  return /http\S+sign-in\S+/.exec(mail.body)[0];
}

test('signing up names each fault at its field, then asks for proof and a name', async ({ cast, open }) => {
  const email = cast.newEmail('Noor');
  const page = await open();
  await isOn(page, /Your class, covered/);
  await checkScreen(page, 'welcome');

  await tap(page, 'Create account');
  await fill(page, { Email: 'noor@', Password: 'short' });
  await tap(page, 'Create account');
  await expect(page.getByRole('alert')).toHaveText([/Enter an email address/, /8 characters or more/]);
  await expect(field(page, 'Email')).toHaveValue('noor@');
  await checkScreen(page, 'sign-up');

  await fill(page, { Email: ` ${email.toUpperCase()} `, Password: 'long enough' });
  await tap(page, 'Create account');
  const code = await codeMailedTo(email);
  await fill(page, { Code: code === '00000000' ? '11111111' : '00000000' });
  await tap(page, 'Continue');
  await sees(page, 'That code is not right');
  await checkScreen(page, 'prove-address');

  // Going to the mail app can close this one, and must not void the code.
  await page.reload();
  await fill(page, { Code: `${code.slice(0, 4)} ${code.slice(4)}` });
  await tap(page, 'Continue');

  await tap(page, 'Get started');
  await sees(page, 'Name is required.');
  await fill(page, { 'Your name': 'Noor Haddad' });
  await page.getByRole('checkbox', { name: 'Barre' }).click();
  await tap(page, 'Other');
  await fill(page, { 'Name of the format': ' Aerial  hoop ' });
  await answer(page, 'Add format');
  await checkScreen(page, 'first-run');
  await tap(page, 'Get started');
  await isOn(page, 'Dashboard');

  const { uid } = await server.auth.getUserByEmail(email);
  expect((await server.db.doc(`profiles/${uid}`).get()).data()).toMatchObject({
    display_name: 'Noor Haddad',
    formats: ['Barre', 'Aerial hoop'],
  });
  await page.reload();
  await isOn(page, 'Dashboard');
});

test('a refused or offline sign-in stays on the form', async ({ cast, open }) => {
  const ana = await cast.person('Ana');
  const page = await open();
  await tap(page, 'Sign in');
  await signIn(page, ana.email, 'not the password');
  await expect(page.getByRole('alert')).toHaveText(/do not match/);

  await phoneOf(page).set({ connected: false });
  await sees(page, 'Connect to sign in');
  await expect(button(page, 'Sign in')).toBeDisabled();
  await expect(field(page, 'Email')).toHaveValue(ana.email);
  await checkScreen(page, 'sign-in-offline');

  await phoneOf(page).set({ connected: true });
  await signIn(page, ana.email, ana.password);
  await isOn(page, 'Dashboard');
});

test('the mailed link signs in from a cold start, once', async ({ cast, open }) => {
  const ana = await cast.person('Ana', { email: cast.newEmail('Ana').replace('@', '+studio@') });
  const page = await open();
  await tap(page, 'Sign in');
  await tap(page, 'Email me a code instead');
  await isOn(page, 'Sign in by email');
  await fill(page, { Email: ana.email });
  await checkScreen(page, 'request-code');
  await tap(page, 'Send code');
  await isOn(page, 'Check your email');
  await checkScreen(page, 'enter-code');

  const link = await mailedLink(ana.email);
  await page.goto(link);
  await isOn(page, 'Dashboard');
  await sees(await open(null, { path: link }), 'expired or was already used');
});

test('the mailed link proves a new address and keeps its password', async ({ cast, open }) => {
  const ana = await cast.person('Ana', { proven: false });
  const page = await open();
  await tap(page, 'Sign in');
  await signIn(page, ana.email, ana.password);
  await page.goto(await mailedLink(ana.email));
  await isOn(page, 'About you');

  await tap(page, 'Sign out');
  await tap(page, 'Sign in');
  await signIn(page, ana.email, ana.password);
  await isOn(page, 'About you');
});

test('a forgotten password is replaced after signing in by code', async ({ cast, open }) => {
  const ana = await cast.person('Ana');
  const page = await open();
  await tap(page, 'Sign in');
  await fill(page, { Email: ana.email });
  await tap(page, 'Forgot your password?');
  await tap(page, 'Send code');
  await fill(page, { Code: await codeMailedTo(ana.email) });
  await tap(page, 'Continue');
  await fill(page, { 'New password': 'a brand new one' });
  await checkScreen(page, 'new-password');
  await tap(page, 'Save password');
  await isOn(page, 'Dashboard');

  const other = await open();
  await tap(other, 'Sign in');
  await signIn(other, ana.email, ana.password);
  await sees(other, 'do not match');
  await signIn(other, ana.email, 'a brand new one');
  await isOn(other, 'Dashboard');
});

test('an account with a mistyped address can be deleted unproven', async ({ cast, open }) => {
  const typo = await cast.person('Typo', { proven: false });
  const page = await open(typo);
  await tap(page, 'Delete this account');
  await answer(page, 'Delete');
  await expect(button(page, 'Create account')).toBeVisible();
  await expect(server.auth.getUser(typo.uid)).rejects.toThrow(/no user record/);
});

test('a link waits for sign-in, and has a way back', async ({ cast, open }) => {
  const ana = await cast.person('Ana');
  const page = await open(null, { path: '/settings/alerts' });
  await tap(page, 'Sign in');
  await signIn(page, ana.email, ana.password);
  await isOn(page, 'Alerts');
  await tap(page, 'Back');
  await isOn(page, 'Dashboard');
});

test('links and a notification tap reach their target from a cold start', async ({ cast, open }) => {
  const ana = await cast.person('Ana');
  const request = await cast.post(ana, await cast.group(ana), { door_code: '0042#' });
  const page = await open(ana, { phone: { tapped: `request/${request.id}` } });
  await sees(page, '0042#');
  for (const [path, title] of [
    ['feed', 'Feed'],
    ['groups', 'Groups'],
    ['inbox', 'Inbox'],
    ['no/such/place', 'Dashboard'],
  ]) {
    await page.goto(`/${path}`);
    await isOn(page, title);
  }
});
