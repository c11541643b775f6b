import { AppRegistry } from 'react-native';

export const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'test-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-understudy',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'test-app',
};

/** Loads index.ts on a phone with no network, and returns the component that it registers. */
export function launch(settings) {
  const noNetwork = jest.fn(() => {
    throw new Error('This test has no network.');
  });
  Object.assign(globalThis, { fetch: noNetwork, XMLHttpRequest: noNetwork, WebSocket: noNetwork });
  Object.assign(process.env, settings);
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../../index');
  return register.mock.lastCall[1]();
}
