import { refuse } from '../../../domain/refusals';
import { HOUR } from '../../../domain/time';
import { transact } from '../data/reading';
import { enqueueLeased, events, LEASE } from '../outbox/events';
import type { Action, Caller } from '../server';
import { findAccount } from './directory';
import { erase } from './erasure';

/** How long Firebase honours an ID token, even one of a deleted account. */
const TOKEN_LIFE = HOUR;

export const deleteAccount: Action<'deleteAccount', Caller | null> = async (server, caller) => {
  const { db } = server;
  const { uid, emailVerified } = caller ?? refuse('signed_out');
  // A stranger who registered the address may still hold a token from before its owner proved it.
  if (!emailVerified && (await findAccount(server, { uid }))?.emailVerified) refuse('unproven');

  const event = await transact(server, (tx, now) =>
    Promise.resolve(enqueueLeased(db, tx, { type: 'erasure', user_id: uid }, now)),
  );
  await erase(server, uid);
  // A second pass takes whatever another device, or an alert already under way, writes meanwhile.
  await events(db)
    .doc(event.id)
    .set({ ...event, due_at: (await server.now()) + TOKEN_LIFE + LEASE });
};
