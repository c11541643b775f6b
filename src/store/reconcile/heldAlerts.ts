import { KINDS } from '../../../domain/alerts/kinds';
import { stillMatters } from '../../../domain/alerts/notifications';
import type { Notification } from '../../../domain/model/notifications';
import type { DeviceNotifications } from '../../device/types';
import { selectInbox } from '../selectors/account';
import { selectListedRequest } from '../selectors/classes';
import { selectKnowsAllOpen } from '../selectors/standing';
import type { RootState } from '../store';

/** Whether an alert that quiet hours hold until `at` will be worth ringing, as far as the device can tell. */
export function willMatter(state: RootState, item: Notification, at: number): boolean {
  const { mattersWhile } = KINDS[item.kind];
  if (mattersWhile.every((status) => status === 'completed' || status === 'expired')) return true;
  const onlyWhileOpen = mattersWhile.every((status) => status === 'open');
  return item.request_ids.some((id) => {
    const request = selectListedRequest(state, id);
    if (request) return stillMatters(item, request, at);
    if (onlyWhileOpen && selectKnowsAllOpen(state)) return false;
    return at < (item.classes.find((line) => line.id === id)?.starts_at ?? Infinity);
  });
}

export async function withdrawOvertaken(notifications: DeviceNotifications, state: RootState): Promise<void> {
  for (const { id, at } of await notifications.listScheduled()) {
    const item = selectInbox(state).find((each) => each.id === id);
    if (item && !willMatter(state, item, at)) await notifications.cancel(id);
  }
}
