import { isDeepStrictEqual } from 'node:util';
import { checkMachine, startBackend } from '../../dev/launcher/backend';
import { runCommand } from '../../dev/launcher/lifetime';
import { scratch } from '../../dev/launcher/paths';
import { LaunchError } from '../../dev/launcher/preflight';
import { RULES } from './clients';
import { weakenings } from './conditions';
import { TABLE } from './table';
import { openTrial } from './trial';

runCommand(async () => {
  await checkMachine({ web: false });
  await startBackend({ folder: scratch('weaken') });
  const trial = await openTrial();
  const rows = Object.values(TABLE).flat();

  // The table follows the order of the rules, so the search starts where the last one ended.
  let last = 0;
  async function firstFailure() {
    const nearestFirst = [...rows.entries()].sort(([a], [b]) => Math.abs(a - last) - Math.abs(b - last));
    for (const [index, row] of nearestFirst) {
      if (isDeepStrictEqual(await trial.whoCan(row), row.allowed.toSorted())) continue;
      last = index;
      return row.name;
    }
  }

  const broken = await firstFailure();
  if (broken) throw new LaunchError(`A test fails with the rules as they are: ${broken}`);

  const all = weakenings(RULES);
  let caught = 0;
  for (const { name, rules } of all) {
    await trial.useRules(rules);
    const failure = await firstFailure();
    if (failure) caught++;
    console.log(`${name}: ${failure ? `caught by "${failure}"` : 'NOT CAUGHT'}`);
  }
  console.log(`${caught} of ${all.length} weakened conditions made a test fail.`);
  return caught === all.length ? 0 : 1;
});
