import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import type { Services } from '../../src/services';
import { addressesBeside } from '../addresses';
import { emulatedBackend } from '../emulatedBackend';
import { createSharedClock } from '../sharedClock';
import { switchboardClient } from '../switchboard/client';
import { phoneState } from './phoneState';
import { createBrowserDevice } from './standIns/device';
import { DEV_PREFIX } from './stored';

const addresses = addressesBeside(location);
const backend = emulatedBackend(addresses, browserLocalPersistence);

export const switchboard = switchboardClient(addresses);
export const clock = createSharedClock(switchboard, phoneState.clockOffsetMs.get());
clock.onChange(() => phoneState.clockOffsetMs.set(clock.offset()));

export const services: Services = {
  backend,
  clock,
  device: createBrowserDevice(clock, backend.firestore),
  storage: {
    ...AsyncStorage,
    getAllKeys: async () => (await AsyncStorage.getAllKeys()).filter((key) => !key.startsWith(DEV_PREFIX)),
  },
};
