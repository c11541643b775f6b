import { defineConfig } from 'vitest/config';

/** One project for each of these folders of test/. */
const SUITES = ['domain', 'store', 'tools', 'rules', 'functions', 'model', 'indexes', 'release'];

/** The release suite starts emulators of its own, clear of any that are running. */
const releaseEnv = { UNDERSTUDY_PORT_OFFSET: String(Number(process.env.UNDERSTUDY_PORT_OFFSET ?? 0) + 70) };

export default defineConfig({
  test: {
    setupFiles: ['test/support/setup.ts'],
    maxWorkers: 4,
    // A contended transaction waits seconds on the emulator's locks.
    testTimeout: 240_000,
    hookTimeout: 240_000,
    expect: { poll: { timeout: 30_000 } },
    silent: 'passed-only',
    projects: SUITES.map((name) => ({
      extends: true,
      test: { name, include: [`test/${name}/**/*.test.ts`], env: name === 'release' ? releaseEnv : {} },
    })),
  },
});
