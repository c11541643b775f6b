import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Reader } from '../../../domain/time';
import type { Permission } from '../../device/types';

export interface DeviceState extends Reader {
  /** Null until the phone has been asked. */
  calendar: Permission | null;
  notifications: Permission | null;
  /** The last attempt to bring the calendar in line failed. */
  calendarFailed: boolean;
  pushToken: string | null;
}

const initialState: DeviceState = {
  timezone: 'UTC',
  hour12: true,
  calendar: null,
  notifications: null,
  calendarFailed: false,
  pushToken: null,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged(state, { payload }: PayloadAction<Partial<DeviceState>>) {
      Object.assign(state, payload);
    },
  },
  selectors: { selectDevice: (state) => state },
});

export const { deviceChanged } = deviceSlice.actions;
export const { selectDevice } = deviceSlice.selectors;

type WithDevice = Parameters<typeof selectDevice>[0];

/** The device's zone and 12- or 24-hour habit. */
export const selectReader = createSelector(
  [(state: WithDevice) => state.device.timezone, (state: WithDevice) => state.device.hour12],
  (timezone, hour12): Reader => ({ timezone, hour12 }),
);
