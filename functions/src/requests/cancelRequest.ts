import { cancel } from '../../../domain/requests/posting';
import type { Action } from '../server';
import { actOn } from './changing';

export const cancelRequest: Action<'cancelRequest'> = (server, caller, { request_id }) =>
  actOn(server, caller, request_id, ({ request, viewer, now }) => cancel(request, viewer, now));
