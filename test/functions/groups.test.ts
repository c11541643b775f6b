import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { ELIGIBLE, GROUP, HOUR, MINUTE, OTHER_GROUP, test } from './support/studio';

const group_id = GROUP;

test('whoever creates a group is its owner and an admin, with a head start of 30 minutes', async ({
  studio,
}) => {
  const id = randomUUID();
  await studio.act('sub', 'createGroup', {
    group_id: id,
    name: ' Sunday  Rotation',
    timezone: 'Europe/Lisbon',
  });
  expect(await studio.doc(`groups/${id}`)).toMatchObject({
    name: 'Sunday Rotation',
    owner_id: 'sub',
    priority_window_min: 30,
  });
  expect(await studio.doc(`memberships/${id}_sub`)).toMatchObject({
    role: 'admin',
    qualified_formats: [],
    is_priority: false,
    display_name: 'Zoë Sandoval',
  });
});

test('an account with no name yet cannot create or join a group', async ({ studio }) => {
  await studio.person('nameless', '', { profile: false });
  expect(
    await studio.attempt('nameless', 'createGroup', {
      group_id: randomUUID(),
      name: 'Mine',
      timezone: 'UTC',
    }),
  ).toBe('no_profile');
  expect(
    await studio.attempt('nameless', 'answerInvite', {
      invite_id: await studio.invite('nameless'),
      accept: true,
    }),
  ).toBe('no_profile');
});

test('each role is refused what is beyond it', async ({ studio }) => {
  await studio.setMember('rival', { role: 'admin' });
  const before = await studio.versions();
  const refusals = [
    ['sub', 'createGroup', { name: 'Mine now', timezone: 'UTC' }, 'id_taken'],
    ['sub', 'updateGroup', { name: 'Mine now' }, 'not_admin'],
    ['sub', 'updateMember', { user_id: 'sub', is_priority: true }, 'not_admin'],
    ['sub', 'updateMember', { user_id: 'sub', qualified_formats: [] }, 'not_admin'],
    ['sub', 'updateMember', { user_id: 'sub', role: 'admin' }, 'not_admin'],
    ['sub', 'removeMember', { user_id: 'poster' }, 'not_admin'],
    ['admin', 'updateMember', { user_id: 'sub', role: 'admin' }, 'not_owner'],
    ['admin', 'updateMember', { user_id: 'rival', role: 'member' }, 'not_owner'],
    ['admin', 'updateMember', { user_id: 'outsider', is_priority: true }, 'no_such_member'],
    ['admin', 'removeMember', { user_id: 'rival' }, 'not_owner'],
    ['admin', 'removeMember', { user_id: 'owner' }, 'owner_stays'],
    ['admin', 'handOverGroup', { user_id: 'admin' }, 'not_owner'],
    ['admin', 'deleteGroup', {}, 'not_owner'],
    ['owner', 'removeMember', { user_id: 'owner' }, 'owner_stays'],
    ['owner', 'updateMember', { user_id: 'owner', role: 'member' }, 'owner_stays'],
    ['owner', 'handOverGroup', { user_id: 'outsider' }, 'no_such_member'],
  ];
  for (const [who, name, input, reason] of refusals)
    expect.soft(await studio.attempt(who, name, { group_id, ...input }), `${who} ${name}`).toBe(reason);
  expect(await studio.versions()).toEqual(before);
});

test('an admin changes settings and members, and only the fields meant for that', async ({ studio }) => {
  await studio.act('admin', 'updateGroup', { group_id, priority_window_min: '1440', owner_id: 'admin' });
  await studio.act('admin', 'updateMember', {
    group_id,
    user_id: 'sub',
    qualified_formats: ['barre', ' BARRE', 'Aerial  silks'],
    joined_at: 0,
  });
  expect(await studio.doc(`groups/${GROUP}`)).toMatchObject({
    name: 'Harbor Yoga',
    priority_window_min: 1440,
    owner_id: 'owner',
  });
  expect(await studio.member('sub')).toMatchObject({
    qualified_formats: ['Barre', 'Aerial silks'],
    role: 'member',
  });
  expect((await studio.member('sub')).joined_at).toBeGreaterThan(0);
});

test('the owner hands over, and can then leave', async ({ studio }) => {
  await studio.act('owner', 'handOverGroup', { group_id, user_id: 'sub' });
  expect(await studio.attempt('owner', 'deleteGroup', { group_id })).toBe('not_owner');
  await studio.remove('owner');
  expect(await studio.doc(`groups/${GROUP}`)).toMatchObject({ owner_id: 'sub', member_count: 5 });
  expect([await studio.member('owner'), (await studio.member('sub')).role]).toEqual([undefined, 'admin']);
});

describe('removal', () => {
  test.for(['admin', 'sub'])(
    'by %s cancels open requests in that group alone, and flags claims',
    async (who, { studio }) => {
      await studio.join('sub', OTHER_GROUP);
      const [here, elsewhere] = [
        await studio.post({ by: 'sub' }),
        await studio.post({ by: 'sub', group_id: OTHER_GROUP }),
      ];
      const claim = await studio.covered();
      await studio.act(who, 'removeMember', { group_id, user_id: 'sub' });

      expect(await studio.member('sub')).toBeUndefined();
      expect([(await here.read()).status, (await elsewhere.read()).status]).toEqual(['cancelled', 'open']);
      expect(await claim.read()).toMatchObject({ status: 'claimed', claimed_by: 'sub', flags: ['removed'] });
      expect(await claim.covers()).toMatchObject([{ status: 'claimed', flags: ['removed'] }]);
      expect(await studio.news()).toEqual({ substitute_left: ['poster'], poster_left: ['admin', 'owner'] });
    },
  );

  test('leaves a substitute able to release, and no more', async ({ studio }) => {
    const request = await studio.covered({ ahead: HOUR });
    await studio.remove('sub');
    expect(await request.attempt('sub', 'confirmClaim')).toBe('not_member');
    expect(await request.attempt('sub', 'releaseClaim')).toBe('ok');
    expect(await request.attempt('sub', 'claimRequest')).toBe('not_member');
  });

  test('of a poster leaves their covered class standing, for an admin to look after', async ({ studio }) => {
    const request = await studio.covered();
    await studio.remove('poster');
    expect(await request.read()).toMatchObject({ status: 'claimed', flags: [] });
    for (const name of ['cancelRequest', 'reopenRequest', 'editRequest'])
      expect(await request.attempt('poster', name)).toBe('not_poster');
    expect(await request.attempt('admin', 'cancelRequest')).toBe('ok');
  });

  test('of the only priority member ends head starts, and they come back without priority', async ({
    studio,
  }) => {
    await studio.setMember('sub', { is_priority: true, role: 'admin' });
    await studio.remove('sub');
    await studio.join('sub');
    await studio.settle();
    await studio.post();
    expect(await studio.member('sub')).toMatchObject({ is_priority: false, role: 'member' });
    expect(await studio.news()).toEqual({ new_request: ELIGIBLE });
  });
});

test('deleting a group cancels its classes and leaves only the substitutes’ records and a spent id', async ({
  studio,
}) => {
  const past = await studio.covered({ ahead: MINUTE });
  await studio.newsAt(past.end);
  await (await studio.post()).pass('rival');
  await studio.invite('outsider');
  const coming = await studio.covered();
  await studio.act('owner', 'deleteGroup', { group_id });

  expect(await studio.news()).toEqual({ cancelled: ['sub'] });
  expect(studio.pushesTo('sub')).toEqual(['cancelled normal']);
  expect([...(await past.covers()), ...(await coming.covers())]).toMatchObject([
    { status: 'completed' },
    { status: 'cancelled' },
  ]);
  const traces = Object.entries(await studio.dump()).filter(
    (entry) => JSON.stringify(entry).includes(GROUP) || /^(requests|passes)/.test(entry[0]),
  );
  expect(new Set(traces.map(([path]) => path.split('/')[0]))).toEqual(
    new Set(['covers', 'groupIds', 'notifications']),
  );
  for (const who of ['owner', 'outsider'])
    expect(await studio.attempt(who, 'createGroup', { group_id, name: 'Again', timezone: 'UTC' })).toBe(
      'id_taken',
    );
});
