import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './test/support/chromium';
import { WORKER_COUNT } from './test/support/workerCount';

export default defineConfig({
  // Absolute, because configurations in other directories extend this one.
  globalSetup: [
    path.join(import.meta.dirname, 'test/support/templateDatabase.ts'),
    path.join(import.meta.dirname, 'test/support/browser/globalSetup.ts'),
  ],
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: WORKER_COUNT,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  // One project, because each project restarts the workers, with their browsers and detectors.
  projects: [{ testDir: 'test', testMatch: '{acceptance,journeys}/*.spec.ts' }],
});
