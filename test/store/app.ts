import './surroundings';
import { expect, onTestFinished } from 'vitest';
import { type PhoneState, phoneState } from '../../dev/browser/phoneState';
import { calendar } from '../../dev/browser/standIns/calendar';
import { createNotifications } from '../../dev/browser/standIns/notifications';
import { devServer } from '../../dev/functions/server';
import { createCast, type Person } from '../../dev/sample/cast';
import type { Services } from '../../src/services';
import { createRuntime } from '../../src/store/runtime';
import { selectStandingSources } from '../../src/store/selectors/standing';
import { selectHealth } from '../../src/store/slices/lists';
import type { RootState } from '../../src/store/store';
import { inTurn } from '../../src/store/sync/follow';
import { connectClient } from '../support/client';

export const server = devServer();
export const cast = createCast(server);
export { phoneState };

const notifications = createNotifications({ now: Date.now });

/** Resolves once the work on the device that is already asked for has been done. */
export const deviceSettled = () => inTurn(async () => {});

export async function twoColleagues() {
  const [ana, ben] = await Promise.all([cast.person('Ana'), cast.person('Ben')]);
  return { ana, ben, group: await cast.group(ana, [ben]) };
}

/** The app without its screens, on the emulators, on a phone where `person` is signed in. */
export async function installApp(person: Person, settings: Partial<PhoneState> = {}) {
  const fresh = {
    events: [],
    tray: [],
    scheduled: [],
    calendarPermission: 'granted',
    notificationPermission: 'granted',
  };
  for (const [name, value] of Object.entries({ ...fresh, connected: true, ...settings }))
    phoneState[name as keyof PhoneState].set(value as never);

  const backend = await connectClient(person);
  onTestFinished(backend.close);
  const plain = new Map<string, string>();
  const secure = new Map<string, string>();
  const clock = { ahead: 0, now: () => Date.now() + clock.ahead };
  const services = {
    backend,
    clock,
    storage: {
      getItem: async (key: string) => plain.get(key) ?? null,
      setItem: async (key: string, value: string) => plain.set(key, value),
      removeItem: async (key: string) => plain.delete(key),
      getAllKeys: async () => [...plain.keys()],
      multiRemove: async (keys: string[]) => keys.forEach((key) => plain.delete(key)),
    },
    device: {
      calendar,
      notifications,
      secureStorage: {
        get: async (key: string) => secure.get(key) ?? null,
        set: async (key: string, value: string) => secure.set(key, value),
        remove: async (key: string) => secure.delete(key),
        keys: async () => [...secure.keys()],
        clear: async () => secure.clear(),
      },
      network: {
        subscribe(listener: (connected: boolean) => void) {
          listener(phoneState.connected.get());
          return phoneState.connected.subscribe(() => listener(phoneState.connected.get()));
        },
      },
      files: { forget() {} },
      locale: { timeZone: () => 'Europe/Lisbon', uses24HourClock: () => true },
      backgroundRefresh: { async enable() {}, async disable() {} },
    },
  } as unknown as Services;

  /** Resolves once every list has come from the server, or at once from the cache when offline. */
  async function launch() {
    const runtime = createRuntime(services);
    const stop = runtime.start();
    const select = <T>(selector: (state: RootState) => T) => selector(runtime.store.getState());
    const isLive = (state: RootState) =>
      selectStandingSources(state).every(({ key }) => selectHealth(state, key) === 'live');
    await new Promise<void>((resolve) =>
      runtime.store.subscribe(() => {
        if (select((state) => state.session.known) && (!phoneState.connected.get() || select(isLive)))
          resolve();
      }),
    );
    await deviceSettled();
    await deviceSettled();
    const close = () => {
      stop();
      return deviceSettled();
    };
    onTestFinished(close);
    return {
      runtime,
      select,
      close,
      eventually: <T>(selector: (state: RootState) => T) => expect.poll(() => select(selector)),
    };
  }

  return {
    services,
    clock,
    launch,
    plain,
    plainText: () => JSON.stringify([...plain]),
    secureText: () => JSON.stringify([...secure]),
  };
}
