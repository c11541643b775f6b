import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { crashesAfter } from './support/crash';
import { liveALife } from './support/life';
import { GROUP, HOUR, MINUTE, OTHER_GROUP, type Studio, test } from './support/studio';

async function expectErased(studio: Studio, { taught, hadCovered, holds, hasCovered, asks }) {
  const { poster_left, ...news } = await studio.news();
  expect(news).toEqual({
    released: ['poster'],
    new_request: ['admin', 'owner', 'rival'],
    cancelled: ['rival'],
  });
  expect(
    await Promise.all([holds, hasCovered, asks].map(async (request) => (await request.read()).status)),
  ).toEqual(['open', 'cancelled', 'cancelled']);

  expect(await taught.read()).toMatchObject({ status: 'completed', claimer_name: 'Former member' });
  expect(await taught.covers()).toMatchObject([{ status: 'completed', user_name: 'Former member' }]);
  expect(await hadCovered.covers()).toMatchObject([
    { status: 'completed', user_id: 'rival', poster_name: 'Former member' },
  ]);
  expect(await studio.doc(`tallies/${GROUP}_rival`)).toMatchObject({ covered: 1 });

  const everything = await studio.dump();
  expect(JSON.stringify([everything, studio.mails])).not.toMatch(
    /Zoë|Sandoval|sub@example|\+15550199|"draft"/,
  );
  const isTheirs = ([path, { user_id }]) =>
    path.startsWith('profiles/sub') ||
    (user_id === 'sub' && !/^(covers|tallies)/.test(path)) ||
    (path.endsWith('/handoff') && everything[path.split('/private')[0]]?.poster_id !== 'poster');
  expect(Object.entries(everything).filter(isTheirs)).toEqual([]);
  await expect(studio.server.auth.getUser('sub')).rejects.toMatchObject({ code: 'auth/user-not-found' });
}

const deleting = (studio: Studio) => () => studio.act('sub', 'deleteAccount');

test('deleting an account settles its classes, keeps others’ history, and leaves no name or address anywhere', async ({
  studio,
}) => {
  const life = await liveALife(studio);
  await studio.act('sub', 'deleteAccount');
  await expectErased(studio, life);
});

test('a deletion that is cut off again and again, each time further on, finishes on retry', async ({
  studio,
}) => {
  const life = await liveALife(studio);
  let writes = 1;
  while (await crashesAfter(writes, studio, deleting(studio))) writes++;
  expect(writes).toBeGreaterThan(10);
  await expectErased(studio, life);
  expect(await studio.doc(`groups/${GROUP}`)).toMatchObject({ member_count: 5 });
});

test('a deletion that is cut off and never retried is finished by the sweep', async ({ studio }) => {
  const life = await liveALife(studio);
  expect(await crashesAfter(4, studio, deleting(studio))).toBe(true);
  await studio.advance(10 * MINUTE);
  await expectErased(studio, life);
});

test('what another device writes with a token that outlives the account is erased too', async ({
  studio,
}) => {
  const profile = await studio.doc('profiles/sub');
  await studio.act('sub', 'deleteAccount');
  await studio.seed({ 'profiles/sub': profile });
  await studio.act('sub', 'createGroup', { group_id: randomUUID(), name: 'Afterlife', timezone: 'UTC' });
  await studio.advance(2 * HOUR);
  expect(JSON.stringify(await studio.dump())).not.toMatch(/Sandoval|Afterlife/);
});

test.for([
  ['admin', 'admin'],
  ['member', 'poster'],
])('an owned group passes to its longest-standing %s', async ([role, heir], { studio }) => {
  for (const uid of ['dancer', 'admin']) await studio.setMember(uid, { role });
  await studio.act('owner', 'deleteAccount');
  expect(await studio.doc(`groups/${GROUP}`)).toMatchObject({ owner_id: heir, member_count: 5 });
  expect((await studio.member(heir)).role).toBe('admin');
});

test('a group with nobody else in it goes with its owner, invites and all', async ({ studio }) => {
  const invite_id = await studio.invite('sub', OTHER_GROUP);
  await studio.act('outsider', 'deleteAccount');
  expect(await studio.doc(`groups/${OTHER_GROUP}`)).toBeUndefined();
  expect(JSON.stringify(await studio.all('events'))).not.toContain(OTHER_GROUP);
  expect(await studio.attempt('sub', 'answerInvite', { invite_id, accept: true })).toBe('invite_not_found');
});

test('an unproven account can delete itself, but not the invites to its address', async ({ studio }) => {
  const squatter = await studio.person('squatter', 'Sid', { proven: false });
  const id = await studio.invite('squatter');
  await studio.act(squatter, 'deleteAccount');
  await expect(studio.server.auth.getUser('squatter')).rejects.toMatchObject({ code: 'auth/user-not-found' });
  expect(await studio.doc(`invites/${id}`)).toMatchObject({ status: 'pending' });
});
