import { defineConfig } from 'vitest/config';

/** One project for each of these folders of test/. */
const SUITES = ['domain', 'store', 'tools', 'rules', 'functions', 'model', 'indexes', 'release'];

export default defineConfig({
  test: {
    setupFiles: ['test/support/setup.ts'],
    maxWorkers: 4,
    // A contended transaction waits seconds on the emulator's locks.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    silent: 'passed-only',
    projects: SUITES.map((name) => ({
      extends: true,
      test: { name, include: [`test/${name}/**/*.test.ts`] },
    })),
  },
});
