import { createHash } from 'node:crypto';
import { type Firestore, type FirestoreDataConverter, Timestamp } from 'firebase-admin/firestore';
import * as z from 'zod';
import { groupSchema, inviteSchema, membershipSchema, tallySchema } from '../../../domain/model/groups';
import { notificationSchema } from '../../../domain/model/notifications';
import { coverAckSchema, pairId, passSchema, profileSchema } from '../../../domain/model/people';
import {
  contactSchema,
  coverSchema,
  handoffSchema,
  historySchema,
  storedRequestSchema,
} from '../../../domain/model/requests';

const checkedBy = <T extends object>(schema: z.ZodType<T>): FirestoreDataConverter<T> => ({
  toFirestore: (data) => data,
  fromFirestore: (snapshot) => schema.parse(snapshot.data()),
});

/** A collection whose documents are checked against `schema` as they are read. */
export const collection =
  <T extends object>(name: string, schema: z.ZodType<T>) =>
  (db: Firestore) =>
    db.collection(name).withConverter(checkedBy(schema));

const privateDocument =
  <T extends object>(name: string, schema: z.ZodType<T>) =>
  (db: Firestore, requestId: string) =>
    db.doc(`requests/${requestId}/private/${name}`).withConverter(checkedBy(schema));

/** The field by which a TTL policy deletes a document. */
export const expiring = { expires_at: z.custom<Timestamp>().optional() };
export const expiresAt = (at: number) => ({ expires_at: Timestamp.fromMillis(at) });

export const digest = (text: string) => createHash('sha256').update(text).digest('hex');

export const profiles = collection('profiles', profileSchema);
export const groups = collection('groups', groupSchema);
export const memberships = collection('memberships', membershipSchema);
export const invites = collection('invites', inviteSchema);
export const tallies = collection('tallies', tallySchema);
export const requests = collection('requests', storedRequestSchema);
export const covers = collection('covers', coverSchema);
export const coverAcks = collection('coverAcks', coverAckSchema);
export const passes = collection('passes', passSchema);
export const notifications = collection('notifications', notificationSchema.extend(expiring));

/** Every group id ever used. Covers outlive their group, and a new admin of its id could read them. */
export const groupIds = collection(
  'groupIds',
  z.object({ created_by: z.string(), deleted_by: z.string().optional() }),
);

export const handoffOf = privateDocument('handoff', handoffSchema);
export const historyOf = privateDocument('history', historySchema);
export const contactOf = privateDocument('contact', contactSchema);

export const membershipOf = (db: Firestore, groupId: string, userId: string) =>
  memberships(db).doc(pairId(groupId, userId));
