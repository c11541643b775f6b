import assert from 'node:assert/strict';
import { doc, getDoc } from 'firebase/firestore/lite';
import { isAllowed, RULES } from '../rules/clients';
import { DAY, endOf, isInCharge, isPoster, memberOf, sees } from './world';

function mayReadOfRequest(world, request, uid, part) {
  const holds = request.claimed_by === uid && sees(world, request, uid);
  if (part === 'handoff')
    return isInCharge(world, request, uid) || (holds && world.now < endOf(request) + DAY);
  if (part === 'history') return isInCharge(world, request, uid);
  if (part === 'contact') return request.status === 'claimed' && (holds || isPoster(world, request, uid));
  return sees(world, request, uid);
}

function mayRead(world, uid, path: string, data) {
  const [collection, id, , part] = path.split('/');
  const member = memberOf(world, { group_id: data.group_id ?? id }, uid);
  const [isOwn, isAdmin] = [data.user_id === uid, member?.role === 'admin'];
  if (collection === 'requests') return mayReadOfRequest(world, world.requests[id], uid, part);
  const readers = {
    profiles: id === uid,
    groups: member,
    memberships: member,
    tallies: member,
    invites: isAdmin || data.email === `${uid}@example.test`,
    covers: isAdmin || isOwn,
    passes: isOwn,
    notifications: isOwn,
    coverAcks: isOwn,
  };
  return Boolean(readers[collection]);
}

/** The stored fields that the rules look at, but for a class's times: by the real clock all are far off. */
const DECIDING = [...new Set(RULES.match(/(?<=(?:class|\.data|classOf\(.*\))\.)\w+/g))].filter(
  (field) => field !== 'starts_at' && field !== 'duration_min',
);

const answers = new Map<string, Promise<boolean>>();

/**
 * Compares who can read each document through the real rules with what the model allows. The rules are
 * asked once for each reader, kind of document and set of deciding fields, in the document, its request and
 * the reader's membership. Resolves to the number of reads that this took.
 */
export async function checkAccess(clients, people: string[], world, documents) {
  let reads = 0;
  async function readAllAs(uid: string) {
    for (const [path, data] of Object.entries(documents)) {
      const [collection, id, , part] = path.split('/');
      const top = documents[`${collection}/${id}`];
      const membership = documents[`memberships/${top.group_id ?? id}_${uid}`];
      const grounds = JSON.stringify([uid, collection, id === uid, part, top, membership], DECIDING);
      if (!answers.has(grounds)) {
        answers.set(grounds, isAllowed(getDoc(doc(clients.as(uid), path))));
        reads++;
      }
      assert.equal(
        await answers.get(grounds),
        mayRead(world, uid, path, data),
        `Whether ${uid} can read ${path}`,
      );
    }
  }
  await Promise.all(people.map(readAllAs));
  return reads;
}
