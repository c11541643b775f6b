import type { Alert } from '../alerts/audience';
import {
  type ClassRequest,
  type Cover,
  coveredClassSchema,
  type Handoff,
  type HistoryEntry,
} from '../model/requests';
import { refuse } from '../refusals';
import { FORMER_MEMBER } from '../text';
import type { Viewer } from './permissions';

/** What a decision about a request comes to. A decision that returns null is a retry: it is already done. */
export interface Change {
  before: ClassRequest | null;
  after: ClassRequest;
  alerts: Alert[];
  /** The line that it adds to the request's history. */
  deed?: Deed;
  handoff?: Handoff;
}

export interface Deed extends Pick<HistoryEntry, 'kind' | 'user_id'> {
  name: string;
}

export const UNCLAIMED = {
  claimed_by: null,
  claimer_name: null,
  claimed_at: null,
  cover_id: null,
  flags: [],
  check_in: null,
} satisfies Partial<ClassRequest>;

export const OPEN_TO_ALL = {
  phase: 'all',
  opens_at: null,
  alerted_early: [],
} satisfies Partial<ClassRequest>;

export function deedOf(kind: Deed['kind'], request: ClassRequest, { user_id, membership }: Viewer): Deed {
  const formerName = user_id === request.poster_id ? request.poster_name : request.claimer_name;
  return { kind, user_id, name: membership?.display_name ?? formerName ?? FORMER_MEMBER };
}

export function requireRevision(request: ClassRequest, seen: number) {
  if (seen !== request.revision) refuse('changed');
}

/** The substitute's own record, where the change begins, alters or ends a claim. */
export function coverAfter({ before, after, deed }: Change): Cover | null {
  if (before?.status === 'completed' && before.no_show === after.no_show) return null;
  const held = after.cover_id ? after : before;
  if (!held?.cover_id || !held.claimed_by) return null;
  const givenUp = deed?.kind === 'released' ? 'released' : 'reopened';
  const status = after.status === 'open' || after.status === 'expired' ? givenUp : after.status;
  return {
    ...coveredClassSchema.parse(held),
    id: held.cover_id,
    request_id: held.id,
    user_id: held.claimed_by,
    user_name: held.claimer_name ?? FORMER_MEMBER,
    status: after.no_show ? 'no_show' : status,
  };
}

const isTallied = (request: ClassRequest | null) => request?.status === 'completed' && !request.no_show;

/** What the change adds to the substitute's and the poster's tallies: 1, 0 or -1. */
export const tallyStep = ({ before, after }: Change) => Number(isTallied(after)) - Number(isTallied(before));

export const LIVE_STATUSES: ClassRequest['status'][] = ['open', 'claimed'];

export const isLive = (request: ClassRequest) => LIVE_STATUSES.includes(request.status);
