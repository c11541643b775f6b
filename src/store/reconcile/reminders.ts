import { deliveryTime } from '../../../domain/alerts/preferences';
import { describeNotification } from '../../../domain/alerts/wording';
import { priorityOf } from '../../../domain/alerts/kinds';
import type { Notification } from '../../../domain/model/notifications';
import type { Profile } from '../../../domain/model/people';
import type { Cover } from '../../../domain/model/requests';
import { endOf } from '../../../domain/time';
import type { DeviceNotifications, LocalNotification, ScheduledNotification } from '../../device/types';

const REMINDER_PREFIX = 'after-cover/';
const MOST_REMEMBERED = 200;

/** The after-cover reminder has one id whether the device or the server comes to it first. */
export function toLocal(item: Notification, profile: Profile): LocalNotification {
  const { title, body, link } = describeNotification(item, profile);
  const id = item.kind === 'reminder_ack' ? `${REMINDER_PREFIX}${item.request_id}` : item.id;
  return { id, title, body, path: link, urgent: priorityOf(item.kind) === 'high' };
}

function reminderFor(cover: Cover, profile: Profile): ScheduledNotification[] {
  const expected: Notification = {
    id: cover.id,
    user_id: cover.user_id,
    kind: 'reminder_ack',
    request_id: cover.request_id,
    request_ids: [cover.request_id],
    group_ids: [cover.group_id],
    classes: [cover],
    actor_id: null,
    actor_name: null,
    changes: [],
    invite: null,
    read: false,
    created_at: endOf(cover),
  };
  const at = deliveryTime(expected, profile, endOf(cover));
  return at === null ? [] : [{ ...toLocal(expected, profile), at }];
}

/**
 * Schedules each cover's reminder on the device, so that it fires with the app closed. `earlier` and the
 * result are the reminders that this device has taken on: those waiting, and those that have fired.
 */
export async function scheduleReminders(
  notifications: DeviceNotifications,
  { covers, profile, now }: { covers: Cover[]; profile: Profile; now: number },
  earlier: string[],
): Promise<string[]> {
  const takenOn = new Set(earlier);
  const due = new Map(covers.flatMap((cover) => reminderFor(cover, profile)).map((each) => [each.id, each]));
  for (const { id, at, body } of await notifications.listScheduled()) {
    if (!id.startsWith(REMINDER_PREFIX)) continue;
    const wanted = due.get(id);
    if (wanted?.at === at && wanted.body === body) {
      due.delete(id);
      takenOn.add(id);
    } else {
      await notifications.cancel(id);
      takenOn.delete(id);
    }
  }
  for (const reminder of due.values()) {
    if (reminder.at <= now) continue;
    await notifications.schedule(reminder);
    takenOn.add(reminder.id);
  }
  return [...takenOn].slice(-MOST_REMEMBERED);
}
