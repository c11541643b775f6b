import { useMemo } from 'react';
import type { Notification } from '../../../domain/model/notifications';
import type { ClassRequest } from '../../../domain/model/requests';
import { coversBetween, coversHeldIn } from '../../repositories/covers';
import { invitesFrom, membersOf } from '../../repositories/groups';
import { inboxOf } from '../../repositories/notifications';
import { pastRequestsBetween, pastRequestsBy } from '../../repositories/requests';
import {
  bySoonest,
  isTaught,
  type MyClass,
  selectPostedRequests,
  selectRecentCovers,
} from '../selectors/classes';
import { selectMembership, selectMemberships } from '../selectors/groups';
import { selectDashboardStatus } from '../selectors/standing';
import { selectUid } from '../slices/session';
import { selectNow } from '../slices/time';
import { useAppSelector } from '../store';
import { type Live, useLive, usePaged } from './useLive';

/** A group's members, by name. */
export function useMembers(groupId: string | null | undefined) {
  const mine = useAppSelector((state) => selectMembership(state, groupId));
  const live = useLive(mine ? membersOf(mine.group_id) : null);
  const items = useMemo(
    () => [...live.items].sort((a, b) => a.display_name.localeCompare(b.display_name)),
    [live.items],
  );
  return { ...live, items };
}

/** A group's unanswered invites, lapsed ones included. Empty for anyone but an admin. */
export function useGroupInvites(groupId: string) {
  const isAdmin = useAppSelector((state) => selectMembership(state, groupId)?.role === 'admin');
  const live = useLive(isAdmin ? invitesFrom(groupId) : null);
  const items = useMemo(() => [...live.items].sort((a, b) => a.email.localeCompare(b.email)), [live.items]);
  return { ...live, items };
}

/** The covers that would be flagged if a member left. For an admin, or for that member. */
export const useMemberCovers = (groupId: string, userId: string | null | undefined) =>
  useLive(userId ? coversHeldIn(groupId, userId) : null);

const byNewest = (a: Notification, b: Notification) => b.created_at - a.created_at;

export function useInbox() {
  const uid = useAppSelector(selectUid);
  return usePaged((count) => [inboxOf(uid, count)], byNewest);
}

const byLatest = (a: ClassRequest, b: ClassRequest) => bySoonest(b, a);

/** The person's completed, expired and cancelled requests in all their groups. */
export function usePastRequests() {
  const memberships = useAppSelector(selectMemberships);
  return usePaged((count) => memberships.map((member) => pastRequestsBy(member, count)), byLatest);
}

/** The person's requests and covers that start in a period. Only its past part needs the server. */
export function useCalendarClasses(from: number, until: number): Live<MyClass> {
  const uid = useAppSelector(selectUid);
  const memberships = useAppSelector(selectMemberships);
  const reachesBack = useAppSelector((state) => from < selectNow(state));
  const pastRequests = useLive(
    reachesBack ? memberships.map((member) => pastRequestsBetween(member, from, until)) : null,
  );
  const pastCovers = useLive(reachesBack ? coversBetween(uid, from, until) : null);
  const posted = useAppSelector(selectPostedRequests);
  const covers = useAppSelector(selectRecentCovers);
  const comingStatus = useAppSelector(selectDashboardStatus);

  const items = useMemo(() => {
    const all = [...posted, ...pastRequests.items, ...[...pastCovers.items, ...covers].filter(isTaught)];
    const inPeriod = all.filter(({ starts_at }) => from <= starts_at && starts_at < until);
    return [...new Map(inPeriod.map((item) => [item.id, item])).values()].sort(bySoonest);
  }, [posted, pastRequests.items, pastCovers.items, covers, from, until]);

  const status = [comingStatus, pastRequests.status, pastCovers.status].find((each) => each !== 'ready');
  return { items, status: status ?? 'ready', retry: pastCovers.retry };
}
