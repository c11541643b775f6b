import { refuse } from '../../../domain/refusals';
import { invites } from '../data/collections';
import { transact } from '../data/reading';
import type { Action } from '../server';
import { readAsAdmin } from './inviting';

export const revokeInvite: Action<'revokeInvite'> = (server, { uid }, { invite_id }) =>
  transact(server, async (tx) => {
    const { invite } = await readAsAdmin(server.db, tx, invite_id, uid);
    if (invite.status === 'revoked') return;
    if (invite.status !== 'pending') refuse('invite_used');
    tx.update(invites(server.db).doc(invite_id), { status: 'revoked' });
  });
