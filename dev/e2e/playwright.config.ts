import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '../testing/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../../.dev/test-results',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: { launchOptions: chromiumOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
