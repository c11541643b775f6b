import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { PROJECT_ID } from '../../dev/addresses';
import { cleanUp } from '../../dev/launcher/lifetime';
import { fromRoot, scratch } from '../../dev/launcher/paths';
import { runProgram } from '../../dev/launcher/processes';
import { expo } from '../../dev/launcher/webApp';

const output = scratch('release', 'app');
/** React Native ships no Hermes compiler for Linux on Arm. */
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

beforeAll(() => {
  const flags = ['-p', 'ios', '-p', 'android', '--output-dir', output, ...bytecode, '--source-maps'];
  return runProgram(expo('.', scratch('release', 'export.log'), 'export', ...flags));
}, 1_200_000);
afterAll(cleanUp);

test.each(['ios', 'android'])('the %s bundle holds the app and nothing of dev/ or test/', (platform) => {
  const folder = path.join(output, '_expo/static/js', platform);
  const [mapFile, ...others] = readdirSync(folder).filter((name) => name.endsWith('.map'));
  expect(others).toEqual([]);
  const { sources } = JSON.parse(readFileSync(path.join(folder, mapFile), 'utf8'));
  const own = sources
    .filter((file) => !file.includes('node_modules'))
    .map((file) => file.replace(fromRoot(), ''));

  expect(own).toEqual(expect.arrayContaining(['/index.ts', '/src/App.tsx', '/src/device/calendar.ts']));
  expect(own.filter((file) => /^\/(dev|test|bench|functions)\//.test(file))).toEqual([]);

  const bundle = readFileSync(path.join(folder, path.basename(mapFile, '.map')));
  expect(bundle.includes('Already covered')).toBe(true);
  for (const local of [PROJECT_ID, '@example.test']) expect(bundle.includes(local), local).toBe(false);
});
