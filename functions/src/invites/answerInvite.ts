import { whyNotAnswer } from '../../../domain/groups';
import { LIMITS } from '../../../domain/limits';
import { enforce, refuse } from '../../../domain/refusals';
import { groups, invites, membershipOf } from '../data/collections';
import { readAll, transact } from '../data/reading';
import { admit } from '../groups/members';
import type { Action } from '../server';

export const answerInvite: Action<'answerInvite'> = (server, { uid, email }, { invite_id, accept }) =>
  transact(server, async (tx, now) => {
    const { db } = server;
    const ref = invites(db).doc(invite_id);
    const invite = (await tx.get(ref)).data();
    if (invite?.email !== email) refuse('invite_not_found');
    const status = accept ? 'accepted' : 'declined';
    if (invite.status === 'declined' && !accept) return;

    const { group_id, qualified_formats } = invite;
    const refs = { group: groups(db).doc(group_id), membership: membershipOf(db, group_id, uid) };
    const fetched = await readAll(tx, Object.values(refs));
    const isMember = fetched(refs.membership) !== undefined;
    if (invite.status === status && isMember) return;
    enforce(whyNotAnswer(invite, now));

    const group = fetched(refs.group) ?? refuse('invite_not_found');
    if (accept && !isMember) {
      if (group.member_count >= LIMITS.members) refuse('too_many_members');
      await admit(db, tx, { group_id, user_id: uid, role: 'member', qualified_formats, joined_at: now });
      tx.update(refs.group, { member_count: group.member_count + 1 });
    }
    tx.update(ref, { status });
  });
