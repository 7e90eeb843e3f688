import { expect } from '@playwright/test';
import { createAgency, generateEmail } from '../../server/test/support/agency.ts';
import { PASSWORD } from '../../server/test/support/api-client.ts';
import { openSection, signIn, submitSignInForm } from './support/actions.ts';
import { test } from './support/fixtures.ts';

test('an invited guard sets a password and reaches Shift Home', async ({ page, server }) => {
  const { admin } = await createAgency(server);
  const user = await admin.post('/users', { email: generateEmail(), name: 'Nina New', role: 'guard' });
  const findInvitation = () => server.mails.find(({ to }) => to === user.email);
  await expect.poll(findInvitation).toBeDefined();

  await page.goto(findInvitation().text.match(/http\S+/)[0]);
  await page.getByLabel('New password').fill(PASSWORD);
  await page.getByRole('button', { name: 'Set password' }).click();
  await expect(page).toHaveURL(/sign-in/);
  await signIn(page, { user });

  await expect(page.getByText('No shifts in the next 7 days')).toBeVisible();
});

test('a session survives a reload without a token that scripts can read', async ({ page, server }) => {
  const { supervisor } = await createAgency(server);

  await signIn(page, supervisor, '/settings');

  await expect(page.getByText(supervisor.user.email)).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage) + document.cookie)).not.toMatch(/token/i);
});

for (const url of ['/alerts?status=open', '/events/new']) {
  test(`the link ${url}, opened without a session, continues after sign-in`, async ({ page, server }) => {
    const { supervisor } = await createAgency(server);
    await page.goto(url);

    await submitSignInForm(page, supervisor);

    await expect(page).toHaveURL(url);
  });
}

test('signing out returns to the sign-in page', async ({ page, server }) => {
  const { supervisor } = await createAgency(server);
  await signIn(page, supervisor);
  await openSection(page, 'Settings');

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('acceptance 8: a guard has no access to Records and no link to them', async ({ page, server }) => {
  const { guard } = await createAgency(server);

  await signIn(page, guard, '/sites');

  await expect(page.getByText('You have no access to this page')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Sites' })).toHaveCount(0);
});
