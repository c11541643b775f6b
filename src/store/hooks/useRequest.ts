import { canReadContact, canReadHandoff, canReadHistory } from '../../../domain/requests/permissions';
import { contactOf, handoffOf, historyOf, requestById } from '../../repositories/requests';
import type { Source } from '../../repositories/source';
import {
  selectCoverOf,
  selectCoversWithAccess,
  selectDrafts,
  selectListedRequest,
} from '../selectors/classes';
import { selectViewer } from '../selectors/groups';
import { selectStatus, type Status } from '../selectors/lists';
import { selectNow } from '../slices/time';
import { useAppSelector } from '../store';
import { useLive } from './useLive';

type RequestId = string | null | undefined;

/**
 * One request, at once from the lists where it is in them, and live from then on. A substitute who has
 * left the group gets only `cover`.
 */
export function useRequest(id: RequestId) {
  const live = useLive(id ? requestById(id) : null);
  const listed = useAppSelector((state) =>
    id ? (selectListedRequest(state, id) ?? selectDrafts(state).find((draft) => draft.id === id)) : undefined,
  );
  const cover = useAppSelector((state) => (id ? selectCoverOf(state, id) : undefined));
  const found = live.status === 'ready' ? live.items[0] : listed;
  const viewer = useAppSelector((state) => selectViewer(state, found?.group_id ?? cover?.group_id));
  const membershipStatus = useAppSelector((state) => selectStatus(state, ['memberships']));

  const draft = found?.status === 'draft' ? found : undefined;
  const request = found?.status !== 'draft' && viewer.membership ? found : undefined;
  const obstacle = [live.status, membershipStatus].find((each) => each !== 'ready');
  const status: Status = (request ?? draft) ? 'ready' : (obstacle ?? 'gone');
  return { request, draft, cover, viewer, status, retry: live.retry };
}

/** Never asks for a document that the rules would refuse. */
function usePrivate<T>(source: Source<T> | null, requestStatus: Status) {
  const live = useLive(source);
  const status: Status = source ? live.status : requestStatus === 'ready' ? 'gone' : requestStatus;
  return { value: live.items[0], allowed: source !== null, status, retry: live.retry };
}

/** For the person's own covers it comes from secure storage when there is no signal. */
export function useHandoff(id: RequestId) {
  const { request, draft, viewer, status } = useRequest(id);
  const allowed = useAppSelector((state) =>
    request
      ? canReadHandoff(request, viewer, selectNow(state))
      : draft !== undefined || selectCoversWithAccess(state).some((cover) => cover.request_id === id),
  );
  return usePrivate(id && allowed ? handoffOf(id) : null, status);
}

export function useContact(id: RequestId) {
  const { request, viewer, status } = useRequest(id);
  return usePrivate(request && canReadContact(request, viewer) ? contactOf(request.id) : null, status);
}

export function useHistory(id: RequestId) {
  const { request, viewer, status } = useRequest(id);
  return usePrivate(request && canReadHistory(request, viewer) ? historyOf(request.id) : null, status);
}
