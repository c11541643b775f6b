import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/firestore';
import {
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
  onRequest,
} from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { ACTION_NAMES, type ActionName } from '../../domain/actions';
import { normalizeEmail } from '../../domain/inputs';
import { type Reason, Refusal } from '../../domain/refusals';
import { copyProfile } from './accounts/copies';
import { handleEvent } from './outbox/handleEvent';
import { pageAt } from './pages/pages';
import { runAction } from './runAction';
import type { Caller, Server } from './server';
import { sweep } from './sweep';

interface Setup {
  /** Called at run time only, when secrets and parameters have their values. */
  server: () => Server;
  /** Bound to the functions that send mail, and to no other. */
  secrets?: CallableOptions['secrets'];
}

const ERROR_CODES: Partial<Record<Reason, FunctionsErrorCode>> = {
  signed_out: 'unauthenticated',
  unproven: 'permission-denied',
  invalid: 'invalid-argument',
  busy: 'aborted',
};

const LONG_WORK = { timeoutSeconds: 540, memory: '512MiB' } as const;

const callerOf = ({ auth }: CallableRequest<unknown>): Caller | null =>
  auth
    ? {
        uid: auth.uid,
        email: normalizeEmail(auth.token.email ?? ''),
        emailVerified: auth.token.email_verified === true,
      }
    : null;

export function createFunctions({ server, secrets = [] }: Setup) {
  const options: Partial<Record<ActionName, CallableOptions>> = {
    sendCode: { secrets },
    deleteAccount: LONG_WORK,
    deleteGroup: LONG_WORK,
    exportData: LONG_WORK,
  };

  const callable = (name: ActionName) =>
    onCall(options[name] ?? {}, async (request: CallableRequest<unknown>) => {
      try {
        return await runAction(server(), name, callerOf(request), request.data);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        throw new HttpsError(
          ERROR_CODES[error.details.reason] ?? 'failed-precondition',
          error.message,
          error.details,
        );
      }
    });

  return {
    ...Object.fromEntries(ACTION_NAMES.map((name) => [name, callable(name)])),

    outbox: onDocumentCreated({ document: 'events/{id}', retry: true, secrets, ...LONG_WORK }, ({ params }) =>
      handleEvent(server(), params.id),
    ),

    profileChanged: onDocumentUpdated(
      { document: 'profiles/{id}', retry: true, ...LONG_WORK },
      ({ params, data }) =>
        copyProfile(server(), params.id, data?.before.data() ?? {}, data?.after.data() ?? {}),
    ),

    sweep: onSchedule({ schedule: 'every 1 minutes', secrets, ...LONG_WORK }, () => sweep(server())),

    pages: onRequest((request, response) => {
      const { status, html } = pageAt(server(), request.path);
      response.status(status).type('html').send(html);
    }),
  };
}
