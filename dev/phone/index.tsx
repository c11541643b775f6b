import '../../src/device/polyfills';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import { App } from '../../src/App';
import { defineBackgroundRefresh } from '../../src/device/backgroundRefresh';
import { createDevice } from '../../src/device/createDevice';
import type { Services } from '../../src/services';
import { refreshInBackground } from '../../src/store/background';
import { localAddresses } from '../addresses';
import { emulatedBackend } from '../emulatedBackend';
import { createSharedClock } from '../sharedClock';
import { switchboardClient } from '../switchboard/client';

const addresses = localAddresses(
  Number(process.env.EXPO_PUBLIC_PORT_OFFSET),
  process.env.EXPO_PUBLIC_BACKEND_HOST,
);

/** The phone's real adapters, with the emulators and their clock. */
const services: Services = {
  backend: emulatedBackend(addresses, getReactNativePersistence(AsyncStorage)),
  device: createDevice(),
  storage: AsyncStorage,
  clock: createSharedClock(switchboardClient(addresses)),
};

defineBackgroundRefresh(() => refreshInBackground(services));
registerRootComponent(() => <App services={services} />);
