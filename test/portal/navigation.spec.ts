import { expect } from '@playwright/test';
import { createAdmin, createAgency } from '../../server/test/support/agency.ts';
import { openSection, signIn } from './support/actions.ts';
import { test } from './support/fixtures.ts';

const PHONE_VIEWPORT = { width: 360, height: 740 };

test("Enter on a sidebar link opens its page, which names the browser's tab", async ({ page, server }) => {
  await signIn(page, await createAdmin(server));

  await page.getByRole('link', { name: 'Clients' }).press('Enter');

  await expect(page).toHaveTitle('Clients · Patrol');
});

test('a sidebar link opens in a new tab', async ({ page, context, server }) => {
  await signIn(page, await createAdmin(server));
  const newPage = context.waitForEvent('page');

  await page.getByRole('link', { name: 'Clients' }).click({ modifiers: ['ControlOrMeta'] });

  await expect(await newPage).toHaveURL('/clients');
  await expect(page).toHaveURL('/dashboard');
});

test('a sidebar link asks before it discards unsaved changes', async ({ page, server }) => {
  await signIn(page, await createAdmin(server), '/clients/new');
  await page.getByLabel('Name').fill('Hanse Logistics');

  await openSection(page, 'Sites');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await expect(page.getByLabel('Name')).toHaveValue('Hanse Logistics');
});

test('the space bar toggles a checkbox', async ({ page, server }) => {
  await signIn(page, await createAdmin(server), '/clients');

  await page.getByRole('checkbox', { name: 'Archived' }).press('Space');

  await expect(page).toHaveURL('/clients?archived=true');
});

test('on a phone a record that was opened by its URL leads back to its list', async ({ page, server }) => {
  const { supervisor, shift } = await createAgency(server);
  await page.setViewportSize(PHONE_VIEWPORT);
  await signIn(page, supervisor, `/shifts/${shift.id}`);

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page).toHaveURL('/shifts');
});

test("the header's back button is labelled in the user's language", async ({ page, server }) => {
  const { admin } = await createAgency(server);
  await admin.patch('/profile', { language: 'de' });
  await page.setViewportSize(PHONE_VIEWPORT);
  await signIn(page, admin, '/clients');
  await page.getByText('Hanse Logistics').click();

  await page.getByRole('button', { name: 'Zurück' }).click();

  await expect(page).toHaveURL('/clients');
});

test("the browser's back button returns to the previous section", async ({ page, server }) => {
  const { supervisor } = await createAgency(server);
  await signIn(page, supervisor);
  await openSection(page, 'Settings');
  await expect(page).toHaveURL(/settings/);

  await page.goBack();

  await expect(page).toHaveURL(/dashboard/);
});
