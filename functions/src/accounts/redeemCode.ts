import { randomBytes } from 'node:crypto';
import { LIMITS } from '../../../domain/limits';
import { enforce, type Reason } from '../../../domain/refusals';
import { transact } from '../data/reading';
import type { Action, Caller } from '../server';
import { codeFor, hashCode } from './codes';
import { findAccount } from './directory';

export const redeemCode: Action<'redeemCode', Caller | null> = async (server, caller, { email, code }) => {
  const { auth, db } = server;
  const hash = await hashCode(email, code);
  // The refusal is returned, since a throw would roll back the count of wrong tries.
  enforce(
    await transact(server, async (tx, now): Promise<Reason | null> => {
      const ref = codeFor(db, email);
      const stored = (await tx.get(ref)).data();
      if (!stored?.hash || now >= stored.good_until) return 'code_expired';
      if (stored.tries >= LIMITS.codeTries) return 'too_many_tries';
      tx.update(ref, stored.hash === hash ? { hash: null } : { tries: stored.tries + 1 });
      return stored.hash === hash ? null : 'wrong_code';
    }),
  );

  const { uid, emailVerified } =
    (await findAccount(server, { email })) ?? (await auth.createUser({ email, emailVerified: true }));
  if (!emailVerified) {
    if (caller?.uid !== uid) {
      // A stranger may have registered this address, and must not ride in on its owner's proof.
      await auth.updateUser(uid, { password: randomBytes(32).toString('base64') });
      await auth.revokeRefreshTokens(uid);
    }
    // Naming the address again keeps the proof from passing to one that was swapped in meanwhile.
    await auth.updateUser(uid, { email, emailVerified: true });
  }
  return { token: await auth.createCustomToken(uid) };
};
