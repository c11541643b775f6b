import type { ComponentType } from 'react';

/** `denied` means that only the phone's Settings can change the answer. */
export type Permission = 'granted' | 'undetermined' | 'denied';

export type Unsubscribe = () => void;

export interface NeedsPermission {
  /** Reads the current answer without prompting. */
  permission(): Promise<Permission>;
}

export interface CalendarEntry {
  requestId: string;
  title: string;
  /** Milliseconds since the epoch. */
  startsAt: number;
  endsAt: number;
  timeZone: string;
  location: string;
  notes: string;
  /** Minutes before the start, largest first. */
  alarms: readonly number[];
}

/** It has no zone, because iOS reads one back only as an abbreviation. */
export interface CalendarEvent extends Omit<CalendarEntry, 'timeZone'> {
  eventId: string;
}

export interface DeviceCalendar extends NeedsPermission {
  requestPermission(): Promise<Permission>;
  /** The app's own events, including those of an earlier install, and nobody else's. */
  list(): Promise<CalendarEvent[]>;
  /** Resolves to the new event's id. */
  add(entry: CalendarEntry): Promise<string>;
  update(eventId: string, entry: CalendarEntry): Promise<void>;
  remove(eventId: string): Promise<void>;
}

export interface LocalNotification {
  /** Showing or scheduling an id again replaces the earlier one. */
  id: string;
  title: string;
  body: string;
  /** What a tap opens: an app link without its scheme, such as `request/42`. */
  path: string;
  urgent: boolean;
}

export interface ScheduledNotification extends LocalNotification {
  /** Milliseconds since the epoch. */
  at: number;
}

export interface Registration {
  permission: Permission;
  /** The system's push token; null without permission, or in a build that has none. */
  token: string | null;
}

export interface DeviceNotifications extends NeedsPermission {
  /** Prompts when the person has not answered yet. */
  register(): Promise<Registration>;
  show(notification: LocalNotification): Promise<void>;
  schedule(notification: ScheduledNotification): Promise<void>;
  /** Those that have not fired yet. */
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Cancels a scheduled notification, or takes a shown one out of the tray. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** The tap that launched the app goes, once, to the first listener. */
  onTap(listener: (path: string) => void): Unsubscribe;
}

/** Encrypted text of any size under any key. It is empty after a fresh install. */
export interface SecureStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  keys(): Promise<string[]>;
  clear(): Promise<void>;
}

export interface DeviceNetwork {
  /** Reports the current state soon after subscribing, then every change. */
  subscribe(listener: (connected: boolean) => void): Unsubscribe;
}

/**
 * A dialog that is open while it is mounted, and ends in one call of `onPick` or `onDismiss`.
 * With the zone `UTC` it picks a bare wall-clock time, which no clock change can move.
 */
export interface DateTimePickerProps {
  title: string;
  /** Picking a date keeps the time of `value`, and picking a time keeps its date. */
  mode: 'date' | 'time';
  value: Date;
  timeZone: string;
  minimumDate?: Date;
  maximumDate?: Date;
  onPick(value: Date): void;
  onDismiss(): void;
}

export interface OutgoingFile {
  name: string;
  mimeType: 'text/csv' | 'application/json';
  /** Written as UTF-8, exactly as given. */
  text: string;
}

export interface PickedFile {
  name: string;
  /** In bytes, so that a huge file can be refused unread. */
  size: number;
  text(): Promise<string>;
}

export interface DeviceFiles {
  share(file: OutgoingFile): Promise<void>;
  /** Resolves to null when the person backs out. */
  pick(): Promise<PickedFile | null>;
  /** Deletes the copies that sharing and picking left on the phone. */
  forget(): void;
}

export interface DeviceHaptics {
  success(): void;
  warning(): void;
}

/** Each rejects when no app on the phone can take the request. */
export interface OtherApps {
  settings(): Promise<void>;
  maps(address: string): Promise<void>;
  call(phone: string): Promise<void>;
  text(phone: string): Promise<void>;
}

/** Read afresh on each call, since people travel and change their settings. */
export interface DeviceLocale {
  timeZone(): string;
  uses24HourClock(): boolean;
  /** An ISO 4217 code. */
  currency(): string;
}

/** Asks the system to run the entry point's background task now and then. */
export interface BackgroundRefresh {
  enable(): Promise<void>;
  disable(): Promise<void>;
}

export interface Device {
  calendar: DeviceCalendar;
  notifications: DeviceNotifications;
  secureStorage: SecureStorage;
  network: DeviceNetwork;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  files: DeviceFiles;
  haptics: DeviceHaptics;
  open: OtherApps;
  locale: DeviceLocale;
  backgroundRefresh: BackgroundRefresh;
  /** A random UUID. */
  newId(): string;
}
