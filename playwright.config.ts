import { defineConfig } from '@playwright/test';
import { stayLocal } from './dev/launcher/environment';
import { scratch } from './dev/launcher/paths';
import { chromiumOptions, PHONE } from './test/support/chromium';

stayLocal();

export default defineConfig({
  testDir: 'test/browser',
  outputDir: scratch('browser-results'),
  // `npm test` adds workers for the tests that are not tagged @alone.
  workers: 1,
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  timeout: 240_000,
  expect: { timeout: 40_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: chromiumOptions(), actionTimeout: 40_000 },
});
