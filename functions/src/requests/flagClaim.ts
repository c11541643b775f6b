import { flag } from '../../../domain/requests/claiming';
import type { Action } from '../server';
import { actOn } from './changing';

export const flagClaim: Action<'flagClaim'> = (server, caller, { request_id, revision }) =>
  actOn(server, caller, request_id, ({ request, viewer, now }) => flag(request, { viewer, revision, now }));
