import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { onStop } from '../../dev/launcher/lifetime';
import { fromRoot, scratch } from '../../dev/launcher/paths';

export const total = { passed: 0, failed: 0 };

const jestCounts = (report) => [report.numPassedTests, report.numFailedTests];

/** How each runner is asked for a JSON report, and how its passes and failures are read from that. */
const RUNNERS = {
  vitest: {
    args: (report: string) => ['run', '--reporter=default', '--reporter=json', `--outputFile=${report}`],
    counts: jestCounts,
  },
  jest: { args: (report: string) => ['--json', `--outputFile=${report}`], counts: jestCounts },
  playwright: {
    args: () => ['test', '--reporter=list,json'],
    counts: ({ stats }) => [stats.expected, stats.unexpected + stats.flaky],
  },
};

let runs = 0;

export async function runSuite(runner: keyof typeof RUNNERS, args: string[], env = {}) {
  const report = scratch('test', `report-${++runs}.json`);
  const command = [fromRoot('node_modules/.bin', runner), ...RUNNERS[runner].args(report), ...args];
  // Piped, so that suites running side by side print whole lines in place of redrawing the terminal.
  const child = spawn(process.execPath, command, {
    cwd: fromRoot(),
    env: { ...process.env, ...env, PLAYWRIGHT_JSON_OUTPUT_FILE: report },
    detached: true,
  });
  child.stdout.pipe(process.stdout);
  child.stderr.pipe(process.stderr);
  // To its whole process group, since Jest leaves its workers running.
  onStop(() => child.exitCode ?? child.signalCode ?? process.kill(-child.pid!, 'SIGINT'));

  const [exitCode] = await once(child, 'close');
  const [passed, failed] = existsSync(report)
    ? RUNNERS[runner].counts(JSON.parse(readFileSync(report, 'utf8')))
    : [0, 0];
  total.passed += passed;
  // A suite that fails to load reports no failed test.
  total.failed += failed || Number(exitCode !== 0);
}
