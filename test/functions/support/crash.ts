import { WriteBatch } from 'firebase-admin/firestore';
import { vi } from 'vitest';

const CRASH = new Error('The function was cut off.');

/** Lets `work` make this many writes, and fails all after them, as if its process had died. True if it did. */
export async function crashesAfter(writes: number, { db }, work: () => Promise<unknown>) {
  let left = writes;
  const spies = [
    [db, 'runTransaction'],
    [WriteBatch.prototype, 'commit'],
  ].map(([target, method]) => {
    const real = target[method];
    return vi.spyOn(target, method).mockImplementation(function (...args) {
      return left-- > 0 ? real.apply(this, args) : Promise.reject(CRASH);
    });
  });
  try {
    await work();
  } catch (error) {
    if (error !== CRASH) throw error;
  } finally {
    for (const spy of spies) spy.mockRestore();
  }
  return left < 0;
}
