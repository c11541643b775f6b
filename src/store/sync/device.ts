import { reportFailure } from '../report';
import { deviceChanged } from '../slices/device';
import { preferencesChanged, preferencesSchema, selectPreferences } from '../slices/preferences';
import { ticked } from '../slices/time';
import type { Context } from '../store';
import { plainShelf, readStored, writeStored } from '../stored';
import { followInTurn, inTurn, onForeground, type Stop, stopAll } from './follow';

const PREFERENCES_KEY = 'understudy/preferences';
const TICK_MS = 15_000;

export async function readPermissions({ device, store }: Context): Promise<void> {
  const [calendar, notifications] = await Promise.all([
    device.calendar.permission(),
    device.notifications.permission(),
  ]);
  store.dispatch(deviceChanged({ calendar, notifications }));
}

/** Keeps the time, the zone and the permissions current. None of them tells the app when it changes. */
export function watchDevice(context: Context): Stop {
  const { clock, device, store } = context;
  function look() {
    store.dispatch(ticked(clock.now()));
    store.dispatch(
      deviceChanged({ timezone: device.locale.timeZone(), hour12: !device.locale.uses24HourClock() }),
    );
    readPermissions(context).catch(reportFailure('read the permissions'));
  }
  look();
  const timer = setInterval(look, TICK_MS);
  const stopClock = clock.onChange?.(look);
  return stopAll([onForeground(look), () => clearInterval(timer), () => stopClock?.()]);
}

export function keepPreferences(context: Context): Stop {
  const { store } = context;
  const shelf = plainShelf(context);
  inTurn(async () => {
    const saved = await readStored(shelf, PREFERENCES_KEY, preferencesSchema);
    if (saved) store.dispatch(preferencesChanged(saved));
  }).catch(reportFailure('read the preferences'));
  return followInTurn(
    store,
    (state) => [selectPreferences(state)],
    'save the preferences',
    () => writeStored(shelf, PREFERENCES_KEY, selectPreferences(store.getState())),
  );
}
