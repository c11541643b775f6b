import { randomUUID } from 'node:crypto';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';
import { alertSchema } from '../../../domain/alerts/audience';
import { MINUTE } from '../../../domain/time';
import { collection } from '../data/collections';

const workSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('alerts'),
    alerts: z.array(alertSchema),
    /** Requests whose passes can go. */ finished: z.array(z.string()),
  }),
  z.object({ type: z.literal('invites'), invite_ids: z.array(z.string()) }),
  z.object({ type: z.literal('report'), report_id: z.string() }),
  z.object({ type: z.literal('removal'), group_id: z.string(), user_id: z.string() }),
  z.object({ type: z.literal('group_deletion'), group_id: z.string() }),
  z.object({ type: z.literal('erasure'), user_id: z.string() }),
]);
type Work = z.infer<typeof workSchema>;
export type WorkOf<Type extends Work['type']> = Extract<Work, { type: Type }>;

const eventSchema = z.object({
  id: z.string(),
  at: z.number(),
  work: workSchema,
  /** Nobody takes the event before this time. Whoever takes it moves this on, as a lease. */
  due_at: z.number(),
  attempts: z.number(),
  /** The deliveries still to make. Null until the first have been tried. */
  pending: z.array(z.string()).nullable(),
});
export type OutboxEvent = z.infer<typeof eventSchema>;

/** The outbox: work that commits with the change that calls for it, and is deleted once done. */
export const events = collection('events', eventSchema);

export const LEASE = 3 * MINUTE;

export function enqueue(db: Firestore, tx: Transaction, work: Work, now: number, dueAt = 0) {
  const event: OutboxEvent = { id: randomUUID(), at: now, work, due_at: dueAt, attempts: 0, pending: null };
  tx.create(events(db).doc(event.id), event);
  return event;
}

/** For work that the action goes on to do itself. The sweep takes over if the action is cut off. */
export const enqueueLeased = (db: Firestore, tx: Transaction, work: Work, now: number) =>
  enqueue(db, tx, work, now, now + LEASE);
