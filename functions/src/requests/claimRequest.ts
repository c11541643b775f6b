import { randomUUID } from 'node:crypto';
import { claim } from '../../../domain/requests/claiming';
import { contactOf, profiles } from '../data/collections';
import type { Action } from '../server';
import { actOn } from './changing';
import { liveCovers } from './loading';

export const claimRequest: Action<'claimRequest'> = (server, caller, { request_id, revision }) => {
  const { db } = server;
  return actOn(
    server,
    caller,
    request_id,
    async ({ tx, request, viewer, now, fetched }) => {
      const held = request.status === 'open' ? await liveCovers(db, tx, caller.uid) : [];
      const change = claim(request, { viewer, revision, now }, held, randomUUID());
      const phoneOf = (userId: string) => fetched(profiles(db).doc(userId))?.phone ?? null;
      if (change)
        tx.set(contactOf(db, request_id), {
          poster_phone: phoneOf(request.poster_id),
          claimer_phone: phoneOf(caller.uid),
        });
      return change;
    },
    (request) => [request.poster_id, caller.uid].map((userId) => profiles(db).doc(userId)),
  );
};
