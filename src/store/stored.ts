import type * as z from 'zod';
import type { Services } from '../services';

/** The part of plain and secure storage that the two have in common. */
export interface Shelf {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  keys(): Promise<readonly string[]>;
}

export const plainShelf = ({ storage }: Services): Shelf => ({
  get: (key) => storage.getItem(key),
  set: (key, value) => storage.setItem(key, value),
  remove: (key) => storage.removeItem(key),
  keys: () => storage.getAllKeys(),
});

/** A corrupt entry is dropped. The warning leaves its text out, since that may be a door code. */
export async function readStored<T>(shelf: Shelf, key: string, schema: z.ZodType<T>): Promise<T | null> {
  const text = await shelf.get(key);
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    console.warn(`Dropped the corrupt entry ${key}.`);
    await shelf.remove(key);
    return null;
  }
}

export const writeStored = (shelf: Shelf, key: string, value: unknown) =>
  shelf.set(key, JSON.stringify(value));

/** Everything in plain storage that belongs to a person is under this key, and goes when they sign out. */
export const ACCOUNTS_PREFIX = 'understudy/accounts/';
export const accountPrefix = (uid: string) => `${ACCOUNTS_PREFIX}${uid}/`;
