import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { erase } from '../accounts/erasure';
import { announceReport } from '../accounts/reports';
import { wellFormed } from '../data/reading';
import { failedWith } from '../errors';
import { clearGroup, settleDeparture } from '../groups/aftermath';
import type { Server } from '../server';
import { announceClasses } from './classAlerts';
import { deliver, type Delivery, retryAt } from './delivery';
import { events, LEASE, type OutboxEvent } from './events';
import { announceInvites } from './inviteAlerts';

/** Does an event's work in the database, and gives what it has to send, if anything. */
function perform(server: Server, event: OutboxEvent, now: number): Promise<Delivery[] | void> {
  const { work } = event;
  switch (work.type) {
    case 'alerts':
      return announceClasses(server, event, work, now);
    case 'invites':
      return announceInvites(server, event, work, now);
    case 'report':
      return announceReport(server, work.report_id, now);
    case 'removal':
      return settleDeparture(server, work);
    case 'group_deletion':
      return clearGroup(server, work.group_id);
    case 'erasure':
      return erase(server, work.user_id);
  }
}

/** Safe to call twice at once: the trigger and the sweep both do, and one of them gets the lease. */
export async function handleEvent(server: Server, eventId: string) {
  const ref = events(server.db).doc(eventId);
  const [now, snapshot] = await Promise.all([server.now(), ref.get()]);
  if (!snapshot.exists || snapshot.get('due_at') > now) return;
  try {
    await ref.update(
      { due_at: now + LEASE, attempts: FieldValue.increment(1) },
      { lastUpdateTime: snapshot.updateTime },
    );
  } catch (error) {
    if (failedWith(error, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND)) return;
    throw error;
  }
  const [event] = wellFormed([snapshot]);
  if (!event) return;
  try {
    await deliver(server, event, (await perform(server, event, now)) ?? [], now);
  } catch (error) {
    await ref.update({ due_at: retryAt(event, now) });
    throw error;
  }
}
