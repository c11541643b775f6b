import { whyNotOwner } from '../../../domain/groups';
import { enforce } from '../../../domain/refusals';
import { groupIds } from '../data/collections';
import { transact } from '../data/reading';
import { events, unfinished } from '../outbox/events';
import type { Action } from '../server';
import { clearGroup } from './aftermath';
import { dissolve, readGroup } from './members';

export const deleteGroup: Action<'deleteGroup'> = async (server, { uid }, { group_id }) => {
  const { db } = server;
  const event = await transact(server, async (tx, now) => {
    if ((await tx.get(groupIds(db).doc(group_id))).get('deleted_by') === uid)
      return unfinished(db, tx, { type: 'group_deletion', group_id });
    const { group, actor } = await readGroup(db, tx, group_id, uid);
    enforce(whyNotOwner(group, actor));
    return dissolve(db, tx, group_id, uid, now);
  });
  if (!event) return;
  await clearGroup(server, group_id);
  await events(db).doc(event.id).delete();
};
