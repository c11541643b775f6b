import { HOUR } from '../../domain/time';
import { checkScreen, expect, phoneOf, server, test } from '../support/browser';
import { button, isOn, openTab, sees, tap } from './steps';

const inboxOf = ({ uid }) => server.db.collection('notifications').where('user_id', '==', uid);
const unreadOf = async (person) =>
  (await inboxOf(person).get()).docs.filter((doc) => !doc.get('read')).length;

test('new alerts show as notifications, old ones are not replayed, and a tap opens the class', async ({
  cast,
  open,
}) => {
  const [ana, ben] = await Promise.all([cast.person('Ana Ruiz'), cast.person('Ben Okafor')]);
  const group = await cast.group(ana, [ben]);
  await cast.post(ana, group, { title: 'Posted before' });
  const page = await open(ben, { path: '/inbox' });
  const phone = phoneOf(page);
  await sees(page, 'Posted before');
  expect(await phone.get('notificationPermission')).toBe('undetermined');

  await tap(page, 'Turn on notifications');
  await expect
    .poll(async () => (await server.db.doc(`profiles/${ben.uid}`).get()).get('push_token'))
    .toBeTruthy();
  const request = await cast.post(ana, group, { title: 'Sunrise Flow' });
  await sees(page, 'Sunrise Flow');
  await cast.act(ana, 'sendSos', { request_id: request.id });
  const path = `request/${request.id}`;
  await expect
    .poll(() => phone.get('tray'))
    .toMatchObject([
      { path, urgent: false },
      { path, urgent: true },
    ]);

  await phone.tapNotification('SOS');
  await tap(page, 'Claim');
  await expect
    .poll(() => phone.get('scheduled'))
    .toMatchObject([{ path: `after-cover/${request.id}`, at: request.starts_at + HOUR }]);

  const launchedByTap = await open(ben, { phone: { tapped: path } });
  await expect(button(launchedByTap, 'Release')).toBeVisible();
});

test('the Inbox counts what is unread, loads older alerts on scroll, and marks them all read', async ({
  cast,
  open,
}) => {
  const [ana, ben] = await Promise.all([cast.person('Ana Ruiz'), cast.person('Ben Okafor')]);
  const group = await cast.group(ana, [ben]);
  const page = await open(ana, { path: '/inbox' });
  await sees(page, 'No alerts yet');
  await checkScreen(page, 'inbox-empty');

  await cast.claim(ben, await cast.post(ana, group));
  const title = page.getByText('Ben Okafor is covering');
  await expect(title).toHaveCSS('font-family', /SemiBold/);
  const [alert] = (await inboxOf(ana).get()).docs;
  const batch = server.db.batch();
  for (let age = 1; age <= 70; age++) {
    const id = `${alert.id}-${age}`;
    const created_at = alert.get('created_at') - age * 9 * HOUR;
    batch.set(alert.ref.parent.doc(id), { ...alert.data(), id, created_at, actor_name: `Teacher ${age}` });
  }
  await batch.commit();
  const tab = page.getByRole('tab', { name: 'Inbox' });
  await expect(tab).toContainText('71');

  await title.click();
  await tap(page, 'Back');
  await expect(title).toHaveCSS('font-family', /Regular/);
  await expect(tab).toContainText('70');
  await checkScreen(page, 'inbox');

  await expect(async () => {
    await page
      .getByTestId('inbox-item')
      .last()
      .evaluate((item) => item.scrollIntoView());
    await expect(page.getByText('Teacher 70 is covering')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await tap(page, 'Mark all read');
  await expect(tab).toHaveText('Inbox');
  await expect.poll(() => unreadOf(ana)).toBe(0);
});

test('an alert whose target is gone says why', async ({ cast, open }) => {
  const [ana, ben] = await Promise.all([cast.person('Ana Ruiz'), cast.person('Ben Okafor')]);
  const group = await cast.group(ana, [ben]);
  const invite_id = await cast.invite(ana, await cast.group(ana, [], { name: 'Barre Loft' }), ben.email);
  const single = await cast.post(ana, group, { title: 'Sunrise Flow' });
  await cast.act(ana, 'publishRequests', {
    classes: [await cast.classInput(group), await cast.classInput(group)],
  });
  const page = await open(ben, { path: '/inbox' });
  await sees(page, 'Sunrise Flow');
  await sees(page, 'invited you to Barre Loft');
  await tap(page, /2 classes need a substitute/);
  await isOn(page, 'Feed');
  await openTab(page, 'Inbox');

  await cast.act(ana, 'revokeInvite', { invite_id });
  await cast.act(ana, 'cancelRequest', { request_id: single.id });
  await tap(page, /Sunrise Flow/);
  await sees(page, 'Cancelled');
  await cast.act(ana, 'removeMember', { group_id: group, user_id: ben.uid });
  await sees(page, 'This request is gone');
  await tap(page, 'Back');

  await tap(page, /2 classes need a substitute/);
  await sees(page, 'None of those classes is open any more.');
  await tap(page, /invited you to Barre Loft/);
  await sees(page, 'That invite was answered, withdrawn or has lapsed.');
});
