import path from 'node:path';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { type ApiClient, PASSWORD } from '../../../server/test/support/api-client.ts';
import { startTestServer, type TestServer } from '../../../server/test/support/test-server.ts';

const portalDirectory = process.env.PORTAL_DIRECTORY ?? path.join(import.meta.dirname, '../../../app/dist');

/** Each worker has a real server that serves the production web build. */
export const test = baseTest.extend<object, { server: TestServer }>({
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
});

/** Signs in through the form, and then opens `pagePath` if it is given. */
export async function signIn(page: Page, { user }: ApiClient, pagePath?: string) {
  await page.goto('/sign-in');
  await page.getByLabel('Email').fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page).not.toHaveURL(/sign-in/);
  if (pagePath !== undefined) await page.goto(pagePath);
}

/** Picks an option of a SelectInput or a RecordInput. */
export async function selectOption(page: Page, fieldLabel: string, optionLabel: string) {
  await page
    .getByRole('button', { name: new RegExp(`^${fieldLabel}: `) })
    .last()
    .click();
  await page.getByRole('dialog').last().getByRole('radio', { name: optionLabel }).click();
}
