import { expect } from 'vitest';
import { addressOf, DAY, GROUP, type Studio, test } from './support/studio';

const group_id = GROUP;
const answer = (studio: Studio, invite_id: string, accept = true) =>
  studio.attempt('outsider', 'answerInvite', { invite_id, accept });
const pending = async (studio: Studio) =>
  (await studio.all('invites')).filter(({ status }) => status === 'pending');

test('an invite is mailed, reaches the Inbox of an account, and admits with its formats', async ({
  studio,
}) => {
  const invites = [
    { email: ' Outsider@Example.test', qualified_formats: ['barre'] },
    { email: addressOf('stranger') },
  ];
  await studio.act('admin', 'inviteMembers', { group_id, invites });
  const [item, ...others] = await studio.items();
  expect([item.user_id, item.kind, others]).toEqual(['outsider', 'invite', []]);
  for (const uid of ['outsider', 'stranger'])
    expect(studio.mailsTo(uid)).toMatchObject([
      { subject: expect.stringMatching(/Adam Ardent.*Harbor Yoga/) },
    ]);

  await answer(studio, item.invite.id);
  expect(await studio.member('outsider')).toMatchObject({
    role: 'member',
    is_priority: false,
    qualified_formats: ['Barre'],
    profile_formats: ['Yoga'],
    display_name: 'Otto Olsen',
  });
  expect((await studio.doc(`invites/${item.invite.id}`)).status).toBe('accepted');
});

test('repeats, members and people already invited get no second invite', async ({ studio }) => {
  await studio.invite('outsider');
  const emails = ['sub', 'outsider', 'stranger', 'STRANGER'].map(addressOf);
  const known = { members: [addressOf('sub')], pending: [addressOf('outsider')] };
  expect(await studio.act('admin', 'checkInvites', { group_id, emails })).toEqual(known);
  expect(
    await studio.act('admin', 'inviteMembers', { group_id, invites: emails.map((email) => ({ email })) }),
  ).toEqual({ ...known, invited: [addressOf('stranger')] });
  expect(await pending(studio)).toHaveLength(2);
});

test('only an admin invites, resends or revokes, and only the invited address answers', async ({
  studio,
}) => {
  const email = addressOf('stranger');
  const input = {
    group_id,
    invite_id: await studio.invite('outsider'),
    emails: [email],
    invites: [{ email }],
    accept: true,
  };
  for (const name of ['checkInvites', 'inviteMembers', 'resendInvite', 'revokeInvite'])
    expect(await studio.attempt('sub', name, input)).toBe('not_admin');
  expect(await studio.attempt('owner', 'answerInvite', input)).toBe('invite_not_found');
});

test.for([
  ['declined', (studio, id) => answer(studio, id, false), 'invite_used'],
  ['revoked', (studio, invite_id) => studio.act('admin', 'revokeInvite', { invite_id }), 'invite_revoked'],
  [
    'used before a removal',
    (studio, id) => answer(studio, id).then(() => studio.remove('outsider')),
    'invite_used',
  ],
])(
  'an invite that was %s admits nobody and cannot be resent, but a new one works',
  async ([, spend, reason], { studio }) => {
    const invite_id = await studio.invite('outsider');
    await spend(studio, invite_id);
    expect(await studio.attempt('admin', 'resendInvite', { invite_id })).toBe(reason);
    expect(await answer(studio, invite_id)).toBe(reason);
    expect(await studio.member('outsider')).toBeUndefined();
    expect(await answer(studio, await studio.invite('outsider'))).toBe('ok');
  },
);

test.for([
  [30 * DAY - 1, 'ok'],
  [30 * DAY, 'invite_lapsed'],
])('accepting after %i ms: %s', async ([wait, expected], { studio }) => {
  const id = await studio.invite('outsider');
  studio.clock.now += wait;
  expect(await answer(studio, id)).toBe(expected);
});

test.for([
  ['resending', (studio, invite_id) => studio.act('admin', 'resendInvite', { invite_id })],
  ['inviting again', (studio) => studio.invite('outsider')],
])('%s renews a lapsed invite, and mails it again', async ([, renew], { studio }) => {
  const id = await studio.invite('outsider');
  await studio.settle();
  studio.clock.now += 31 * DAY;
  await renew(studio, id);
  await studio.advance();
  expect(studio.mailsTo('outsider')).toHaveLength(1);
  expect(await pending(studio)).toHaveLength(1);
  expect(await answer(studio, id)).toBe('ok');
});

test('a pending invite follows the group’s name', async ({ studio }) => {
  await studio.invite('outsider');
  await studio.act('admin', 'updateGroup', { group_id, name: 'Harbor Movement' });
  expect(await pending(studio)).toMatchObject([{ group_name: 'Harbor Movement' }]);
});

test('a blocked sender’s invite makes no mail and no alert, and the sender cannot tell', async ({
  studio,
}) => {
  await studio.setProfile('outsider', { blocked_inviters: ['owner'] });
  await studio.invite('outsider');
  expect([await studio.news(), studio.mails]).toEqual([{}, []]);
  expect(await pending(studio)).toHaveLength(1);
});

test('an account that has not proved the invited address learns nothing of the invite', async ({
  studio,
}) => {
  await studio.person('squatter', 'Sid', { proven: false, profile: true });
  await studio.invite('squatter');
  expect([await studio.news(), studio.pushes]).toEqual([{}, []]);
});
