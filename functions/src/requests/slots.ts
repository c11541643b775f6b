import type { Firestore, Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';
import type { ClassRequest } from '../../../domain/model/requests';
import { refuse } from '../../../domain/refusals';
import { isLive } from '../../../domain/requests/change';
import { slotOf } from '../../../domain/requests/posting';
import { DAY } from '../../../domain/time';
import { collection, digest, expiresAt, expiring } from '../data/collections';

/** The request that a poster last put in a slot, so that a double booking is found without a query. */
const slots = collection('slots', z.object({ request_id: z.string(), ...expiring }));

export const slotRef = (db: Firestore, posterId: string, of: Parameters<typeof slotOf>[0]) =>
  slots(db).doc(digest(`${posterId} ${slotOf(of)}`));

export const takeSlot = (db: Firestore, tx: Transaction, request: ClassRequest) =>
  tx.set(slotRef(db, request.poster_id, request), {
    request_id: request.id,
    ...expiresAt(request.starts_at + DAY),
  });

export function refuseDouble(request: ClassRequest, others: readonly ClassRequest[]) {
  const twin = others.find(
    (other) =>
      other.id !== request.id &&
      other.starts_at === request.starts_at &&
      isLive(other) &&
      slotOf(other) === slotOf(request),
  );
  if (twin) refuse('duplicate', { request_id: twin.id });
}
