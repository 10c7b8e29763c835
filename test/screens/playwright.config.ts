import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  timeout: 600_000,
  projects: [{ name: 'screens', testDir: '.' }],
});
