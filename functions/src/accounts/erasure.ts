import type { Firestore } from 'firebase-admin/firestore';
import { heirAmong } from '../../../domain/groups';
import { LIVE_STATUSES } from '../../../domain/requests/change';
import { afterAccountDeletion, withoutPersonalNotes } from '../../../domain/requests/departures';
import { FORMER_MEMBER } from '../../../domain/text';
import {
  coverAcks,
  groups,
  handoffOf,
  invites,
  membershipOf,
  memberships,
  notifications,
  passes,
  profiles,
  requests,
} from '../data/collections';
import { quotas } from '../data/quotas';
import { deleteEach, list, readAll, transact, writeEach } from '../data/reading';
import { clearGroup } from '../groups/aftermath';
import { dissolve, dropMember, makeOwner } from '../groups/members';
import { events } from '../outbox/events';
import { applyToEach } from '../requests/changing';
import type { Server } from '../server';
import { copyName } from './copies';
import { findAccount } from './directory';
import { reports } from './reports';

/** The collections in which a document is one person's own, by `user_id`, and no group's history. */
export const personalCollections = (db: Firestore) =>
  [passes, notifications, coverAcks, reports].map((kind) => kind(db).withConverter(null));

async function leaveGroup(server: Server, groupId: string, userId: string) {
  const { db } = server;
  const dissolved = await transact(server, async (tx, now) => {
    const refs = { group: groups(db).doc(groupId), member: membershipOf(db, groupId, userId) };
    const fetched = await readAll(tx, Object.values(refs));
    const member = fetched(refs.member);
    if (!member) return null;
    if (fetched(refs.group)?.owner_id === userId) {
      const members = await list(memberships(db).where('group_id', '==', groupId), tx);
      const heir = heirAmong(members.filter(({ user_id }) => user_id !== userId));
      if (!heir) return dissolve(db, tx, groupId, userId, now);
      makeOwner(db, tx, heir);
    }
    dropMember(db, tx, member);
    return null;
  });
  if (!dissolved) return;
  await clearGroup(server, groupId);
  await events(db).doc(dissolved.id).delete();
}

/** Erases an account. Every step is safe to repeat, and the sign-in goes last, so a retry can finish it. */
export async function erase(server: Server, userId: string) {
  const { db } = server;
  const profile = profiles(db).doc(userId);
  // Alerts take their names from the profile, those that this erasure causes included.
  if ((await profile.get()).exists) await profile.update({ display_name: FORMER_MEMBER });

  for (const { group_id } of await list(memberships(db).where('user_id', '==', userId)))
    await leaveGroup(server, group_id, userId);

  const live = requests(db).where('status', 'in', LIVE_STATUSES);
  for (const part of ['poster_id', 'claimed_by'])
    await applyToEach(server, live.where(part, '==', userId), afterAccountDeletion(userId));
  const posted = requests(db).where('poster_id', '==', userId);
  await writeEach(posted.where('status', '==', 'draft'), (tx, ref) =>
    tx.delete(ref).delete(handoffOf(db, ref.id)),
  );
  await applyToEach(server, posted, withoutPersonalNotes);
  await copyName(db, userId, FORMER_MEMBER);

  const account = await findAccount(server, { uid: userId });
  // Invites to an unproven address are not this account's to erase.
  if (account?.emailVerified) await deleteEach(invites(db).where('email', '==', account.email));
  await db.recursiveDelete(profile);
  await Promise.all([
    ...personalCollections(db).map((kind) => deleteEach(kind.where('user_id', '==', userId))),
    quotas(db).doc(userId).delete(),
  ]);
  if (account) await server.auth.deleteUser(userId);
}
