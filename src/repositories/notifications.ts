import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { chunks } from '../../domain/lists';
import { notificationSchema } from '../../domain/model/notifications';
import type { Backend } from './backend';
import { inTime } from './failures';
import { queryOf } from './source';

export const PAGE_SIZE = 30;
/** The badge reads "99+" from here on. */
const MOST_UNREAD = 100;
const BATCH_SIZE = 400;

const unreadBy = (uid: string) => [where('user_id', '==', uid), where('read', '==', false)];

export const inboxOf = (uid: string, count = PAGE_SIZE) =>
  queryOf(count === PAGE_SIZE ? 'inbox' : `longInbox/${count}`, notificationSchema, 'notifications', [
    where('user_id', '==', uid),
    orderBy('created_at', 'desc'),
    limit(count),
  ]);

export const unreadSchema = notificationSchema.pick({ id: true, kind: true });

export const unreadOf = (uid: string) =>
  queryOf('unread', unreadSchema, 'notifications', [...unreadBy(uid), limit(MOST_UNREAD)]);

export const markRead = ({ firestore }: Backend, id: string) =>
  inTime(updateDoc(doc(firestore, 'notifications', id), { read: true }));

export async function markAllRead({ firestore }: Backend, uid: string): Promise<void> {
  const unread = await inTime(
    getDocsFromServer(query(collection(firestore, 'notifications'), ...unreadBy(uid))),
  );
  for (const docs of chunks(unread.docs, BATCH_SIZE)) {
    const batch = writeBatch(firestore);
    for (const { ref } of docs) batch.update(ref, { read: true });
    await inTime(batch.commit());
  }
}
