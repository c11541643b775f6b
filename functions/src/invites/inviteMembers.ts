import { randomUUID } from 'node:crypto';
import { LIMITS } from '../../../domain/limits';
import { groupBy } from '../../../domain/lists';
import { refuse } from '../../../domain/refusals';
import { transact } from '../data/reading';
import type { Action } from '../server';
import { sendOut, sortAddresses } from './inviting';

export const inviteMembers: Action<'inviteMembers'> = (server, { uid }, { group_id, invites }) =>
  transact(server, async (tx, now) => {
    const wanted = groupBy(invites, ({ email }) => email);
    const { group, actor, unanswered, known } = await sortAddresses(
      server,
      tx,
      uid,
      group_id,
      [...wanted.keys()],
      now,
    );
    for (const email of [...known.members, ...known.pending]) wanted.delete(email);

    if (wanted.size > 0) {
      if (group.member_count >= LIMITS.members) refuse('too_many_members');
      // A lapsed invite is renewed, so that an address has one pending invite to a group.
      const lapsedIds = new Map(unanswered.map(({ email, id }) => [email, id]));
      const outgoing = [...wanted.values()].map(([invite]) => ({
        ...invite,
        id: lapsedIds.get(invite.email) ?? randomUUID(),
        group_id,
        group_name: group.name,
        status: 'pending' as const,
        resent: false,
        created_at: now,
      }));
      await sendOut(server.db, tx, actor, outgoing, now);
    }
    return { ...known, invited: [...wanted.keys()] };
  });
