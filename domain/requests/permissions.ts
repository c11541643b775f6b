import { canSee, isEligible } from '../eligibility';
import type { Membership } from '../model/groups';
import type { ClassRequest, Cover } from '../model/requests';
import type { Reason } from '../refusals';
import { DAY, endOf, HOUR, overlaps, type Span } from '../time';

// Each `whyNot…` gives the refusal that an action would meet, or null. Screens choose their buttons
// with them, and the server enforces them.

export interface Viewer {
  user_id: string;
  /** Their membership of the request's group. A removed substitute has none. */
  membership: Membership | null;
}

type HeldCover = Span & Pick<Cover, 'request_id' | 'status'>;

/** A claim, as either its request or its cover shows it. */
type Claim = Span & Pick<ClassRequest, 'flags' | 'check_in'>;

const isPoster = (request: ClassRequest, viewer: Viewer) =>
  viewer.membership !== null && request.poster_id === viewer.user_id;

const isOverseer = (request: ClassRequest, { membership }: Viewer) =>
  membership?.role === 'admin' && canSee(membership, request);

export const canReadHistory = (request: ClassRequest, viewer: Viewer) =>
  isPoster(request, viewer) || isOverseer(request, viewer);

export const handoffClosesAt = (span: Span) => endOf(span) + DAY;

export const canReadHandoff = (request: ClassRequest, viewer: Viewer, now: number) =>
  canReadHistory(request, viewer) ||
  (viewer.membership !== null &&
    request.claimed_by === viewer.user_id &&
    request.handoff_state === 'open' &&
    now < handoffClosesAt(request));

export const canReadContact = (request: ClassRequest, viewer: Viewer) =>
  request.status === 'claimed' &&
  viewer.membership !== null &&
  [request.poster_id, request.claimed_by].includes(viewer.user_id);

/** Goes by the clock as well as the status, since the sweep can be up to a minute behind. */
export function whyOver(request: ClassRequest, now: number): Reason | null {
  if (request.status === 'cancelled') return 'cancelled';
  if (request.status === 'expired' || (request.status === 'open' && now >= request.starts_at))
    return 'started';
  return request.status === 'completed' || now >= endOf(request) ? 'ended' : null;
}

export const findOverlap = <Held extends HeldCover>(
  request: Span & { id: string },
  covers: readonly Held[],
) =>
  covers.find(
    (cover) => cover.status === 'claimed' && cover.request_id !== request.id && overlaps(cover, request),
  );

export function whyNotClaim(
  request: ClassRequest,
  viewer: Viewer,
  covers: readonly HeldCover[],
  now: number,
): Reason | null {
  const { membership } = viewer;
  if (!membership) return 'not_member';
  if (isPoster(request, viewer)) return 'own_request';
  if (!canSee(membership, request) && now < (request.opens_at ?? Infinity)) return 'head_start';
  const over = whyOver(request, now);
  if (over) return over;
  if (request.status === 'claimed') return 'already_covered';
  if (!isEligible(membership, request)) return 'not_qualified';
  return findOverlap(request, covers) ? 'overlap' : null;
}

export const whyNotEdit = (request: ClassRequest, viewer: Viewer, now: number): Reason | null =>
  isPoster(request, viewer) ? whyOver(request, now) : 'not_poster';

/** An SOS that was already sent is no refusal, but screens hide the button once `sos` is set. */
export const whyNotSos = (request: ClassRequest, viewer: Viewer, now: number): Reason | null =>
  whyNotEdit(request, viewer, now) ?? (request.status === 'open' ? null : 'not_open');

/** Admins stand in for a poster who has left. */
export const whyNotCancel = (request: ClassRequest, viewer: Viewer, now: number): Reason | null =>
  request.poster_left && isOverseer(request, viewer)
    ? whyOver(request, now)
    : whyNotEdit(request, viewer, now);

export function whyNotReopen(request: ClassRequest, viewer: Viewer, now: number): Reason | null {
  if (!canReadHistory(request, viewer)) return 'not_poster';
  return whyOver(request, now) ?? (request.status === 'claimed' ? null : 'not_claimed');
}

/** As with SOS, screens also hide the button once `no_show` is set. */
export function whyNotMarkNoShow(request: ClassRequest, viewer: Viewer): Reason | null {
  if (!canReadHistory(request, viewer)) return 'not_poster';
  return request.status === 'completed' ? null : 'not_completed';
}

/** Inside 4 hours a claim cannot be released, so claiming asks first. */
export const isFinalClaim = (span: Span, now: number) => span.starts_at - now < 4 * HOUR;

export function whyNotRelease(claim: Claim, now: number): Reason | null {
  if (now >= endOf(claim)) return 'ended';
  const excused = claim.flags.includes('changed') || claim.flags.includes('removed');
  return isFinalClaim(claim, now) && !excused ? 'too_late_to_release' : null;
}

/** "I can't make it" is offered exactly when it is too late to release. */
export function whyNotFlag(claim: Claim, now: number): Reason | null {
  const reason = whyNotRelease(claim, now);
  return reason === 'too_late_to_release' ? null : (reason ?? 'release_instead');
}

export const awaitsConfirmation = (claim: Claim) =>
  claim.flags.length > 0 || claim.check_in === 'asked' || claim.check_in === 'unanswered';
