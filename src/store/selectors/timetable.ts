import { createSelector } from '@reduxjs/toolkit';
import type { Span } from '../../../domain/time';
import { comingAway } from '../../../domain/timetable/away';
import { findTimetableClash, ownClasses } from '../../../domain/timetable/occurrences';
import type { Saved } from '../../../domain/timetable/saving';
import { selectNow } from '../slices/time';
import type { RootState } from '../store';
import { selectProfile, selectSavedClasses, selectStudios } from './account';
import { selectPostedRequests } from './classes';
import { selectGroups } from './groups';
import { createListSelector } from './lists';
import { selectTimetableStatus } from './standing';

export const selectOwnClasses = createSelector([selectSavedClasses, selectStudios, selectGroups], ownClasses);

export const selectSaved = createSelector([selectSavedClasses, selectStudios], (classes, studios): Saved => ({
  classes,
  studios: [...studios].sort((a, b) => a.name.localeCompare(b.name)),
}));

export const selectTimetableClash = createSelector(
  [(_: RootState, span: Span) => span, selectOwnClasses, selectPostedRequests],
  findTimetableClash,
);

export const selectAway = createListSelector([selectProfile, selectNow], (profile, now) =>
  comingAway(profile?.away ?? [], now),
);

export const selectNothingSaved = (state: RootState) =>
  selectTimetableStatus(state) === 'ready' && selectSavedClasses(state).length === 0;
