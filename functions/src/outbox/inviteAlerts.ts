import { inviteNotification } from '../../../domain/alerts/notifications';
import { deliveryTime, wantsMail } from '../../../domain/alerts/preferences';
import { whyNotAnswer } from '../../../domain/groups';
import { LIMITS } from '../../../domain/limits';
import type { Invite } from '../../../domain/model/groups';
import { provenAccounts } from '../accounts/directory';
import { invites } from '../data/collections';
import { readEach } from '../data/reading';
import { linkTo } from '../pages/links';
import type { Server } from '../server';
import type { Delivery } from './delivery';
import type { OutboxEvent, WorkOf } from './events';
import { fillInboxes, profilesById, push } from './inbox';

const mailInvite = ({ mail, pagesUrl }: Server, { email, inviter_name, group_name }: Invite) =>
  mail.send(
    email,
    `${inviter_name} invited you to ${group_name} on Understudy`,
    [
      `${group_name} uses Understudy to find substitutes for its classes.`,
      `To join, sign in to the app as ${email} and accept the invite under Groups: ${linkTo(pagesUrl, 'groups')}`,
      `The invite lapses in ${LIMITS.inviteDays} days if you ignore it. To stop invites from this sender, choose Block on the invite.`,
    ].join('\n\n'),
  );

/** Mails each invite, and puts it in the Inbox of an address that has an account. */
export async function announceInvites(
  server: Server,
  event: OutboxEvent,
  { invite_ids }: WorkOf<'invites'>,
  now: number,
): Promise<Delivery[]> {
  const { db } = server;
  const open = (
    await readEach(
      db,
      (event.pending ?? invite_ids).map((id) => invites(db).doc(id)),
    )
  ).filter((invite) => !whyNotAnswer(invite, now));
  const accounts = await provenAccounts(
    server,
    open.map(({ email }) => email),
  );
  const people = await profilesById(server, accounts.values());

  const welcome = open
    .map((invite) => ({ invite, profile: people.get(accounts.get(invite.email) ?? '') }))
    .filter(({ invite, profile }) => !profile?.blocked_inviters.includes(invite.invited_by));
  await fillInboxes(
    server,
    event,
    welcome.flatMap(({ invite, profile }) => (profile ? inviteNotification(event, profile.id, invite) : [])),
  );

  return welcome.map(({ invite, profile }) => ({
    key: invite.id,
    at: (profile && deliveryTime({ kind: 'invite', group_ids: [] }, profile, now)) ?? now,
    async send() {
      if (profile) await push(server, inviteNotification(event, profile.id, invite), profile);
      if (!profile || wantsMail(profile, 'invite')) await mailInvite(server, invite);
    },
  }));
}
