import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { describeRefusal } from '../../domain/refusals';
import { addressOf, DAY, GROUP, MINUTE, OTHER_GROUP, type Studio, test, times } from './support/studio';

const group_id = GROUP;
const classes = async (studio: Studio, count: number, fields = {}) => ({
  classes: await Promise.all(times(count, () => studio.form(fields))),
});
const invites = (count: number, prefix = 'teacher') => ({
  group_id,
  invites: times(count, (index) => ({ email: addressOf(prefix + index) })),
});
const newGroup = () => ({ group_id: randomUUID(), name: 'One more', timezone: 'UTC' });

async function expectLimit(studio: Studio, reason: string, limit: number, ...call: [string, string, object]) {
  const before = await studio.versions();
  const refusal = await studio.refusal(...call);
  expect(refusal?.reason).toBe(reason);
  expect(describeRefusal(refusal)).toContain(` ${limit} `);
  expect(await studio.versions()).toEqual(before);
}

test('500 members in a group', async ({ studio }) => {
  await studio.person('last', 'Lee');
  const invite_id = await studio.invite('outsider');
  await studio.db.doc(`groups/${GROUP}`).update({ member_count: 499 });
  await studio.join('last');
  await expectLimit(studio, 'too_many_members', 500, 'outsider', 'answerInvite', { invite_id, accept: true });
  await expectLimit(studio, 'too_many_members', 500, 'owner', 'inviteMembers', invites(1));
  await studio.remove('last');
  expect(await studio.attempt('outsider', 'answerInvite', { invite_id, accept: true })).toBe('ok');
});

test('30 groups for a person', async ({ studio }) => {
  for (const input of times(29, newGroup)) await studio.act('sub', 'createGroup', input);
  const invite_id = await studio.invite('sub', OTHER_GROUP);
  await expectLimit(studio, 'too_many_groups', 30, 'sub', 'createGroup', newGroup());
  await expectLimit(studio, 'too_many_groups', 30, 'sub', 'answerInvite', { invite_id, accept: true });
});

test('a start 366 days ahead', async ({ studio }) => {
  const request = await studio.post({ ahead: 366 * DAY });
  const beyond = await studio.form({ ahead: 366 * DAY + 1 });
  await expectLimit(studio, 'too_far_ahead', 366, 'poster', 'publishRequest', beyond);
  await expectLimit(
    studio,
    'too_far_ahead',
    366,
    'poster',
    'editRequest',
    await request.input({ starts_at: beyond.starts_at }),
  );
});

test('100 classes in one post, and 300 requests a day', async ({ studio }) => {
  await expectLimit(studio, 'too_many_classes', 100, 'poster', 'publishRequests', await classes(studio, 101));
  const posts = await Promise.all(times(3, () => classes(studio, 100)));
  for (const post of [...posts, posts[0]])
    expect((await studio.act('poster', 'publishRequests', post)).posted).toHaveLength(100);
  await expectLimit(studio, 'too_many_requests', 300, 'poster', 'publishRequest', await studio.form());
  expect(await studio.attempt('sub', 'publishRequest', await studio.form())).toBe('ok');
  studio.clock.now += DAY;
  expect(await studio.attempt('poster', 'publishRequest', await studio.form())).toBe('ok');
});

test('500 invites a day, resends included', async ({ studio }) => {
  await expectLimit(studio, 'too_many_invites', 500, 'owner', 'inviteMembers', invites(501));
  const invite_id = await studio.invite('outsider');
  await studio.act('owner', 'inviteMembers', invites(499));
  await expectLimit(studio, 'too_many_invites', 500, 'owner', 'inviteMembers', invites(1, 'late'));
  await expectLimit(studio, 'too_many_invites', 500, 'owner', 'resendInvite', { invite_id });
  studio.clock.now += DAY;
  expect(await studio.attempt('owner', 'inviteMembers', invites(1, 'late'))).toBe('ok');
});

test('the limits hold together: 100 classes of the longest text, with a head start for a full group', async ({
  studio,
}) => {
  await studio.setMember('sub', { is_priority: true });
  const crowd = times(494, (index) => [`priority_formats.${String(index).padStart(28, 'u')}`, []]);
  await studio.db.doc(`groups/${GROUP}`).update(Object.fromEntries(crowd));
  const longest = '踊'.repeat(500);
  await studio.act(
    'poster',
    'publishRequests',
    await classes(studio, 100, { title: longest, studio: longest, notes: longest }),
  );
  const toldAfter = async (wait: number) => [
    ...new Set((await studio.newsAt(studio.clock.now + wait)).new_request),
  ];
  expect(await toldAfter(0)).toEqual(['sub']);
  expect(await toldAfter(30 * MINUTE)).toEqual(['admin', 'owner', 'rival']);
});
