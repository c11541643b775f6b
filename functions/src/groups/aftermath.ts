import { LIVE_STATUSES } from '../../../domain/requests/change';
import { afterGroupDeletion, afterLeaving } from '../../../domain/requests/departures';
import { handoffOf, historyOf, invites, membershipOf, requests, tallies } from '../data/collections';
import { deleteEach, writeEach } from '../data/reading';
import type { WorkOf } from '../outbox/events';
import { applyToEach } from '../requests/changing';
import type { Server } from '../server';

// Work too large for the transaction that calls for it. Each step is safe to repeat.

export async function settleDeparture(
  server: Server,
  { group_id, user_id }: Omit<WorkOf<'removal'>, 'type'>,
) {
  const rejoinedAt = (await membershipOf(server.db, group_id, user_id).get()).data()?.joined_at ?? Infinity;
  const live = requests(server.db).where('group_id', '==', group_id).where('status', 'in', LIVE_STATUSES);
  for (const part of ['poster_id', 'claimed_by'])
    await applyToEach(server, live.where(part, '==', user_id), afterLeaving(user_id, rejoinedAt));
}

export async function clearGroup(server: Server, groupId: string) {
  const { db } = server;
  const ofGroup = requests(db).where('group_id', '==', groupId);
  await deleteEach(invites(db).where('group_id', '==', groupId));
  await applyToEach(server, ofGroup.where('status', 'in', LIVE_STATUSES), afterGroupDeletion);
  // Drafts have no phase. They are their posters' own, and can go to another group.
  await writeEach(ofGroup.where('phase', 'in', ['priority', 'all']), (tx, ref) =>
    tx.delete(ref).delete(handoffOf(db, ref.id)).delete(historyOf(db, ref.id)),
  );
  await deleteEach(tallies(db).where('group_id', '==', groupId));
}
