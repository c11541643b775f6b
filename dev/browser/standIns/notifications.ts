import type { DeviceNotifications, LocalNotification } from '../../../src/device/types';
import type { Clock } from '../../../src/services';
import { phoneState } from '../phoneState';
import { standInPermission } from './permission';

const { tray, scheduled, tapped, notificationPermission } = phoneState;

const without = <Item extends { id: string }>(items: Item[], id: string) =>
  items.filter((item) => item.id !== id);

function show(notification: LocalNotification): void {
  if (notificationPermission.get() !== 'granted') return;
  tray.update((shown) => [...without(shown, notification.id), notification]);
}

export function tapNotification({ id, path }: LocalNotification): void {
  tray.update((shown) => without(shown, id));
  tapped.set(path);
}

export function createNotifications(clock: Clock): DeviceNotifications {
  setInterval(() => {
    for (const due of scheduled.get().filter(({ at }) => at <= clock.now())) {
      scheduled.update((waiting) => without(waiting, due.id));
      show(due);
    }
  }, 250);

  const { permission, requestPermission } = standInPermission(notificationPermission);
  return {
    permission,
    async register() {
      const answer = await requestPermission();
      return { permission: answer, token: answer === 'granted' ? 'browser-push-token' : null };
    },
    show: async (notification) => show(notification),
    async schedule(notification) {
      scheduled.update((waiting) => [...without(waiting, notification.id), notification]);
    },
    listScheduled: async () => scheduled.get(),
    async cancel(id) {
      scheduled.update((waiting) => without(waiting, id));
      tray.update((shown) => without(shown, id));
    },
    async cancelAll() {
      scheduled.set([]);
      tray.set([]);
    },
    onTap(listener) {
      const deliver = () => {
        const path = tapped.get();
        if (path === null) return;
        tapped.set(null);
        listener(path);
      };
      deliver();
      return tapped.subscribe(deliver);
    },
  };
}
