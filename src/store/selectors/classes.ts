import { createSelector } from '@reduxjs/toolkit';
import type { ClassRequest, Cover } from '../../../domain/model/requests';
import { awaitsConfirmation, handoffClosesAt } from '../../../domain/requests/permissions';
import { standingOf } from '../../../domain/requests/wording';
import { DAY, endOf } from '../../../domain/time';
import { selectNow } from '../slices/time';
import type { RootState } from '../store';
import { selectMembershipsByGroup } from './groups';
import { allOfKind, createListSelector, indexBy } from './lists';

/** One of a person's own classes: a request that they posted, or a cover that they claimed. */
export type MyClass = ClassRequest | Cover;

export const isCover = (item: MyClass): item is Cover => 'request_id' in item;
export const requestIdOf = (item: MyClass) => (isCover(item) ? item.request_id : item.id);
export const bySoonest = (a: { starts_at: number }, b: { starts_at: number }) => a.starts_at - b.starts_at;

/** The person is to teach the class, or did. */
export const isTaught = ({ status }: Cover) => status === 'claimed' || status === 'completed';

export const selectOpenRequests = allOfKind('open');
export const selectPostedRequests = allOfKind('posted');

/** Covers from about a day ago onwards, however they ended. */
export const selectRecentCovers = allOfKind('covers');

export const selectCovers = createListSelector([selectRecentCovers], (covers) =>
  covers.filter((cover) => cover.status === 'claimed').sort(bySoonest),
);

/** The covers whose handoff the person may read now. It goes by the clock, so it holds offline too. */
export const selectCoversWithAccess = createListSelector(
  [selectRecentCovers, selectMembershipsByGroup, selectNow],
  (covers, mine, now) =>
    covers.filter((cover) => isTaught(cover) && mine.has(cover.group_id) && now < handoffClosesAt(cover)),
);

export const selectDrafts = createListSelector([allOfKind('drafts')], (drafts) =>
  [...drafts].sort((a, b) => b.updated_at - a.updated_at),
);

export const selectPendingAcks = createListSelector([allOfKind('acks')], (acks) => [...acks].sort(bySoonest));

export const selectMyClasses = createListSelector(
  [selectPostedRequests, selectCovers, selectNow],
  (requests, covers, now): MyClass[] =>
    [...requests, ...covers].filter((item) => now < endOf(item)).sort(bySoonest),
);

export const selectNextCover = (state: RootState) => selectMyClasses(state).find(isCover);

export const selectNeedsAttention = createListSelector([selectMyClasses], (classes) =>
  classes.filter((item) =>
    isCover(item) ? awaitsConfirmation(item) : standingOf(item).tone === 'attention',
  ),
);

/** "This week" is the seven days from now, so that a Sunday evening does not read as a free week. */
export const selectFigures = createListSelector([selectMyClasses, selectNow], (classes, now) => ({
  stillOpen: classes.filter((item) => item.status === 'open').length,
  coveringThisWeek: classes.filter((item) => isCover(item) && item.starts_at < now + 7 * DAY).length,
}));

export const selectListedRequests = indexBy(
  createSelector(
    [selectOpenRequests, selectPostedRequests, allOfKind('claimed')],
    (open, posted, claimed) => [...open, ...posted, ...claimed],
  ),
  (request) => request.id,
);

/** A request that is open to the person, or that they posted or hold. `useRequest` finds any other. */
export const selectListedRequest = (state: RootState, id: string) => selectListedRequests(state).get(id);

const selectLatestCovers = indexBy(
  createSelector([selectRecentCovers], (covers) =>
    [...covers].sort((a, b) => (a.claimed_at ?? 0) - (b.claimed_at ?? 0)),
  ),
  (cover) => cover.request_id,
);

export const selectCoverOf = (state: RootState, requestId: string) =>
  selectLatestCovers(state).get(requestId);
