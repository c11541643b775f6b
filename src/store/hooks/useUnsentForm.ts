import { useMemo } from 'react';
import type * as z from 'zod';
import { allOfKind } from '../selectors/lists';
import { listsDropped, listsPut } from '../slices/lists';
import { selectUid } from '../slices/session';
import { useRuntime } from '../StoreProvider';

const selectUnsentForms = allOfKind('unsent');

/**
 * Lets a half-filled form outlive its screen and the app. The whole form goes to secure storage, since
 * it may hold a door code. `restored` is what was kept when the screen opened, if it fits the schema.
 */
export function useUnsentForm<Values>(name: string, schema: z.ZodType<Values>) {
  const { store, clock } = useRuntime();
  return useMemo(() => {
    const key = `unsent/${name}`;
    const author = selectUid(store.getState());
    const kept = selectUnsentForms(store.getState()).find((form) => form.key === key);
    return {
      restored: schema.safeParse(kept?.values).data,
      /** It is dropped with its group, or once a request with the id `becomes` turns up. */
      keep: (values: Values, groupId?: string | null, becomes?: string) => {
        if (selectUid(store.getState()) !== author) return;
        // The store freezes what it is given, and a form goes on changing its own values.
        const copy: unknown = JSON.parse(JSON.stringify(values));
        store.dispatch(listsPut([[key, [{ key, groupId, becomes, keptAt: clock.now(), values: copy }]]]));
      },
      discard: () => void store.dispatch(listsDropped([key])),
    };
  }, [store, clock, name, schema]);
}
