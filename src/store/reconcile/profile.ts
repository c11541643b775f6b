import { inTime } from '../../repositories/failures';
import { updateProfile } from '../../repositories/profiles';
import { reportFailure } from '../report';
import { selectProfile } from '../selectors/account';
import { selectAllLive } from '../selectors/lists';
import { selectOffline } from '../slices/connection';
import { deviceChanged, selectDevice } from '../slices/device';
import type { Context } from '../store';

const SIGN_OUT_PATIENCE_MS = 3000;

/** Tells the server this device's zone, clock habit and push token, where the profile has others. */
export async function describeDevice({ backend, device, store }: Context): Promise<void> {
  if (!selectAllLive(store.getState(), ['profile'])) return;
  const { notifications, pushToken: earlier } = selectDevice(store.getState());
  const pushToken = notifications === 'granted' ? (await device.notifications.register()).token : null;
  store.dispatch(deviceChanged({ pushToken }));

  const profile = selectProfile(store.getState());
  if (!profile) return;
  const { timezone, hour12 } = selectDevice(store.getState());
  // A device without a token takes back its own, and leaves another device's alone.
  const push_token = pushToken ?? (profile.push_token === earlier ? null : profile.push_token);
  if (timezone !== profile.timezone || hour12 !== profile.hour12 || push_token !== profile.push_token)
    await updateProfile(backend, profile.id, { timezone, hour12, push_token });
}

/** Signing out must work with no signal, so this waits only briefly and never fails. */
export async function withdrawPushToken({ backend, store }: Context): Promise<void> {
  const state = store.getState();
  const profile = selectProfile(state);
  const { pushToken } = selectDevice(state);
  const isAnotherDevices = pushToken !== null && pushToken !== profile?.push_token;
  if (!profile?.push_token || isAnotherDevices || selectOffline(state)) return;
  await inTime(updateProfile(backend, profile.id, { push_token: null }), SIGN_OUT_PATIENCE_MS).catch(
    reportFailure('withdraw the push token'),
  );
}
