import { groupBy, unique } from '../lists';
import type { Invite } from '../model/groups';
import { classLineSchema, type Notification } from '../model/notifications';
import type { ClassRequest } from '../model/requests';
import { awaitsConfirmation } from '../requests/permissions';
import { FORMER_MEMBER } from '../text';
import { DAY, endOf } from '../time';
import type { Alert } from './audience';
import { KINDS } from './kinds';

const CLASSES_NAMED = 3;

interface Occasion {
  id: string;
  at: number;
}

/** One person's Inbox items for an event. Their ids derive from it, so handling it again adds none. */
export function notificationsOf(
  event: Occasion,
  userId: string,
  alerts: readonly Alert[],
  nameOf: (userId: string) => string | undefined,
): Notification[] {
  const soonestFirst = [...alerts].sort((a, b) => a.request.starts_at - b.request.starts_at);
  const gathered = groupBy(soonestFirst, ({ kind, request }) =>
    KINDS[kind].gathers ? kind : `${kind}_${request.id}`,
  );
  return [...gathered].map(([key, group]) => {
    const [{ kind, request, actor_id, changes }] = group;
    return {
      id: `${event.id}_${userId}_${key}`,
      user_id: userId,
      kind,
      request_id: group.length === 1 ? request.id : null,
      request_ids: group.map((alert) => alert.request.id),
      group_ids: unique(group.map((alert) => alert.request.group_id)),
      classes: group.slice(0, CLASSES_NAMED).map((alert) => classLineSchema.parse(alert.request)),
      actor_id,
      actor_name: actor_id && (nameOf(actor_id) ?? FORMER_MEMBER),
      changes,
      invite: null,
      read: false,
      created_at: event.at,
    };
  });
}

export const inviteNotification = (event: Occasion, userId: string, invite: Invite): Notification => ({
  id: `${event.id}_${userId}_invite`,
  user_id: userId,
  kind: 'invite',
  request_id: null,
  request_ids: [],
  group_ids: [],
  classes: [],
  actor_id: invite.invited_by,
  actor_name: invite.inviter_name,
  changes: [],
  invite: { id: invite.id, group_name: invite.group_name },
  read: false,
  created_at: event.at,
});

/** Whether a late alert is still worth delivering. `request` is undefined once its group is deleted. */
export function stillMatters(notification: Notification, request: ClassRequest | undefined, now: number) {
  const { kind, user_id, actor_id, classes, created_at } = notification;
  const { mattersWhile, whileUnconfirmed } = KINDS[kind];
  if (!request) return kind === 'cancelled' && classes.some((line) => now < line.starts_at);
  if (!mattersWhile.includes(request.status)) return false;
  if (request.status === 'completed' || request.status === 'expired') return now < created_at + DAY;
  if (request.status === 'open' && created_at < request.starts_at) return now < request.starts_at;
  const overtaken =
    kind === 'reopened'
      ? request.claimed_by === user_id
      : ![null, user_id, actor_id].includes(request.claimed_by);
  return now < endOf(request) && !overtaken && (!whileUnconfirmed || awaitsConfirmation(request));
}
