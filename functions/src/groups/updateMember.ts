import { whyNotAdmin, whyNotChangeRole } from '../../../domain/groups';
import { enforce, refuse } from '../../../domain/refusals';
import { transact } from '../data/reading';
import type { Action } from '../server';
import { readGroup, saveMember } from './members';

export const updateMember: Action<'updateMember'> = (server, { uid }, { group_id, user_id, ...wanted }) =>
  transact(server, async (tx) => {
    const { group, actor, target } = await readGroup(server.db, tx, group_id, uid, user_id);
    enforce(whyNotAdmin(actor));
    if (!target) refuse('no_such_member');
    if (wanted.role && wanted.role !== target.role) enforce(whyNotChangeRole(group, actor, target));
    saveMember(server.db, tx, { ...target, ...wanted });
  });
