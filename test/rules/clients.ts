import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, type Firestore, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { addresses } from '../../dev/launcher/environment';
import { fromRoot } from '../../dev/launcher/paths';

export const RULES = readFileSync(fromRoot('firestore.rules'), 'utf8');

const emulator = { host: addresses.host, port: addresses.ports.firestore };

// The SDK would log each denial as a warning.
setLogLevel('error');

export const loadRules = (projectId: string, rules = RULES) =>
  initializeTestEnvironment({ projectId, firestore: { ...emulator, rules } });

/** Clients that go through the rules. They use the Lite SDK, in which a read is one request and no stream. */
export function clientsOf(projectId: string) {
  const clients = new Map<string, Firestore>();

  function connect(uid: string | null, claims: object) {
    const db = getFirestore(initializeApp({ projectId }, randomUUID()));
    const mockUserToken = { sub: uid, email: `${uid}@example.test`, email_verified: true, ...claims };
    connectFirestoreEmulator(db, emulator.host, emulator.port, uid ? { mockUserToken } : {});
    return db;
  }

  return {
    /** A null uid is signed out. */
    as(uid: string | null, claims = {}) {
      const key = JSON.stringify([uid, claims]);
      if (!clients.has(key)) clients.set(key, connect(uid, claims));
      return clients.get(key)!;
    },
    close: () => Promise.all([...clients.values()].map((db) => deleteApp(db.app))),
  };
}

export const isAllowed = (operation: Promise<unknown>) =>
  operation.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
