import { whyNotOwner } from '../../../domain/groups';
import { enforce, refuse } from '../../../domain/refusals';
import { transact } from '../data/reading';
import type { Action } from '../server';
import { makeOwner, readGroup } from './members';

export const handOverGroup: Action<'handOverGroup'> = (server, { uid }, { group_id, user_id }) =>
  transact(server, async (tx) => {
    const { group, actor, target } = await readGroup(server.db, tx, group_id, uid, user_id);
    if (group.owner_id === user_id && actor.role === 'admin') return;
    enforce(whyNotOwner(group, actor));
    makeOwner(server.db, tx, target ?? refuse('no_such_member'));
  });
