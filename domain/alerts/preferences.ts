import { groupBy } from '../lists';
import { type Notification, NOTIFICATION_KINDS, type NotificationKind } from '../model/notifications';
import type { Profile } from '../model/people';
import { dateIn, HOUR, instantOf, shiftDate, timeIn } from '../time';
import { KINDS } from './kinds';

const isOptional = (kind: NotificationKind) => KINDS[kind].topic !== undefined;

/** The mail switches in Settings. Turning one off adds its kinds to the profile's `mail_off`. */
export const MAIL_TOPICS = [
  ...groupBy(NOTIFICATION_KINDS.filter(isOptional), (kind) => KINDS[kind].topic ?? ''),
].map(([label, kinds]) => ({ label, kinds }));

export const wantsMail = (profile: Profile, kind: NotificationKind) =>
  !isOptional(kind) || !profile.mail_off.includes(kind);

export const isAway = (profile: Profile, now: number) =>
  profile.away.some(({ from, until }) => from <= now && now < until);

function quietUntil({ quiet_hours, timezone }: Profile, now: number): number {
  if (!quiet_hours) return now;
  const { from, until } = quiet_hours;
  const time = timeIn(now, timezone);
  const quiet = from <= until ? from <= time && time < until : from <= time || time < until;
  if (!quiet) return now;
  const end = instantOf(shiftDate(dateIn(now, timezone), time < until ? 0 : 1), until, timezone);
  // A clock change can skip or repeat the end: look again in an hour.
  return end !== null && end > now ? end : now + HOUR;
}

/** When an alert may disturb this person: now, after their quiet hours, or never (null) if muted. */
export function deliveryTime(
  { kind, group_ids }: Pick<Notification, 'kind' | 'group_ids'>,
  profile: Profile,
  now: number,
): number | null {
  if (!isOptional(kind)) return now;
  const muted = kind !== 'invite' && group_ids.every((id) => profile.muted_groups.includes(id));
  return muted ? null : quietUntil(profile, now);
}
