import './src/device/polyfills';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { createElement } from 'react';
import { App } from './src/App';
import { readFirebaseSettings } from './src/config/firebaseSettings';
import { MissingSettings } from './src/config/MissingSettings';
import { defineBackgroundRefresh } from './src/device/backgroundRefresh';
import { createDevice } from './src/device/createDevice';
import type { Services } from './src/services';
import { refreshInBackground } from './src/store/background';

function createServices(options: FirebaseOptions): Services {
  const app = initializeApp(options);
  return {
    backend: {
      auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
      firestore: getFirestore(app),
      functions: getFunctions(app),
    },
    device: createDevice(),
    storage: AsyncStorage,
    clock: { now: Date.now },
  };
}

const { options, missing } = readFirebaseSettings();

if (missing.length > 0) {
  registerRootComponent(() => createElement(MissingSettings, { names: missing }));
} else {
  const services = createServices(options);
  defineBackgroundRefresh(() => refreshInBackground(services));
  registerRootComponent(() => createElement(App, { services }));
}
