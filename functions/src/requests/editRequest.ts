import { edit, slotOf } from '../../../domain/requests/posting';
import { handoffOf } from '../data/collections';
import type { Action } from '../server';
import { actOn } from './changing';
import { readPublished } from './loading';
import { refuseDouble, slotRef, takeSlot } from './slots';

const ERASED = { door_code: null, regulars_notes: null };

export const editRequest: Action<'editRequest'> = (server, caller, { request_id, ...wanted }) => {
  const { db } = server;
  const handoff = handoffOf(db, request_id);
  return actOn(
    server,
    caller,
    request_id,
    async ({ tx, request, viewer, now, fetched }) => {
      const change = edit(request, fetched(handoff) ?? ERASED, wanted, viewer, now);
      if (change && slotOf(change.after) !== slotOf(request)) {
        const slot = (await tx.get(slotRef(db, caller.uid, change.after))).data();
        refuseDouble(change.after, await readPublished(db, tx, slot ? [slot.request_id] : []));
        takeSlot(db, tx, change.after);
      }
      return change;
    },
    () => [handoff],
  );
};
