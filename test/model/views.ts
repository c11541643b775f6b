import assert from 'node:assert/strict';
import { overlap } from './world';

// The model and the database, each put into the same shape so that they can be compared.

const CLASS = ['group_id', 'poster_id', 'studio', 'format', 'starts_at', 'duration_min', 'pay_minor'];
const STATE = [
  'status',
  'phase',
  'opens_at',
  'sos',
  'claimed_by',
  'check_in',
  'no_show',
  'revision',
  'door_code',
];
const MEMBER = ['role', 'is_priority', 'qualified_formats'];

const only = (source, names: string[]) => Object.fromEntries(names.map((name) => [name, source[name]]));
const keyed = (items, entryOf) => Object.fromEntries(items.map(entryOf));

const requestView = (request) => [
  request.id,
  { ...only(request, [...CLASS, ...STATE]), flags: request.flags?.toSorted() },
];
const coverLine = ({ request_id, user_id, status }) => `${request_id} ${user_id} ${status}`;
const ackLine = ({ request_id, user_id }) => `${request_id} ${user_id}`;

export const documentsIn = (documents, collection: string) =>
  Object.entries(documents).flatMap(([path, data]) =>
    path.slice(0, path.lastIndexOf('/')) === collection ? [data] : [],
  );

export function viewOfModel(world) {
  const requests = Object.values(world.requests);
  const covers = [
    ...world.keptCovers,
    ...requests.flatMap(({ id, covers }) => covers.map((cover) => ({ ...cover, request_id: id }))),
  ];
  return {
    groups: keyed(Object.entries(world.groups), ([id, group]) => [
      id,
      { ...group, member_count: Object.keys(group.members).length },
    ]),
    requests: keyed(requests, requestView),
    covers: covers.map(coverLine).sort(),
    acks: covers
      .filter(({ status, user_id }) => status === 'completed' && world.people.includes(user_id))
      .map(ackLine)
      .sort(),
    tallies: requests
      .filter(({ status, no_show }) => status === 'completed' && !no_show)
      .flatMap(({ group_id, claimed_by, poster_id }) => [
        `${group_id} ${claimed_by} covered`,
        `${group_id} ${poster_id} had_covered`,
      ])
      .sort(),
  };
}

export function viewOfDatabase(documents) {
  const all = (collection: string) => documentsIn(documents, collection);
  const membersOf = (id: string) =>
    keyed(
      all('memberships').filter(({ group_id }) => group_id === id),
      (member) => [member.user_id, only(member, MEMBER)],
    );
  return {
    groups: keyed(all('groups'), (group) => [
      group.id,
      { ...only(group, ['owner_id', 'priority_window_min', 'member_count']), members: membersOf(group.id) },
    ]),
    requests: keyed(all('requests'), (request) =>
      requestView({ ...request, door_code: documents[`requests/${request.id}/private/handoff`]?.door_code }),
    ),
    covers: all('covers').map(coverLine).sort(),
    acks: all('coverAcks').map(ackLine).sort(),
    tallies: all('tallies')
      .flatMap((tally) =>
        ['covered', 'had_covered'].flatMap((count) =>
          Array(tally[count]).fill(`${tally.group_id} ${tally.user_id} ${count}`),
        ),
      )
      .sort(),
  };
}

/** What must hold of the database whatever the model says. */
export function checkInvariants(documents) {
  const held = documentsIn(documents, 'covers').filter(({ status }) => status === 'claimed');
  const claimed = documentsIn(documents, 'requests').filter(({ status }) => status === 'claimed');
  assert.deepEqual(
    held.map(ackLine).sort(),
    claimed.map(({ id, claimed_by }) => `${id} ${claimed_by}`).sort(),
    'Each claimed class has one substitute, and no other class has any.',
  );

  const copied = [...CLASS, 'flags', 'check_in', 'revision'];
  for (const cover of held)
    assert.deepEqual(only(cover, copied), only(documents[`requests/${cover.request_id}`], copied));

  const sure = held.filter(({ flags }) => flags.length === 0);
  const doubled = sure.filter((a) => sure.some((b) => a !== b && a.user_id === b.user_id && overlap(a, b)));
  assert.deepEqual(doubled, [], 'Nobody holds overlapping covers unflagged.');

  const withCode = Object.keys(documents).filter(
    (path) => !path.endsWith('/handoff') && /0042#|7731\*/.test(JSON.stringify(documents[path])),
  );
  assert.deepEqual(withCode, [], 'A door code is only ever in a handoff.');
  const unsent = documentsIn(documents, 'events').filter(({ work }) => work.type !== 'erasure');
  assert.deepEqual(unsent, [], 'A sweep leaves nothing in the outbox but the second pass of an erasure.');
}
