import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { devServer } from '../../dev/functions/server';
import { createCast } from '../../dev/sample/cast';
import { DAY } from '../../domain/time';
import * as covers from '../../src/repositories/covers';
import * as groups from '../../src/repositories/groups';
import { inboxOf, unreadOf } from '../../src/repositories/notifications';
import { passesBy } from '../../src/repositories/passes';
import { profileOf } from '../../src/repositories/profiles';
import * as requests from '../../src/repositories/requests';
import { readOnce, type Source } from '../../src/repositories/source';
import { savedClassesOf, studiosOf } from '../../src/repositories/timetable';
import { type Client, connectClient } from '../support/client';

const cast = createCast(devServer());
const MEMBERS = ['admin', 'poster', 'claimer', 'priority', 'member'];
const PROVEN = [...MEMBERS, 'removed', 'outsider'];

const everyone = await Promise.all(
  [...PROVEN, 'unproven'].map((name) => cast.person(name, { proven: name !== 'unproven' })),
);
const [admin, poster, claimer, priority, member, removed, outsider, unproven] = everyone;
const group_id = await cast.group(admin, [
  poster,
  claimer,
  [priority, { is_priority: true }],
  member,
  removed,
]);
await cast.act(admin, 'removeMember', { group_id, user_id: removed.uid });
await cast.invite(admin, group_id, outsider.email);
await cast.invite(admin, group_id, unproven.email);
const early = await cast.post(poster, group_id, { door_code: '0042#' });
await cast.act(admin, 'updateGroup', { group_id, priority_window_min: 0 });
await cast.post(poster, group_id);
const claimed = await cast.claim(claimer, await cast.post(poster, group_id, { door_code: '0042#' }));
await cast.act(poster, 'cancelRequest', { request_id: (await cast.post(poster, group_id)).id });

const clients: Record<string, Client> = {};
beforeAll(async () => {
  for (const person of everyone) clients[person.name] = await connectClient(person);
});
afterAll(() => Promise.all(Object.values(clients).map((client) => client.close())));

const outcome = (name: string, source: Source<unknown>) =>
  readOnce(clients[name].firestore, source).then(
    (docs) => docs.length,
    (error) => error.code,
  );

const seat = ({ uid }: { uid: string }, is_priority = false) => ({ group_id, user_id: uid, is_priority });
const nextWeek = Date.now() + 7 * DAY;

describe('the app’s queries of a group, through the real rules', () => {
  test.each<[string, Source<unknown>, string[], number]>([
    ['the group', groups.groupById(group_id), MEMBERS, 1],
    ['its members', groups.membersOf(group_id), MEMBERS, 5],
    ['its invites', groups.invitesFrom(group_id), ['admin'], 2],
    ['the Feed', requests.openRequestsFor(seat(member)), MEMBERS, 1],
    ['the Feed with head starts', requests.openRequestsFor(seat(priority, true)), ['priority'], 2],
    ['live requests of the poster', requests.liveRequestsBy(seat(poster)), ['poster'], 3],
    ['past requests of the poster', requests.pastRequestsBy(seat(poster), 30), ['poster'], 1],
    ['a month of the poster', requests.pastRequestsBetween(seat(poster), 0, nextWeek), ['poster'], 0],
    ['requests that the claimer holds', requests.requestsClaimedBy(seat(claimer)), MEMBERS, 1],
    ['covers that the claimer holds', covers.coversHeldIn(group_id, claimer.uid), ['admin', 'claimer'], 1],
    ['a request in its head start', requests.requestById(early.id), ['poster', 'priority'], 1],
    ['a handoff in its head start', requests.handoffOf(early.id), ['poster'], 1],
    ['a claimed request', requests.requestById(claimed.id), MEMBERS, 1],
    ['its handoff', requests.handoffOf(claimed.id), ['admin', 'poster', 'claimer'], 1],
    ['its history', requests.historyOf(claimed.id), ['admin', 'poster'], 1],
    ['its contact', requests.contactOf(claimed.id), ['poster', 'claimer'], 1],
  ])('%s', async (_, source, readers, count) => {
    for (const { name } of everyone)
      expect(await outcome(name, source), name).toBe(readers.includes(name) ? count : 'permission-denied');
  });
});

describe('a person’s own queries work for them once proven, and for nobody else', () => {
  const byUid = (sourceOf: (uid: string) => Source<unknown>) => (person: typeof admin) =>
    sourceOf(person.uid);
  test.each([
    ['profile', byUid(profileOf)],
    ['memberships', byUid(groups.membershipsOf)],
    ['invites', (person: typeof admin) => groups.invitesTo(person.email)],
    ['drafts', byUid(requests.draftsBy)],
    ['recent covers', byUid((uid) => covers.recentCoversOf(uid, 0))],
    ['a month of covers', byUid((uid) => covers.coversBetween(uid, 0, nextWeek))],
    ['acknowledgements', byUid(covers.pendingAcksOf)],
    ['passes', byUid(passesBy)],
    ['Inbox', byUid(inboxOf)],
    ['unread', byUid(unreadOf)],
    ['saved classes', byUid(savedClassesOf)],
    ['studios', byUid(studiosOf)],
  ])('%s', async (_, sourceOf) => {
    for (const person of everyone) {
      const own = await outcome(person.name, sourceOf(person));
      expect(own, person.name).toEqual(person === unproven ? 'permission-denied' : expect.any(Number));
      if (person !== claimer)
        expect(await outcome(person.name, sourceOf(claimer)), person.name).toBe('permission-denied');
    }
  });
});

test('an id with slashes, as from a link, leads to no other document', async () => {
  expect(await outcome('poster', requests.requestById(`${claimed.id}/private/handoff`))).toBe(
    'permission-denied',
  );
});
