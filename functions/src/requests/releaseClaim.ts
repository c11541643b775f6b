import { release } from '../../../domain/requests/claiming';
import type { Action } from '../server';
import { actOn } from './changing';
import { alreadyDone } from './loading';

export const releaseClaim: Action<'releaseClaim'> = (server, caller, { request_id, revision }) =>
  actOn(server, caller, request_id, async ({ tx, request, viewer, now }) => {
    const attempt = { viewer, revision, now };
    return (await alreadyDone(server.db, tx, request, 'released', attempt))
      ? null
      : release(request, attempt);
  });
