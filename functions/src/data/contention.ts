import { GrpcStatus, type Transaction } from 'firebase-admin/firestore';
import { failedWith } from '../errors';
import type { Server } from '../server';
import { transact } from './reading';

const lastInLine = new Map<string, Promise<void>>();

/**
 * A transaction on something that many want at once. Those that Firestore turns back try again in single
 * file: retrying together, each holds a read lock that keeps all the others from committing.
 */
export async function contend(
  server: Server,
  key: string,
  body: (tx: Transaction, now: number) => Promise<void>,
) {
  try {
    return await transact(server, body, { maxAttempts: 1 });
  } catch (error) {
    if (!failedWith(error, ...Object.values(GrpcStatus))) throw error;
  }
  const turn = Promise.allSettled([lastInLine.get(key)]).then(() => transact(server, body));
  lastInLine.set(key, turn);
  return turn.finally(() => lastInLine.get(key) === turn && lastInLine.delete(key));
}
