import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './test/support/chromium';
import { WORKER_COUNT } from './test/support/workerCount';

export default defineConfig({
  globalSetup: './test/support/browser/globalSetup.ts',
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
  projects: [
    { name: 'acceptance', testDir: 'test/acceptance' },
    { name: 'journeys', testDir: 'test/journeys' },
  ],
});
