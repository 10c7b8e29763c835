import { defineConfig } from '@playwright/test';
import baseConfig from '../../../playwright.config';

export default defineConfig({
  ...baseConfig,
  globalSetup: '../../support/browser/globalSetup.ts',
  timeout: 600_000,
  projects: [{ name: 'sample', testDir: '.' }],
});
