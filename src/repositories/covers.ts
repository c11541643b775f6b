import { doc, updateDoc, where } from 'firebase/firestore';
import { coverAckSchema, pairId } from '../../domain/model/people';
import { coverSchema } from '../../domain/model/requests';
import type { Backend } from './backend';
import { inTime } from './failures';
import { queryOf } from './source';

/** `since` only keeps history out, so it is no part of the key: a running listener need not follow it. */
export const recentCoversOf = (uid: string, since: number) =>
  queryOf('covers', coverSchema, 'covers', [where('user_id', '==', uid), where('starts_at', '>=', since)]);

export const coversBetween = (uid: string, from: number, until: number) =>
  queryOf(`pastCovers/${from}-${until}`, coverSchema, 'covers', [
    where('user_id', '==', uid),
    where('starts_at', '>=', from),
    where('starts_at', '<', until),
  ]);

export const coversHeldIn = (groupId: string, userId: string) =>
  queryOf(`heldCovers/${groupId}/${userId}`, coverSchema, 'covers', [
    where('group_id', '==', groupId),
    where('user_id', '==', userId),
    where('status', '==', 'claimed'),
  ]);

export const pendingAcksOf = (uid: string) =>
  queryOf('acks', coverAckSchema, 'coverAcks', [
    where('user_id', '==', uid),
    where('acknowledged_at', '==', null),
  ]);

export const acknowledgeCover = ({ firestore }: Backend, uid: string, requestId: string, now: number) =>
  inTime(updateDoc(doc(firestore, 'coverAcks', pairId(requestId, uid)), { acknowledged_at: now }));
