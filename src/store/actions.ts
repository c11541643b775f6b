import type { ActionInput, ActionName, ActionResult } from '../../domain/actions';
import { setPassword, signIn, signInByCode, signUp } from '../repositories/accounts';
import type { Backend } from '../repositories/backend';
import { call } from '../repositories/callables';
import { acknowledgeCover } from '../repositories/covers';
import { markAllRead, markRead } from '../repositories/notifications';
import { pass, unpass } from '../repositories/passes';
import { createProfile, type ProfileChanges, updateProfile } from '../repositories/profiles';
import { markPaid } from '../repositories/reports';
import { deleteSavedClass, deleteStudio, saveClass } from '../repositories/timetable';
import { allow, offerPermissions, turnOnCalendar } from './permissions';
import { withdrawPushToken } from './reconcile/profile';
import { reportFailure } from './report';
import type { Runtime } from './runtime';
import { selectProfile } from './selectors/account';
import { selectReader } from './slices/device';
import { selectUid } from './slices/session';

const plain =
  <Input>(write: (backend: Backend, input: Input) => Promise<void>) =>
  ({ backend }: Runtime, input: Input) =>
    write(backend, input);

const owned =
  <Input = void>(write: (backend: Backend, uid: string, input: Input, now: number) => Promise<void>) =>
  ({ backend, store, clock }: Runtime, input: Input) =>
    write(backend, selectUid(store.getState()), input, clock.now());

/** The actions that are more, or other, than one call of a Cloud Function. */
const CLIENT_ACTIONS = {
  signIn: plain(signIn),
  signUp: plain(signUp),
  redeemCode: plain(signInByCode),
  setPassword: plain(setPassword),
  signOut: async (runtime: Runtime) => {
    await withdrawPushToken(runtime);
    await runtime.session.signOut();
  },
  deleteAccount: async ({ backend, session }: Runtime) => {
    await call(backend, 'deleteAccount', null);
    await session.signOut();
  },
  saveProfile: (runtime: Runtime, changes: ProfileChanges) =>
    selectProfile(runtime.store.getState())
      ? owned(updateProfile)(runtime, changes)
      : owned(createProfile)(runtime, { ...selectReader(runtime.store.getState()), ...changes }),
  allowCalendar: turnOnCalendar,
  allowNotifications: (runtime: Runtime) => allow(runtime, 'notifications'),
  pass: owned(pass),
  unpass: owned(unpass),
  acknowledgeCover: owned(acknowledgeCover),
  markRead: plain(markRead),
  markAllRead: owned(markAllRead),
  markPaid: owned(markPaid),
  saveClass: owned(saveClass),
  deleteSavedClass: owned(deleteSavedClass),
  deleteStudio: owned(deleteStudio),
};
type ClientActions = typeof CLIENT_ACTIONS;

export type Name = ActionName | keyof ClientActions;

export type InputOf<N extends Name> = N extends keyof ClientActions
  ? Parameters<ClientActions[N]> extends [unknown, infer Input]
    ? Input
    : void
  : ActionInput<N & ActionName>;

export type ResultOf<N extends Name> = N extends keyof ClientActions ? void : ActionResult<N & ActionName>;

export const WORKS_OFFLINE: Name[] = ['signOut', 'allowCalendar', 'allowNotifications'];

/** After one of these, there is something to be alerted about. */
const INVITES_ALERTS: Name[] = [
  'createGroup',
  'answerInvite',
  'publishRequest',
  'publishRequests',
  'claimRequest',
];

const isClientAction = (name: Name): name is keyof ClientActions => name in CLIENT_ACTIONS;

export function perform<N extends Name>(runtime: Runtime, name: N, input: InputOf<N>): Promise<ResultOf<N>>;
export async function perform(runtime: Runtime, name: Name, input: unknown): Promise<unknown> {
  if (isClientAction(name)) return CLIENT_ACTIONS[name](runtime, input as never);
  const result = await call(runtime.backend, name, input as never);
  if (INVITES_ALERTS.includes(name))
    offerPermissions(runtime, { calendar: name === 'claimRequest' }).catch(
      reportFailure('ask for permission'),
    );
  return result;
}
