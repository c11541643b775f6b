import { mkdirSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { addresses } from '../../dev/launcher/environment';
import { runCommand } from '../../dev/launcher/lifetime';
import { fromRoot, scratch } from '../../dev/launcher/paths';
import { findChromium, requireEmulatorTools } from '../../dev/launcher/preflight';
import { startProgram } from '../../dev/launcher/processes';
import { QUERY_LOGS } from './queryLogs';
import { runSuite, total } from './suites';

const cores = availableParallelism();

/** A backend on ports of its own, so that `npm run dev` can keep running. */
async function serve(shift: number, ...flags: string[]) {
  const env = {
    UNDERSTUDY_PORT_OFFSET: String(addresses.offset + shift),
    UNDERSTUDY_QUERY_LOG: QUERY_LOGS.functions,
  };
  const { stop } = await startProgram(
    {
      name: 'The test backend',
      command: [
        process.execPath,
        '--import',
        'tsx',
        'test/support/serve.ts',
        '--built-once',
        '--concurrent',
        ...flags,
      ],
      cwd: fromRoot(),
      log: scratch('test', `serve-${shift}.log`),
      env,
    },
    /Ready/,
  );
  return { env, stop };
}

async function serverAndNativeSuites() {
  const [{ env, stop }] = await Promise.all([
    serve(20, '--backend-only'),
    runSuite('jest', ['--maxWorkers=2', '--silent']),
  ]);
  await runSuite(
    'vitest',
    ['domain', 'store', 'tools', 'rules', 'functions', 'model'].map((name) => `--project=${name}`),
    env,
  );
  await stop();
}

async function browserSuites() {
  const { env, stop } = await serve(40);
  const results = (name: string) => `--output=${scratch('test', name)}`;
  const workers = `--workers=${Math.min(4, Math.max(2, cores - 1))}`;
  await runSuite('playwright', ['--grep=@alone', results('browser-alone')], env);
  await runSuite('playwright', ['--grep-invert=@alone', workers, results('browser')], env);
  await stop();
}

runCommand(async () => {
  requireEmulatorTools();
  findChromium();
  rmSync(scratch('test'), { recursive: true, force: true });
  mkdirSync(scratch('test'), { recursive: true });

  const first = serverAndNativeSuites();
  if (cores < 4) await first;
  await Promise.all([first, browserSuites()]);
  await runSuite('vitest', ['--project=indexes']);

  console.log(`${total.passed} passed, ${total.failed} failed`);
  return total.failed ? 1 : 0;
});
