import { randomInt } from 'node:crypto';
import { rmSync } from 'node:fs';
import { parseArgs } from 'node:util';
import * as z from 'zod';
import { checkMachine, startBackend } from '../../dev/launcher/backend';
import { onStop, runCommand } from '../../dev/launcher/lifetime';
import { scratch } from '../../dev/launcher/paths';
import { LaunchError } from '../../dev/launcher/preflight';
import { playStory } from './play';

const STEPS = 100;
/** Stories that run side by side, since each spends seconds waiting on the emulator's locks. */
const LANES = 6;

function readOptions() {
  const { values } = parseArgs({ options: { actions: { type: 'string' }, seed: { type: 'string' } } });
  const count = z.coerce.number().int().positive();
  const options = z
    .object({ actions: count.default(20_000), seed: count.default(randomInt(1, 2 ** 30)) })
    .safeParse(values);
  if (!options.success) throw new LaunchError('--actions and --seed each take a whole number above 0.');
  return options.data;
}

const describe = ({ actions, accepted, atOnce, alerts, reads }) =>
  `${actions} actions (${accepted} accepted, ${atOnce} concurrent), ${alerts} alerts, ${reads} reads through the rules`;

runCommand(async () => {
  const { actions, seed } = readOptions();
  await checkMachine({ web: false });
  const folder = scratch('model');
  // The emulator logs a stack trace for each denied read, which comes to hundreds of megabytes.
  onStop(() => rmSync(folder, { recursive: true, force: true }));
  await startBackend({ folder });

  const seeds = Array.from({ length: Math.ceil(actions / STEPS) }, (_, index) => seed + index);
  const totals = { actions: 0, accepted: 0, atOnce: 0, alerts: 0, reads: 0 };
  const failed: number[] = [];
  console.log(`Seeds ${seed} to ${seeds.at(-1)}`);

  async function lane() {
    for (let next = seeds.shift(); next; next = seeds.shift()) {
      try {
        for (const [name, count] of Object.entries(await playStory(next, STEPS))) totals[name] += count;
        console.log(`Seed ${next} holds. So far: ${describe(totals)}.`);
      } catch (error) {
        console.error(error);
        failed.push(next);
      }
    }
  }
  await Promise.all(Array.from({ length: LANES }, lane));

  for (const each of failed) console.log(`Failed: npm run test:model -- --seed ${each} --actions ${STEPS}`);
  return failed.length > 0 ? 1 : 0;
});
