import {
  but,
  callOut,
  cancel,
  couldClaim,
  endHeadStart,
  HOUR,
  isEligible,
  isHeld,
  isInCharge,
  isLive,
  isOpen,
  isPoster,
  memberOf,
  MINUTE,
  openToAll,
  overlap,
  person,
  reopen,
  sees,
  tell,
} from './world';

const fieldsOf = ({ request_id, revision, starts_at, ...fields }) =>
  starts_at ? { ...fields, starts_at: Date.parse(starts_at) } : fields;

const others = (world, request) => Object.values(world.requests).filter(({ id }) => id !== request.id);

const isDouble = (world, request) =>
  others(world, request).some(
    (other) =>
      isLive(world, other) &&
      ['poster_id', 'studio', 'title', 'starts_at'].every((key) => other[key] === request[key]),
  );

const clashes = (world, request, uid) =>
  others(world, request).some(
    (other) => other.status === 'claimed' && other.claimed_by === uid && overlap(other, request),
  );

const headStartEnd = (world, request, wanted) => {
  const end = Math.min(wanted, request.starts_at - 90 * MINUTE);
  return request.starts_at - world.now >= 2 * HOUR && end > world.now ? end : null;
};

const draftOf = (who, input) => ({
  ...fieldsOf(input),
  id: input.request_id,
  poster_id: who,
  status: 'draft',
  covers: [],
});

function saveDraft(world, who, input) {
  const known = world.requests[input.request_id];
  if (!memberOf(world, input, who) || (known && (known.poster_id !== who || known.status !== 'draft')))
    return 'refused';
  world.requests[input.request_id] = draftOf(who, input);
}

function publishRequest(world, who, input) {
  const known = world.requests[input.request_id];
  if (!memberOf(world, input, who) || (known && known.poster_id !== who)) return 'refused';
  if (known && known.status !== 'draft') return 'idle';
  const request = {
    ...draftOf(who, input),
    status: 'open',
    revision: 0,
    claimed_by: null,
    flags: [],
    check_in: null,
    no_show: false,
    passed: [],
    marksFrom: world.now,
  };
  if (request.starts_at <= world.now || isDouble(world, request)) return 'refused';

  const early = world.people.filter(
    (uid) => isEligible(world, request, uid) && memberOf(world, request, uid).is_priority,
  );
  const wanted = world.now + world.groups[input.group_id].priority_window_min * MINUTE;
  const opens_at = early.length > 0 && !request.sos ? headStartEnd(world, request, wanted) : null;
  world.requests[request.id] = Object.assign(request, {
    early,
    opens_at,
    phase: opens_at ? 'priority' : 'all',
  });
  const later = opens_at ? world.people.filter((uid) => !early.includes(uid)) : [];
  callOut(world, request, but(later, couldClaim));
}

function editRequest(world, who, request, input) {
  const patch = fieldsOf(input);
  const changed = (...names) => names.some((name) => name in patch && patch[name] !== request[name]);
  if (!isPoster(world, request, who)) return 'refused';
  if (!changed(...Object.keys(patch))) return 'idle';
  if (!isLive(world, request) || input.revision !== request.revision) return 'refused';
  if (changed('format') && request.claimed_by) return 'refused';
  if ((changed('starts_at') && patch.starts_at <= world.now) || isDouble(world, { ...request, ...patch }))
    return 'refused';

  const [moved, newTerms] = [
    changed('starts_at'),
    changed('starts_at', 'duration_min', 'studio', 'pay_minor'),
  ];
  const [reformatted, asItWas] = [changed('format'), { ...request }];
  Object.assign(request, patch, { revision: request.revision + 1 });
  if (reformatted && request.phase === 'all')
    callOut(
      world,
      request,
      (_world, edited, uid) => couldClaim(world, edited, uid) && !isEligible(world, asItWas, uid),
    );
  if (moved) Object.assign(request, { marksFrom: world.now, check_in: null });
  if (moved && request.opens_at) {
    request.opens_at = headStartEnd(world, request, request.opens_at);
    if (!request.opens_at) endHeadStart(world, request);
  }
  if (request.claimed_by && newTerms) request.flags = [...new Set([...request.flags, 'changed'])];
  if (request.claimed_by) tell(world, 'edited', request, person(request.claimed_by));
}

function claimRequest(world, who, request, { revision }) {
  if (request.claimed_by === who) return 'done';
  if (isHeld(world, request) && memberOf(world, request, who) && who !== request.poster_id)
    return 'already_covered';
  if (!isOpen(world, request) || !isEligible(world, request, who)) return 'refused';
  if (!sees(world, request, who) && world.now < request.opens_at) return 'refused';
  if (revision !== request.revision || clashes(world, request, who)) return 'refused';
  openToAll(request);
  Object.assign(request, { status: 'claimed', claimed_by: who, marksFrom: world.now });
  request.covers.push({ user_id: who, status: 'claimed' });
  tell(world, 'claimed', request, isPoster);
}

const mayRelease = (world, { starts_at, flags }) =>
  starts_at - world.now >= 4 * HOUR || flags.includes('changed') || flags.includes('removed');

const ON_A_REQUEST = {
  editRequest,
  claimRequest,
  sendSos(world, who, request) {
    if (!isPoster(world, request, who)) return 'refused';
    if (request.sos) return 'idle';
    if (!isOpen(world, request)) return 'refused';
    openToAll(request);
    Object.assign(request, { sos: true, passed: [] });
    tell(world, 'sos', request, couldClaim);
  },
  cancelRequest(world, who, request) {
    if (!(request.orphaned ? isInCharge : isPoster)(world, request, who)) return 'refused';
    if (request.status === 'cancelled') return 'done';
    return isLive(world, request) ? cancel(world, request) : 'refused';
  },
  releaseClaim(world, who, request, { revision }) {
    if (revision !== request.revision) return 'idle';
    const allowed = isHeld(world, request) && request.claimed_by === who && mayRelease(world, request);
    return allowed ? reopen(world, request, 'released', who) : 'refused';
  },
  reopenRequest(world, who, request, { revision }) {
    if (revision !== request.revision) return 'idle';
    return isHeld(world, request) && isInCharge(world, request, who)
      ? reopen(world, request, 'reopened', who)
      : 'refused';
  },
  flagClaim(world, who, request, { revision }) {
    if (!isHeld(world, request) || request.claimed_by !== who) return 'refused';
    if (request.flags.includes('cant_make_it')) return 'done';
    if (revision !== request.revision || mayRelease(world, request)) return 'refused';
    request.flags.push('cant_make_it');
    request.revision++;
    tell(world, 'cant_make_it', request, but([who], isInCharge));
  },
  confirmClaim(world, who, request, { revision }) {
    const { flags, check_in } = request;
    if (!isHeld(world, request) || request.claimed_by !== who) return 'refused';
    if (flags.length === 0 && [null, 'confirmed'].includes(check_in)) return 'done';
    if (!memberOf(world, request, who) || revision !== request.revision) return 'refused';
    if (flags.includes('changed') && clashes(world, request, who)) return 'refused';
    if (flags.includes('cant_make_it')) request.revision++;
    Object.assign(request, { flags: [], check_in: check_in && 'confirmed' });
    tell(world, 'confirmed', request, isPoster);
  },
  markNoShow(world, who, request) {
    if (request.status !== 'completed' || !isInCharge(world, request, who)) return 'refused';
    if (request.no_show) return 'done';
    request.no_show = true;
    request.covers.at(-1).status = 'no_show';
    tell(world, 'no_show', request, but([who], person(request.claimed_by)));
  },
  pass(world, who, request) {
    if (request.status !== 'open' || !sees(world, request, who)) return 'refused';
    if (who === request.poster_id) return 'idle';
    request.passed.push(who);
  },
  unpass(_world, who, request) {
    if (request.status !== 'open') return 'refused';
    request.passed = request.passed.filter((uid) => uid !== who);
  },
};

const onPublished = (move) => (world, who, input) => {
  const request = world.requests[input.request_id];
  return request && request.status !== 'draft' ? move(world, who, request, input) : 'refused';
};

/** Each changes the world as its call should. One that returns no verdict is `done`. */
export const REQUEST_MOVES = {
  saveDraft,
  publishRequest,
  ...Object.fromEntries(Object.entries(ON_A_REQUEST).map(([name, move]) => [name, onPublished(move)])),
};
