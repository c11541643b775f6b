import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { toPermission } from './permission';
import type { DeviceNotifications, LocalNotification, ScheduledNotification } from './types';

const TOKEN_WAIT_MS = 5000;

/** Android fixes a channel's importance when it is made, so urgent alerts need their own. */
const CHANNELS = {
  sos: {
    name: 'SOS and urgent changes',
    importance: Notifications.AndroidImportance.MAX,
    vibrationPattern: [0, 400, 200, 400],
  },
  classes: { name: 'Requests and covers', importance: Notifications.AndroidImportance.DEFAULT },
};

const channelOf = ({ urgent }: LocalNotification): keyof typeof CHANNELS => (urgent ? 'sos' : 'classes');

async function createChannels() {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    Object.entries(CHANNELS).map(([id, channel]) => Notifications.setNotificationChannelAsync(id, channel)),
  );
}

/** A build without push credentials has no token, and an offline iPhone never answers. */
function systemToken() {
  return new Promise<string | null>((resolve) => {
    const timer = setTimeout(() => resolve(null), TOKEN_WAIT_MS);
    void Notifications.getDevicePushTokenAsync()
      .then(
        ({ data }) => resolve(typeof data === 'string' ? data : null),
        () => resolve(null),
      )
      .finally(() => clearTimeout(timer));
  });
}

async function post(notification: LocalNotification & { at?: number }) {
  const { id, title, body, path, urgent, at } = notification;
  const channelId = channelOf(notification);
  await createChannels();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      interruptionLevel: urgent ? 'timeSensitive' : 'active',
      // iOS reads a date trigger back as an interval, so the time travels with the data.
      data: { path, urgent, ...(at !== undefined && { at }) },
    },
    trigger:
      at === undefined
        ? { channelId }
        : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId },
  });
}

function asScheduled({ identifier, content }: Notifications.NotificationRequest): ScheduledNotification[] {
  const { path, urgent, at } = content.data ?? {};
  if (typeof path !== 'string' || typeof at !== 'number') return [];
  return [
    {
      id: identifier,
      title: content.title ?? '',
      body: content.body ?? '',
      path,
      urgent: urgent === true,
      at,
    },
  ];
}

export function createNotifications(): DeviceNotifications {
  Notifications.setNotificationHandler({
    handleNotification: ({ request }) =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: request.content.data?.urgent === true,
        shouldSetBadge: false,
      }),
  });
  let lastTap: string | undefined;

  return {
    permission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async register() {
      // Android shows its prompt only once a channel exists.
      await createChannels();
      const current = await Notifications.getPermissionsAsync();
      // On Android even a request with nothing to ask pauses and resumes the app, which registers again.
      const unanswered = toPermission(current) === 'undetermined';
      const permission = toPermission(unanswered ? await Notifications.requestPermissionsAsync() : current);
      return { permission, token: permission === 'granted' ? await systemToken() : null };
    },

    show: post,
    schedule: post,
    listScheduled: async () => (await Notifications.getAllScheduledNotificationsAsync()).flatMap(asScheduled),

    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },

    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    onTap(listener) {
      const deliver = ({ notification: { request, date } }: Notifications.NotificationResponse) => {
        Notifications.clearLastNotificationResponse();
        // The launching tap can arrive both as the last response and as an event.
        const tap = `${request.identifier}@${date}`;
        const path = request.content.data?.path;
        if (tap === lastTap || typeof path !== 'string') return;
        lastTap = tap;
        listener(path);
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
      const launch = Notifications.getLastNotificationResponse();
      if (launch) deliver(launch);
      return () => subscription.remove();
    },
  };
}
