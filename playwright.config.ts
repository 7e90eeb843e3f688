import { defineConfig } from '@playwright/test';
import { findChromium } from './test/portal/support/chromium.ts';

export default defineConfig({
  testDir: 'test/portal',
  testMatch: '*.spec.ts',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 1440, height: 900 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
