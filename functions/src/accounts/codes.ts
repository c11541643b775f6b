import { scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import type { Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';
import { collection, digest, expiring } from '../data/collections';

const signInCodes = collection(
  'signInCodes',
  z.object({
    /** Null once the code is spent. */
    hash: z.string().nullable(),
    good_until: z.number(),
    tries: z.number(),
    /** When the codes of the last hour were sent. */
    sent: z.array(z.number()),
    ...expiring,
  }),
);

export const codeFor = (db: Firestore, email: string) => signInCodes(db).doc(digest(email));

const derive = promisify<string, string, number, Buffer>(scrypt);

/** Slow, because a fast hash of 8 digits is undone well within the code's life. */
export const hashCode = async (email: string, code: string) =>
  (await derive(code, email, 32)).toString('hex');
