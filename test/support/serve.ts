import { parseArgs } from 'node:util';
import { checkMachine, startBackend } from '../../dev/launcher/backend';
import { addresses } from '../../dev/launcher/environment';
import { runCommand, untilInterrupted } from '../../dev/launcher/lifetime';
import { scratch } from '../../dev/launcher/paths';
import { serveExportedApp, serveLiveApp } from '../../dev/launcher/webApp';

/** Keeps an empty backend and the app running. Both follow the source, unless `--built-once`. */
async function serve() {
  const flag = { type: 'boolean' } as const;
  const { values } = parseArgs({ options: { 'backend-only': flag, concurrent: flag, 'built-once': flag } });
  const [web, watch] = [!values['backend-only'], !values['built-once']];
  const folder = scratch(`serve-${addresses.offset}`);

  await checkMachine({ web });
  await Promise.all([
    startBackend({ folder, concurrent: values.concurrent, watch }),
    web && (watch ? serveLiveApp(folder, '--no-dev') : serveExportedApp(folder)),
  ]);
  console.log('Ready for `npx vitest run <file>` and `npx playwright test <file>`. Ctrl-C stops it.');
  return untilInterrupted();
}

runCommand(serve, { interruptedCode: 0 });
