import type { ComponentType } from 'react';
import type { ScreenProps, StackRoutes, TabRoutes } from '../routes';

export type StackScreens = { [Name in keyof StackRoutes]?: ComponentType<ScreenProps<Name>> };

export const tabScreens: Partial<Record<keyof TabRoutes, ComponentType>> = {
  // Dashboard, Feed

  // Calendar, Inbox

  // Groups
};

export const stackScreens: StackScreens = {
  // Requests and timetable

  // Reports

  // Groups and settings
};

/** These show a sheet over the screen that opened them. */
export const sheetScreens: StackScreens = {};
