import { shallowEqual } from 'react-redux';
import * as z from 'zod';
import { type Account, accountSchema, signOut, watchAccount } from '../../repositories/accounts';
import { startReconcilers } from '../reconcile';
import { wipeDevice } from '../reconcile/wipe';
import { reportFailure } from '../report';
import { listsCleared, listsPut } from '../slices/lists';
import { accountChanged, selectAccount } from '../slices/session';
import type { Context } from '../store';
import { plainShelf, readStored, writeStored } from '../stored';
import { openCache } from './cache';
import { inTurn, type Stop, stopAll } from './follow';
import type { Listeners } from './listeners';

const LAST_ACCOUNT_KEY = 'understudy/lastAccount';
/** Stands in the account's place from a sign-out until Auth, which can take a minute, has caught up. */
const LEAVING = 'leaving';

export const readLastAccount = (context: Context) =>
  readStored(plainShelf(context), LAST_ACCOUNT_KEY, accountSchema.or(z.literal(LEAVING)));

/** Decides whose app this is: the last account's at once, and then whatever Auth says. */
export function createSession(context: Context, listeners: Listeners) {
  const { backend, store } = context;
  const shelf = plainShelf(context);
  let stopWork: Stop | undefined;
  let leaving = false;

  function endWork() {
    stopWork?.();
    stopWork = undefined;
  }

  async function enter(account: Account) {
    endWork();
    const cache = openCache(context, account.uid);
    store.dispatch(listsPut(await cache.load()));
    store.dispatch(accountChanged(account));
    if (account.proven) stopWork = stopAll([listeners.followStanding(), startReconcilers(context, cache)]);
  }

  async function leave() {
    endWork();
    store.dispatch(accountChanged(null));
    store.dispatch(listsCleared());
    await wipeDevice(context);
  }

  async function onAuth(account: Account | null) {
    const current = selectAccount(store.getState());
    if (!account) {
      leaving = false;
      await leave();
      await shelf.remove(LAST_ACCOUNT_KEY);
    } else if (!leaving && !shallowEqual(account, current)) {
      if (current && current.uid !== account.uid) await leave();
      await enter(account);
      await writeStored(shelf, LAST_ACCOUNT_KEY, account);
    }
  }

  async function leaveAheadOfAuth() {
    leaving = true;
    signOut(backend).catch(reportFailure('sign out'));
    await writeStored(shelf, LAST_ACCOUNT_KEY, LEAVING).finally(leave);
  }

  async function resume() {
    const last = await readLastAccount(context);
    if (last === LEAVING) await leaveAheadOfAuth();
    else if (last) await enter(last);
  }

  function start(): Stop {
    inTurn(resume).catch(reportFailure('open the last account'));
    const stopAuth = watchAccount(backend, (account) => {
      inTurn(() => onAuth(account)).catch(reportFailure('change account'));
    });
    return stopAll([stopAuth, () => void inTurn(async () => endWork())]);
  }

  return { start, signOut: () => inTurn(leaveAheadOfAuth) };
}
