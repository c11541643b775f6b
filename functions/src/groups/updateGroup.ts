import { whyNotAdmin } from '../../../domain/groups';
import { enforce } from '../../../domain/refusals';
import { groups, invites } from '../data/collections';
import { transact } from '../data/reading';
import { pendingInvites } from '../invites/inviting';
import type { Action } from '../server';
import { readGroup } from './members';

export const updateGroup: Action<'updateGroup'> = (server, { uid }, { group_id, ...settings }) =>
  transact(server, async (tx) => {
    const { db } = server;
    const { group, actor } = await readGroup(db, tx, group_id, uid);
    enforce(whyNotAdmin(actor));
    const updated = { ...group, ...settings };
    if (updated.name !== group.name)
      for (const { id } of await pendingInvites(db, tx, group_id))
        tx.update(invites(db).doc(id), { group_name: updated.name });
    tx.set(groups(db).doc(group_id), updated);
  });
