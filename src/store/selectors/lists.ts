import { createSelector, createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { DocOf, Kind } from '../kept';
import { selectOffline } from '../slices/connection';
import { selectDocs, selectDocsByKind, selectHealth } from '../slices/lists';
import type { RootState } from '../store';

/** Keeps its last result while the items are the same, so that the clock's tick renders nothing. */
export const createListSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: shallowEqual },
});

/** Every document of a kind. Each was checked against that kind's schema on its way into the store. */
export const allOfKind = <K extends Kind>(kind: K): ((state: RootState) => DocOf<K>[]) =>
  createListSelector(
    [(state: RootState) => selectDocsByKind(state)[kind]],
    (lists = {}) => Object.values(lists).flat() as DocOf<K>[],
  );

export const indexBy = <T>(selectItems: (state: RootState) => T[], keyOf: (item: T) => string) =>
  createSelector([selectItems], (items) => new Map(items.map((item) => [keyOf(item), item])));

/** `offline` means that there is no saved copy to show; `gone`, that it is not this person's to read. */
export type Status = 'loading' | 'ready' | 'offline' | 'gone' | 'failed';

export function selectStatus(state: RootState, keys: readonly string[]): Status {
  const missing = keys.filter((key) => !selectDocs(state, key)).map((key) => selectHealth(state, key));
  if (missing.length === 0) return 'ready';
  if (missing.includes('denied')) return 'gone';
  if (selectOffline(state)) return 'offline';
  return missing.includes('failed') ? 'failed' : 'loading';
}

export const selectAllLive = (state: RootState, keys: readonly string[]) =>
  keys.every((key) => selectHealth(state, key) === 'live');
