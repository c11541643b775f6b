import type { Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { chunks, groupBy } from '../../domain/lists';
import { advance } from '../../domain/requests/clock';
import { HOUR } from '../../domain/time';
import { requests } from './data/collections';
import { PAGE_SIZE, transact, wellFormed } from './data/reading';
import { events } from './outbox/events';
import { handleEvent } from './outbox/handleEvent';
import { applyTo } from './requests/changing';
import type { Server } from './server';

const PER_ROUND = 1000;
const EVENTS_AT_ONCE = 8;

/** Reads what is due in rounds, each document at most once, until it has caught up. */
async function* dueBy(now: number, query: Query) {
  const due = query.where('due_at', '<=', now).orderBy('due_at').limit(PER_ROUND);
  let { docs } = await due.get();
  yield docs;
  while (docs.length === PER_ROUND) {
    ({ docs } = await due.startAfter(docs.at(-1)).get());
    yield docs;
  }
}

/** Fills pages without parting a set, since what one transaction finds due makes one alert. */
function paginate(sets: string[][]) {
  const pages: string[][] = [];
  for (const set of sets.flatMap((ids) => chunks(ids, PAGE_SIZE))) {
    const last = pages.at(-1);
    if (last && last.length + set.length <= PAGE_SIZE) last.push(...set);
    else pages.push(set);
  }
  return pages;
}

const advancePage = (server: Server, ids: string[]) =>
  transact(server, async (tx, now) => {
    const snapshots = await tx.getAll(...ids.map((id) => requests(server.db).doc(id)));
    const found = snapshots.flatMap((snapshot) => {
      const readable = wellFormed([snapshot]);
      // Logged hourly until someone repairs it, rather than every minute.
      if (snapshot.exists && readable.length === 0) tx.update(snapshot.ref, { due_at: now + HOUR });
      return readable;
    });
    await applyTo(server, tx, found, advance);
  });

/** What fails stays due, for the next sweep. */
const carryOn = (error: unknown) => logger.error('Part of the sweep failed', error);

/** Halves a page that fails, so that one request which cannot be written holds up no other. */
async function advanceAllThatCan(server: Server, ids: string[]): Promise<void> {
  try {
    await advancePage(server, ids);
  } catch (error) {
    if (ids.length === 1) return carryOn(error);
    for (const half of chunks(ids, Math.ceil(ids.length / 2))) await advanceAllThatCan(server, half);
  }
}

/** Does all that time has made due. It is safe to run late, twice, or twice at once. */
export async function sweep(server: Server) {
  const { db } = server;
  const now = await server.now();
  for await (const due of dueBy(now, requests(db).select('due_at', 'poster_id'))) {
    const byPoster = [...groupBy(due, (request) => String(request.get('poster_id'))).values()];
    for (const ids of paginate(byPoster.map((posted) => posted.map(({ id }) => id))))
      await advanceAllThatCan(server, ids);
  }
  for await (const due of dueBy(now, events(db).select('due_at')))
    for (const some of chunks(due, EVENTS_AT_ONCE))
      await Promise.all(some.map(({ id }) => handleEvent(server, id).catch(carryOn)));
}
