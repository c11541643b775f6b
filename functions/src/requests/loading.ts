import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { ClassRequest, HistoryEntry } from '../../../domain/model/requests';
import type { Attempt } from '../../../domain/requests/claiming';
import { covers, historyOf, requests } from '../data/collections';
import { list, readEach } from '../data/reading';

export const readPublished = async (db: Firestore, source: Transaction | Firestore, ids: string[]) =>
  (
    await readEach(
      source,
      ids.map((id) => requests(db).doc(id)),
    )
  ).filter((request) => request.status !== 'draft');

export const liveCovers = (db: Firestore, tx: Transaction, userId: string) =>
  list(covers(db).where('user_id', '==', userId).where('status', '==', 'claimed'), tx);

/** Whether this very attempt went through before, which tells a late retry from a stale screen. */
export async function alreadyDone(
  db: Firestore,
  tx: Transaction,
  request: ClassRequest,
  kind: HistoryEntry['kind'],
  { viewer, revision }: Attempt,
) {
  if (revision === request.revision) return false;
  const entries = (await tx.get(historyOf(db, request.id))).data()?.entries ?? [];
  return entries.some(
    (entry) => entry.kind === kind && entry.user_id === viewer.user_id && entry.revision === revision,
  );
}
