import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import { ZodError } from 'zod';
import {
  describeRefusal,
  faultsOf,
  type Reason,
  Refusal,
  type RefusalDetails,
  refusalDetailsSchema,
} from '../../domain/refusals';

/** What can go wrong besides a refusal by the app's own rules. */
const MISHAPS = {
  offline: 'Understudy could not be reached. Check your connection and try again.',
  wrong_password: 'That email address and password do not match.',
  email_taken: 'That address already has an account. Sign in, or ask for a code by email.',
  too_many_attempts: 'Too many attempts. Wait a few minutes, or ask for a code by email.',
  account_disabled: 'This account has been disabled.',
  sign_in_again: 'For your safety, confirm that it is you with a code by email first.',
  not_allowed: 'That can no longer be changed.',
  unexpected: 'Something went wrong. Try again.',
};
type Mishap = keyof typeof MISHAPS;

const MISHAP_BY_CODE: Record<string, Mishap> = {
  'auth/network-request-failed': 'offline',
  'auth/invalid-credential': 'wrong_password',
  'auth/wrong-password': 'wrong_password',
  'auth/user-not-found': 'wrong_password',
  'auth/email-already-in-use': 'email_taken',
  'auth/too-many-requests': 'too_many_attempts',
  'auth/user-disabled': 'account_disabled',
  'auth/requires-recent-login': 'sign_in_again',
  // The Functions SDK reports a request that got no answer as `internal`.
  'functions/internal': 'offline',
  'functions/unavailable': 'offline',
  'functions/deadline-exceeded': 'offline',
  unavailable: 'offline',
  'deadline-exceeded': 'offline',
  'permission-denied': 'not_allowed',
};

export interface Failure extends Omit<RefusalDetails, 'reason'> {
  reason: Reason | Mishap;
  message: string;
}

const refusal = (details: RefusalDetails): Failure => ({ ...details, message: describeRefusal(details) });

export const mishap = (reason: Mishap): Failure => ({ reason, message: MISHAPS[reason] });

export function describeFailure(error: unknown): Failure {
  if (error instanceof Refusal) return refusal(error.details);
  if (error instanceof ZodError) return refusal({ reason: 'invalid', fields: faultsOf(error) });
  if (error instanceof FunctionsError) {
    const details = refusalDetailsSchema.safeParse(error.details);
    if (details.success) return refusal(details.data);
  }
  return mishap((error instanceof FirebaseError && MISHAP_BY_CODE[error.code]) || 'unexpected');
}

/** Firestore waits for ever for a connection, and a person should not. */
export function inTime<T>(work: Promise<T>, ms = 15_000): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new FirebaseError('deadline-exceeded', 'No answer in time.')), ms);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
