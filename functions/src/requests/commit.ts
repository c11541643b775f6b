import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { groupBy } from '../../../domain/lists';
import { pairId } from '../../../domain/model/people';
import { type Change, coverAfter, isLive, tallyStep } from '../../../domain/requests/change';
import { nextDue } from '../../../domain/requests/clock';
import { contactOf, coverAcks, covers, handoffOf, historyOf, requests, tallies } from '../data/collections';
import { enqueueAlerts } from '../outbox/events';

function writeRequest(db: Firestore, tx: Transaction, { before, after, handoff, deed }: Change, now: number) {
  tx.set(requests(db).doc(after.id), { ...after, due_at: nextDue(after), updated_at: now });
  if (handoff) tx.set(handoffOf(db, after.id), handoff);
  if (after.handoff_state === 'erased') tx.delete(handoffOf(db, after.id));
  if (!before || !deed) return;
  const { name, ...entry } = deed;
  tx.set(
    historyOf(db, after.id),
    {
      entries: FieldValue.arrayUnion({ ...entry, at: now, revision: before.revision }),
      people: FieldValue.arrayUnion(deed.user_id),
      names: { [deed.user_id]: name },
    },
    { merge: true },
  );
}

function writeCover(db: Firestore, tx: Transaction, change: Change) {
  const cover = coverAfter(change);
  if (!cover) return;
  const { request_id, user_id, title, studio, starts_at, status } = cover;
  tx.set(covers(db).doc(cover.id), cover);
  if (status !== 'claimed') tx.delete(contactOf(db, request_id));
  const ack = coverAcks(db).doc(pairId(request_id, user_id));
  if (status === 'completed')
    tx.set(ack, { request_id, user_id, title, studio, starts_at, acknowledged_at: null });
  if (status === 'no_show') tx.delete(ack);
}

function writeTallies(db: Firestore, tx: Transaction, changes: Change[]) {
  const steps = changes.flatMap((change) => {
    const { group_id, poster_id, claimed_by } = change.after;
    const step = tallyStep(change);
    if (step === 0 || !claimed_by) return [];
    return [
      { group_id, user_id: claimed_by, covered: step, had_covered: 0 },
      { group_id, user_id: poster_id, covered: 0, had_covered: step },
    ];
  });
  for (const [id, own] of groupBy(steps, ({ group_id, user_id }) => pairId(group_id, user_id))) {
    const add = (field: 'covered' | 'had_covered') =>
      FieldValue.increment(own.reduce((sum, step) => sum + step[field], 0));
    tx.set(
      tallies(db).doc(id),
      { ...own[0], covered: add('covered'), had_covered: add('had_covered') },
      { merge: true },
    );
  }
}

/** The one place where published requests are written, with all that follows from them and one event. */
export function commit(db: Firestore, tx: Transaction, changes: Change[], now: number) {
  for (const change of changes) {
    writeRequest(db, tx, change, now);
    writeCover(db, tx, change);
  }
  writeTallies(db, tx, changes);
  const alerts = changes.flatMap((change) => change.alerts);
  const finished = changes
    .filter(({ before, after }) => before && isLive(before) && !isLive(after))
    .map(({ after }) => after.id);
  if (alerts.length + finished.length > 0) enqueueAlerts(db, tx, alerts, finished, now);
}
