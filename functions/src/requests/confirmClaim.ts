import { confirm } from '../../../domain/requests/claiming';
import type { Action } from '../server';
import { actOn } from './changing';
import { liveCovers } from './loading';

export const confirmClaim: Action<'confirmClaim'> = (server, caller, { request_id, revision }) =>
  actOn(server, caller, request_id, async ({ tx, request, viewer, now }) =>
    confirm(request, { viewer, revision, now }, await liveCovers(server.db, tx, caller.uid)),
  );
