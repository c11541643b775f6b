import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { describeFailure, type Failure, mishap } from '../../repositories/failures';
import { type InputOf, type Name, perform, WORKS_OFFLINE } from '../actions';
import { reportFailure } from '../report';
import { selectOffline } from '../slices/connection';
import { useAppSelector } from '../store';
import { useRuntime } from '../StoreProvider';

export type Outcome<Value> = { ok: true; value: Value } | ({ ok: false } & Failure);

export interface Action<Input, Value = void> {
  /** Never rejects, and keeps its identity between renders. */
  run: (input: Input) => Promise<Outcome<Value>>;
  pending: boolean;
  /** Why the last run failed, in words for the person. */
  error: string | null;
  clearError: () => void;
  /** The action needs the server, which cannot be reached. */
  offline: boolean;
  disabled: boolean;
}

/** Gives any piece of work the states of an action. */
export function useTask<Input = void, Value = void>(
  work: (input: Input) => Promise<Value>,
  { worksOffline = false } = {},
): Action<Input, Value> {
  const { store, connection } = useRuntime();
  const offline = useAppSelector((state) => !worksOffline && selectOffline(state));
  const [running, setRunning] = useState(0);
  const [error, setError] = useState<string | null>(null);
  const latestWork = useRef(work);
  useLayoutEffect(() => {
    latestWork.current = work;
  });

  const run = useCallback(
    async (input: Input): Promise<Outcome<Value>> => {
      const fail = (failure: Failure) => {
        setError(failure.message);
        return { ok: false as const, ...failure };
      };
      if (!worksOffline && selectOffline(store.getState())) return fail(mishap('offline'));
      setError(null);
      setRunning((count) => count + 1);
      try {
        return { ok: true, value: await latestWork.current(input) };
      } catch (cause) {
        const failure = describeFailure(cause);
        if (failure.reason === 'offline') connection.check();
        if (failure.reason === 'unexpected') reportFailure('finish an action')(cause);
        return fail(failure);
      } finally {
        setRunning((count) => count - 1);
      }
    },
    [store, connection, worksOffline],
  );
  const clearError = useCallback(() => setError(null), []);
  const pending = running > 0;

  return useMemo(
    () => ({ run, pending, error, clearError, offline, disabled: pending || offline }),
    [run, pending, error, clearError, offline],
  );
}

export function useAction<N extends Name>(name: N) {
  const runtime = useRuntime();
  return useTask((input: InputOf<N>) => perform(runtime, name, input), {
    worksOffline: WORKS_OFFLINE.includes(name),
  });
}
