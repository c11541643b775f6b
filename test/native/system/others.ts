import assert from 'node:assert';
import { eventSource } from './parts';

export const keychain = { values: new Map(), writesLeft: Infinity };

export const pickerDialog = { open: jest.fn(), dismiss: jest.fn(async () => true) };

export const registeredTasks = new Map();

const countWrite = () => assert(keychain.writesLeft-- > 0, 'The app was killed');

export const otherModules = {
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: async (key) => keychain.values.get(key)?.toString() ?? null,
    async setValueWithKeyAsync(value, key, options) {
      countWrite();
      assert(Buffer.byteLength(value) <= 2048, 'The value is too large');
      assert(options.keychainAccessible === 1, 'A locked phone could not read this, or a backup could');
      keychain.values.set(key, Buffer.from(value));
    },
    async deleteValueWithKeyAsync(key) {
      countWrite();
      keychain.values.delete(key);
    },
  },
  ExpoNetwork: { ...eventSource('network'), getNetworkStateAsync: async () => ({ isConnected: true }) },
  ExpoSharing: { shareAsync: jest.fn() },
  ExpoDocumentPicker: { getDocumentAsync: jest.fn() },
  ExpoHaptics: { notificationAsync: jest.fn() },
  ExpoTaskManager: {
    ...eventSource('tasks'),
    EVENT_NAME: 'run',
    isTaskRegisteredAsync: async (name) => registeredTasks.has(name),
    notifyTaskFinishedAsync: jest.fn(),
  },
  ExpoBackgroundTask: {
    getStatusAsync: async () => 2,
    registerTaskAsync: async (name, options) => void registeredTasks.set(name, options),
    unregisterTaskAsync: async (name) => void registeredTasks.delete(name),
  },
};
