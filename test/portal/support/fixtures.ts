import path from 'node:path';
import { test as baseTest, type Page } from '@playwright/test';
import { startTestServer, type TestServer } from '../../../server/test/support/test-server.ts';

const portalDirectory = path.join(import.meta.dirname, '../../../app/dist');

/** Each worker has a real server that serves the production web build. */
export const test = baseTest.extend<{ secondUserPage: Page }, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provideFixture) => {
      const server = await startTestServer({ portalDirectory });
      await provideFixture(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  async baseURL({ server }, provideFixture) {
    await provideFixture(server.url);
    server.clock.resetTime();
  },
  async context({ context, server }, provideFixture) {
    await context.clock.setSystemTime(server.clock.getNow());
    await provideFixture(context);
  },
  /** A page with its own cookies and storage. */
  async secondUserPage({ browser, server }, provideFixture) {
    await using page = await browser.newPage();
    await page.clock.setSystemTime(server.clock.getNow());
    await provideFixture(page);
  },
});
