import { createSlice, type PayloadAction, prepareAutoBatched } from '@reduxjs/toolkit';
import { kindOf } from '../kept';

export type Docs = readonly unknown[];

/** A list has no health until its listener has heard from the server, nor after losing touch. */
export type Health = 'live' | 'denied' | 'failed';

interface ListsState {
  /** By kind and then by key, so that a selector runs again only when its own kind changes. */
  docs: Record<string, Record<string, Docs>>;
  health: Record<string, Health>;
}

const initialState: ListsState = { docs: {}, health: {} };

function put(state: ListsState, key: string, docs: Docs) {
  (state.docs[kindOf(key)] ??= {})[key] = docs;
}

function drop(state: ListsState, key: string) {
  delete state.docs[kindOf(key)]?.[key];
  delete state.health[key];
}

/** The answer of every live query. A hundred of them arrive together at launch, so they are batched. */
export const listsSlice = createSlice({
  name: 'lists',
  initialState,
  reducers: {
    listsPut(state, { payload }: PayloadAction<[key: string, docs: Docs][]>) {
      for (const [key, docs] of payload) put(state, key, docs);
    },
    listConfirmed: {
      prepare: prepareAutoBatched<{ key: string; docs: Docs }>(),
      reducer(state, { payload }: PayloadAction<{ key: string; docs: Docs }>) {
        put(state, payload.key, payload.docs);
        state.health[payload.key] = 'live';
      },
    },
    listInterrupted: {
      prepare: prepareAutoBatched<string>(),
      reducer(state, { payload: key }: PayloadAction<string>) {
        if (state.health[key] === 'live') delete state.health[key];
      },
    },
    listFailed(state, { payload }: PayloadAction<{ key: string; why: 'denied' | 'failed' }>) {
      if (payload.why === 'denied') drop(state, payload.key);
      state.health[payload.key] = payload.why;
    },
    listsDropped(state, { payload }: PayloadAction<string[]>) {
      for (const key of payload) drop(state, key);
    },
    listsCleared: () => initialState,
  },
  selectors: {
    selectDocsByKind: (state) => state.docs,
    selectDocs: (state, key: string) => state.docs[kindOf(key)]?.[key],
    selectHealth: (state, key: string) => state.health[key],
  },
});

export const { listsPut, listConfirmed, listInterrupted, listFailed, listsDropped, listsCleared } =
  listsSlice.actions;
export const { selectDocsByKind, selectDocs, selectHealth } = listsSlice.selectors;
