import { raiseSos } from '../../../domain/requests/posting';
import type { Action } from '../server';
import { actOn } from './changing';

export const sendSos: Action<'sendSos'> = (server, caller, { request_id }) =>
  actOn(server, caller, request_id, ({ request, viewer, now }) => raiseSos(request, viewer, now));
