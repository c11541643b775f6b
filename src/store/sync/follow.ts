import { AppState } from 'react-native';
import { shallowEqual } from 'react-redux';
import { reportFailure } from '../report';
import type { RootState, Store } from '../store';

export type Stop = () => void;

export const stopAll =
  (stops: Stop[]): Stop =>
  () =>
    stops.forEach((stop) => stop());

/** Runs `effect` now, and again whenever one of the selected values changes. */
export function follow(store: Store, select: (state: RootState) => unknown[], effect: () => void): Stop {
  let last = select(store.getState());
  const stop = store.subscribe(() => {
    const next = select(store.getState());
    if (shallowEqual(last, next)) return;
    last = next;
    effect();
  });
  effect();
  return stop;
}

let lastTurn: Promise<unknown> = Promise.resolve();

/** Changes to the device take turns, so that two never add the same event and none follows a wipe. */
export function inTurn<T>(work: () => Promise<T>): Promise<T> {
  const turn = lastTurn.then(work, work);
  lastTurn = turn;
  return turn;
}

/** Like `follow`, for work on the device. Changes that come while it waits for its turn share one run. */
export function followInTurn(
  store: Store,
  select: (state: RootState) => unknown[],
  description: string,
  work: () => Promise<void>,
): Stop {
  let waiting = false;
  let stopped = false;
  const stop = follow(store, select, () => {
    if (waiting) return;
    waiting = true;
    inTurn(async () => {
      waiting = false;
      if (!stopped) await work();
    }).catch(reportFailure(description));
  });
  return () => {
    stopped = true;
    stop();
  };
}

export const isInBackground = () => AppState.currentState === 'background';

export function onForeground(listener: () => void): Stop {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
