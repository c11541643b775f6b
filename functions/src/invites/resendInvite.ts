import { whyNotAnswer } from '../../../domain/groups';
import { enforce } from '../../../domain/refusals';
import { MINUTE } from '../../../domain/time';
import { transact } from '../data/reading';
import type { Action } from '../server';
import { readAsAdmin, sendOut } from './inviting';

/** A second resend this soon is taken for a retry of the first. */
const RETRY_WINDOW = 5 * MINUTE;

export const resendInvite: Action<'resendInvite'> = (server, { uid }, { invite_id }) =>
  transact(server, async (tx, now) => {
    const { invite, actor } = await readAsAdmin(server.db, tx, invite_id, uid);
    if (invite.status !== 'pending') enforce(whyNotAnswer(invite, now));
    if (invite.resent && now < invite.sent_at + RETRY_WINDOW) return;
    await sendOut(server.db, tx, actor, [{ ...invite, resent: true }], now);
  });
