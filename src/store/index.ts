export type { Failure } from '../repositories/failures';
export { type Action, type Outcome, useAction, useTask } from './hooks/useAction';
export { useNow, useOffline, useReader } from './hooks/useDevice';
export {
  useCalendarClasses,
  useGroupInvites,
  useInbox,
  useMemberCovers,
  useMembers,
  usePastRequests,
} from './hooks/useLists';
export { type Live, useLive, useRetry } from './hooks/useLive';
export * from './hooks/useReports';
export { useContact, useHandoff, useHistory, useRequest } from './hooks/useRequest';
export { useUnsentForm } from './hooks/useUnsentForm';
export * from './selectors/account';
export * from './selectors/classes';
export * from './selectors/feed';
export * from './selectors/groups';
export * from './selectors/pressing';
export * from './selectors/timetable';
export type { Status } from './selectors/lists';
export {
  selectDashboardStatus,
  selectFeedStatus,
  selectGroupsStatus,
  selectKnowsAllGroups,
  selectKnowsAllOpen,
  selectTimetableStatus,
} from './selectors/standing';
export { selectToday } from './selectors/today';
export { selectDevice, selectReader } from './slices/device';
export { type Preferences, preferencesChanged, selectPreferences } from './slices/preferences';
export { selectAccount, selectUid } from './slices/session';
export { selectNow } from './slices/time';
export { type RootState, useAppDispatch, useAppSelector } from './store';
export { StoreProvider } from './StoreProvider';
