import type { Group, Invite, Membership } from './model/groups';
import type { Reason } from './refusals';

export const DEFAULT_HEAD_START_MIN = 30;

export const whyNotAdmin = (actor: Membership): Reason | null =>
  actor.role === 'admin' ? null : 'not_admin';

export const whyNotOwner = (group: Group, actor: Membership): Reason | null =>
  group.owner_id === actor.user_id ? null : 'not_owner';

export const whyNotChangeRole = (group: Group, actor: Membership, target: Membership): Reason | null =>
  whyNotOwner(group, actor) ?? (target.user_id === group.owner_id ? 'owner_stays' : null);

/** Removing an admin takes a role away, which only the owner may do. */
export function whyNotRemove(group: Group, actor: Membership, target: Membership): Reason | null {
  if (target.user_id === group.owner_id) return 'owner_stays';
  if (target.user_id === actor.user_id) return null;
  return whyNotAdmin(actor) ?? (target.role === 'admin' ? whyNotOwner(group, actor) : null);
}

export function whyNotAnswer(invite: Invite, now: number): Reason | null {
  if (invite.status === 'revoked') return 'invite_revoked';
  if (invite.status !== 'pending') return 'invite_used';
  return now >= invite.lapses_at ? 'invite_lapsed' : null;
}

/** Who inherits a group: its longest-standing admin, or else its longest-standing member. */
export function heirAmong(members: readonly Membership[]): Membership | undefined {
  const bySeniority = [...members].sort((a, b) => a.joined_at - b.joined_at);
  return bySeniority.find((member) => member.role === 'admin') ?? bySeniority[0];
}
