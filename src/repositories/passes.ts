import { deleteDoc, doc, setDoc, where } from 'firebase/firestore';
import { pairId, type Pass, passSchema } from '../../domain/model/people';
import type { ClassRequest } from '../../domain/model/requests';
import type { Backend } from './backend';
import { inTime } from './failures';
import { queryOf } from './source';

export const passesBy = (uid: string) =>
  queryOf('passes', passSchema, 'passes', [where('user_id', '==', uid)]);

export function pass(
  { firestore }: Backend,
  uid: string,
  request: Pick<ClassRequest, 'id' | 'sos'>,
  now: number,
) {
  const row: Pass = { request_id: request.id, user_id: uid, after_sos: request.sos, created_at: now };
  return inTime(setDoc(doc(firestore, 'passes', pairId(request.id, uid)), row));
}

export const unpass = ({ firestore }: Backend, uid: string, request: Pick<ClassRequest, 'id'>) =>
  inTime(deleteDoc(doc(firestore, 'passes', pairId(request.id, uid))));
