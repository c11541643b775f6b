import type {
  CalendarEvent,
  LocalNotification,
  OutgoingFile,
  Permission,
  ScheduledNotification,
} from '../../src/device/types';
import { stored } from './stored';

/** `refuses` has not been asked yet and will say no; `undetermined` will say yes. */
export type PermissionSetting = Permission | 'refuses';

/** All that the stand-in phone remembers. The panel and the browser tests read and set it. */
export const phoneState = {
  calendarPermission: stored<PermissionSetting>('calendarPermission', 'undetermined'),
  notificationPermission: stored<PermissionSetting>('notificationPermission', 'undetermined'),
  connected: stored('connected', true),
  events: stored<CalendarEvent[]>('events', []),
  tray: stored<LocalNotification[]>('tray', []),
  scheduled: stored<ScheduledNotification[]>('scheduled', []),
  /** The path of a tapped notification that no listener has taken yet. */
  tapped: stored<string | null>('tapped', null),
  secure: stored<Record<string, string>>('secure', {}),
  shared: stored<OutgoingFile[]>('shared', []),
  opened: stored<{ app: string; target?: string }[]>('opened', []),
  haptics: stored<string[]>('haptics', []),
  backgroundRefresh: stored('backgroundRefresh', false),
  clockOffsetMs: stored('clockOffsetMs', 0),
  showPanel: stored('showPanel', true),
};

export type PhoneState = { [Name in keyof typeof phoneState]: ReturnType<(typeof phoneState)[Name]['get']> };
