import * as z from 'zod';
import { canSee, isEligible, passStands } from '../eligibility';
import { qualifiesFor } from '../formats';
import { unique } from '../lists';
import type { Membership } from '../model/groups';
import { classLineSchema, NOTIFICATION_KINDS, type NotificationKind } from '../model/notifications';
import type { Pass, Profile } from '../model/people';
import { type ClassRequest, requestSchema } from '../model/requests';
import { isAway } from './preferences';

const subjectSchema = classLineSchema.extend(
  requestSchema.pick({ poster_id: true, format: true, phase: true, sos: true }).shape,
);

/** Something to tell people of, and which people: named by role, so that its size is the same in any group. */
export const alertSchema = z.object({
  kind: z.enum(NOTIFICATION_KINDS),
  request: subjectSchema,
  /** Whom the alert names. They are not told themselves. */
  actor_id: z.string().nullable(),
  changes: z.array(z.string()),
  to: z.object({
    /** Told even when no longer a member. */
    substitute: z.string().nullish(),
    poster: z.boolean().optional(),
    admins: z.enum(['all', 'watching']).optional(),
    eligible: z.enum(['all', 'unpassed']).optional(),
    /** Leaves out those who are also eligible for this format. */
    except_format: z.string().optional(),
    only: z.array(z.string()).optional(),
    except: z.array(z.string().nullable()).optional(),
  }),
});
export type Alert = z.infer<typeof alertSchema>;

export const alertOf = (
  kind: NotificationKind,
  request: ClassRequest,
  to: Alert['to'],
  actor_id: string | null = null,
  changes: string[] = [],
): Alert => ({
  kind,
  request: subjectSchema.parse(request),
  actor_id,
  changes,
  to,
});

export function audienceOf(
  { request, to, actor_id }: Alert,
  members: readonly Membership[],
  passes: readonly Pass[],
) {
  const passed = new Set(
    to.eligible === 'unpassed'
      ? passes.filter((pass) => passStands(pass, request)).map((pass) => pass.user_id)
      : [],
  );
  const isMeant = (member: Membership) =>
    (to.poster && member.user_id === request.poster_id) ||
    (to.admins && member.role === 'admin') ||
    (to.eligible && isEligible(member, request) && !passed.has(member.user_id));
  const userIds = members
    .filter((member) => canSee(member, request) && isMeant(member))
    .filter((member) => !to.except_format || !qualifiesFor(member.qualified_formats, to.except_format))
    .map((member) => member.user_id)
    .filter((id) => (to.only?.includes(id) ?? true) && !to.except?.includes(id));
  return unique(to.substitute ? [to.substitute, ...userIds] : userIds).filter((id) => id !== actor_id);
}

/** What a person's own settings keep out of their Inbox altogether. */
export function concerns({ kind, request, to }: Alert, profile: Profile, at: number) {
  if (kind === 'new_request' || kind === 'nudge') return !isAway(profile, at);
  return (
    to.admins !== 'watching' ||
    profile.id === request.poster_id ||
    profile.watched_groups.includes(request.group_id)
  );
}
