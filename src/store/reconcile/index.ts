import { reportFailure } from '../report';
import { selectInbox, selectProfile } from '../selectors/account';
import { selectListedRequests, selectPendingAcks, selectRecentCovers } from '../selectors/classes';
import { selectAllLive } from '../selectors/lists';
import { selectIsKept, selectKnowsAllOpen } from '../selectors/standing';
import { selectDevice } from '../slices/device';
import { selectDocsByKind } from '../slices/lists';
import { selectNow } from '../slices/time';
import type { Context, RootState } from '../store';
import type { Cache } from '../sync/cache';
import { follow, followInTurn, onForeground, type Stop, stopAll } from '../sync/follow';
import { ALERT_LISTS, reconcileAlerts } from './alerts';
import { reconcileCalendar } from './calendar';
import { describeDevice } from './profile';

const cacheInputs = (state: RootState) => [selectDocsByKind(state), selectIsKept(state)];

const coverInputs = (state: RootState) => [
  selectProfile(state),
  selectRecentCovers(state),
  selectAllLive(state, ['profile', 'covers']),
];

function calendarInputs(state: RootState) {
  const { calendar, calendarFailed } = selectDevice(state);
  // After a failure, each tick of the clock tries again.
  return [...coverInputs(state), calendar, calendarFailed && selectNow(state)];
}

const alertInputs = (state: RootState) => [
  ...coverInputs(state),
  selectInbox(state),
  selectPendingAcks(state),
  selectListedRequests(state),
  selectKnowsAllOpen(state),
  selectAllLive(state, ALERT_LISTS),
  selectDevice(state).notifications,
];

/** Not the profile's fields: two devices in different zones would overwrite each other without end. */
const profileInputs = (state: RootState) => [
  selectProfile(state)?.id,
  selectAllLive(state, ['profile']),
  selectDevice(state).notifications,
];

/** Keeps the device in line with the store for as long as one account is signed in. */
export function startReconcilers(context: Context, cache: Cache): Stop {
  const { device, store } = context;
  const describe = () => void describeDevice(context).catch(reportFailure('update the profile'));
  device.backgroundRefresh.enable().catch(reportFailure('ask for background refresh'));
  return stopAll([
    followInTurn(store, cacheInputs, 'save the lists', () => cache.save()),
    followInTurn(store, calendarInputs, 'update the calendar', () => reconcileCalendar(context)),
    followInTurn(store, alertInputs, 'show notifications', () => reconcileAlerts(context)),
    follow(store, profileInputs, describe),
    onForeground(describe),
  ]);
}
