import type { Firestore, Query } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { FORMER_MEMBER } from '../../../domain/text';
import {
  contactOf,
  covers,
  invites,
  memberships,
  notifications,
  profiles,
  requests,
} from '../data/collections';
import { writeEach } from '../data/reading';
import type { Server } from '../server';

// Only its owner reads a profile, so what colleagues need of it is copied to where they can read it.

const COPIED_FIELDS = ['display_name', 'formats', 'phone'] as const;
type Copied = Partial<Record<(typeof COPIED_FIELDS)[number], unknown>>;

const updateEach = <T>(query: Query<T>, values: Record<string, unknown>) =>
  writeEach(query, (tx, ref) => tx.update(ref, values));

/** In the order in which actions pass a name along, so that none can put the old one back behind us. */
export async function copyName(db: Firestore, userId: string, name: string) {
  await updateEach(memberships(db).where('user_id', '==', userId), { display_name: name });
  await updateEach(invites(db).where('invited_by', '==', userId), { inviter_name: name });
  await updateEach(requests(db).where('poster_id', '==', userId), { poster_name: name });
  await updateEach(requests(db).where('claimed_by', '==', userId), { claimer_name: name });
  await updateEach(covers(db).where('poster_id', '==', userId), { poster_name: name });
  await updateEach(covers(db).where('user_id', '==', userId), { user_name: name });
  await updateEach(db.collectionGroup('private').where('people', 'array-contains', userId), {
    [`names.${userId}`]: name,
  });
  await updateEach(notifications(db).where('actor_id', '==', userId), { actor_name: name });
}

async function copyPhone(db: Firestore, userId: string, phone: string | null) {
  const claimed = requests(db).where('status', '==', 'claimed');
  for (const [part, field] of [
    ['poster_id', 'poster_phone'],
    ['claimed_by', 'claimer_phone'],
  ] as const)
    await writeEach(claimed.where(part, '==', userId), (tx, { id }) =>
      tx.update(contactOf(db, id), { [field]: phone }),
    );
}

/** Triggers come in any order, so this copies the profile as it is now, until it stops changing. */
export async function copyProfile(
  server: Server,
  userId: string,
  before: Copied,
  after: Copied,
): Promise<void> {
  const { db } = server;
  const changed = COPIED_FIELDS.filter(
    (field) => !isDeepStrictEqual(before[field] ?? null, after[field] ?? null),
  );
  const current = async () => (await profiles(db).doc(userId).get()).data();
  const profile = changed.length > 0 && (await current());
  // An account that is being deleted looks after its own copies.
  if (!profile || profile.display_name === FORMER_MEMBER) return;

  if (changed.includes('display_name')) await copyName(db, userId, profile.display_name);
  if (changed.includes('formats'))
    await updateEach(memberships(db).where('user_id', '==', userId), { profile_formats: profile.formats });
  if (changed.includes('phone')) await copyPhone(db, userId, profile.phone);
  return copyProfile(server, userId, profile, (await current()) ?? profile);
}
