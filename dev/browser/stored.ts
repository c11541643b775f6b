import { useSyncExternalStore } from 'react';

/** Keys under this prefix belong to the stand-ins; the rest of localStorage is the app's AsyncStorage. */
export const DEV_PREFIX = 'dev.';

export interface Stored<Value> {
  get: () => Value;
  set: (value: Value) => void;
  update: (change: (value: Value) => Value) => void;
  subscribe: (listener: () => void) => () => void;
}

/** A value that outlasts a reload, as the phone's own state outlasts the app. */
export function stored<Value>(name: string, initial: Value): Stored<Value> {
  const key = DEV_PREFIX + name;
  const listeners = new Set<() => void>();
  let value = initial;
  const load = () => {
    value = (JSON.parse(localStorage.getItem(key) ?? 'null') as Value | null) ?? initial;
    listeners.forEach((listener) => listener());
  };
  const set = (next: Value) => {
    localStorage.setItem(key, JSON.stringify(next));
    load();
  };
  load();
  addEventListener('storage', (event) => event.key === key && load());
  return {
    get: () => value,
    set,
    update: (change) => set(change(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export const useStored = <Value>({ subscribe, get }: Stored<Value>) => useSyncExternalStore(subscribe, get);
