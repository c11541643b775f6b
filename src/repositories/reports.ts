import {
  collection,
  count,
  doc,
  getAggregateFromServer,
  query,
  sum,
  where,
  writeBatch,
} from 'firebase/firestore';
import { type Membership, tallySchema } from '../../domain/model/groups';
import { type PaidMark, paidMarkSchema } from '../../domain/model/people';
import { type Cover, coverSchema } from '../../domain/model/requests';
import type { Period } from '../../domain/periods';
import type { Backend } from './backend';
import { inTime } from './failures';
import { requestsSeenBy } from './requests';
import { queryOf } from './source';

// Every query is bounded by the dates on screen, so years of history cost nothing.

const during = ({ from, to }: Period) => [where('date', '>=', from), where('date', '<=', to)];
const keyOf = ({ from, to }: Period) => `${from}..${to}`;

/** What the board shows besides the open requests, which the Feed already follows. */
export const boardFrom = (admin: Membership, date: string) => [
  requestsSeenBy(admin, `board/${date}`, [where('status', '==', 'claimed'), where('date', '>=', date)]),
  requestsSeenBy(admin, `orphans/${date}`, [
    where('status', '==', 'cancelled'),
    where('poster_left', '==', true),
    where('date', '>=', date),
  ]),
];

export const requestsDuring = (admin: Membership, period: Period) =>
  requestsSeenBy(admin, `insights/${keyOf(period)}`, during(period));

const coversDuring = (owner: 'group_id' | 'user_id') => (id: string, period: Period) =>
  queryOf(`coversDuring/${keyOf(period)}/${id}`, coverSchema, 'covers', [
    where(owner, '==', id),
    ...during(period),
  ]);

export const groupCoversDuring = coversDuring('group_id');
export const ownCoversDuring = coversDuring('user_id');

export const talliesOf = (groupId: string) =>
  queryOf(`tallies/${groupId}`, tallySchema, 'tallies', [where('group_id', '==', groupId)]);

export const paidMarksDuring = (uid: string, period: Period) =>
  queryOf(`paidMarks/${keyOf(period)}`, paidMarkSchema, `profiles/${uid}/paidMarks`, during(period));

/** The covers taught in a period, or their pay in one currency. The server adds them up for one read. */
export async function totalTaught(
  { firestore }: Backend,
  uid: string,
  period: Period,
  currency: string | null,
) {
  const taught = query(
    collection(firestore, 'covers'),
    where('user_id', '==', uid),
    where('status', '==', 'completed'),
    ...(currency ? [where('currency', '==', currency)] : []),
    ...during(period),
  );
  const answer = await inTime(
    getAggregateFromServer(taught, { total: currency ? sum('pay_minor') : count() }),
  );
  return answer.data().total;
}

export function markPaid(
  { firestore }: Backend,
  uid: string,
  { covers, paid }: { covers: readonly Pick<Cover, 'id' | 'date'>[]; paid: boolean },
  now: number,
) {
  const batch = writeBatch(firestore);
  for (const { id, date } of covers) {
    const mark = doc(firestore, 'profiles', uid, 'paidMarks', id);
    if (paid) batch.set(mark, { cover_id: id, date, paid_at: now } satisfies PaidMark);
    else batch.delete(mark);
  }
  return inTime(batch.commit());
}
