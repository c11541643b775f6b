import { Linking, Platform } from 'react-native';
import type { OtherApps } from './types';

const dialable = (phone: string) => phone.replace(/[^\d+]/g, '');

async function launch(url: string) {
  await Linking.openURL(url);
}

export const otherApps: OtherApps = {
  settings: () => Linking.openSettings(),
  maps: (address) =>
    launch(`${Platform.OS === 'ios' ? 'maps://' : 'geo:0,0'}?q=${encodeURIComponent(address)}`),
  call: (phone) => launch(`tel:${dialable(phone)}`),
  text: (phone) => launch(`sms:${dialable(phone)}`),
};
