import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { addresses, stayLocal } from './environment';
import { fromRoot } from './paths';
import { LaunchError } from './preflight';
import { runProgram, startProgram } from './processes';

export function expo(project: string, log: string, ...args: string[]) {
  stayLocal();
  // Expo listens on "localhost", which must mean the address that everything else here uses.
  const node = [process.execPath, '--dns-result-order=ipv4first'] as const;
  const command: [string, ...string[]] = [...node, fromRoot('node_modules/.bin/expo'), ...args];
  return { name: `expo ${args[0]}`, command, cwd: fromRoot(project), log };
}

export function startMetro(project: string, folder: string, ...flags: string[]) {
  const log = path.join(folder, 'metro.log');
  return startProgram(expo(project, log, 'start', `--port=${addresses.ports.web}`, ...flags), /Waiting on/);
}

/** Serves the browser app from Metro, which rebuilds on each change. Returns once it would load at once. */
export async function serveLiveApp(folder: string, ...flags: string[]): Promise<void> {
  await startMetro('dev', folder, '--localhost', ...flags);
  const page = await (await fetch(addresses.origin('web'))).text();
  const script = /<script src="([^"]+)"/.exec(page)?.[1];
  const bundle = script && (await fetch(addresses.origin('web') + script));
  if (!bundle || !bundle.ok) {
    throw new LaunchError(`The app did not build. See ${path.relative('.', folder)}/metro.log`);
  }
  await bundle.arrayBuffer();
}

/** Serves an optimised export of the browser app. */
export async function serveExportedApp(folder: string): Promise<void> {
  const root = path.join(folder, 'web');
  await runProgram(expo('dev', path.join(folder, 'export.log'), 'export', '-p', 'web', '--output-dir', root));
  const server = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }));
  await once(server.listen(addresses.ports.web, addresses.host), 'listening');
}
