import { alertOf } from '../alerts/audience';
import type { ClassRequest, Cover } from '../model/requests';
import { enforce, refuse } from '../refusals';
import { type Change, deedOf, OPEN_TO_ALL, requireRevision, UNCLAIMED } from './change';
import {
  awaitsConfirmation,
  findOverlap,
  type Viewer,
  whyNotClaim,
  whyNotFlag,
  whyNotMarkNoShow,
  whyNotRelease,
  whyNotReopen,
  whyOver,
} from './permissions';
import { callOut } from './posting';

/** A person acting on the revision of a request that they saw. */
export interface Attempt {
  viewer: Viewer;
  revision: number;
  now: number;
}

export function claim(
  before: ClassRequest,
  { viewer, revision, now }: Attempt,
  covers: readonly Cover[],
  coverId: string,
): Change | null {
  if (before.claimed_by === viewer.user_id) return null;
  enforce(whyNotClaim(before, viewer, covers, now));
  requireRevision(before, revision);
  const deed = deedOf('claimed', before, viewer);
  const after: ClassRequest = {
    ...before,
    ...OPEN_TO_ALL,
    status: 'claimed',
    claimed_by: deed.user_id,
    claimer_name: deed.name,
    claimed_at: now,
    cover_id: coverId,
    chased_until: now,
  };
  return {
    before,
    after,
    deed,
    alerts: [alertOf('claimed', after, { poster: true, admins: 'watching' }, deed.user_id)],
  };
}

function requireClaimer(request: ClassRequest, { viewer, now }: Attempt) {
  enforce(whyOver(request, now));
  if (request.claimed_by !== viewer.user_id) refuse('not_claimer');
}

export function confirm(before: ClassRequest, attempt: Attempt, covers: readonly Cover[]): Change | null {
  const { viewer, revision } = attempt;
  requireClaimer(before, attempt);
  if (!awaitsConfirmation(before)) return null;
  if (!viewer.membership) refuse('not_member');
  requireRevision(before, revision);
  if (before.flags.includes('changed') && findOverlap(before, covers)) refuse('overlap');
  const after: ClassRequest = {
    ...before,
    flags: [],
    check_in: before.check_in && 'confirmed',
    // So that a late retry of "I can't make it" does not bring the flag back.
    revision: before.revision + Number(before.flags.includes('cant_make_it')),
  };
  return {
    before,
    after,
    deed: deedOf('confirmed', before, viewer),
    alerts: [alertOf('confirmed', after, { poster: true }, viewer.user_id)],
  };
}

export function flag(before: ClassRequest, attempt: Attempt): Change | null {
  const { viewer, revision, now } = attempt;
  requireClaimer(before, attempt);
  if (before.flags.includes('cant_make_it')) return null;
  requireRevision(before, revision);
  enforce(whyNotFlag(before, now));
  const after: ClassRequest = {
    ...before,
    flags: [...before.flags, 'cant_make_it'],
    revision: before.revision + 1,
  };
  return {
    before,
    after,
    deed: deedOf('cant_make_it', before, viewer),
    alerts: [alertOf('cant_make_it', after, { poster: true, admins: 'all' }, viewer.user_id)],
  };
}

/** Ends a claim and looks for a substitute again. */
export function vacate(
  before: ClassRequest,
  kind: 'released' | 'reopened',
  viewer: Viewer,
  now: number,
): Change {
  const after: ClassRequest = {
    ...before,
    ...UNCLAIMED,
    status: 'open',
    revision: before.revision + 1,
    chased_until: now,
  };
  const alerts = [alertOf(kind, after, { poster: true, substitute: before.claimed_by }, viewer.user_id)];
  if (now < after.starts_at)
    alerts.push(callOut(after, { eligible: 'unpassed', except: [before.claimed_by, viewer.user_id] }));
  return { before, after, alerts, deed: deedOf(kind, before, viewer) };
}

export function release(before: ClassRequest, attempt: Attempt): Change {
  requireClaimer(before, attempt);
  requireRevision(before, attempt.revision);
  enforce(whyNotRelease(before, attempt.now));
  return vacate(before, 'released', attempt.viewer, attempt.now);
}

export function reopen(before: ClassRequest, { viewer, revision, now }: Attempt): Change {
  enforce(whyNotReopen(before, viewer, now));
  requireRevision(before, revision);
  return vacate(before, 'reopened', viewer, now);
}

export function recordNoShow(before: ClassRequest, viewer: Viewer): Change | null {
  enforce(whyNotMarkNoShow(before, viewer));
  if (before.no_show) return null;
  const after = { ...before, no_show: true };
  return {
    before,
    after,
    deed: deedOf('no_show', before, viewer),
    alerts: [alertOf('no_show', after, { substitute: after.claimed_by }, viewer.user_id)],
  };
}
