import { once } from 'node:events';
import { requestJson } from '../requestJson';
import { createSwitchboard } from '../switchboard/server';
import type { Switches } from '../switchboard/types';
import { EMULATOR_PORTS, startEmulators, type EmulatorOptions } from './emulators';
import { addresses, stayLocal } from './environment';
import { buildDevFunctions, watchDevFunctions } from './functionsBuild';
import { requireEmulatorTools, requireFreePorts } from './preflight';

interface BackendOptions extends EmulatorOptions {
  /** Reloads the functions when their source changes. */
  watch?: boolean;
  switches?: Partial<Switches>;
}

/** The emulator never fires a schedule, so the dev entry has a function that runs the sweep when asked. */
export const sweepNow = () => requestJson('POST', addresses.functionUrl('sweepNow'));

/** Fails, with one line, before anything has started. */
export async function checkMachine({ web }: { web: boolean }): Promise<void> {
  requireEmulatorTools();
  await requireFreePorts([...EMULATOR_PORTS, 'switchboard', ...(web ? (['web'] as const) : [])]);
}

/** The emulators, running the dev entry of the functions, and the switchboard that those report to. */
export async function startBackend({ watch, switches, ...emulators }: BackendOptions): Promise<void> {
  stayLocal();
  const switchboard = createSwitchboard(sweepNow, switches);
  await once(switchboard.listen(addresses.ports.switchboard, addresses.host), 'listening');
  await buildDevFunctions(emulators.folder);
  await startEmulators(emulators);
  if (watch) await watchDevFunctions(emulators.folder);
}
