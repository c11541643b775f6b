import { LaunchError } from './preflight';

const cleanups: (() => unknown)[] = [];
let stopping = false;

export const isStopping = () => stopping;

/** Cleanups run last in, first out, however the program ends. */
export function onStop(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

export async function cleanUp(): Promise<void> {
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    try {
      await cleanup();
    } catch (error) {
      console.error(error);
      process.exitCode = 1;
    }
  }
}

async function stop(exitCode: number): Promise<void> {
  if (stopping) return;
  stopping = true;
  process.exitCode = exitCode;
  await cleanUp();
  process.exit();
}

export function abort(error: unknown): void {
  if (!stopping) console.error(error instanceof LaunchError ? error.message : error);
  void stop(1);
}

export const untilInterrupted = () => new Promise<never>(() => {});

/** Runs a command's body, then stops all that it started and exits with the code that it returned. */
export function runCommand(body: () => Promise<number>, { interruptedCode = 130 } = {}): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stop(interruptedCode));
  process.on('uncaughtException', abort);

  // npm passes a signal only to the shell between it and us, which then dies without telling us.
  const parent = process.ppid;
  setInterval(() => process.ppid !== parent && void stop(interruptedCode), 500);

  body().then(stop, abort);
}
