import { selectDevice } from '../slices/device';
import { selectDocs } from '../slices/lists';
import type { RootState } from '../store';
import { allOfKind } from './lists';

const selectProfiles = allOfKind('profile');
export const selectProfile = (state: RootState) => selectProfiles(state)[0];

export type Stage = 'starting' | 'signedOut' | 'unproven' | 'firstRun' | 'ready';

export function selectStage(state: RootState): Stage {
  const { known, account } = state.session;
  if (!known) return 'starting';
  if (!account) return 'signedOut';
  if (!account.proven) return 'unproven';
  if (!selectDocs(state, 'profile')) return 'starting';
  return selectProfile(state) ? 'ready' : 'firstRun';
}

export const selectInbox = allOfKind('inbox');

/** It stops counting at 100. */
export const selectUnreadCount = (state: RootState) => selectDocs(state, 'unread')?.length ?? 0;

export const selectSavedClasses = allOfKind('savedClasses');
export const selectStudios = allOfKind('studios');

export function selectCalendarSync(state: RootState): 'on' | 'off' | 'undetermined' | 'denied' | 'failed' {
  const { calendar, calendarFailed } = selectDevice(state);
  if (!selectProfile(state)?.calendar_sync) return 'off';
  if (calendar !== 'granted') return calendar ?? 'undetermined';
  return calendarFailed ? 'failed' : 'on';
}
