import type { Query } from 'firebase-admin/firestore';
import { covers, handoffOf, invites, memberships, profiles, requests, tallies } from '../data/collections';
import { list, readAll } from '../data/reading';
import type { Action } from '../server';
import { personalCollections } from './erasure';

function readably(key: string, value: unknown) {
  if (key === 'expires_at') return undefined;
  return typeof value === 'number' && /(^|_)(at|from|until)$/.test(key)
    ? new Date(value).toISOString()
    : value;
}

export const exportData: Action<'exportData'> = async ({ db }, { uid, email }) => {
  const profile = profiles(db).doc(uid);
  const own = <T>(query: Query<T>) => query.where('user_id', '==', uid);
  const joined = await list(own(memberships(db)));
  const posted = await list(requests(db).where('poster_id', '==', uid));

  // As in the rules: a request left behind in a group is that group's, and so is its door code.
  const readable = posted.filter(
    ({ status, group_id }) => status === 'draft' || joined.some((member) => member.group_id === group_id),
  );
  const handoffs = await readAll(
    db,
    readable.map(({ id }) => handoffOf(db, id)),
  );

  const lists = await Promise.all([
    ...personalCollections(db).map(async (kind) => [kind.id, await list(own(kind))] as const),
    ...(await profile.listCollections()).map(async (kind) => [kind.id, await list(kind)] as const),
  ]);
  const data = {
    email,
    profile: (await profile.get()).data(),
    memberships: joined,
    invites: await list(invites(db).where('email', '==', email)),
    requests: readable.map((request) => ({ ...request, ...handoffs(handoffOf(db, request.id)) })),
    covers: await list(own(covers(db))),
    tallies: await list(own(tallies(db))),
    ...Object.fromEntries(lists),
  };
  return { json: JSON.stringify(data, readably, 2) };
};
