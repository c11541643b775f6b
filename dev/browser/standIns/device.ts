import type { Firestore } from 'firebase/firestore';
import { locale } from '../../../src/device/locale';
import type { Device, SecureStorage } from '../../../src/device/types';
import type { Clock } from '../../../src/services';
import { phoneState } from '../phoneState';
import { calendar } from './calendar';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { createNetwork } from './network';
import { createNotifications } from './notifications';

const { secure, opened, haptics, backgroundRefresh } = phoneState;

const secureStorage: SecureStorage = {
  get: async (key) => secure.get()[key] ?? null,
  set: async (key, value) => secure.update((all) => ({ ...all, [key]: value })),
  remove: async (key) => secure.update(({ [key]: removed, ...rest }) => rest),
  keys: async () => Object.keys(secure.get()),
  clear: async () => secure.set({}),
};

const opens = (app: string) => async (target?: string) => opened.update((all) => [...all, { app, target }]);
const buzzes = (kind: string) => () => haptics.update((all) => [...all, kind]);

export function createBrowserDevice(clock: Clock, firestore: Firestore): Device {
  return {
    calendar,
    notifications: createNotifications(clock),
    secureStorage,
    network: createNetwork(firestore),
    DateTimePicker,
    files,
    haptics: { success: buzzes('success'), warning: buzzes('warning') },
    open: {
      settings: () => opens('settings')(),
      maps: opens('maps'),
      call: opens('call'),
      text: opens('text'),
    },
    locale,
    backgroundRefresh: {
      enable: async () => backgroundRefresh.set(true),
      disable: async () => backgroundRefresh.set(false),
    },
    newId: () => crypto.randomUUID(),
  };
}
