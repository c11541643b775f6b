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

/** The stored fields that the rules look at. */
const DECIDING = [...new Set(RULES.match(/(?<=(?:class|\.data|classOf\(.*\))\.)\w+/g))];

/**
 * Has each person read every document through the real rules, and compares the answers with the model's.
 * An answer is reused while the document, its request and the reader's membership agree with an earlier
 * read in every deciding field.
 */
export function accessChecker(clients, people: string[]) {
  const answers = new Map<string, boolean>();

  async function readAllAs(uid: string, world, documents) {
    for (const [path, data] of Object.entries(documents)) {
      const [collection, id, , part] = path.split('/');
      const top = documents[`${collection}/${id}`];
      const membership = documents[`memberships/${top.group_id ?? id}_${uid}`];
      const name = ['profiles', 'groups', 'requests'].includes(collection) && id;
      const grounds = JSON.stringify([uid, collection, name, part, top, membership], DECIDING);
      if (!answers.has(grounds)) answers.set(grounds, await isAllowed(getDoc(doc(clients.as(uid), path))));
      assert.equal(answers.get(grounds), mayRead(world, uid, path, data), `Whether ${uid} can read ${path}`);
    }
  }

  /** Resolves to the number of reads made so far. */
  return async (world, documents) => {
    await Promise.all(people.map((uid) => readAllAs(uid, world, documents)));
    return answers.size;
  };
}
