import { defineConfig } from '@playwright/test';
import { findChromium } from './test/portal/support/chromium.ts';
import { WORKER_COUNT } from './test/support/worker-count.ts';

export default defineConfig({
  testDir: 'test/portal',
  testMatch: '*.spec.ts',
  // A browser draws with software, so each worker needs two cores.
  workers: Math.ceil(WORKER_COUNT / 2),
  timeout: 180_000,
  // Below the Dashboard's 30 s poll, so that a live update has to come through the stream.
  expect: { timeout: 25_000 },
  reporter: 'list',
  use: {
    viewport: { width: 1440, height: 900 },
    locale: 'en-GB',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
