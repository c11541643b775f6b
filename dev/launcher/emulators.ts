import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import production from '../../firebase.json';
import { LOOPBACK, PROJECT_ID } from '../addresses';
import { requestJson } from '../requestJson';
import { addresses } from './environment';
import { onStop } from './lifetime';
import { fromRoot } from './paths';
import { LaunchError } from './preflight';
import { startProgram } from './processes';

const EMULATORS = ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const;
export const EMULATOR_PORTS = [...EMULATORS, 'websocket', 'inspector'] as const;

export interface EmulatorOptions {
  /** Holds the built functions in `functions/`, and receives the configuration and the logs. */
  folder: string;
  /**
   * A worker per concurrent call (150 MB and a cold start each), in place of one call at a time in one
   * process, where a busy machine can hand a call to the function that ran before it.
   */
  concurrent?: boolean;
  importFrom?: string;
}

export function writeJson(file: string, value: unknown): void {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, JSON.stringify(value, null, 2));
}

function configuration() {
  const { host, hostOf, ports } = addresses;
  return {
    firestore: { rules: fromRoot(production.firestore.rules) },
    functions: { source: 'functions', runtime: production.functions.runtime },
    emulators: {
      ...Object.fromEntries(EMULATORS.map((name) => [name, { host: hostOf(name), port: ports[name] }])),
      firestore: { host, port: ports.firestore, websocketPort: ports.websocket },
      ui: { enabled: false },
      // Each test file keeps its data in a project of its own.
      singleProjectMode: false,
    },
  };
}

export async function startEmulators({ folder, concurrent, importFrom }: EmulatorOptions): Promise<void> {
  writeJson(path.join(folder, 'firebase.json'), configuration());
  // A fresh "message of the day" keeps the CLI from fetching one.
  writeJson(path.join(folder, 'config/configstore/firebase-tools.json'), {
    usage: false,
    motd: { fetched: Date.now() },
  });
  // The CLI finds its hub through a file in the temporary folder, which two backends must not share.
  const temporary = mkdtempSync(path.join(tmpdir(), 'understudy-'));
  onStop(() => rmSync(temporary, { recursive: true, force: true }));

  const log = path.join(folder, 'emulators.log');
  await startProgram(
    {
      name: 'The Firebase emulators',
      command: [
        'firebase',
        'emulators:start',
        '--only=auth,firestore,functions',
        `--project=${PROJECT_ID}`,
        // One process comes with a debugger, which must not listen on the network.
        ...(concurrent || addresses.host !== LOOPBACK
          ? []
          : [`--inspect-functions=${addresses.ports.inspector}`]),
        ...(importFrom ? [`--import=${importFrom}`] : []),
      ],
      cwd: folder,
      log,
      env: {
        XDG_CONFIG_HOME: path.join(folder, 'config'),
        TMPDIR: temporary,
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        // Otherwise discovery takes a random port from 8000 to 9000, which may be the app's.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      },
    },
    /All emulators ready/,
  );
  if (readFileSync(log, 'utf8').includes('Failed to load function definition')) {
    throw new LaunchError(`The functions did not load. See ${path.relative('.', log)}`);
  }
}

const askHub = (method: string, route: string, body?: object) =>
  requestJson(method, addresses.origin('hub') + route, body);

export const exportData = (to: string) => askHub('POST', '/_admin/export', { path: to });

/** Runs `work` with Firestore triggers off. Turning them back on also reloads the functions' code. */
export async function withoutTriggers<T>(work: () => T | Promise<T>): Promise<T> {
  await askHub('PUT', '/functions/disableBackgroundTriggers');
  try {
    return await work();
  } finally {
    await askHub('PUT', '/functions/enableBackgroundTriggers');
  }
}
