import { expect } from '@playwright/test';
import { createAdmin, createAgency, createUser } from '../../server/test/support/agency.ts';
import { signIn } from './support/actions.ts';
import { test } from './support/fixtures.ts';

test('a rejected form focuses its first invalid field', async ({ page, server }) => {
  await signIn(page, await createAdmin(server), '/sites/new');
  await page.getByLabel('Name').fill('Harbour depot');

  await page.keyboard.press('Enter');

  await expect(page.getByLabel('Latitude')).toBeFocused();
});

test('Tab continues in a record that was opened beside its list', async ({ page, server }) => {
  const { admin } = await createAgency(server);
  await signIn(page, admin, '/users');
  await page.getByRole('button', { name: /^Ada Admin/ }).press('Enter');
  await page.getByLabel('Email').waitFor();

  await page.keyboard.press('Tab');

  await expect(page.getByRole('button', { name: 'Close' })).toBeFocused();
});

test('Escape returns the focus to the button that opened a confirmation', async ({ page, server }) => {
  const { admin, client } = await createAgency(server);
  await signIn(page, admin, `/clients/${client.id}`);
  const deleteButton = page.getByRole('button', { name: 'Delete', exact: true });
  await deleteButton.press('Enter');
  await page.getByRole('dialog').waitFor();

  await page.keyboard.press('Escape');

  await expect(deleteButton).toBeFocused();
});

test('Escape closes the record beside its list', async ({ page, server }) => {
  const { admin, client } = await createAgency(server);
  await signIn(page, admin, `/clients?id=${client.id}`);

  await page.getByLabel('Name').press('Escape');

  await expect(page).toHaveURL(/\/clients$/);
});

test('Escape asks before it discards the changes to a record', async ({ page, server }) => {
  const { admin, client } = await createAgency(server);
  await signIn(page, admin, `/clients?id=${client.id}`);
  await page.getByLabel('Name').fill('Baltic Freight');

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog').getByRole('button', { name: 'Discard' })).toBeVisible();
});

test('Escape in a dialog leaves the record behind it open', async ({ page, server }) => {
  await signIn(page, await createAdmin(server), '/sites?id=new');
  const timezoneField = page.getByRole('button', { name: /^Time zone: / });
  await timezoneField.press('Enter');
  await page.getByRole('dialog').waitFor();

  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  await expect(timezoneField).toBeFocused();
});

test("typing after Cancel in a dialog's discard question does not discard the text", async ({ page, server }) => {
  const { admin, shift } = await createAgency(server);
  await signIn(page, admin, `/shifts/${shift.id}`);
  await page.getByRole('button', { name: 'Cancel shift' }).click();
  await page.getByRole('dialog').getByLabel('Reason').fill('Site closed');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Cancel', exact: true }).click();

  await page.keyboard.press('Space');

  await expect(page.getByLabel('Reason')).toHaveValue('Site closed');
});

test('a long list of options opens with its search field focused', async ({ page, server }) => {
  await signIn(page, await createAdmin(server), '/activity-log');

  await page.getByRole('button', { name: 'Action: All' }).press('Enter');

  await expect(page.getByRole('dialog').getByLabel('Search')).toBeFocused();
});

test('a long list of options gets the focus above another dialog too', async ({ page, server }) => {
  const { admin, shift } = await createAgency(server);
  for (let index = 0; index < 8; index += 1) await createUser(server, admin, { name: `Guard ${index}` });
  await signIn(page, admin, `/shifts/${shift.id}`);
  await page.getByRole('button', { name: 'Reassign' }).click();

  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Guard: / })
    .click();

  await expect(page.getByRole('dialog').getByLabel('Search')).toBeFocused();
});

test('choosing from a long list returns the focus to its field', async ({ page, server }) => {
  await signIn(page, await createAdmin(server), '/activity-log');
  await page.getByRole('button', { name: 'Action: All' }).press('Enter');

  await page.getByRole('dialog').getByRole('radio', { name: 'Created' }).press('Space');

  await expect(page.getByRole('button', { name: 'Action: Created' })).toBeFocused();
});
