import type { DocumentReference, Query, Transaction } from 'firebase-admin/firestore';
import type { ClassRequest, Draft } from '../../../domain/model/requests';
import { refuse } from '../../../domain/refusals';
import type { Change } from '../../../domain/requests/change';
import type { Consequence } from '../../../domain/requests/departures';
import type { Viewer } from '../../../domain/requests/permissions';
import { historyOf, membershipOf } from '../data/collections';
import { contend } from '../data/contention';
import { type Fetched, inPages, readAll, wellFormed } from '../data/reading';
import type { Caller, Server } from '../server';
import { commit } from './commit';
import { readPublished } from './loading';

interface Situation {
  tx: Transaction;
  request: ClassRequest;
  viewer: Viewer;
  now: number;
  fetched: Fetched;
}

/**
 * Runs one person's action on one request, as one transaction. `alsoRead` names documents to fetch in
 * the same round trip as the membership.
 */
export const actOn = (
  server: Server,
  { uid }: Caller,
  requestId: string,
  decide: (situation: Situation) => Promise<Change | null> | Change | null,
  alsoRead: (request: ClassRequest) => DocumentReference<unknown>[] = () => [],
) =>
  contend(server, requestId, async (tx, now) => {
    const { db } = server;
    const [request = refuse('not_found')] = await readPublished(db, tx, [requestId]);
    const ownMembership = membershipOf(db, request.group_id, uid);
    const fetched = await readAll(tx, [ownMembership, ...alsoRead(request)]);
    const membership = fetched(ownMembership) ?? null;
    // Outside the group, only someone who had a part in the request learns that it exists.
    if (!membership && !(await tx.get(historyOf(db, requestId))).data()?.people.includes(uid))
      refuse('not_found');
    const change = await decide({ tx, request, viewer: { user_id: uid, membership }, now, fetched });
    if (change) commit(db, tx, [change], now);
  });

export async function applyTo(
  server: Server,
  tx: Transaction,
  found: (ClassRequest | Draft)[],
  consequence: Consequence,
) {
  const now = await server.now();
  commit(
    server.db,
    tx,
    found.flatMap((request) => (request.status !== 'draft' && consequence(request, now)) || []),
    now,
  );
}

export const applyToEach = (server: Server, query: Query<ClassRequest | Draft>, consequence: Consequence) =>
  inPages(query, (tx, page) => applyTo(server, tx, wellFormed(page), consequence));
