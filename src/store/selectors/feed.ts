import { isEligible, passStands } from '../../../domain/eligibility';
import type { ClassRequest } from '../../../domain/model/requests';
import { whyNotClaim } from '../../../domain/requests/permissions';
import { selectPreferences } from '../slices/preferences';
import { selectNow } from '../slices/time';
import type { RootState } from '../store';
import { bySoonest, selectCovers, selectOpenRequests } from './classes';
import { selectMembershipsByGroup, selectViewer } from './groups';
import { allOfKind, createListSelector, indexBy } from './lists';

const ORDERS = {
  newest: (a: ClassRequest, b: ClassRequest) => b.created_at - a.created_at || bySoonest(a, b),
  soonest: bySoonest,
};

const selectPasses = indexBy(allOfKind('passes'), (pass) => pass.request_id);

const selectClaimable = createListSelector(
  [
    selectOpenRequests,
    selectMembershipsByGroup,
    (state: RootState) => selectPreferences(state).feedOrder,
    selectNow,
  ],
  (requests, mine, order, now) =>
    requests
      .filter((request) => {
        const membership = mine.get(request.group_id);
        return membership && now < request.starts_at && isEligible(membership, request);
      })
      .sort((a, b) => Number(b.sos) - Number(a.sos) || ORDERS[order](a, b)),
);

const feedPart = (passed: boolean) =>
  createListSelector([selectClaimable, selectPasses], (requests, passes) =>
    requests.filter((request) => passStands(passes.get(request.id), request) === passed),
  );

/** SOS first, then in the order that the person chose. */
export const selectFeed = feedPart(false);
export const selectPassedFeed = feedPart(true);

export const selectIsPassed = (state: RootState, request: ClassRequest) =>
  passStands(selectPasses(state).get(request.id), request);

export const selectWhyNotClaim = (state: RootState, request: ClassRequest) =>
  whyNotClaim(request, selectViewer(state, request.group_id), selectCovers(state), selectNow(state));
