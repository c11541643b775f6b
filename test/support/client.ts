import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { emulatedBackend } from '../../dev/emulatedBackend';
import { addresses } from '../../dev/launcher/environment';
import type { ActionInput, ActionName, ActionResult } from '../../domain/actions';

/** The client SDK in Node, as one more device: it goes through the rules and the callables. */
export async function connectClient(person?: { email: string; password: string }) {
  const backend = emulatedBackend(addresses, inMemoryPersistence, randomUUID());
  if (person) await signInWithEmailAndPassword(backend.auth, person.email, person.password);
  return {
    ...backend,
    call: async <Name extends ActionName>(name: Name, input: ActionInput<Name>) =>
      (await httpsCallable<unknown, ActionResult<Name>>(backend.functions, name)(input)).data,
    close: () => deleteApp(backend.auth.app),
  };
}

export type Client = Awaited<ReturnType<typeof connectClient>>;
