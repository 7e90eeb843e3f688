import { expect } from '@playwright/test';
import { createAgency, generateEmail } from '../../server/test/support/agency.ts';
import { signIn } from './support/actions.ts';
import { test } from './support/fixtures.ts';

test('an invited person is listed as invited once the mail server has the email', async ({ page, server }) => {
  const { admin } = await createAgency(server);
  const email = generateEmail();
  await signIn(page, admin, '/users');

  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await page.getByLabel('Name').fill('Nina New');
  await page.getByLabel('Email').fill(email);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('button', { name: /^Nina New/ })).toContainText('Invited');
  expect(server.mails.filter(({ to }) => to === email)).toHaveLength(1);
});

test('deactivating a supervisor signs them out of an open Dashboard', async ({
  page,
  secondUserPage: supervisorPage,
  server,
}) => {
  const { admin, supervisor } = await createAgency(server);
  await signIn(supervisorPage, supervisor);
  await signIn(page, admin, '/users');

  await page.getByRole('button', { name: /^Sam Supervisor/ }).click();
  await page.getByRole('button', { name: 'Deactivate' }).click();
  await page.getByRole('button', { name: 'Deactivate person' }).click();

  await expect(page.getByRole('button', { name: /^Sam Supervisor/ })).toContainText('Deactivated');
  await expect(supervisorPage).toHaveURL(/sign-in/);
});
