import { existsSync, readFileSync } from 'node:fs';
import { switchboardClient } from '../switchboard/client';
import type { Switches } from '../switchboard/types';
import { exportData, writeJson } from './emulators';
import { addresses } from './environment';
import { scratch } from './paths';

const DATA = scratch('saved', 'emulators');
const CLOCK = scratch('saved', 'clock.json');

export function findSavedData() {
  if (!existsSync(CLOCK) || !existsSync(DATA)) return undefined;
  return { importFrom: DATA, switches: JSON.parse(readFileSync(CLOCK, 'utf8')) as Partial<Switches> };
}

async function save() {
  // The data may hold times that only the moved clock has reached.
  const { clockOffsetMs } = await switchboardClient(addresses).read();
  writeJson(CLOCK, { clockOffsetMs });
  await exportData(DATA);
}

let latest = Promise.resolve();

/** Saves take turns, since each replaces the same folder. */
export const saveData = () => (latest = latest.then(save, save));
