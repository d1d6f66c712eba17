import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './scripts/chromium';

const MAX_WORKER_COUNT = 6;

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/serveBuild.ts',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    colorScheme: 'dark',
    locale: 'en-GB',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure'
  }
});
