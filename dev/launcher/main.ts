import { parseArgs } from 'node:util';
import { LOOPBACK } from '../addresses';
import { PASSWORD, SAMPLE_PEOPLE } from '../sample/people';
import { checkMachine, startBackend, sweepNow } from './backend';
import { withoutTriggers } from './emulators';
import { addresses } from './environment';
import { onStop, runCommand, untilInterrupted } from './lifetime';
import { scratch } from './paths';
import { LaunchError } from './preflight';
import { loadSampleStudio } from '../sample/studio';
import { findSavedData, saveData } from './savedData';
import { serveLiveApp, startMetro } from './webApp';

const folder = scratch(`dev-${addresses.offset}`);

function repeat(seconds: number, what: string, work: () => Promise<unknown>) {
  const report = (error: Error) => console.error(`${what} failed: ${error.message}`);
  const timer = setInterval(() => void work().catch(report), seconds * 1000);
  onStop(() => clearInterval(timer));
}

async function startStudio(fresh?: boolean) {
  const saved = fresh ? undefined : findSavedData();
  await startBackend({ folder, watch: true, ...saved });
  if (!saved) {
    console.log('Loading the sample studio…');
    await withoutTriggers(loadSampleStudio);
  }
  onStop(() => {
    console.log('\nSaving the data and stopping…');
    return saveData();
  });
  await sweepNow();
  repeat(10, 'The sweep', sweepNow);
  repeat(60, 'Saving', saveData);
}

async function main() {
  const { app, fresh } = parseArgs({
    options: { app: { type: 'string', default: 'browser' }, fresh: { type: 'boolean' } },
  }).values;
  if (app === 'browser' && addresses.host !== LOOPBACK) {
    throw new LaunchError('UNDERSTUDY_HOST is for npm run dev:phone. Unset it to use the browser.');
  }
  await checkMachine({ web: app !== 'none' });
  if (app === 'phone') {
    Object.assign(process.env, {
      UNDERSTUDY_APP_URL: 'understudy://',
      REACT_NATIVE_PACKAGER_HOSTNAME: addresses.host,
      EXPO_PUBLIC_BACKEND_HOST: addresses.host,
      EXPO_PUBLIC_PORT_OFFSET: String(addresses.offset),
    });
  }

  console.log('Starting. The first run takes a minute or two…');
  await Promise.all([
    startStudio(fresh),
    app === 'browser' && serveLiveApp(folder),
    app === 'phone' &&
      startMetro('dev/phone', folder, '--dev-client', addresses.host === LOOPBACK ? '--localhost' : '--lan'),
  ]);

  const { origin } = addresses;
  console.log(`
${app === 'none' ? 'The backend is ready.' : `Understudy is ready at ${origin('web')}`}

Test logins, all with the password ${PASSWORD}
${SAMPLE_PEOPLE.map(({ email, name, role }) => `  ${email.padEnd(21)}${name.padEnd(16)}${role}`).join('\n')}

Auth ${origin('auth')}, Firestore ${origin('firestore')}, Functions ${origin('functions')}
Mail sent: ${origin('switchboard')}/mails
Ctrl-C stops everything and keeps the data. \`npm run dev -- --fresh\` starts over.`);
  return untilInterrupted();
}

runCommand(main, { interruptedCode: 0 });
