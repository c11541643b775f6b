import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { PAGE_SIZE } from '../../repositories/notifications';
import type { Source } from '../../repositories/source';
import { selectStatus, type Status } from '../selectors/lists';
import { selectDocs } from '../slices/lists';
import { selectAccount } from '../slices/session';
import { useAppSelector } from '../store';
import { useRuntime } from '../StoreProvider';
import { stopAll } from '../sync/follow';

export interface Live<T> {
  items: T[];
  status: Status;
  retry: () => void;
}

/** Tries the connection and every failed listener now, ahead of their own timers. */
export function useRetry() {
  const { listeners, connection } = useRuntime();
  return useCallback(() => {
    connection.check();
    listeners.revive();
  }, [listeners, connection]);
}

/** Listens while the component is mounted. Sources are told apart by key, so they need no memo. */
export function useLive<T>(wanted: Source<T> | Source<T>[] | null): Live<T> {
  const { listeners } = useRuntime();
  const account = useAppSelector(selectAccount);
  const sources = wanted ? [wanted].flat() : [];
  const keys = sources.map(({ key }) => key);
  const signature = keys.join();

  const holdAll = useEffectEvent(() => stopAll(sources.map(listeners.hold)));
  useEffect(() => (account?.proven ? holdAll() : undefined), [account, signature]);

  const lists = useAppSelector((state) => keys.map((key) => selectDocs(state, key)), shallowEqual);
  const items = useMemo(() => lists.flatMap((docs) => docs ?? []) as T[], [lists]);
  const status = useAppSelector((state) => selectStatus(state, keys));
  return { items, status, retry: useRetry() };
}

export interface Paged<T> extends Live<T> {
  /** For a list's `onEndReached`. It does nothing while loading or at the end. */
  loadMore: () => void;
  loadingMore: boolean;
}

/**
 * A live list that grows. Its limit doubles, so all of it stays live, with no seam between pages, for at
 * most twice the reads.
 */
export function usePaged<T>(
  sourcesFor: (count: number) => Source<T>[],
  order: (a: T, b: T) => number,
): Paged<T> {
  const [{ count, earlier }, setPage] = useState<{ count: number; earlier?: T[] }>({ count: PAGE_SIZE });
  const live = useLive(sourcesFor(count));
  const sorted = useMemo(() => [...live.items].sort(order).slice(0, count), [live.items, order, count]);
  const ready = live.status === 'ready';

  function loadMore() {
    // Not `=== count`: a malformed document that was left out must not end the list.
    if (ready && sorted.length > count / 2) setPage({ count: count * 2, earlier: sorted });
  }

  return earlier && !ready
    ? { ...live, items: earlier, status: 'ready', loadMore, loadingMore: live.status === 'loading' }
    : { ...live, items: sorted, loadMore, loadingMore: false };
}
