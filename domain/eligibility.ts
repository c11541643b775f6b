import { qualifiesFor } from './formats';
import type { Group, Membership } from './model/groups';
import type { Pass } from './model/people';
import type { ClassRequest } from './model/requests';
import { HOUR, MINUTE } from './time';

type Asking = Pick<ClassRequest, 'poster_id' | 'format'>;

export const isEligible = (member: Membership, request: Asking) =>
  member.user_id !== request.poster_id && qualifiesFor(member.qualified_formats, request.format);

export const canSee = (member: Membership, request: Pick<ClassRequest, 'poster_id' | 'phase'>) =>
  request.phase === 'all' || member.is_priority || member.user_id === request.poster_id;

export const passStands = (pass: Pass | undefined, request: Pick<ClassRequest, 'sos'>) =>
  pass !== undefined && (pass.after_sos || !request.sos);

/** The end of a head start wanted until `wanted`, or null when the class is too near for one. */
export function headStartEnd(wanted: number, startsAt: number, now: number): number | null {
  const end = Math.min(wanted, startsAt - 90 * MINUTE);
  return startsAt - now >= 2 * HOUR && end > now ? end : null;
}

/** Who would see a request first if it were published now, and until when. */
export function headStartFor(group: Group, request: Asking & { starts_at: number }, now: number) {
  const until = headStartEnd(now + group.priority_window_min * MINUTE, request.starts_at, now);
  const userIds = Object.entries(group.priority_formats)
    .filter(([userId, formats]) => userId !== request.poster_id && qualifiesFor(formats, request.format))
    .map(([userId]) => userId);
  return until !== null && userIds.length > 0 ? { until, userIds } : null;
}
