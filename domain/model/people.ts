import * as z from 'zod';
import { formatsInput } from '../inputs';
import { oneLine } from '../text';
import { isTimeZone } from '../time';

// Every stored time is UTC milliseconds. Wall-clock times are `HH:mm` and dates `yyyy-MM-dd`.

const wallClock = z.iso.time({ precision: -1 });

/** `profiles/{uid}`. A client writes it, so a bad field falls back rather than fail a colleague's action. */
export const profileSchema = z.object({
  id: z.string(),
  display_name: z.string().overwrite(oneLine),
  formats: formatsInput.catch([]),
  timezone: z.string().refine(isTimeZone).catch('UTC'),
  hour12: z.boolean().catch(true),
  push_token: z.string().nullable().catch(null),
  calendar_sync: z.boolean().catch(true),
  phone: z.string().nullable().catch(null),
  /** Notification kinds that this person does not want by mail. */
  mail_off: z.array(z.string()).catch([]),
  muted_groups: z.array(z.string()).catch([]),
  quiet_hours: z.object({ from: wallClock, until: wallClock }).nullable().catch(null),
  /** Periods of time off, at most 20. */
  away: z.array(z.object({ from: z.number(), until: z.number() })).catch([]),
  /** Groups in which this person, as an admin, is told of each claim. */
  watched_groups: z.array(z.string()).catch([]),
  blocked_inviters: z.array(z.string()).catch([]),
  created_at: z.number().catch(0),
});
export type Profile = z.infer<typeof profileSchema>;

/** `passes/{request_id}_{user_id}`. The server deletes them once their class is over. */
export const passSchema = z.object({
  request_id: z.string(),
  user_id: z.string(),
  /** The request's `sos` when the pass was made: an SOS voids the passes before it. */
  after_sos: z.boolean().default(false),
  created_at: z.number(),
});
export type Pass = z.infer<typeof passSchema>;

/** `coverAcks/{request_id}_{user_id}` */
export const coverAckSchema = z.object({
  request_id: z.string(),
  user_id: z.string(),
  title: z.string(),
  studio: z.string(),
  starts_at: z.number(),
  acknowledged_at: z.number().nullable(),
});
export type CoverAck = z.infer<typeof coverAckSchema>;

/** `profiles/{uid}/paidMarks/{cover_id}`, present while the cover is marked paid. */
export const paidMarkSchema = z.object({ cover_id: z.string(), date: z.string(), paid_at: z.number() });
export type PaidMark = z.infer<typeof paidMarkSchema>;

/** The id of a membership, tally, pass or acknowledgement. */
export const pairId = (subjectId: string, userId: string) => `${subjectId}_${userId}`;
