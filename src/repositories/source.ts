import {
  collection,
  doc,
  DocumentReference,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  query,
  type DocumentSnapshot,
  type Firestore,
  type FirestoreError,
  type Query,
  type QueryConstraint,
  type QuerySnapshot,
} from 'firebase/firestore';
import type * as z from 'zod';

/** A query or one document, with the shape of what it holds. Equal keys mean equal contents. */
export interface Source<T> {
  /** `kind`, or `kind/…` where there are several of a kind. */
  key: string;
  schema: z.ZodType<T>;
  locate(firestore: Firestore): Query | DocumentReference;
}

export const documentAt = <T>(key: string, schema: z.ZodType<T>, path: string): Source<T> => ({
  key,
  schema,
  locate: (firestore) => doc(firestore, path),
});

export const queryOf = <T>(
  key: string,
  schema: z.ZodType<T>,
  path: string,
  constraints: QueryConstraint[] = [],
): Source<T> => ({ key, schema, locate: (firestore) => query(collection(firestore, path), ...constraints) });

export interface Observer<T> {
  /** The server's own answer. A document that has not changed is the same object as before. */
  confirmed(docs: readonly T[]): void;
  /** The listener has lost touch with the server, and will resume by itself. */
  interrupted(): void;
  /** The listener is dead. */
  failed(why: 'denied' | 'failed', error: Error): void;
}

/** A malformed document is left out, so that it cannot spoil the list that it is in. */
function parse<T>(source: Source<T>, snapshot: DocumentSnapshot): T[] {
  if (!snapshot.exists()) return [];
  const result = source.schema.safeParse({ ...snapshot.data(), id: snapshot.id });
  if (result.success) return [result.data];
  const fields = result.error.issues.map((issue) => issue.path.join('.'));
  console.warn(`Left out ${snapshot.ref.path}: malformed ${fields.join(', ')}`);
  return [];
}

function trackQuery<T>(source: Source<T>, observer: Observer<T>) {
  const parsed = new Map<string, T[]>();
  let docs: readonly T[] = [];
  return (snapshot: QuerySnapshot) => {
    const changes = snapshot.docChanges();
    for (const change of changes) {
      if (change.type === 'removed') parsed.delete(change.doc.id);
      else parsed.set(change.doc.id, parse(source, change.doc));
    }
    if (changes.length > 0) docs = snapshot.docs.flatMap(({ id }) => parsed.get(id) ?? []);
    if (snapshot.metadata.fromCache) observer.interrupted();
    else observer.confirmed(docs);
  };
}

/** Offline, Firestore delivers empty snapshots without an error, so only confirmed ones are passed on. */
export function listen<T>(firestore: Firestore, source: Source<T>, observer: Observer<T>): () => void {
  const target = source.locate(firestore);
  const options = { includeMetadataChanges: true };
  const onError = (error: FirestoreError) => {
    observer.failed(error.code === 'permission-denied' ? 'denied' : 'failed', error);
  };
  const onDocument = (snapshot: DocumentSnapshot) => {
    if (snapshot.metadata.fromCache) observer.interrupted();
    else observer.confirmed(parse(source, snapshot));
  };
  return target instanceof DocumentReference
    ? onSnapshot(target, options, onDocument, onError)
    : onSnapshot(target, options, trackQuery(source, observer), onError);
}

export async function readOnce<T>(firestore: Firestore, source: Source<T>): Promise<T[]> {
  const target = source.locate(firestore);
  if (target instanceof DocumentReference) return parse(source, await getDocFromServer(target));
  return (await getDocsFromServer(target)).docs.flatMap((snapshot) => parse(source, snapshot));
}
