import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceLocale } from './types';

export const locale: DeviceLocale = {
  timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
  currency: () => getLocales()[0].currencyCode ?? 'USD',
};
