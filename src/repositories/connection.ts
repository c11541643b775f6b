import {
  collection,
  disableNetwork,
  enableNetwork,
  getCountFromServer,
  limit,
  query,
  where,
} from 'firebase/firestore';
import type { Backend } from './backend';
import { describeFailure } from './failures';

/** Whether the server answers, if only to refuse. A plain read could be answered by a stalled listener. */
export const pingServer = ({ firestore }: Backend, uid: string): Promise<boolean> =>
  getCountFromServer(query(collection(firestore, 'memberships'), where('user_id', '==', uid), limit(1))).then(
    () => true,
    (error: unknown) => describeFailure(error).reason === 'not_allowed',
  );

export const pauseListeners = ({ firestore }: Backend) => disableNetwork(firestore);

/** Left alone, Firestore waits up to a minute between attempts. */
export async function reconnectListeners({ firestore }: Backend): Promise<void> {
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}
