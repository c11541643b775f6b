import { reopen } from '../../../domain/requests/claiming';
import type { Action } from '../server';
import { actOn } from './changing';
import { alreadyDone } from './loading';

export const reopenRequest: Action<'reopenRequest'> = (server, caller, { request_id, revision }) =>
  actOn(server, caller, request_id, async ({ tx, request, viewer, now }) => {
    const attempt = { viewer, revision, now };
    return (await alreadyDone(server.db, tx, request, 'reopened', attempt)) ? null : reopen(request, attempt);
  });
