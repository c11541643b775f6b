import { useMemo } from 'react';
import type * as z from 'zod';
import { listsDropped, listsPut, selectDocs } from '../slices/lists';
import { selectUid } from '../slices/session';
import { useRuntime } from '../StoreProvider';

/**
 * Lets a half-filled form outlive its screen and the app. The whole form goes to secure storage, since
 * it may hold a door code. `restored` is what was kept when the screen opened, if it fits the schema.
 */
export function useUnsentForm<Values>(name: string, schema: z.ZodType<Values>) {
  const { store } = useRuntime();
  return useMemo(() => {
    const key = `unsent/${name}`;
    const author = selectUid(store.getState());
    return {
      restored: schema.safeParse(selectDocs(store.getState(), key)?.[0]).data,
      keep: (values: Values) => {
        if (selectUid(store.getState()) !== author) return;
        // The store freezes what it is given, and a form goes on changing its own values.
        const copy: unknown = JSON.parse(JSON.stringify(values));
        store.dispatch(listsPut([[key, [copy]]]));
      },
      discard: () => void store.dispatch(listsDropped([key])),
    };
  }, [store, name, schema]);
}
