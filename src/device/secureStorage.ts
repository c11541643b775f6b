import { File, Paths } from 'expo-file-system';
import { eraseChunks, readChunks, writeChunks } from './secureChunks';
import type { SecureStorage } from './types';

/** The system cannot list its keys, so they are kept in a value of their own. */
const INDEX = 'index';

/** The system takes only letters, digits and `._-` in a key. */
const nameOf = (key: string) => `value-${key.replace(/[^a-z\d-]/gi, (char) => `_${char.charCodeAt(0)}_`)}`;

const readKeys = async () => JSON.parse((await readChunks(INDEX)) ?? '[]') as string[];
const writeKeys = (keys: string[]) => writeChunks(INDEX, JSON.stringify(keys));

async function set(key: string, value: string) {
  const keys = await readKeys();
  if (!keys.includes(key)) await writeKeys([...keys, key]);
  await writeChunks(nameOf(key), value);
}

async function remove(key: string) {
  const keys = await readKeys();
  if (!keys.includes(key)) return;
  await eraseChunks(nameOf(key));
  await writeKeys(keys.filter((each) => each !== key));
}

async function clear() {
  for (const key of await readKeys()) await eraseChunks(nameOf(key));
  await eraseChunks(INDEX);
}

/** iOS keeps the keychain after an uninstall, but not the app's files. */
async function forgetEarlierInstall() {
  const marker = new File(Paths.document, 'installed');
  if (marker.exists) return;
  await clear();
  marker.create();
}

export function createSecureStorage(): SecureStorage {
  let previous: Promise<unknown> = Promise.resolve();

  /** One at a time, since each operation is several system calls. */
  function inTurn<T>(operation: () => Promise<T>) {
    const result = Promise.allSettled([previous]).then(forgetEarlierInstall).then(operation);
    previous = result;
    return result;
  }

  return {
    get: (key) => inTurn(() => readChunks(nameOf(key))),
    set: (key, value) => inTurn(() => set(key, value)),
    remove: (key) => inTurn(() => remove(key)),
    keys: () => inTurn(readKeys),
    clear: () => inTurn(clear),
  };
}
