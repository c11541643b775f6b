import { recordNoShow } from '../../../domain/requests/claiming';
import type { Action } from '../server';
import { actOn } from './changing';

export const markNoShow: Action<'markNoShow'> = (server, caller, { request_id }) =>
  actOn(server, caller, request_id, ({ request, viewer }) => recordNoShow(request, viewer));
