import { randomUUID } from 'node:crypto';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';
import { type Alert, alertSchema } from '../../../domain/alerts/audience';
import { chunks } from '../../../domain/lists';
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

function put(db: Firestore, tx: Transaction, fields: Omit<OutboxEvent, 'attempts' | 'pending'>) {
  const event: OutboxEvent = { ...fields, attempts: 0, pending: null };
  tx.set(events(db).doc(event.id), event);
  return event;
}

export const enqueue = (db: Firestore, tx: Transaction, work: Work, now: number) =>
  put(db, tx, { id: randomUUID(), at: now, work, due_at: 0 });

/** Half of what a document holds. It takes 100 classes and well over 100 priority members to reach. */
const MOST_BYTES = 512 * 1024;

/** One event, so that alerts are gathered, unless they are too many for one document. */
export function enqueueAlerts(db: Firestore, tx: Transaction, all: Alert[], finished: string[], now: number) {
  const parts = Math.ceil(Buffer.byteLength(JSON.stringify(all)) / MOST_BYTES);
  if (parts === 1) return void enqueue(db, tx, { type: 'alerts', alerts: all, finished }, now);
  for (const some of chunks(all, Math.ceil(all.length / parts))) enqueueAlerts(db, tx, some, finished, now);
}

type LeasedWork = WorkOf<'removal' | 'group_deletion' | 'erasure'>;

const idOf = (work: LeasedWork) => Object.values(work).sort().join('_');

/** For work that the action goes on to do itself. If it is cut off, its retry or the sweep takes over. */
export const enqueueLeased = (db: Firestore, tx: Transaction, work: LeasedWork, now: number) =>
  put(db, tx, { id: idOf(work), at: now, work, due_at: now + LEASE });

export const unfinished = async (db: Firestore, tx: Transaction, work: LeasedWork) =>
  (await tx.get(events(db).doc(idOf(work)))).data();
