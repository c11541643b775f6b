import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { localAddresses, LOOPBACK } from '../../dev/addresses';

async function refusal(env) {
  const launcher = promisify(execFile)(process.execPath, ['--import', 'tsx', 'dev/launcher/main.ts'], {
    env: { ...process.env, ...env },
    timeout: 50_000,
  });
  const { code, stdout, stderr } = await launcher.catch((error) => error);
  expect(code).toBe(1);
  const lines = (stdout + stderr).trim().split('\n');
  expect(lines).toHaveLength(1);
  return lines[0];
}

function pathWithOnly(program) {
  const folder = mkdtempSync(path.join(tmpdir(), 'understudy-path-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(path.join(folder, program), '');
  return folder;
}

test('names a missing Java', async () => {
  expect(await refusal({ PATH: pathWithOnly('firebase') })).toMatch(/^Java is not on PATH/);
});

test('names a missing Firebase CLI', async () => {
  expect(await refusal({ PATH: pathWithOnly('java') })).toMatch(/^The Firebase CLI is not on PATH/);
});

test('names a busy port', async () => {
  const squatter = createServer().listen(0, LOOPBACK);
  onTestFinished(() => void squatter.close());
  await once(squatter, 'listening');
  const { port } = squatter.address();

  const offset = String(port - localAddresses(0).ports.auth);
  expect(await refusal({ UNDERSTUDY_PORT_OFFSET: offset })).toContain(`Port ${port} (auth) is in use`);
});

test('names an offset that is not a number', async () => {
  expect(await refusal({ UNDERSTUDY_PORT_OFFSET: 'ten' })).toMatch(/^UNDERSTUDY_PORT_OFFSET must be/);
});
