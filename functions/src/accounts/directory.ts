import type { UserIdentifier } from 'firebase-admin/auth';
import { normalizeEmail } from '../../../domain/inputs';
import { chunks } from '../../../domain/lists';
import type { Server } from '../server';

/** The most that `getUsers` takes. */
const PER_LOOKUP = 100;

export const findAccount = async ({ auth }: Server, who: UserIdentifier) =>
  (await auth.getUsers([who])).users[0];

/** The uid of each address that an account has proved. */
export async function provenAccounts({ auth }: Server, emails: string[]) {
  const found = await Promise.all(
    chunks(emails, PER_LOOKUP).map((some) => auth.getUsers(some.map((email) => ({ email })))),
  );
  const proven = found.flatMap(({ users }) => users).filter((user) => user.emailVerified);
  return new Map(proven.map((user) => [normalizeEmail(user.email ?? ''), user.uid]));
}
