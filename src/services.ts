import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { createContext, useContext } from 'react';
import type { Device } from './device/types';
import type { Backend } from './repositories/backend';

/** Plain, unencrypted storage. Door codes and regulars notes never go here. */
export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'multiRemove'
>;

export interface Clock {
  /** UTC milliseconds. */
  now(): number;
  /** Reports that the time was set rather than having passed. Returns a function that stops it. */
  onChange?(listener: () => void): () => void;
}

/** Everything the app needs from outside itself. An entry builds it and hands it to `App`. */
export interface Services {
  backend: Backend;
  device: Device;
  storage: KeyValueStorage;
  clock: Clock;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs a StoreProvider above it.');
  return services;
}
