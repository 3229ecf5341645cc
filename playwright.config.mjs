import { defineConfig } from '@playwright/test';
import { chromiumPath } from './e2e/testing/chromium.mjs';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    launchOptions: { executablePath: chromiumPath(), args: ['--use-fake-device-for-media-stream'] },
  },
});
