import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { deleteDoc, doc, setDoc } from 'firebase/firestore/lite';
import { addressOf, openProject, START } from '../functions/support/project';
import { clientsOf, isAllowed, loadRules } from '../rules/clients';
import { checkAccess } from './access';
import { GROUP_MOVES } from './groupMoves';
import { REQUEST_MOVES } from './requestMoves';
import { callsOf, GROUP_IDS, storyOf, timeOf } from './stories';
import { checkInvariants, documentsIn, viewOfDatabase, viewOfModel } from './views';
import { catchUp, takeAlerts, type Verdict } from './world';

const MOVES = { ...REQUEST_MOVES, ...GROUP_MOVES };
const PEOPLE = ['ana', 'ben', 'cleo', 'dev', 'eli'];

/** Each group's owner, then its priority member, then the rest. */
const FOUNDERS = [
  ['ana', 'ben', 'cleo', 'dev'],
  ['dev', 'cleo', 'eli', 'ben'],
];

async function foundWorld(project, perform) {
  const world = { now: START, people: PEOPLE, groups: {}, requests: {}, keptCovers: [], due: [] };
  await Promise.all(PEOPLE.map((uid) => project.person(uid, uid)));
  for (const [index, [owner, ...members]] of FOUNDERS.entries()) {
    const group_id = GROUP_IDS[index];
    await project.act(owner, 'createGroup', { group_id, name: 'Studio', timezone: 'America/New_York' });
    world.groups[group_id] = {
      owner_id: owner,
      priority_window_min: 30,
      members: { [owner]: { role: 'admin', is_priority: false, qualified_formats: [] } },
    };
    const joins = members.map((user_id) => ['join', { group_id, user_id, qualified_formats: [] }]);
    for (const [name, input] of [
      ...joins,
      ['updateMember', { group_id, user_id: members[0], is_priority: true }],
    ]) {
      project.clock.now = ++world.now;
      await perform({ who: owner, name, input }, world);
      MOVES[name](world, owner, input);
    }
  }
  return world;
}

const performer = (project, clients) =>
  async function perform({ who, name, input }, world) {
    const { request_id, group_id, user_id, qualified_formats } = input;
    if (name === 'pass' || name === 'unpass') {
      const ref = doc(clients.as(who), `passes/${request_id}_${who}`);
      const pass = {
        request_id,
        user_id: who,
        after_sos: world.requests[request_id]?.sos ?? false,
        created_at: world.now,
      };
      return (await isAllowed(name === 'pass' ? setDoc(ref, pass) : deleteDoc(ref))) ? 'ok' : 'denied';
    }
    if (name !== 'join') return project.attempt(who, name, input);
    const answer = await project.attempt(who, 'inviteMembers', {
      group_id,
      invites: [{ email: addressOf(user_id), qualified_formats }],
    });
    const invite = (await project.all('invites')).find(({ status }) => status === 'pending');
    return invite ? project.attempt(user_id, 'answerInvite', { invite_id: invite.id, accept: true }) : answer;
  };

const ordersOf = (calls) =>
  calls.length < 2
    ? [calls]
    : calls.flatMap((first, index) => ordersOf(calls.toSpliced(index, 1)).map((rest) => [first, ...rest]));

const verdictOf = (answer: string): Verdict =>
  answer === 'ok' ? 'done' : answer === 'already_covered' ? answer : 'refused';

/** What the model makes of these calls in this order, followed by a sweep. */
function predict(before, calls) {
  const world = structuredClone(before);
  const wrongAnswers = calls.flatMap(({ who, name, input, answer }) => {
    const verdict = MOVES[name](world, who, input) ?? 'done';
    return verdict === 'idle' || verdict === verdictOf(answer)
      ? []
      : `${name}: ${answer}, in place of ${verdict}`;
  });
  for (const request of Object.values(world.requests)) catchUp(world, request);
  return { world, view: { ...viewOfModel(world), alerts: takeAlerts(world), wrongAnswers } };
}

/** Keeps a copy of the whole database, fetching only what has been written since the last look. */
function mirrorOf(project) {
  let [documents, versions] = [{}, {}];
  return async () => {
    const latest = await project.versions();
    const fetched = await project.dump(Object.keys(latest).filter((path) => latest[path] !== versions[path]));
    documents = Object.fromEntries(
      Object.keys(latest).map((path) => [path, fetched[path] ?? documents[path]]),
    );
    const created = Object.fromEntries(Object.entries(fetched).filter(([path]) => !(path in versions)));
    versions = latest;
    return { documents, created };
  };
}

async function play(story, project, clients, { calls: made, counts }) {
  const perform = performer(project, clients);
  const look = mirrorOf(project);
  let world = await foundWorld(project, perform);

  async function sweepAndCheck(calls) {
    await project.advance();
    const { documents, created } = await look();
    checkInvariants(documents);
    const alerts = documentsIn(created, 'notifications').flatMap(({ user_id, kind, request_ids }) =>
      request_ids.map((id) => `${user_id} ${kind} ${id}`),
    );
    const view = { ...viewOfDatabase(documents), alerts: alerts.sort(), wrongAnswers: [] };
    // Calls made at once must come out as they would in some order. One turned away as busy never happened.
    const predictions = ordersOf(calls.filter(({ answer }) => calls.length === 1 || answer !== 'busy')).map(
      (order) => predict(world, order),
    );
    const prediction = predictions.find((each) => isDeepStrictEqual(each.view, view)) ?? predictions[0];
    assert.deepEqual(view, prediction.view);
    world = prediction.world;
    counts.reads += await checkAccess(clients, PEOPLE, world, documents);
    counts.alerts += alerts.length;
  }

  for (const step of story) {
    const { now, sweepFirst } = timeOf(world, step.dice);
    project.clock.now = world.now = now;
    if (sweepFirst) await sweepAndCheck([]);
    const calls = await Promise.all(
      callsOf(world, step.calls, made).map(async (call) => ({
        ...call,
        now,
        answer: await perform(call, world),
      })),
    );
    made.push(...calls);
    if (calls.length > 1) counts.atOnce += calls.length;
    await sweepAndCheck(calls);
  }
}

const describeCall = ({ now, who, name, input, answer }) =>
  `${new Date(now).toISOString()} ${who} ${name} ${JSON.stringify(input)}: ${answer}`;

/** Plays the story of a seed against the server and the model, and rejects where they part. */
export async function playStory(seed: number, steps: number) {
  const [story] = fc.sample(storyOf(steps), { seed, numRuns: 1, unbiased: true });
  const project = openProject();
  const clients = clientsOf(project.projectId);
  const record = { calls: [], counts: { atOnce: 0, alerts: 0, reads: 0 } };
  try {
    await loadRules(project.projectId);
    await play(story, project, clients, record);
  } catch (cause) {
    throw new Error(
      [...record.calls.map(describeCall), `Seed ${seed} failed after the calls above.`].join('\n'),
      { cause },
    );
  } finally {
    await Promise.all([project.close(), clients.close()]);
  }
  return {
    actions: record.calls.length,
    accepted: record.calls.filter(({ answer }) => answer === 'ok').length,
    ...record.counts,
  };
}
