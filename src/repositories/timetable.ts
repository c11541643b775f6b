import { deleteDoc, doc, writeBatch } from 'firebase/firestore';
import { type SavedClass, savedClassSchema, type Studio, studioSchema } from '../../domain/model/timetable';
import type { Backend } from './backend';
import { inTime } from './failures';
import { queryOf } from './source';

const classesPath = (uid: string) => `profiles/${uid}/savedClasses`;
const studiosPath = (uid: string) => `profiles/${uid}/studios`;

export const savedClassesOf = (uid: string) => queryOf('savedClasses', savedClassSchema, classesPath(uid));

export const studiosOf = (uid: string) => queryOf('studios', studioSchema, studiosPath(uid));

/** One commit, so that a class never points to a studio that was not saved. */
export function saveClass(
  { firestore }: Backend,
  uid: string,
  { savedClass, studio }: { savedClass?: SavedClass; studio?: Studio },
) {
  const batch = writeBatch(firestore);
  if (studio) batch.set(doc(firestore, studiosPath(uid), studio.id), studioSchema.parse(studio));
  if (savedClass)
    batch.set(doc(firestore, classesPath(uid), savedClass.id), savedClassSchema.parse(savedClass));
  return inTime(batch.commit());
}

export const deleteSavedClass = ({ firestore }: Backend, uid: string, id: string) =>
  inTime(deleteDoc(doc(firestore, classesPath(uid), id)));

export const deleteStudio = ({ firestore }: Backend, uid: string, id: string) =>
  inTime(deleteDoc(doc(firestore, studiosPath(uid), id)));
