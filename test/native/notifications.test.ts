import { AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifications } from '../../src/device/notifications';
import { notificationModules as system, tray } from './system/notifications';
import { ANSWERS } from './system/parts';

const alert = { id: 'n1', title: 'Sunrise Flow', body: 'Needs cover', path: 'request/r1', urgent: false };
let notifications;

beforeEach(async () => {
  jest.clearAllMocks();
  notifications = createNotifications();
  tray.answer = ANSWERS.granted;
  await notifications.cancelAll();
});

afterEach(() => jest.useRealTimers());

test('only register prompts, only until it is answered, and it returns the system’s token', async () => {
  const prompt = system.ExpoNotificationPermissionsModule.requestPermissionsAsync;
  prompt.mockImplementationOnce(async () => (tray.answer = ANSWERS.granted));
  tray.answer = ANSWERS.undetermined;
  expect(await notifications.permission()).toBe('undetermined');
  expect(await notifications.register()).toEqual({ permission: 'granted', token: 'token-1' });
  await notifications.register();
  expect(prompt).toHaveBeenCalledTimes(1);
});

test('a refusal gives no token', async () => {
  tray.answer = ANSWERS.denied;
  expect(await notifications.register()).toEqual({ permission: 'denied', token: null });
});

test('a build without push credentials still gets permission', async () => {
  system.ExpoPushTokenManager.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('No credentials'));
  expect(await notifications.register()).toEqual({ permission: 'granted', token: null });
});

test('a token that never comes does not hold up registering', async () => {
  jest.useFakeTimers();
  let answer;
  system.ExpoPushTokenManager.getDevicePushTokenAsync.mockReturnValueOnce(
    new Promise((resolve) => (answer = resolve)),
  );
  const registering = notifications.register();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await registering).toEqual({ permission: 'granted', token: null });
  answer('late');
});

test('an SOS interrupts, and an ordinary alert does not', async () => {
  await notifications.show(alert);
  await notifications.show({ ...alert, id: 'n2', urgent: true });
  const urgency = ({ content, trigger }) =>
    Platform.OS === 'ios' ? content.interruptionLevel : tray.channels.get(trigger.channelId).importance;
  expect([...tray.shown.values()].map(urgency)).toEqual(
    Platform.OS === 'ios' ? ['active', 'timeSensitive'] : [AndroidImportance.DEFAULT, AndroidImportance.MAX],
  );
});

test('an alert shows while the app is open', async () => {
  await notifications.show(alert);
  const handler = system.ExpoNotificationsHandlerModule;
  await handler.emit('onHandleNotification', { id: 'n1', notification: { request: tray.shown.get('n1') } });
  expect(handler.handleNotificationAsync).toHaveBeenCalledWith(
    'n1',
    expect.objectContaining({ shouldShowBanner: true }),
  );
});

test('a reminder is scheduled once, reads back as it was given, and can be cancelled', async () => {
  const reminder = { ...alert, at: Date.now() + 3_600_000 };
  await notifications.schedule({ ...reminder, at: reminder.at - 60_000 });
  await notifications.schedule(reminder);
  expect(await notifications.listScheduled()).toEqual([reminder]);
  expect(tray.scheduled.get('n1').trigger.timestamp).toBe(reminder.at);

  await notifications.cancel('n1');
  expect(await notifications.listScheduled()).toEqual([]);
});

test('the tap that launched the app is delivered once, and later taps as they come', async () => {
  await notifications.show(alert);
  await notifications.show({ ...alert, id: 'n2', path: 'groups' });
  const tapOn = (id) => ({ notification: { date: 1, request: tray.shown.get(id) } });
  const tap = (id) => system.ExpoNotificationsEmitter.emit('onDidReceiveNotificationResponse', tapOn(id));
  const opened = [];

  tray.lastResponse = tapOn('n1');
  const stop = notifications.onTap((path) => opened.push(path));
  expect(opened).toEqual(['request/r1']);
  await tap('n1');
  await tap('n2');
  stop();
  await tap('n1');
  notifications.onTap((path) => opened.push(path))();
  expect(opened).toEqual(['request/r1', 'groups']);
});
