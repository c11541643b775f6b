import { expect, test } from 'vitest';
import { endOf, HOUR, timeIn } from '../../domain/time';
import { cast, installApp, phoneState, server, twoColleagues } from './app';
import { perform } from '../../src/store/actions';
import { refreshInBackground } from '../../src/store/background';
import { selectInbox, selectUnreadCount } from '../../src/store/selectors/account';

// The alert of the invite that set the test up can land at any moment.
const notTheInvite = ({ path }: { path: string }) => path !== 'groups';
const tray = () => phoneState.tray.get().filter(notTheInvite);
const scheduled = () => phoneState.scheduled.get().filter(notTheInvite);
const clockIn = (ms: number) => timeIn(Date.now() + ms, 'Europe/Lisbon');
const quietNow = () => ({ from: clockIn(-HOUR), until: clockIn(2 * HOUR) });
const inboxHolds = ({ uid }: { uid: string }, count: number) =>
  expect
    .poll(async () => {
      const { docs } = await server.db.collection('notifications').where('user_id', '==', uid).get();
      return docs.filter((doc) => doc.get('kind') !== 'invite').length;
    })
    .toBe(count);

test('a new item shows once, an SOS as urgent, and reading withdraws them', async () => {
  const { ana, ben, group } = await twoColleagues();
  await cast.post(ana, group, { title: 'Before the install' });
  await inboxHolds(ben, 1);
  const phone = await installApp(ben);
  const app = await phone.launch();

  const { id } = await cast.post(ana, group);
  await expect.poll(tray).toMatchObject([{ path: `request/${id}`, urgent: false }]);
  await app.close();
  phoneState.tray.set([]);

  const again = await phone.launch();
  await cast.act(ana, 'sendSos', { request_id: id });
  await expect.poll(tray).toMatchObject([{ title: 'SOS: Ana needs a substitute', urgent: true }]);

  await perform(again.runtime, 'markAllRead', undefined);
  await expect.poll(tray).toEqual([]);
  await again.eventually(selectUnreadCount).toBe(0);
});

test('turning alerts on replays nothing, also when it was done with the app closed', async () => {
  const { ana, ben, group } = await twoColleagues();
  const phone = await installApp(ben, { notificationPermission: 'denied' });
  await (await phone.launch()).close();
  await cast.post(ana, group);
  await inboxHolds(ben, 1);

  phoneState.notificationPermission.set('granted');
  await phone.launch();
  const { id } = await cast.post(ana, group);
  await expect.poll(tray).toMatchObject([{ path: `request/${id}` }]);
});

test('quiet hours hold an alert back, a muted group sends none, and an SOS gets through both', async () => {
  const { ana, ben, group } = await twoColleagues();
  const app = await (await installApp(ben)).launch();
  const { from, until } = quietNow();
  await perform(app.runtime, 'saveProfile', { quiet_hours: { from, until } });
  const held = await cast.post(ana, group);
  await expect.poll(scheduled).toMatchObject([{ path: `request/${held.id}` }]);
  expect(timeIn(scheduled()[0].at, 'Europe/Lisbon')).toBe(until);

  await perform(app.runtime, 'saveProfile', { muted_groups: [group] });
  const muted = await cast.post(ana, group);
  await app.eventually((state) => selectInbox(state)[0].request_id).toBe(muted.id);
  await cast.act(ana, 'sendSos', { request_id: muted.id });
  await expect.poll(tray).toMatchObject([{ urgent: true }]);
  expect(scheduled()).toHaveLength(1);
});

test('a held alert is dropped when its class begins first, or is claimed', async () => {
  const { ana, ben, group } = await twoColleagues();
  const cy = await cast.person('Cy');
  await cast.join(ana, group, cy);
  const app = await (await installApp(ben)).launch();
  await perform(app.runtime, 'saveProfile', { quiet_hours: quietNow() });

  const soon = await cast.post(ana, group, { starts_at: Date.now() + HOUR });
  await app.eventually((state) => selectInbox(state)[0]?.request_id).toBe(soon.id);
  const later = await cast.post(ana, group);
  await expect.poll(scheduled).toMatchObject([{ path: `request/${later.id}` }]);

  await cast.claim(cy, later);
  await expect.poll(scheduled).toEqual([]);
  expect(tray()).toEqual([]);
});

test('the after-cover reminder waits on the device for the end of the class, wherever that moves', async () => {
  const { ana, ben, group } = await twoColleagues();
  const request = await cast.claim(ben, await cast.post(ana, group));
  await (await installApp(ben)).launch();
  expect(scheduled()).toMatchObject([{ at: endOf(request), path: `after-cover/${request.id}` }]);

  await cast.act(ana, 'editRequest', {
    request_id: request.id,
    revision: request.revision,
    duration_min: 120,
  });
  await expect.poll(scheduled).toMatchObject([{ at: endOf(request) + HOUR }]);

  await cast.act(ana, 'cancelRequest', { request_id: request.id });
  await expect.poll(scheduled).toEqual([]);
});

test('the profile gets the device’s token and zone, and loses the token on sign-out', async () => {
  const ben = await cast.person('Ben');
  const profile = async () => (await server.db.doc(`profiles/${ben.uid}`).get()).data();
  const { runtime } = await (await installApp(ben)).launch();
  await expect
    .poll(profile)
    .toMatchObject({ push_token: 'browser-push-token', timezone: 'Europe/Lisbon', hour12: false });

  await perform(runtime, 'signOut', undefined);
  expect(await profile()).toMatchObject({ push_token: null });
});

test('a background refresh brings alerts, the calendar and the handoffs up to date', async () => {
  const { ana, ben, group } = await twoColleagues();
  const lost = await cast.post(ana, group, { door_code: '1111#' });
  const won = await cast.post(ana, group, { door_code: '2222#' });
  await inboxHolds(ben, 2);
  await cast.claim(ben, lost);
  const phone = await installApp(ben);
  await (await phone.launch()).close();
  expect(phone.secureText()).toContain('1111#');

  await cast.act(ana, 'cancelRequest', { request_id: lost.id });
  await cast.claim(ben, won);
  await inboxHolds(ben, 3);
  await refreshInBackground(phone.services);

  expect(tray()).toMatchObject([{ title: 'Your cover was cancelled' }]);
  expect(phoneState.events.get()).toMatchObject([{ requestId: won.id }]);
  expect(phone.secureText()).toContain('2222#');
  expect(phone.secureText()).not.toContain('1111#');
});
