import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { whyNotAdmin, whyNotAnswer } from '../../../domain/groups';
import { LIMITS } from '../../../domain/limits';
import type { Invite, Membership } from '../../../domain/model/groups';
import { enforce, refuse } from '../../../domain/refusals';
import { DAY } from '../../../domain/time';
import { provenAccounts } from '../accounts/directory';
import { invites, membershipOf } from '../data/collections';
import { quotas, spend } from '../data/quotas';
import { list, readEach } from '../data/reading';
import { readGroup } from '../groups/members';
import { enqueue } from '../outbox/events';
import type { Server } from '../server';

export const pendingInvites = (db: Firestore, tx: Transaction, groupId: string) =>
  list(invites(db).where('group_id', '==', groupId).where('status', '==', 'pending'), tx);

/** Tells an admin which addresses are members or already invited. */
export async function sortAddresses(
  server: Server,
  tx: Transaction,
  adminId: string,
  groupId: string,
  emails: string[],
  now: number,
) {
  const { db } = server;
  const { group, actor } = await readGroup(db, tx, groupId, adminId);
  enforce(whyNotAdmin(actor));
  const [accounts, unanswered] = await Promise.all([
    provenAccounts(server, emails),
    pendingInvites(db, tx, groupId),
  ]);
  const present = await readEach(
    tx,
    [...accounts.values()].map((userId) => membershipOf(db, groupId, userId)),
  );
  const memberIds = new Set<string | undefined>(present.map((member) => member.user_id));
  const waiting = new Set(
    unanswered.filter((invite) => !whyNotAnswer(invite, now)).map((invite) => invite.email),
  );
  const known = {
    members: emails.filter((email) => memberIds.has(accounts.get(email))),
    pending: emails.filter((email) => waiting.has(email)),
  };
  return { group, actor, unanswered, known };
}

export async function readAsAdmin(db: Firestore, tx: Transaction, inviteId: string, adminId: string) {
  const invite = (await tx.get(invites(db).doc(inviteId))).data() ?? refuse('invite_not_found');
  const { actor } = await readGroup(db, tx, invite.group_id, adminId);
  enforce(whyNotAdmin(actor));
  return { invite, actor };
}

/** Saves invites as sent just now, counts them against the sender's day, and has them mailed. */
export async function sendOut(
  db: Firestore,
  tx: Transaction,
  sender: Membership,
  outgoing: Omit<Invite, 'invited_by' | 'inviter_name' | 'sent_at' | 'lapses_at'>[],
  now: number,
) {
  const quota = quotas(db).doc(sender.user_id);
  tx.set(quota, spend((await tx.get(quota)).data(), 'invites', outgoing.length, now));
  const stamp = {
    invited_by: sender.user_id,
    inviter_name: sender.display_name,
    sent_at: now,
    lapses_at: now + LIMITS.inviteDays * DAY,
  };
  for (const invite of outgoing) tx.set(invites(db).doc(invite.id), { ...invite, ...stamp });
  enqueue(db, tx, { type: 'invites', invite_ids: outgoing.map(({ id }) => id) }, now);
}
