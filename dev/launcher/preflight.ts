import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import type { PortName } from '../addresses';
import { addresses } from './environment';

/** A problem that the person at the terminal can fix. It is printed as one line, without a stack. */
export class LaunchError extends Error {}

function onPath(...names: string[]): string | undefined {
  const folders = String(process.env.PATH ?? '').split(path.delimiter);
  return names.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(existsSync);
}

export function requireEmulatorTools(): void {
  if (!onPath('java')) {
    throw new LaunchError('Java is not on PATH. The Firestore emulator needs Java 17 or later.');
  }
  if (!onPath('firebase')) {
    throw new LaunchError('The Firebase CLI is not on PATH. Get it with: npm install -g firebase-tools@14');
  }
}

export function findChromium(): string {
  const found = process.env.CHROMIUM_PATH ?? onPath('chromium', 'chromium-browser', 'google-chrome');
  if (!found) throw new LaunchError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

export async function requireFreePorts(names: PortName[]): Promise<void> {
  const { offset, hostOf, ports } = addresses;
  if (!Number.isInteger(offset) || offset < 0) {
    throw new LaunchError('UNDERSTUDY_PORT_OFFSET must be a whole number, such as 100.');
  }
  for (const name of names) {
    const host = hostOf(name);
    const probe = createServer().listen(ports[name], host);
    await once(probe, 'listening').catch((error: NodeJS.ErrnoException) => {
      throw new LaunchError(
        error.code === 'EADDRINUSE'
          ? `Port ${ports[name]} (${name}) is in use. Free it, or move every port with UNDERSTUDY_PORT_OFFSET=${offset + 100}.`
          : `Cannot listen on ${host}:${ports[name]} (${error.code}). Is ${host} an address of this computer?`,
      );
    });
    await once(probe.close(), 'close');
  }
}
