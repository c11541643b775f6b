// A second, much smaller account of how the product behaves, which the server is compared with. It
// imports nothing from domain/ or functions/, so that a mistake there is not repeated here.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** What the model expects of a call. An `idle` one changes nothing, and may be answered either way. */
export type Verdict = 'done' | 'refused' | 'already_covered' | 'idle';

export const endOf = (request) => request.starts_at + request.duration_min * MINUTE;
export const overlap = (a, b) => a.starts_at < endOf(b) && b.starts_at < endOf(a);

/** A group's members are kept in the order in which they joined. */
export const membersOf = (world, groupId) => world.groups[groupId]?.members ?? {};
export const memberOf = (world, { group_id }, uid) => membersOf(world, group_id)[uid];

export function sees(world, request, uid) {
  if (request.status === 'draft') return uid === request.poster_id;
  const member = memberOf(world, request, uid);
  return Boolean(member) && (request.phase === 'all' || member.is_priority || uid === request.poster_id);
}

export const isPoster = (world, request, uid) => uid === request.poster_id && sees(world, request, uid);

export const isInCharge = (world, request, uid) =>
  sees(world, request, uid) && (uid === request.poster_id || memberOf(world, request, uid).role === 'admin');

export function isEligible(world, request, uid) {
  const formats = memberOf(world, request, uid)?.qualified_formats;
  return (
    Boolean(formats) &&
    uid !== request.poster_id &&
    (formats.length === 0 || formats.includes(request.format))
  );
}

export const isOpen = (world, request) => request.status === 'open' && world.now < request.starts_at;
export const isHeld = (world, request) => request.status === 'claimed' && world.now < endOf(request);
export const isLive = (world, request) => isOpen(world, request) || isHeld(world, request);

/** Records that an alert is due to whoever `meant` holds for by the time it goes out. */
export function tell(world, kind, request, meant) {
  world.due.push({ kind, request: structuredClone(request), meant });
}

export const callOut = (world, request, meant) =>
  tell(world, request.sos ? 'sos' : 'new_request', request, meant);

export const person = (wanted) => (_world, _request, uid) => uid === wanted;
export const but = (uids, meant) => (world, request, uid) =>
  !uids.includes(uid) && meant(world, request, uid);
export const couldClaim = (world, request, uid) =>
  sees(world, request, uid) && isEligible(world, request, uid);
const worthAskingAgain = (world, request, uid) =>
  ['open', 'claimed'].includes(world.requests[request.id]?.status) &&
  couldClaim(world, request, uid) &&
  !request.passed.includes(uid);

export function openToAll(request) {
  Object.assign(request, { phase: 'all', opens_at: null });
}

export function endHeadStart(world, request) {
  openToAll(request);
  callOut(world, request, but(request.early, couldClaim));
}

function endClaim(request, how) {
  request.covers.at(-1).status = how;
  Object.assign(request, { claimed_by: null, flags: [], check_in: null });
}

export function reopen(world, request, how, actor) {
  const substitute = request.claimed_by;
  endClaim(request, how);
  Object.assign(request, { status: 'open', revision: request.revision + 1, marksFrom: world.now });
  tell(world, how, request, but([actor], isPoster));
  tell(world, how, request, but([actor], person(substitute)));
  if (isOpen(world, request)) callOut(world, request, but([actor, substitute], worthAskingAgain));
}

export function cancel(world, request) {
  if (request.claimed_by) {
    tell(world, 'cancelled', request, person(request.claimed_by));
    endClaim(request, 'cancelled');
  }
  Object.assign(request, { status: 'cancelled', opens_at: null });
}

function chaseOpen(world, request, crossed) {
  if (!isOpen(world, request)) {
    request.status = 'expired';
    openToAll(request);
    return tell(world, 'expired', request, isInCharge);
  }
  const opens = request.opens_at !== null && world.now >= request.opens_at;
  if (opens) endHeadStart(world, request);
  const justTold = opens ? world.people.filter((uid) => !request.early.includes(uid)) : [];
  if (crossed(48) || crossed(12)) tell(world, 'nudge', request, but(justTold, worthAskingAgain));
  if (crossed(24) || crossed(3)) tell(world, 'uncovered', request, isInCharge);
}

function chaseClaimed(world, request, crossed) {
  const no_show = request.flags.includes('cant_make_it');
  if (!isHeld(world, request)) {
    Object.assign(request, { status: 'completed', no_show, flags: [] });
    request.covers.at(-1).status = no_show ? 'no_show' : 'completed';
    return no_show || tell(world, 'reminder_ack', request, person(request.claimed_by));
  }
  if (world.now >= request.starts_at || no_show || request.flags.includes('removed')) return;
  if (crossed(24)) {
    request.check_in = 'asked';
    tell(world, 'still_on', request, person(request.claimed_by));
  } else if (crossed(12) && request.check_in === 'asked') {
    request.check_in = 'unanswered';
    tell(world, 'not_confirmed', request, isPoster);
  }
}

/** Does to a request what time has made due. */
export function catchUp(world, request) {
  const { marksFrom, starts_at, status } = request;
  const crossed = (hours) => marksFrom < starts_at - hours * HOUR && starts_at - hours * HOUR <= world.now;
  if (status === 'open') chaseOpen(world, request, crossed);
  if (status === 'claimed') chaseClaimed(world, request, crossed);
  if (status !== 'draft' && world.now >= endOf(request) + 30 * DAY) request.door_code = undefined;
  request.marksFrom = world.now;
}

/** Takes the alerts that are due, each as `who kind request`. */
export const takeAlerts = (world) =>
  world.due
    .splice(0)
    .flatMap(({ kind, request, meant }) =>
      world.people.filter((uid) => meant(world, request, uid)).map((uid) => `${uid} ${kind} ${request.id}`),
    )
    .sort();
