import { doc, setDoc, updateDoc } from 'firebase/firestore';
import { profileInput } from '../../domain/accountInputs';
import { type Profile, profileSchema } from '../../domain/model/people';
import type { Backend } from './backend';
import { inTime } from './failures';
import { documentAt } from './source';

export type ProfileChanges = Partial<Omit<Profile, 'id' | 'created_at'>>;

const tidy = (changes: ProfileChanges) => ({ ...changes, ...profileInput.partial().parse(changes) });

export const profileOf = (uid: string) => documentAt('profile', profileSchema, `profiles/${uid}`);

export const createProfile = ({ firestore }: Backend, id: string, fields: ProfileChanges, now: number) =>
  inTime(
    setDoc(doc(firestore, 'profiles', id), profileSchema.parse({ ...tidy(fields), id, created_at: now })),
  );

export const updateProfile = ({ firestore }: Backend, uid: string, changes: ProfileChanges) =>
  inTime(updateDoc(doc(firestore, 'profiles', uid), tidy(changes)));
