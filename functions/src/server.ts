import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { ActionName, ActionResult, ParsedInput } from '../../domain/actions';
import type { MailGateway } from './gateways/mail';
import type { PushGateway } from './gateways/push';

/** All that the functions take from their surroundings. An entry point builds it. */
export interface Server {
  db: Firestore;
  auth: Auth;
  mail: MailGateway;
  push: PushGateway;
  now(): Promise<number>;
  /** The https address of the `pages` function. */
  pagesUrl: string;
  /** What a path is appended to for a link that opens the app. */
  appUrl: string;
  operatorEmail: string;
}

export interface Caller {
  uid: string;
  email: string;
  emailVerified: boolean;
}

export type Action<Name extends ActionName, From = Caller> = (
  server: Server,
  caller: From,
  input: ParsedInput<Name>,
) => Promise<ActionResult<Name>>;
