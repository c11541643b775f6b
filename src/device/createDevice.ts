import { randomUUID } from 'expo-crypto';
import { backgroundRefresh } from './backgroundRefresh';
import { calendar } from './calendar';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { haptics } from './haptics';
import { locale } from './locale';
import { network } from './network';
import { createNotifications } from './notifications';
import { otherApps } from './otherApps';
import { createSecureStorage } from './secureStorage';
import type { Device } from './types';

export function createDevice(): Device {
  return {
    calendar,
    notifications: createNotifications(),
    secureStorage: createSecureStorage(),
    network,
    DateTimePicker,
    files,
    haptics,
    open: otherApps,
    locale,
    backgroundRefresh,
    newId: randomUUID,
  };
}
