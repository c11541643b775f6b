import fc from 'fast-check';
import { DAY, endOf, HOUR, isEligible, isHeld, isInCharge, isLive, isOpen, membersOf, MINUTE } from './world';

// A story is a list of steps. Each holds only the kinds of its calls and some dice, which become people,
// requests and times once the state of the world at that step is known.

const WEIGHTS = {
  publishRequest: 60,
  saveDraft: 8,
  claimRequest: 70,
  editRequest: 35,
  sendSos: 12,
  cancelRequest: 8,
  releaseClaim: 16,
  reopenRequest: 10,
  flagClaim: 14,
  confirmClaim: 18,
  markNoShow: 8,
  pass: 20,
  unpass: 6,
  updateMember: 18,
  updateGroup: 4,
  handOverGroup: 3,
  removeMember: 9,
  join: 14,
  retry: 20,
  deleteGroup: 1,
  deleteAccount: 1,
};

/** These take several requests to the backend, so they have no single moment at which they happen. */
const NEVER_AT_ONCE = ['pass', 'unpass', 'join', 'retry', 'deleteGroup', 'deleteAccount'];

const dice = fc.array(fc.nat(9999), { minLength: 12, maxLength: 12 });
const kindAmong = (names: string[]) =>
  fc.oneof(...names.map((name) => ({ arbitrary: fc.constant(name), weight: WEIGHTS[name] })));
const callAmong = (names: string[]) => fc.record({ kind: kindAmong(names), dice });

const kinds = Object.keys(WEIGHTS);
const step = fc.record({
  dice,
  calls: fc.oneof(
    { weight: 19, arbitrary: fc.tuple(callAmong(kinds)) },
    {
      weight: 1,
      arbitrary: fc.array(callAmong(kinds.filter((kind) => !NEVER_AT_ONCE.includes(kind))), {
        minLength: 2,
        maxLength: 3,
      }),
    },
  ),
});

export const storyOf = (steps: number) => fc.array(step, { minLength: steps, maxLength: steps });

export const idOf = (number: number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
export const GROUP_IDS = [idOf(9001), idOf(9002)];

function roller(rolls: number[]) {
  let used = 0;
  const pick = (options) => options[rolls[used++ % rolls.length] % options.length];
  const oneIn = (odds: number) => rolls[used++ % rolls.length] % odds === 0;
  /** Usually an option that suits, so that stories get somewhere, and now and then any. */
  const mostly = (options, suits) => pick(oneIn(7) || !options.some(suits) ? options : options.filter(suits));
  return { pick, oneIn, mostly };
}

/** The time of a step: a moment on, some hours on, or on or just short of one of a request's boundaries. */
export function timeOf(world, rolls: number[]) {
  const { pick, oneIn, mostly } = roller(rolls);
  if (!oneIn(5)) return { now: world.now + 1, sweepFirst: false };
  const request = mostly(Object.values(world.requests), (each) => isLive(world, each));
  const boundaries = request
    ? [
        request.opens_at,
        ...[48, 24, 12, 4, 3, 0].map((hours) => request.starts_at - hours * HOUR),
        ...[0, 1, 30].map((days) => endOf(request) + days * DAY),
      ]
    : [];
  const next = boundaries
    .filter((at) => at > world.now + 1)
    .sort((a, b) => a - b)
    .slice(0, 2);
  const now = pick([...next, ...next.map((at) => at - 1), world.now + pick([10 * MINUTE, HOUR, 5 * HOUR])]);
  return { now, sweepFirst: !oneIn(3) };
}

const AHEAD = [
  HOUR,
  2 * HOUR - 1,
  2 * HOUR,
  3 * HOUR,
  4 * HOUR,
  6 * HOUR,
  13 * HOUR,
  25 * HOUR,
  30 * HOUR,
  49 * HOUR,
  0,
];
const FORMATS = ['Yoga', 'Yoga', 'Barre'];
const FORMAT_LISTS = [[], [], ['Yoga'], ['Barre']];

function fieldsOf(world, { pick, oneIn }) {
  const neighbour = pick(Object.values(world.requests).filter((request) => isLive(world, request)));
  const start =
    neighbour && oneIn(3) ? neighbour.starts_at + pick([0, 30, 60]) * MINUTE : world.now + pick(AHEAD);
  return {
    starts_at: new Date(start).toISOString(),
    duration_min: pick([60, 90]),
    studio: pick(['North', 'South']),
    format: pick(FORMATS),
    pay_minor: pick([null, 4500]),
    door_code: pick(['0042#', '7731*']),
  };
}

const poster = (_world, request, uid) => uid === request.poster_id;
const claimer = (_world, request, uid) => uid === request.claimed_by;

/** For each call on a request: which requests it suits, and which people. */
const SUITS = {
  claimRequest: [isOpen, isEligible],
  pass: [isOpen, isEligible],
  unpass: [
    (_world, request) => request.status === 'open' && request.passed.length > 0,
    (_world, request, uid) => request.passed?.includes(uid),
  ],
  sendSos: [isOpen, poster],
  editRequest: [isLive, poster],
  cancelRequest: [isLive, poster],
  releaseClaim: [isHeld, claimer],
  flagClaim: [
    (world, request) => isHeld(world, request) && request.starts_at < world.now + 4 * HOUR,
    claimer,
  ],
  confirmClaim: [
    (world, request) => isHeld(world, request) && (request.flags.length > 0 || request.check_in),
    claimer,
  ],
  reopenRequest: [isHeld, isInCharge],
  markNoShow: [(_world, request) => request.status === 'completed', isInCharge],
};

function requestCall(world, name, roll, contested) {
  const [suitsRequest, suitsPerson] = SUITS[name];
  const request =
    contested ?? roll.mostly(Object.values(world.requests), (each) => suitsRequest(world, each));
  const who = roll.mostly(world.people, (uid) => suitsPerson(world, request, uid));
  const edited = name === 'editRequest' && roll.pick(['starts_at', ...Object.keys(fieldsOf(world, roll))]);
  const patch = edited && { [edited]: fieldsOf(world, roll)[edited] };
  return { who, name, input: { request_id: request.id, revision: request.revision ?? 0, ...patch } };
}

function postingCall(world, name, roll, group_id, newId) {
  const draft = roll.oneIn(4) && Object.values(world.requests).find(({ status }) => status === 'draft');
  const who = roll.mostly(world.people, (uid) =>
    draft ? uid === draft.poster_id : uid in membersOf(world, group_id),
  );
  const input = { ...fieldsOf(world, roll), request_id: draft ? draft.id : newId, group_id, title: 'Flow' };
  return { who, name, input: name === 'saveDraft' ? input : { ...input, sos: roll.oneIn(9) } };
}

function groupCall(world, name, { pick, mostly }, group_id) {
  const members = membersOf(world, group_id);
  const who = mostly(world.people, (uid) => name === 'deleteAccount' || members[uid]?.role === 'admin');
  const member = { group_id, user_id: mostly(world.people, (uid) => uid in members !== (name === 'join')) };
  const qualified_formats = pick(FORMAT_LISTS);
  const setting = pick([
    { is_priority: true },
    { is_priority: false },
    { role: 'admin' },
    { role: 'member' },
    { qualified_formats },
  ]);
  const inputs = {
    join: { ...member, qualified_formats },
    updateMember: { ...member, ...setting },
    updateGroup: { group_id, priority_window_min: pick([0, 30, 1440]) },
    deleteGroup: { group_id },
    deleteAccount: {},
  };
  return { who, name, input: inputs[name] ?? member };
}

/** The calls of a step. Calls made at the same moment go for the same request, so that they do collide. */
export function callsOf(world, planned, earlier) {
  const calls = [];
  for (const { kind, dice } of planned) {
    const roll = roller(dice);
    const group_id = roll.mostly(GROUP_IDS, (id) => id in world.groups);
    const repeatable = earlier
      .filter(({ who, name }) => world.people.includes(who) && name !== 'join')
      .slice(-12);
    const unready =
      kind === 'retry' ? repeatable.length === 0 : kind in SUITS && Object.keys(world.requests).length === 0;
    const name = unready ? 'publishRequest' : kind;

    if (name === 'retry') calls.push(roll.pick(repeatable));
    else if (name in SUITS)
      calls.push(requestCall(world, name, roll, world.requests[calls[0]?.input.request_id]));
    else if (name === 'publishRequest' || name === 'saveDraft')
      calls.push(postingCall(world, name, roll, group_id, idOf(earlier.length + calls.length)));
    else calls.push(groupCall(world, name, roll, group_id));
  }
  return calls;
}
