import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { stripVTControlCharacters } from 'node:util';
import { abort, onStop } from './lifetime';
import { LaunchError } from './preflight';

const START_TIMEOUT_MS = 900_000;

interface Program {
  name: string;
  command: [string, ...string[]];
  cwd: string;
  log: string;
  env?: Record<string, string>;
}

function launch({ command: [file, ...args], cwd, log, env }: Program, { detached = false } = {}) {
  mkdirSync(path.dirname(log), { recursive: true });
  const output = openSync(log, 'w');
  const child = spawn(file, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', output, output],
    detached,
  });
  closeSync(output);
  const exited = once(child, 'exit').then(() => child.exitCode);
  const stop = async () => void (child.kill('SIGINT') && (await exited));
  onStop(stop);
  return { child, exited, stop };
}

function failure({ name, log }: Program, what: string): LaunchError {
  const lines = stripVTControlCharacters(readFileSync(log, 'utf8')).trim().split('\n');
  const cause = (lines.find((line) => line.includes('Error:')) ?? lines.at(-1))?.trim();
  return new LaunchError(`${name} ${what}${cause ? ` (${cause})` : ''}. See ${path.relative('.', log)}`);
}

export async function runProgram(program: Program): Promise<void> {
  if ((await launch(program).exited) !== 0) throw failure(program, 'failed');
}

/** Starts a server and waits until its log says that it is ready. If it exits unasked, so does the launcher. */
export async function startProgram(program: Program, ready: RegExp) {
  // Detached, so that Ctrl-C reaches the launcher alone, which saves the data before it stops anything.
  const { child, exited, stop } = launch(program, { detached: true });
  exited.then(() => child.killed || abort(failure(program, 'stopped')), abort);
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!ready.test(readFileSync(program.log, 'utf8'))) {
    if (Date.now() > deadline) throw failure(program, 'did not start');
    await sleep(200);
  }
  return { stop };
}
