import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './dev/launch/chromium';

export default defineConfig({
  testDir: 'test/journeys',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  // A journey that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: chromiumLaunchOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
