import { DEFAULT_HEAD_START_MIN } from '../../../domain/groups';
import { refuse } from '../../../domain/refusals';
import { groupIds, groups } from '../data/collections';
import { transact } from '../data/reading';
import type { Action } from '../server';
import { admit } from './members';

export const createGroup: Action<'createGroup'> = (server, { uid }, { group_id, ...settings }) =>
  transact(server, async (tx, now) => {
    const { db } = server;
    const used = (await tx.get(groupIds(db).doc(group_id))).data();
    if (used?.created_by === uid && !used.deleted_by) return;
    if (used) refuse('id_taken');

    await admit(db, tx, { group_id, user_id: uid, role: 'admin', qualified_formats: [], joined_at: now });
    tx.create(groupIds(db).doc(group_id), { created_by: uid });
    tx.create(groups(db).doc(group_id), {
      ...settings,
      id: group_id,
      owner_id: uid,
      priority_window_min: DEFAULT_HEAD_START_MIN,
      priority_formats: {},
      member_count: 1,
      created_at: now,
    });
  });
