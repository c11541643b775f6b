import { createSelector } from '@reduxjs/toolkit';
import { LIMITS } from '../../../domain/limits';
import { DAY, HOUR, MINUTE } from '../../../domain/time';
import { pendingAcksOf, recentCoversOf } from '../../repositories/covers';
import { groupById, invitesTo, membershipsOf, membersOf } from '../../repositories/groups';
import { inboxOf, unreadOf } from '../../repositories/notifications';
import { passesBy } from '../../repositories/passes';
import { profileOf } from '../../repositories/profiles';
import {
  contactOf,
  draftsBy,
  handoffOf,
  liveRequestsBy,
  openRequestsFor,
  requestsClaimedBy,
} from '../../repositories/requests';
import type { Source } from '../../repositories/source';
import { savedClassesOf, studiosOf } from '../../repositories/timetable';
import { type Kind, kindOf } from '../kept';
import { selectAccount } from '../slices/session';
import { selectNow } from '../slices/time';
import type { RootState } from '../store';
import { selectCovers, selectCoversWithAccess } from './classes';
import { selectMemberships, selectMembershipsByGroup } from './groups';
import { allOfKind, createListSelector, selectAllLive, selectStatus } from './lists';

/**
 * Covers are followed for as long as a handoff can stay open, and further back when the device still
 * takes an older one for live: it has yet to learn how that one ended.
 */
export function selectCoversSince(state: RootState) {
  const thisHour = Math.floor(selectNow(state) / HOUR) * HOUR;
  return Math.min(
    thisHour - DAY - LIMITS.maxDuration * MINUTE,
    selectCovers(state)[0]?.starts_at ?? Infinity,
  );
}

/** What a substitute needs at the door, with no signal. */
export const selectDoorSources = createSelector(
  [selectMemberships, selectCoversWithAccess],
  (memberships, covers): Source<unknown>[] => {
    const live = covers.filter((cover) => cover.status === 'claimed');
    return [
      ...covers.map((cover) => handoffOf(cover.request_id)),
      ...live.map((cover) => contactOf(cover.request_id)),
      ...memberships
        .filter(({ group_id }) => live.some((cover) => cover.group_id === group_id))
        .map(requestsClaimedBy),
    ];
  },
);

/** Everything that is listened to whichever screen is open, with the Dashboard's needs first. */
export const selectStandingSources = createSelector(
  [selectAccount, selectMemberships, selectDoorSources, selectCoversSince],
  (account, memberships, doorSources, coversSince): Source<unknown>[] => {
    if (!account?.proven) return [];
    const { uid, email } = account;
    return [
      ...[profileOf, membershipsOf, draftsBy, pendingAcksOf, passesBy].map((sourceOf) => sourceOf(uid)),
      recentCoversOf(uid, coversSince),
      invitesTo(email),
      ...memberships.flatMap((membership) => [groupById(membership.group_id), liveRequestsBy(membership)]),
      ...doorSources,
      ...[inboxOf, unreadOf, savedClassesOf, studiosOf].map((sourceOf) => sourceOf(uid)),
      ...memberships.map(openRequestsFor),
    ];
  },
);

const UNSENT_FORM_LIFE = 14 * DAY;

/** An unsent form may hold a door code, so it goes with its group, or once abandoned or sent. */
const selectUnsentKeys = createListSelector(
  [allOfKind('unsent'), selectMembershipsByGroup, selectNow, allOfKind('posted'), allOfKind('drafts')],
  (forms, mine, now, posted, drafts) =>
    forms
      .filter(({ groupId, keptAt }) => (!groupId || mine.has(groupId)) && now < keptAt + UNSENT_FORM_LIFE)
      .filter(({ becomes }) => ![...posted, ...drafts].some(({ id }) => id === becomes))
      .map(({ key }) => key),
);

/** Whether a list belongs on the device. One that does not is erased, and leaves memory with its screen. */
export const selectIsKept = createSelector(
  [selectStandingSources, selectMemberships, selectUnsentKeys],
  (sources, memberships, unsentKeys) => {
    const rosters = memberships.map(({ group_id }) => membersOf(group_id));
    const keys = new Set([...sources, ...rosters].map(({ key }) => key).concat(unsentKeys));
    return (key: string) => keys.has(key);
  },
);

const keysOf = (kinds: Kind[]) =>
  createSelector([selectStandingSources], (sources) =>
    sources.map(({ key }) => key).filter((key) => kinds.some((kind) => kind === kindOf(key))),
  );

function statusOf(...kinds: Kind[]) {
  const selectKeys = keysOf(kinds);
  return (state: RootState) => selectStatus(state, selectKeys(state));
}

const selectOpenKeys = keysOf(['memberships', 'open', 'posted']);

/** While this holds, a request that is in none of the lists is not open. */
export const selectKnowsAllOpen = (state: RootState) => selectAllLive(state, selectOpenKeys(state));

const selectGroupKeys = keysOf(['memberships', 'group', 'invites']);

/** The same, for groups and invites. */
export const selectKnowsAllGroups = (state: RootState) => selectAllLive(state, selectGroupKeys(state));

export const selectDashboardStatus = statusOf('memberships', 'posted', 'covers');
export const selectFeedStatus = statusOf('memberships', 'open', 'passes');
export const selectGroupsStatus = statusOf('memberships', 'group', 'invites');
export const selectTimetableStatus = statusOf('memberships', 'group', 'savedClasses', 'studios');
