import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { Server } from '../server';

/** The body can run more than once, each time with the time at which that run began. */
export const transact = <T>(
  server: Server,
  body: (tx: Transaction, now: number) => Promise<T>,
  options: { maxAttempts?: number } = {},
) => server.db.runTransaction(async (tx) => body(tx, await server.now()), options);

/** Looks up one of the documents that `readAll` fetched. */
export type Fetched = <T>(ref: DocumentReference<T>) => T | undefined;

/** Fetches documents of any kinds in one round trip. */
export async function readAll(
  source: Transaction | Firestore,
  refs: DocumentReference<unknown>[],
): Promise<Fetched> {
  const distinct = [...new Map(refs.map((ref) => [ref.path, ref])).values()];
  const snapshots = distinct.length > 0 ? await source.getAll(...(distinct as DocumentReference[])) : [];
  const byPath = new Map(snapshots.map((snapshot) => [snapshot.ref.path, snapshot]));
  return <T>(ref: DocumentReference<T>) => byPath.get(ref.path)?.data() as T | undefined;
}

/** The data of the documents that exist and pass their schema: one bad document must not stop the rest. */
export const wellFormed = <T>(snapshots: DocumentSnapshot<T>[]): T[] =>
  snapshots.flatMap((snapshot) => {
    try {
      const data = snapshot.data();
      return data ? [data] : [];
    } catch (error) {
      logger.error(`Skipped the malformed document ${snapshot.ref.path}`, error);
      return [];
    }
  });

export const readEach = async <T>(source: Transaction | Firestore, refs: DocumentReference<T>[]) =>
  refs.length > 0
    ? wellFormed((await source.getAll(...(refs as DocumentReference[]))) as DocumentSnapshot<T>[])
    : [];

export const list = async <T>(query: Query<T>, tx?: Transaction) =>
  wellFormed((await (tx ? tx.get(query) : query.get())).docs);

export const PAGE_SIZE = 100;

/** Visits every match of a query, however many, in one transaction for each page. */
export async function inPages<T>(
  query: Query<T>,
  visit: (tx: Transaction, page: QueryDocumentSnapshot<T>[]) => Promise<void> | void,
) {
  let page: QueryDocumentSnapshot<T>[] = [];
  do {
    const rest = page.length > 0 ? query.startAfter(page.at(-1)) : query;
    page = await query.firestore.runTransaction(async (tx) => {
      const { docs } = await tx.get(rest.limit(PAGE_SIZE));
      await visit(tx, docs);
      return docs;
    });
  } while (page.length === PAGE_SIZE);
}

export const writeEach = <T>(query: Query<T>, write: (tx: Transaction, ref: DocumentReference) => void) =>
  inPages(query.select(), (tx, page) => page.forEach(({ ref }) => write(tx, ref)));

export const deleteEach = <T>(query: Query<T>) => writeEach(query, (tx, ref) => tx.delete(ref));
