import { waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import { File, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import { defineBackgroundRefresh } from '../../src/device/backgroundRefresh';
import { createDevice } from '../../src/device/createDevice';
import { otherModules as system, registeredTasks } from './system/others';

const device = createDevice();

beforeEach(() => jest.clearAllMocks());

test('the network reports its state, then each change; Wi-Fi that reaches nothing is offline', async () => {
  const states = [];
  const change = (state) => system.ExpoNetwork.emit('onNetworkStateChanged', state);
  const stop = device.network.subscribe((connected) => states.push(connected));
  await waitFor(() => expect(states).toEqual([true]));
  await change({ isConnected: true, isInternetReachable: false });
  await change({ isConnected: true, isInternetReachable: true });
  stop();
  await change({ isConnected: false });
  expect(states).toEqual([true, false, true]);
});

test('a shared CSV keeps its byte order mark and accents, until it is forgotten', async () => {
  const text = '\uFEFFZoë,Café';
  await device.files.share({ name: 'Barre/Yoga #1.csv', mimeType: 'text/csv', text });
  const [uri, options] = system.ExpoSharing.shareAsync.mock.lastCall;
  expect(new File(uri).name).toBe('Barre-Yoga-1.csv');
  expect(options.mimeType).toBe('text/csv');
  expect([...(await new File(uri).bytes())]).toEqual([...Buffer.from(text)]);

  device.files.forget();
  expect(new File(uri).exists).toBe(false);
});

test('a picked file gives its name, size and text, and backing out gives nothing', async () => {
  const file = new File(Paths.cache, 'team.csv');
  file.write('zoë@studio.test');
  system.ExpoDocumentPicker.getDocumentAsync
    .mockResolvedValueOnce({ canceled: false, assets: [{ name: 'Team.csv', uri: file.uri }] })
    .mockResolvedValueOnce({ canceled: true, assets: null });

  const picked = await device.files.pick();
  expect([picked.name, picked.size, await picked.text()]).toEqual(['Team.csv', 16, 'zoë@studio.test']);
  expect(await device.files.pick()).toBeNull();
});

test('an address and a phone number reach other apps as data', async () => {
  await device.open.maps('5th & Main #2');
  await device.open.call('+1 (555) 010-0199');
  await device.open.text('555 0100?body=x');
  await device.open.settings();
  expect(Linking.openURL.mock.calls.flat()).toEqual([
    `${Platform.OS === 'ios' ? 'maps://' : 'geo:0,0'}?q=5th%20%26%20Main%20%232`,
    'tel:+15550100199',
    'sms:5550100',
  ]);
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('haptics reach the system', () => {
  device.haptics.success();
  device.haptics.warning();
  expect(system.ExpoHaptics.notificationAsync.mock.calls.flat()).toEqual(['success', 'warning']);
});

test('the system runs the background refresh and hears how it went', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const failure = new Error('No signal');
  defineBackgroundRefresh(jest.fn().mockResolvedValueOnce().mockRejectedValueOnce(failure));
  await device.backgroundRefresh.enable();
  const [taskName] = registeredTasks.keys();

  for (const eventId of [1, 2])
    await system.ExpoTaskManager.emit('run', { executionInfo: { eventId, taskName } });
  const results = system.ExpoTaskManager.notifyTaskFinishedAsync.mock.calls.map(([, { result }]) => result);
  expect(results).toEqual([BackgroundTaskResult.Success, BackgroundTaskResult.Failed]);
  expect(warn).toHaveBeenCalledWith(expect.any(String), failure);

  await device.backgroundRefresh.disable();
  expect(registeredTasks.size).toBe(0);
});
