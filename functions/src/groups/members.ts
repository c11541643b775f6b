import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { LIMITS } from '../../../domain/limits';
import type { Membership } from '../../../domain/model/groups';
import { refuse } from '../../../domain/refusals';
import { groupIds, groups, membershipOf, memberships, profiles } from '../data/collections';
import { readAll } from '../data/reading';
import { enqueueLeased } from '../outbox/events';

// The reads and writes that keep a group and its memberships in step.

/** The group as one of its members acts on it, and on another member if one is named. */
export async function readGroup(
  db: Firestore,
  tx: Transaction,
  groupId: string,
  actorId: string,
  targetId = actorId,
) {
  const refs = {
    group: groups(db).doc(groupId),
    actor: membershipOf(db, groupId, actorId),
    target: membershipOf(db, groupId, targetId),
  };
  const fetched = await readAll(tx, Object.values(refs));
  return {
    group: fetched(refs.group) ?? refuse('not_member'),
    actor: fetched(refs.actor) ?? refuse('not_member'),
    target: fetched(refs.target),
  };
}

/** Reads, so it comes before a transaction's other writes. */
export async function admit(
  db: Firestore,
  tx: Transaction,
  joining: Pick<Membership, 'group_id' | 'user_id' | 'role' | 'qualified_formats' | 'joined_at'>,
) {
  const [own, joined] = await Promise.all([
    tx.get(profiles(db).doc(joining.user_id)),
    tx.get(memberships(db).where('user_id', '==', joining.user_id).select()),
  ]);
  const { display_name, formats } = own.data() ?? refuse('no_profile');
  if (joined.size >= LIMITS.groups) refuse('too_many_groups');
  tx.create(membershipOf(db, joining.group_id, joining.user_id), {
    ...joining,
    display_name,
    profile_formats: formats,
    is_priority: false,
  });
}

const priorityEntry = ({ user_id, is_priority, qualified_formats }: Membership) => ({
  [`priority_formats.${user_id}`]: is_priority ? qualified_formats : FieldValue.delete(),
});

export function saveMember(db: Firestore, tx: Transaction, member: Membership) {
  tx.set(membershipOf(db, member.group_id, member.user_id), member);
  tx.update(groups(db).doc(member.group_id), priorityEntry(member));
}

export function dropMember(db: Firestore, tx: Transaction, member: Membership) {
  tx.delete(membershipOf(db, member.group_id, member.user_id));
  tx.update(groups(db).doc(member.group_id), {
    member_count: FieldValue.increment(-1),
    ...priorityEntry({ ...member, is_priority: false }),
  });
}

export function makeOwner(db: Firestore, tx: Transaction, { group_id, user_id }: Membership) {
  tx.update(membershipOf(db, group_id, user_id), { role: 'admin' });
  tx.update(groups(db).doc(group_id), { owner_id: user_id });
}

/** Shuts everyone out at once. The event that it gives stands for the clearing up. */
export async function dissolve(
  db: Firestore,
  tx: Transaction,
  group_id: string,
  ownerId: string,
  now: number,
) {
  const members = await tx.get(memberships(db).where('group_id', '==', group_id).select());
  for (const { ref } of members.docs) tx.delete(ref);
  tx.delete(groups(db).doc(group_id));
  tx.set(groupIds(db).doc(group_id), { deleted_by: ownerId }, { merge: true });
  return enqueueLeased(db, tx, { type: 'group_deletion', group_id }, now);
}
