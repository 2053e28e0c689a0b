import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/prerequisites.mts';

export default defineConfig({
  outputDir: `test-results/${process.env.TEST_RUN_NAME ?? 'default'}`,
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 1440, height: 900 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
});
