import * as logger from 'firebase-functions/logger';
import { chunks } from '../../../domain/lists';
import { DAY, MINUTE } from '../../../domain/time';
import { AddressRefused } from '../gateways/mail';
import type { Server } from '../server';
import { events, LEASE, type OutboxEvent } from './events';

export interface Delivery {
  key: string;
  /** Later than now during the person's quiet hours. */
  at: number;
  send(): Promise<void>;
}

const AT_ONCE = 50;
const GIVE_UP_AFTER = 7 * DAY;

export const retryAt = (event: OutboxEvent, now: number) =>
  now + Math.min(2 ** (event.attempts - 1), 15) * MINUTE;

/** Makes the deliveries that are due, then deletes the event or leaves it due when the rest will be. */
export async function deliver(server: Server, event: OutboxEvent, deliveries: Delivery[], now: number) {
  const ref = events(server.db).doc(event.id);
  const waiting = new Map(deliveries.map(({ key, at }) => [key, at > now ? at : retryAt(event, now)]));
  const record = (due_at: number) => ref.update({ pending: [...waiting.keys()], due_at });

  async function attempt(delivery: Delivery) {
    try {
      await delivery.send();
    } catch (error) {
      logger.warn(`Could not deliver ${delivery.key}`, error);
      if (!(error instanceof AddressRefused) && now < event.at + GIVE_UP_AFTER) return;
    }
    waiting.delete(delivery.key);
  }

  for (const [index, chunk] of chunks(
    deliveries.filter(({ at }) => at <= now),
    AT_ONCE,
  ).entries()) {
    if (index > 0) await record((await server.now()) + LEASE);
    await Promise.all(chunk.map(attempt));
  }
  await (waiting.size > 0 ? record(Math.min(...waiting.values())) : ref.delete());
}
