import type { Clock } from '../src/services';
import type { Switchboard } from './switchboard/client';

const POLL_MS = 1000;

/** The functions' clock as the app sees it. Out of the switchboard's reach, it keeps its last offset. */
export function createSharedClock(switchboard: Switchboard, offsetMs = 0) {
  const listeners = new Set<() => void>();

  function setOffset(ms: number) {
    if (ms === offsetMs) return;
    offsetMs = ms;
    listeners.forEach((listener) => listener());
  }

  async function poll() {
    const switches = await switchboard.read().catch(() => null);
    if (switches) setOffset(switches.clockOffsetMs);
    setTimeout(() => void poll(), POLL_MS);
  }
  void poll();

  const clock: Required<Clock> = {
    now: () => Date.now() + offsetMs,
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  return { ...clock, setOffset, offset: () => offsetMs };
}
