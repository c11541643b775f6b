import * as z from 'zod';
import { kindOf, PLAIN_KINDS, SECRET_KINDS } from '../kept';
import { reportFailure } from '../report';
import { selectIsKept } from '../selectors/standing';
import { type Docs, selectDocsByKind } from '../slices/lists';
import type { Context } from '../store';
import { accountPrefix, plainShelf, readStored, type Shelf, writeStored } from '../stored';

/** Mirrors some kinds of list on one shelf, an entry for each list, so that a change rewrites little. */
function mirror({ store }: Context, uid: string, shelf: Shelf, schemas: Record<string, z.ZodType>) {
  const prefix = `${accountPrefix(uid)}lists/`;
  const saved = new Map<string, Docs>();

  async function loadEntry(key: string) {
    const docs = await readStored(shelf, prefix + key, z.array(schemas[kindOf(key)] ?? z.never()));
    if (docs) saved.set(key, docs);
  }

  async function saveEntry(key: string, docs: Docs | undefined) {
    if (docs === saved.get(key)) return;
    if (docs) {
      await writeStored(shelf, prefix + key, docs);
      saved.set(key, docs);
    } else {
      await shelf.remove(prefix + key);
      saved.delete(key);
    }
  }

  return {
    saved,
    async load() {
      const keys = (await shelf.keys()).filter((key) => key.startsWith(prefix));
      await Promise.all(
        keys.map((key) => loadEntry(key.slice(prefix.length)).catch(reportFailure(`read ${key}`))),
      );
    },
    async save() {
      const state = store.getState();
      const isKept = selectIsKept(state);
      const lists = Object.keys(schemas).flatMap((kind) =>
        Object.entries(selectDocsByKind(state)[kind] ?? {}),
      );
      const wanted = new Map(lists.filter(([key]) => isKept(key)));
      const keys = [...new Set([...saved.keys(), ...wanted.keys()])];
      await Promise.all(
        keys.map((key) => saveEntry(key, wanted.get(key)).catch(reportFailure(`save ${key}`))),
      );
    },
  };
}

export type Cache = ReturnType<typeof openCache>;

/** An account's lists on the device. Saving also erases whatever no longer belongs there. */
export function openCache(context: Context, uid: string) {
  const mirrors = [
    mirror(context, uid, plainShelf(context), PLAIN_KINDS),
    mirror(context, uid, context.device.secureStorage, SECRET_KINDS),
  ];
  return {
    async load() {
      await Promise.all(mirrors.map((each) => each.load().catch(reportFailure('read the saved lists'))));
      return mirrors.flatMap(({ saved }) => [...saved]);
    },
    async save() {
      await Promise.all(mirrors.map((each) => each.save()));
    },
  };
}
