import { signInWithEmailAndPassword } from 'firebase/auth';
import { expect, test } from 'vitest';
import { handoffClosesAt } from '../../domain/requests/permissions';
import { DAY, MINUTE } from '../../domain/time';
import { cast, deviceSettled, installApp, phoneState, server, twoColleagues } from './app';
import { describeFailure } from '../../src/repositories/failures';
import { perform } from '../../src/store/actions';
import { selectProfile, selectStage } from '../../src/store/selectors/account';
import { selectCovers } from '../../src/store/selectors/classes';
import { selectFeed, selectPassedFeed } from '../../src/store/selectors/feed';
import { selectGroups } from '../../src/store/selectors/groups';
import { listsPut } from '../../src/store/slices/lists';
import type { RootState } from '../../src/store/store';

const feedTitles = (state: RootState) => selectFeed(state).map(({ title }) => title);

test('the Feed follows priority, formats, passes and SOS', async () => {
  const { ana, ben, group } = await twoColleagues();
  const setBen = (settings: object) =>
    cast.act(ana, 'updateMember', { group_id: group, user_id: ben.uid, ...settings });
  const yoga = await cast.post(ana, group, { title: 'Yoga' });
  await cast.join(ana, group, await cast.person('Cy'), { is_priority: true });
  await cast.post(ana, group, { title: 'Early barre', format: 'Barre' });
  const app = await (await installApp(ben)).launch();
  expect(app.select(feedTitles)).toEqual(['Yoga']);

  await setBen({ is_priority: true });
  await app.eventually(feedTitles).toEqual(['Early barre', 'Yoga']);

  await perform(app.runtime, 'pass', yoga);
  await app.eventually(selectPassedFeed).toMatchObject([{ id: yoga.id }]);
  expect(app.select(feedTitles)).toEqual(['Early barre']);

  await cast.act(ana, 'sendSos', { request_id: yoga.id });
  await app.eventually(feedTitles).toEqual(['Yoga', 'Early barre']);

  await setBen({ qualified_formats: ['barre'] });
  await app.eventually(feedTitles).toEqual(['Early barre']);
});

test('a malformed request is left out, and a change to one leaves the others the same objects', async () => {
  const { ana, ben, group } = await twoColleagues();
  await cast.post(ana, group, { title: 'Steady' });
  const { id, revision } = await cast.post(ana, group, { title: 'Changing' });
  await server.db.collection('requests').add({ group_id: group, status: 'open', phase: 'all', title: 7 });
  const app = await (await installApp(ben)).launch();
  const [, steady] = app.select(selectFeed);

  await cast.act(ana, 'editRequest', { request_id: id, revision, title: 'Changed' });
  await app.eventually(feedTitles).toEqual(['Changed', 'Steady']);
  expect(app.select(selectFeed)[1]).toBe(steady);
});

test.each(['open', 'closed'])(
  'losing a group with the app %s leaves only the person’s own cover',
  async (state) => {
    const { ana, ben, group } = await twoColleagues();
    await cast.post(ana, group, { notes: 'Group business' });
    await cast.claim(ben, await cast.post(ana, group, { door_code: '0042#', notes: 'Group business' }));
    const phone = await installApp(ben);
    let app = await phone.launch();
    expect(phone.plainText()).toContain('Group business');
    expect(phone.secureText()).toContain('0042#');

    if (state === 'closed') await app.close();
    await cast.act(ana, 'removeMember', { group_id: group, user_id: ben.uid });
    if (state === 'closed') app = await phone.launch();

    await expect.poll(phone.plainText).not.toContain('Group business');
    await expect.poll(phone.secureText).not.toContain('0042#');
    await expect.poll(() => [...phone.plain.keys()].join()).not.toContain(group);
    expect(app.select(selectGroups)).toEqual([]);
    await app.eventually(selectCovers).toMatchObject([{ flags: ['removed'] }]);
    expect(phoneState.events.get()).toHaveLength(1);
  },
);

test('with no signal, a handoff is kept until a day after its class and no longer', async () => {
  const { ana, ben, group } = await twoColleagues();
  const request = await cast.claim(ben, await cast.post(ana, group, { door_code: '0042#' }));
  const phone = await installApp(ben);
  await (await phone.launch()).close();
  phoneState.connected.set(false);

  phone.clock.ahead = handoffClosesAt(request) - Date.now() - MINUTE;
  await (await phone.launch()).close();
  expect(phone.secureText()).toContain('0042#');

  phone.clock.ahead += MINUTE;
  await phone.launch();
  expect(phone.secureText()).not.toContain('0042#');
});

test('an unsent form goes with its group, or after 14 days', async () => {
  const { ana, ben, group } = await twoColleagues();
  const phone = await installApp(ben);
  const app = await phone.launch();
  for (const [values, groupId] of [
    ['1111#', group],
    ['2222#', null],
  ]) {
    const key = `unsent/${groupId}`;
    app.runtime.store.dispatch(listsPut([[key, [{ key, groupId, keptAt: Date.now(), values }]]]));
  }
  await expect.poll(phone.secureText).toMatch(/1111#.*2222#/);

  await cast.act(ana, 'removeMember', { group_id: group, user_id: ben.uid });
  await expect.poll(phone.secureText).not.toContain('1111#');
  await app.close();
  phone.clock.ahead = 13 * DAY;
  await (await phone.launch()).close();
  expect(phone.secureText()).toContain('2222#');

  phone.clock.ahead = 14 * DAY;
  await phone.launch();
  expect(phone.secureText()).not.toContain('2222#');
});

test('another account signing in finds nothing of the last', async () => {
  const { ana, ben, group } = await twoColleagues();
  await cast.claim(ben, await cast.post(ana, group, { door_code: '0042#' }));
  const cy = await cast.person('Cy');
  const phone = await installApp(ben);
  const app = await phone.launch();

  await signInWithEmailAndPassword(phone.services.backend.auth, cy.email, cy.password);
  await app.eventually((state) => selectProfile(state)?.id).toBe(cy.uid);
  await deviceSettled();
  expect(JSON.stringify(app.select((state) => state)) + phone.plainText() + phone.secureText()).not.toMatch(
    new RegExp(`${ben.uid}|${group}|0042#`),
  );
  expect([...phoneState.events.get(), ...phoneState.scheduled.get()]).toEqual([]);
});

test('an address proven since the token was issued still gets in', async () => {
  const ben = await cast.person('Ben', { proven: false, profile: true });
  const phone = await installApp(ben);
  const app = await phone.launch();
  expect(app.select(selectStage)).toBe('unproven');

  await server.auth.updateUser(ben.uid, { emailVerified: true });
  await phone.services.backend.auth.currentUser?.reload();
  await app.eventually(selectStage).toBe('ready');
});

test('a field that an edit leaves undefined is kept, and refusals come in the app’s own words', async () => {
  const { ana, group } = await twoColleagues();
  const { id, revision } = await cast.post(ana, group, { music: 'Quiet piano' });
  const { runtime } = await (await installApp(ana)).launch();

  await perform(runtime, 'editRequest', { request_id: id, revision, title: 'Yin', music: undefined });
  expect(await cast.request(id)).toMatchObject({ title: 'Yin', music: 'Quiet piano' });

  const ownClaim = perform(runtime, 'claimRequest', { request_id: id, revision: revision + 1 });
  expect(await ownClaim.catch(describeFailure)).toEqual({
    reason: 'own_request',
    message: 'This is your own request.',
  });
  const wrongPassword = perform(runtime, 'signIn', { email: ana.email, password: 'not hers' });
  expect(await wrongPassword.catch(describeFailure)).toMatchObject({ reason: 'wrong_password' });
});
