import * as SecureStore from 'expo-secure-store';

/**
 * Text of any length in a store that takes about 2 KB a value. Each name has two sides: a write
 * fills the idle side and then points at it, so being killed halfway leaves the old text whole.
 */
const SIDES = ['a', 'b'] as const;

/** 500 code points are at most 2,000 bytes. */
const CHUNK = /[^]{1,500}/gu;

/** Background refresh runs while the phone is locked, and no backup may carry a door code. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

async function readSide(name: string, side: string) {
  const chunks: string[] = [];
  for (;;) {
    const chunk = await SecureStore.getItemAsync(`${name}.${side}.${chunks.length}`, OPTIONS);
    if (chunk === null) return chunks;
    chunks.push(chunk);
  }
}

/** Last chunk first, so that what an interruption leaves can still be found. */
async function eraseSide(name: string, side: string) {
  for (let index = (await readSide(name, side)).length - 1; index >= 0; index--) {
    await SecureStore.deleteItemAsync(`${name}.${side}.${index}`, OPTIONS);
  }
}

export async function readChunks(name: string) {
  const side = await SecureStore.getItemAsync(name, OPTIONS);
  return side === null ? null : (await readSide(name, side)).join('');
}

export async function writeChunks(name: string, text: string) {
  const [first, second] = SIDES;
  const [old, next] = (await SecureStore.getItemAsync(name, OPTIONS)) === first ? SIDES : [second, first];
  await eraseSide(name, next);
  for (const [index, chunk] of (text.match(CHUNK) ?? []).entries()) {
    await SecureStore.setItemAsync(`${name}.${next}.${index}`, chunk, OPTIONS);
  }
  await SecureStore.setItemAsync(name, next, OPTIONS);
  await eraseSide(name, old);
}

export async function eraseChunks(name: string) {
  await SecureStore.deleteItemAsync(name, OPTIONS);
  for (const side of SIDES) await eraseSide(name, side);
}
