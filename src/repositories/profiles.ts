import { doc, setDoc, updateDoc, where } from 'firebase/firestore';
import { profileInput } from '../../domain/accountInputs';
import { type Profile, profileSchema } from '../../domain/model/people';
import type { Backend } from './backend';
import { inTime } from './failures';
import { queryOf } from './source';

export type ProfileChanges = Partial<Omit<Profile, 'id' | 'created_at'>>;

const tidy = (changes: ProfileChanges) => ({ ...changes, ...profileInput.partial().parse(changes) });

/** A query, since a listener on a missing document can overlook its creation and strand a new account. */
export const profileOf = (uid: string) =>
  queryOf('profile', profileSchema, 'profiles', [where('id', '==', uid)]);

export const createProfile = ({ firestore }: Backend, id: string, fields: ProfileChanges, now: number) =>
  inTime(
    setDoc(doc(firestore, 'profiles', id), profileSchema.parse({ ...tidy(fields), id, created_at: now })),
  );

export const updateProfile = ({ firestore }: Backend, uid: string, changes: ProfileChanges) =>
  inTime(updateDoc(doc(firestore, 'profiles', uid), tidy(changes)));
