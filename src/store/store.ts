import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import type { Services } from '../services';
import { connectionSlice } from './slices/connection';
import { deviceSlice } from './slices/device';
import { listsSlice } from './slices/lists';
import { preferencesSlice } from './slices/preferences';
import { sessionSlice } from './slices/session';
import { timeSlice } from './slices/time';

const reducer = combineSlices(
  connectionSlice,
  deviceSlice,
  listsSlice,
  preferencesSlice,
  sessionSlice,
  timeSlice,
);

export const createStore = (now: number) =>
  configureStore({
    reducer,
    preloadedState: { now },
    // The state holds door codes.
    devTools: false,
    // Both checks walk every document on every action. Immer freezes them, and zod has made them plain.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
    // The default waits for a frame, which an app in the background never gets.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'timer', timeout: 16 } }),
  });

export type RootState = ReturnType<typeof reducer>;
export type Store = ReturnType<typeof createStore>;

/** What the store's own workers are given. */
export interface Context extends Services {
  store: Store;
}

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<Store['dispatch']>();
