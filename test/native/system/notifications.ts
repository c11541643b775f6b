import { ANSWERS, eventSource } from './parts';

export const tray = {
  answer: ANSWERS.undetermined,
  channels: new Map(),
  shown: new Map(),
  scheduled: new Map(),
  lastResponse: null,
};

export const notificationModules = {
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => tray.answer,
    requestPermissionsAsync: jest.fn(async () => tray.answer),
  },
  ExpoPushTokenManager: { ...eventSource('tokens'), getDevicePushTokenAsync: jest.fn(async () => 'token-1') },
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  ExpoTopicSubscriptionModule: {},
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (id, channel) => void tray.channels.set(id, channel),
  },
  ExpoNotificationScheduler: {
    async scheduleNotificationAsync(identifier, content, trigger) {
      (trigger?.type === 'date' ? tray.scheduled : tray.shown).set(identifier, {
        identifier,
        content,
        trigger,
      });
      return identifier;
    },
    getAllScheduledNotificationsAsync: async () => [...tray.scheduled.values()],
    cancelScheduledNotificationAsync: async (id) => void tray.scheduled.delete(id),
    cancelAllScheduledNotificationsAsync: async () => tray.scheduled.clear(),
  },
  ExpoNotificationPresenter: {
    dismissNotificationAsync: async (id) => void tray.shown.delete(id),
    dismissAllNotificationsAsync: async () => tray.shown.clear(),
  },
  ExpoNotificationsHandlerModule: { ...eventSource('handler'), handleNotificationAsync: jest.fn() },
  ExpoNotificationsEmitter: {
    ...eventSource('emitter'),
    getLastNotificationResponse: () => tray.lastResponse,
    clearLastNotificationResponse: () => void (tray.lastResponse = null),
  },
};
