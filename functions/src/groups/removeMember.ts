import { whyNotAdmin, whyNotRemove } from '../../../domain/groups';
import { enforce } from '../../../domain/refusals';
import { membershipOf } from '../data/collections';
import { transact } from '../data/reading';
import { enqueueLeased, events, unfinished } from '../outbox/events';
import type { Action } from '../server';
import { settleDeparture } from './aftermath';
import { dropMember, readGroup } from './members';

export const removeMember: Action<'removeMember'> = async (server, { uid }, leaving) => {
  const { db } = server;
  const { group_id, user_id } = leaving;
  const work = { type: 'removal', ...leaving } as const;
  const event = await transact(server, async (tx, now) => {
    if (user_id === uid && !(await tx.get(membershipOf(db, group_id, uid))).exists)
      return unfinished(db, tx, work);
    const { group, actor, target } = await readGroup(db, tx, group_id, uid, user_id);
    enforce(target ? whyNotRemove(group, actor, target) : whyNotAdmin(actor));
    if (!target) return unfinished(db, tx, work);
    dropMember(db, tx, target);
    return enqueueLeased(db, tx, work, now);
  });
  if (!event) return;
  await settleDeparture(server, leaving);
  await events(db).doc(event.id).delete();
};
