import { expect, test, vi } from 'vitest';
import { DAY, HOUR } from '../../domain/time';
import { cast, installApp, phoneState, server, twoColleagues } from './app';
import { perform } from '../../src/store/actions';
import { selectCalendarSync } from '../../src/store/selectors/account';

const events = () => phoneState.events.get();

test('a claim asks for the calendar and adds one event, which follows an edit and goes on release', async () => {
  const { ana, ben, group } = await twoColleagues();
  const { id, revision, starts_at } = await cast.post(ana, group, { door_code: '0042#' });
  const { runtime } = await (await installApp(ben, { calendarPermission: 'undetermined' })).launch();
  expect(phoneState.calendarPermission.get()).toBe('undetermined');

  await perform(runtime, 'claimRequest', { request_id: id, revision });
  await expect
    .poll(events)
    .toMatchObject([{ requestId: id, startsAt: starts_at, alarms: [1440, 240, 60, 30] }]);
  expect(JSON.stringify(events())).not.toContain('0042#');

  const [{ eventId }] = events();
  await cast.act(ana, 'editRequest', {
    request_id: id,
    revision,
    starts_at: new Date(starts_at + HOUR).toISOString(),
  });
  await expect.poll(events).toMatchObject([{ eventId, startsAt: starts_at + HOUR }]);

  await perform(runtime, 'releaseClaim', { request_id: id, revision: revision + 1 });
  await expect.poll(events).toEqual([]);
});

test('what ended while the app was closed is removed, however long ago, and classes once taught stay', async () => {
  const { ana, ben, group } = await twoColleagues();
  const cover = async () => cast.claim(ben, await cast.post(ana, group));
  const [cancelled, reopened, taught] = [await cover(), await cover(), await cover()];
  const phone = await installApp(ben);
  await (await phone.launch()).close();
  expect(events()).toHaveLength(3);

  await cast.act(ana, 'cancelRequest', { request_id: cancelled.id });
  await cast.act(ana, 'reopenRequest', { request_id: reopened.id, revision: reopened.revision });
  await server.db.doc(`covers/${taught.cover_id}`).update({ status: 'completed' });
  phone.clock.ahead = 20 * DAY;
  for (const launch of ['first', 'second']) {
    await (await phone.launch()).close();
    expect(events(), launch).toMatchObject([{ requestId: taught.id }]);
  }
});

test('permission granted later fills the calendar in, a reinstall adds nothing, and the switch empties it', async () => {
  const { ana, ben, group } = await twoColleagues();
  await cast.claim(ben, await cast.post(ana, group));
  const app = await (await installApp(ben, { calendarPermission: 'denied' })).launch();
  expect(app.select(selectCalendarSync)).toBe('denied');
  phoneState.calendarPermission.set('granted');
  await expect.poll(events).toHaveLength(1);
  await app.close();

  const [event] = events();
  const reinstalled = await (
    await installApp(ben, { events: [event, { ...event, eventId: 'twin' }] })
  ).launch();
  expect(events()).toEqual([event]);

  await perform(reinstalled.runtime, 'saveProfile', { calendar_sync: false });
  await expect.poll(events).toEqual([]);
});

test('a calendar that fails says so, and is tried again', async () => {
  const { ana, ben, group } = await twoColleagues();
  await cast.claim(ben, await cast.post(ana, group));
  const phone = await installApp(ben);
  const add = vi
    .spyOn(phone.services.device.calendar, 'add')
    .mockRejectedValue(new Error('The calendar is full.'));
  const app = await phone.launch();
  expect(app.select(selectCalendarSync)).toBe('failed');

  add.mockRestore();
  document.dispatchEvent(new Event('visibilitychange'));
  await app.eventually(selectCalendarSync).toBe('on');
  expect(events()).toHaveLength(1);
});
