import { unique } from '../../../domain/lists';
import { transact } from '../data/reading';
import type { Action } from '../server';
import { sortAddresses } from './inviting';

export const checkInvites: Action<'checkInvites'> = (server, { uid }, { group_id, emails }) =>
  transact(
    server,
    async (tx, now) => (await sortAddresses(server, tx, uid, group_id, unique(emails), now)).known,
  );
