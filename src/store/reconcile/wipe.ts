import type { Services } from '../../services';
import { reportFailure } from '../report';
import { ACCOUNTS_PREFIX } from '../stored';

/** Each part is cleared whether or not another fails, and all are tried again at each signed-out launch. */
export async function wipeDevice({ device, storage }: Services): Promise<void> {
  const parts = {
    'saved lists': async () => {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(ACCOUNTS_PREFIX));
      if (keys.length > 0) await storage.multiRemove(keys);
    },
    'secure storage': () => device.secureStorage.clear(),
    notifications: () => device.notifications.cancelAll(),
    'background refresh': () => device.backgroundRefresh.disable(),
    'shared files': async () => device.files.forget(),
    calendar: async () => {
      if ((await device.calendar.permission()) !== 'granted') return;
      for (const { eventId } of await device.calendar.list()) await device.calendar.remove(eventId);
    },
  };
  await Promise.all(
    Object.entries(parts).map(([part, clear]) => clear().catch(reportFailure(`clear the ${part}`))),
  );
}
