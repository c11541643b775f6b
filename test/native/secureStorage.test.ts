import { Paths } from 'expo-file-system';
import { createSecureStorage } from '../../src/device/secureStorage';
import { keychain } from './system/others';

const LONG = `0042#${'🧘é膝'.repeat(900)}`;
let storage;

beforeEach(() => {
  keychain.values.clear();
  keychain.writesLeft = Infinity;
  storage = createSecureStorage();
});

test.each([
  ['empty', ''],
  ['short', '0042#'],
  ['8 KB', LONG],
])('%s text survives a restart under a key that the system would refuse', async (_size, text) => {
  await storage.set('handoff:ana/é 1', text);
  expect(await createSecureStorage().get('handoff:ana/é 1')).toBe(text);
  expect(await storage.get('handoff/ana:é 1')).toBeNull();
});

test('writes made at once are all listed', async () => {
  const keys = Array.from({ length: 80 }, (_, index) => `handoff:7b0c2c1e-55aa-4f0e-9d55-${index}`);
  await Promise.all(keys.map((key) => storage.set(key, key)));
  expect(await storage.keys()).toEqual(keys);
});

test('shortening, removing and clearing leave nothing behind', async () => {
  const everything = () => [...keychain.values.values()].join('');
  await storage.set('one', LONG);
  await storage.set('one', 'brief');
  expect(everything()).not.toContain('膝');

  await storage.set('two', LONG);
  await storage.remove('one');
  expect(everything()).not.toContain('brief');
  expect(await storage.keys()).toEqual(['two']);

  await storage.clear();
  expect(keychain.values.size).toBe(0);
});

test('being killed at any point of a write leaves the old text or the new', async () => {
  const next = 'n'.repeat(1200);
  for (let writes = 0, done = false; !done; writes++) {
    await storage.set('handoff', LONG);
    keychain.writesLeft = writes;
    const [write] = await Promise.allSettled([storage.set('handoff', next)]);
    done = write.status === 'fulfilled';
    keychain.writesLeft = Infinity;

    expect([LONG, next]).toContain(await storage.get('handoff'));
    await storage.clear();
    expect(keychain.values.size).toBe(0);
  }
});

test('a fresh install erases what the keychain kept', async () => {
  await storage.set('handoff', LONG);
  Paths.document.list().forEach((file) => file.delete());

  expect(await createSecureStorage().get('handoff')).toBeNull();
  expect(keychain.values.size).toBe(0);
});
