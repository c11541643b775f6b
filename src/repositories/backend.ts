import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

/** The Firebase instances. The entry makes them, since Auth's persistence differs by platform. */
export interface Backend {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}
