import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import dotenv from 'dotenv';
import { findChromium } from './server/settings';

dotenv.config({ quiet: true });

export default defineConfig({
  testDir: 'test/screens',
  testMatch: '*.spec.ts',
  globalSetup: './test/support/buildPreview.ts',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  // A test that passes on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: Math.min(availableParallelism(), 3),
  timeout: 150_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: 'Australia/Sydney',
    locale: 'en-AU',
    actionTimeout: 20_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH || findChromium() },
  },
});
