import { updateProfile } from '../repositories/profiles';
import { selectCalendarSync, selectProfile } from './selectors/account';
import { deviceChanged, selectDevice } from './slices/device';
import type { Context } from './store';
import { readPermissions } from './sync/device';

async function askForCalendar({ device, store }: Context) {
  store.dispatch(deviceChanged({ calendar: await device.calendar.requestPermission() }));
}

async function askForAlerts({ device, store }: Context) {
  store.dispatch(deviceChanged({ notifications: (await device.notifications.register()).permission }));
}

const PROMPTS = { calendar: askForCalendar, notifications: askForAlerts };

/** Prompts, or opens the phone's Settings once only they can change the answer. */
export async function allow(context: Context, subject: keyof typeof PROMPTS): Promise<void> {
  await readPermissions(context);
  const denied = selectDevice(context.store.getState())[subject] === 'denied';
  await (denied ? context.device.open.settings() : PROMPTS[subject](context));
}

export async function turnOnCalendar(context: Context): Promise<void> {
  await allow(context, 'calendar');
  const profile = selectProfile(context.store.getState());
  if (profile && !profile.calendar_sync)
    await updateProfile(context.backend, profile.id, { calendar_sync: true });
}

/** Asks for what the person has just given a reason for, unless they have answered before. */
export async function offerPermissions(context: Context, { calendar }: { calendar: boolean }): Promise<void> {
  const { store } = context;
  await readPermissions(context);
  if (calendar && selectCalendarSync(store.getState()) === 'undetermined') await askForCalendar(context);
  if (selectDevice(store.getState()).notifications === 'undetermined') await askForAlerts(context);
}
