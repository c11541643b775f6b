import { limit, orderBy, type QueryConstraint, where } from 'firebase/firestore';
import type { Membership } from '../../domain/model/groups';
import {
  contactSchema,
  draftSchema,
  handoffSchema,
  historySchema,
  requestSchema,
  storedRequestSchema,
} from '../../domain/model/requests';
import { documentAt, queryOf } from './source';

// Rules are not filters: each query fixes the group, and the phase or the poster.

type Member = Pick<Membership, 'group_id' | 'user_id' | 'is_priority'>;

const inGroup = (kind: string, { group_id }: Member, constraints: QueryConstraint[]) =>
  queryOf(`${kind}/${group_id}`, requestSchema, 'requests', [
    where('group_id', '==', group_id),
    ...constraints,
  ]);

const postedBy = (kind: string, member: Member, constraints: QueryConstraint[]) =>
  inGroup(kind, member, [where('poster_id', '==', member.user_id), ...constraints]);

/** The group's requests in the phases that are open to a member. */
export function requestsSeenBy(member: Member, kind: string, constraints: QueryConstraint[]) {
  const phases = member.is_priority ? ['all', 'priority'] : ['all'];
  return inGroup(`${kind}/${phases.join('+')}`, member, [where('phase', 'in', phases), ...constraints]);
}

export const openRequestsFor = (member: Member) =>
  requestsSeenBy(member, 'open', [where('status', '==', 'open')]);

export const requestsClaimedBy = (member: Member) =>
  inGroup('claimed', member, [
    where('phase', '==', 'all'),
    where('status', '==', 'claimed'),
    where('claimed_by', '==', member.user_id),
  ]);

export const liveRequestsBy = (member: Member) =>
  postedBy('posted', member, [where('status', 'in', ['open', 'claimed'])]);

export const pastRequestsBy = (member: Member, count: number) =>
  postedBy(`past/${count}`, member, [
    where('status', 'in', ['completed', 'expired', 'cancelled']),
    orderBy('starts_at', 'desc'),
    limit(count),
  ]);

export const pastRequestsBetween = (member: Member, from: number, until: number) =>
  postedBy(`past/${from}-${until}`, member, [
    where('status', 'in', ['completed', 'expired']),
    where('starts_at', '>=', from),
    where('starts_at', '<', until),
    orderBy('starts_at', 'desc'),
  ]);

/** A draft may have no group yet. */
export const draftsBy = (uid: string) =>
  queryOf('drafts', draftSchema, 'requests', [where('poster_id', '==', uid), where('status', '==', 'draft')]);

/** An id can come from a link, and a slash in it must not lead to another document. */
const pathOf = (id: string) => `requests/${encodeURIComponent(id)}`;

export const requestById = (id: string) => documentAt(`request/${id}`, storedRequestSchema, pathOf(id));

export const handoffOf = (id: string) =>
  documentAt(`handoff/${id}`, handoffSchema, `${pathOf(id)}/private/handoff`);

export const contactOf = (id: string) =>
  documentAt(`contact/${id}`, contactSchema, `${pathOf(id)}/private/contact`);

export const historyOf = (id: string) =>
  documentAt(`history/${id}`, historySchema, `${pathOf(id)}/private/history`);
