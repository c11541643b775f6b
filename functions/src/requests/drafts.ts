import type { ClassRequest, Draft } from '../../../domain/model/requests';
import { refuse } from '../../../domain/refusals';
import { handoffOf, membershipOf, requests } from '../data/collections';
import { readAll, transact } from '../data/reading';
import type { Action } from '../server';

function requireOwnDraft(existing: ClassRequest | Draft, userId: string) {
  if (existing.poster_id !== userId) refuse('id_taken');
  if (existing.status !== 'draft') refuse('already_published', { request_id: existing.id });
}

export const saveDraft: Action<'saveDraft'> = (
  server,
  { uid },
  { request_id, door_code, regulars_notes, ...fields },
) =>
  transact(server, async (tx, now) => {
    const { db } = server;
    const ref = requests(db).doc(request_id);
    const membership = fields.group_id ? [membershipOf(db, fields.group_id, uid)] : [];
    const fetched = await readAll(tx, [ref, ...membership]);
    if (!membership.every(fetched)) refuse('not_member');
    const existing = fetched(ref);
    if (existing) requireOwnDraft(existing, uid);
    tx.set(ref, { ...fields, id: request_id, poster_id: uid, status: 'draft', updated_at: now });
    tx.set(handoffOf(db, request_id), { door_code, regulars_notes });
  });

export const discardDraft: Action<'discardDraft'> = (server, { uid }, { request_id }) =>
  transact(server, async (tx) => {
    const ref = requests(server.db).doc(request_id);
    const existing = (await tx.get(ref)).data();
    if (!existing) return;
    requireOwnDraft(existing, uid);
    tx.delete(ref).delete(handoffOf(server.db, request_id));
  });
