/**
 * Stands in for the Swift and Kotlin halves of the Expo modules. Their JavaScript halves run as
 * installed, so a call that the package no longer has, or an argument that it rejects, fails here.
 */
import 'react-native-gesture-handler/jestSetup';
import { NativeModules } from 'react-native';
import { calendarModule } from './calendar';
import { notificationModules } from './notifications';
import { otherModules, pickerDialog } from './others';

Object.assign(globalThis.expo.modules, { CalendarNext: calendarModule }, notificationModules, otherModules);

for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${name}Picker`] = pickerDialog;
}

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// jest-expo poses as Expo Go, where the calendar is a stub.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
