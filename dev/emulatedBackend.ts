import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import type { Backend } from '../src/repositories/backend';
import { PROJECT_ID, type Addresses } from './addresses';

/** The client SDK, pointed at the emulators. Each `appName` is a separate device. */
export function emulatedBackend(
  { host, ports, origin }: Addresses,
  persistence: Persistence,
  appName?: string,
): Backend {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, appName);
  const backend = {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
  connectAuthEmulator(backend.auth, origin('auth'), { disableWarnings: true });
  connectFirestoreEmulator(backend.firestore, host, ports.firestore);
  connectFunctionsEmulator(backend.functions, host, ports.functions);
  return backend;
}
