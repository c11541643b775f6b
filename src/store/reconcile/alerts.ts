import * as z from 'zod';
import { deliveryTime } from '../../../domain/alerts/preferences';
import type { Notification } from '../../../domain/model/notifications';
import { DAY } from '../../../domain/time';
import { selectInbox, selectProfile } from '../selectors/account';
import { selectPendingAcks, selectRecentCovers } from '../selectors/classes';
import { selectAllLive } from '../selectors/lists';
import type { Context, RootState } from '../store';
import { accountPrefix, plainShelf, readStored, writeStored } from '../stored';
import { willMatter, withdrawOvertaken } from './heldAlerts';
import { scheduleReminders, toLocal } from './reminders';

export const ALERT_LISTS = ['profile', 'covers', 'acks', 'inbox'] as const;

const memorySchema = z.object({
  /** Whether alerts were on at the last look. What came while they were off is never shown. */
  allowed: z.boolean(),
  /** The Inbox at the last look, and which of it was unread. */
  seen: z.array(z.string()),
  unread: z.array(z.string()),
  reminders: z.array(z.string()),
});
const FIRST_LOOK: z.infer<typeof memorySchema> = { allowed: false, seen: [], unread: [], reminders: [] };

/** A reminder that quiet hours hold back is dropped if "Got it" is tapped in the meantime. */
const selectCoversToRemindOf = (state: RootState) =>
  selectRecentCovers(state).filter((cover) =>
    cover.status === 'completed'
      ? selectPendingAcks(state).some((ack) => ack.request_id === cover.request_id)
      : cover.status === 'claimed' && !cover.flags.includes('cant_make_it'),
  );

/** Shows each new Inbox item once, withdraws it when it is read, and keeps the reminders scheduled. */
export async function reconcileAlerts(context: Context): Promise<void> {
  const { notifications } = context.device;
  const state = context.store.getState();
  const profile = selectProfile(state);
  if (!profile || !selectAllLive(state, ALERT_LISTS)) return;

  const shelf = plainShelf(context);
  const key = `${accountPrefix(profile.id)}alerts`;
  const last = (await readStored(shelf, key, memorySchema)) ?? FIRST_LOOK;
  const allowed = (await notifications.permission()) === 'granted';
  const now = context.clock.now();
  const inbox = selectInbox(state);
  const reminders = allowed
    ? await scheduleReminders(
        notifications,
        { covers: selectCoversToRemindOf(state), profile, now },
        last.reminders,
      )
    : last.reminders;

  const isNews = (item: Notification) =>
    !item.read &&
    !last.seen.includes(item.id) &&
    now - item.created_at < DAY &&
    !reminders.includes(toLocal(item, profile).id);

  const announce = async (item: Notification) => {
    const at = deliveryTime(item, profile, now);
    const local = toLocal(item, profile);
    if (at === now) await notifications.show(local);
    else if (at !== null && willMatter(state, item, at)) await notifications.schedule({ ...local, at });
  };

  await withdrawOvertaken(notifications, state);
  for (const item of [...inbox].reverse()) {
    if (item.read && last.unread.includes(item.id)) await notifications.cancel(toLocal(item, profile).id);
    else if (allowed && last.allowed && isNews(item)) await announce(item);
  }

  const seen = inbox.map(({ id }) => id);
  const unread = inbox.filter(({ read }) => !read).map(({ id }) => id);
  await writeStored(shelf, key, { allowed, seen, unread, reminders });
}
