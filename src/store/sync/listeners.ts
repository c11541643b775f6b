import { refreshToken } from '../../repositories/accounts';
import { listen, type Source } from '../../repositories/source';
import { reportFailure } from '../report';
import { selectIsKept, selectStandingSources } from '../selectors/standing';
import { listConfirmed, listFailed, listInterrupted, listsDropped, selectDocsByKind } from '../slices/lists';
import type { Context } from '../store';
import { follow, type Stop } from './follow';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

/** One listener, brought back whenever it dies: Firestore never revives one that has had an error. */
function keepListening({ backend, store }: Context, source: Source<unknown>) {
  const { key } = source;
  let retryMs = FIRST_RETRY_MS;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const open = (): Stop =>
    listen(backend.firestore, source, {
      confirmed(docs) {
        retryMs = FIRST_RETRY_MS;
        store.dispatch(listConfirmed({ key, docs }));
      },
      interrupted: () => store.dispatch(listInterrupted(key)),
      failed(why, error) {
        if (why === 'failed') reportFailure(`follow ${key}`)(error);
        // A person is refused their own profile only when their token predates the proof of address.
        else if (key === 'profile') refreshToken(backend).catch(reportFailure('refresh the sign-in'));
        retry = setTimeout(revive, retryMs);
        retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
        store.dispatch(listFailed({ key, why }));
      },
    });
  let close = open();

  function revive() {
    if (retry === undefined) return;
    clearTimeout(retry);
    retry = undefined;
    close = open();
  }

  function stop() {
    clearTimeout(retry);
    close();
  }

  return { holders: 0, revive, stop };
}

export type Listeners = ReturnType<typeof createListeners>;

/** Screens and the standing set share one listener for each key. */
export function createListeners(context: Context) {
  const { store } = context;
  const running = new Map<string, ReturnType<typeof keepListening>>();

  function hold(source: Source<unknown>): Stop {
    const { key } = source;
    const listener = running.get(key) ?? keepListening(context, source);
    running.set(key, listener);
    listener.holders += 1;
    return () => {
      listener.holders -= 1;
      if (listener.holders > 0 || running.get(key) !== listener) return;
      listener.stop();
      running.delete(key);
      store.dispatch(selectIsKept(store.getState())(key) ? listInterrupted(key) : listsDropped([key]));
    };
  }

  function dropUnwanted() {
    const isKept = selectIsKept(store.getState());
    const keys = Object.values(selectDocsByKind(store.getState())).flatMap((lists) => Object.keys(lists));
    const unwanted = keys.filter((key) => !isKept(key) && !running.has(key));
    if (unwanted.length > 0) store.dispatch(listsDropped(unwanted));
  }

  /** Stopping it also ends the listeners that screens hold, since they belong to the same account. */
  function followStanding(): Stop {
    let releases: Stop[] = [];
    const stop = follow(
      store,
      (state) => [selectStandingSources(state), selectIsKept(state)],
      () => {
        const earlier = releases;
        releases = selectStandingSources(store.getState()).map(hold);
        earlier.forEach((release) => release());
        dropUnwanted();
      },
    );
    return () => {
      stop();
      running.forEach((listener) => listener.stop());
      running.clear();
    };
  }

  return { hold, followStanding, revive: () => running.forEach((listener) => listener.revive()) };
}
