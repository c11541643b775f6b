import type { ActionResult } from '../../../domain/actions';
import { Refusal, refuse } from '../../../domain/refusals';
import type { Change } from '../../../domain/requests/change';
import { whyOver } from '../../../domain/requests/permissions';
import { changedFields, type Posting, publish } from '../../../domain/requests/posting';
import { groups, handoffOf, membershipOf, requests } from '../data/collections';
import { quotas, spend } from '../data/quotas';
import { readAll, transact } from '../data/reading';
import type { Action } from '../server';
import { commit } from './commit';
import { readPublished } from './loading';
import { refuseDouble, slotRef, takeSlot } from './slots';

export const publishRequests: Action<'publishRequests'> = (server, { uid }, { classes }) =>
  transact(server, async (tx, now) => {
    const { db } = server;
    const quota = quotas(db).doc(uid);
    const wanted = classes.map((posting) => ({
      posting,
      refs: {
        request: requests(db).doc(posting.request_id),
        group: groups(db).doc(posting.group_id),
        membership: membershipOf(db, posting.group_id, uid),
        slot: slotRef(db, uid, posting),
      },
    }));
    const fetched = await readAll(tx, [quota, ...wanted.flatMap(({ refs }) => Object.values(refs))]);

    // A first posting finds neither of these, and so takes one round trip.
    const rivals = await readPublished(
      db,
      tx,
      wanted.flatMap(({ refs }) => fetched(refs.slot)?.request_id ?? []),
    );
    const handoffs = await readAll(
      tx,
      wanted.filter(({ refs }) => fetched(refs.request)).map(({ refs }) => handoffOf(db, refs.request.id)),
    );

    function decide(posting: Posting, refs: (typeof wanted)[number]['refs']): Change | null {
      const { request_id } = posting;
      const poster = fetched(refs.membership) ?? refuse('not_member');
      const existing = fetched(refs.request);
      if (existing && existing.poster_id !== uid) refuse('id_taken');
      if (existing && existing.status !== 'draft') {
        // The form was changed after a reply was lost: saying "posted" would drop those changes.
        const handoff = handoffs(handoffOf(db, request_id));
        const retyped =
          handoff &&
          existing.revision === 0 &&
          (changedFields({ ...existing, ...handoff }, posting).length > 0 || (posting.sos && !existing.sos));
        // Nor is it a retry when an id whose class is over comes back with a start that is still ahead.
        const reused =
          whyOver(existing, now) && posting.starts_at > now && posting.starts_at !== existing.starts_at;
        return retyped || reused ? refuse('already_published', { request_id }) : null;
      }
      const change = publish(posting, fetched(refs.group) ?? refuse('not_member'), poster, now);
      refuseDouble(change.after, rivals);
      rivals.push(change.after);
      return change;
    }

    const outcome: ActionResult<'publishRequests'> = { posted: [], refused: {} };
    const changes: Change[] = [];
    for (const { posting, refs } of wanted) {
      try {
        const change = decide(posting, refs);
        if (change) changes.push(change);
        outcome.posted.push(posting.request_id);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        outcome.refused[posting.request_id] = error.details;
      }
    }

    if (changes.length > 0) tx.set(quota, spend(fetched(quota), 'requests', changes.length, now));
    for (const { after } of changes) takeSlot(db, tx, after);
    commit(db, tx, changes, now);
    return outcome;
  });
