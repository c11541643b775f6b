import { listState } from '../../components/listState';
import { selectTimetableStatus, useAppSelector, useRetry } from '../../store';

export const useTimetableState = () =>
  listState({ status: useAppSelector(selectTimetableStatus), retry: useRetry() });
