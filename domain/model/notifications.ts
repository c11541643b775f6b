import * as z from 'zod';
import { requestSchema } from './requests';

export const NOTIFICATION_KINDS = [
  'new_request',
  'sos',
  'nudge',
  'claimed',
  'released',
  'reopened',
  'cancelled',
  'edited',
  'cant_make_it',
  'substitute_left',
  'poster_left',
  'uncovered',
  'expired',
  'still_on',
  'confirmed',
  'not_confirmed',
  'reminder_ack',
  'no_show',
  'invite',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** All that an alert may say of a class. */
export const classLineSchema = requestSchema.pick({
  id: true,
  group_id: true,
  title: true,
  studio: true,
  starts_at: true,
  timezone: true,
});
export type ClassLine = z.infer<typeof classLineSchema>;

/** `notifications/{id}`. It holds facts, which `describeNotification` words for each reader. */
export const notificationSchema = z.object({
  id: z.string(),
  user_id: z.string(),
  kind: z.enum(NOTIFICATION_KINDS),
  /** Set when the alert is about exactly one class. */
  request_id: z.string().nullable(),
  request_ids: z.array(z.string()),
  group_ids: z.array(z.string()),
  /** The soonest few of `request_ids`. */
  classes: z.array(classLineSchema),
  actor_id: z.string().nullable(),
  actor_name: z.string().nullable(),
  /** For an edit: the labels of the fields that changed, never their values. */
  changes: z.array(z.string()),
  invite: z.object({ id: z.string(), group_name: z.string() }).nullable(),
  read: z.boolean(),
  created_at: z.number(),
});
export type Notification = z.infer<typeof notificationSchema>;
