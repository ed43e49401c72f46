import { defineConfig } from '@playwright/test';

import { chromiumPath } from './scripts/chromium';

export default defineConfig({
  testDir: 'tests/e2e',
  globalSetup: './tests/e2e/support/serveSite.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Each drive runs the models in real time, and wants a core for them.
  workers: 2,
  reporter: 'list',
  // No test measures time. These only end a test that is stuck.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: process.env.NIGHTJAR_URL,
    launchOptions: { executablePath: chromiumPath() },
    actionTimeout: 60_000,
    viewport: { width: 1000, height: 884 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
  },
});
