import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onIdTokenChanged,
  reauthenticateWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  updatePassword,
} from 'firebase/auth';
import * as z from 'zod';
import { signInInput, signUpInput } from '../../domain/accountInputs';
import type { ActionInput } from '../../domain/actions';
import { refuse } from '../../domain/refusals';
import type { Backend } from './backend';
import { call } from './callables';

export const accountSchema = z.object({ uid: z.string(), email: z.string(), proven: z.boolean() });
export type Account = z.infer<typeof accountSchema>;

type Credentials = z.input<typeof signInInput>;

/** Follows the token rather than the user, since proving an address changes only the token. */
export const watchAccount = ({ auth }: Backend, listener: (account: Account | null) => void) =>
  onIdTokenChanged(auth, (user) => {
    listener(user && { uid: user.uid, email: user.email ?? '', proven: user.emailVerified });
  });

export async function refreshToken({ auth }: Backend): Promise<void> {
  await auth.currentUser?.getIdToken(true);
}

export async function signIn({ auth }: Backend, input: Credentials): Promise<void> {
  const { email, password } = signInInput.parse(input);
  await signInWithEmailAndPassword(auth, email, password);
}

export async function signUp({ auth }: Backend, input: Credentials): Promise<void> {
  const { email, password } = signUpInput.parse(input);
  await createUserWithEmailAndPassword(auth, email, password);
}

export async function signInByCode(backend: Backend, input: ActionInput<'redeemCode'>): Promise<void> {
  const { token } = await call(backend, 'redeemCode', input);
  await signInWithCustomToken(backend.auth, token);
}

/** `current` is needed unless the person has only just signed in. */
export async function setPassword({ auth }: Backend, input: { password: string; current?: string }) {
  const { password } = signUpInput.pick({ password: true }).parse(input);
  const user = auth.currentUser ?? refuse('signed_out');
  if (input.current)
    await reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email ?? '', input.current));
  await updatePassword(user, password);
}

export const signOut = ({ auth }: Backend) => auth.signOut();
