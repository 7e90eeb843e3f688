import { expect } from '@playwright/test';
import { createAgency } from '../../server/test/support/agency.ts';
import { signIn } from './support/actions.ts';
import { test } from './support/fixtures.ts';

test("an SOS reaches the Dashboard, and its handling reaches the guard's screen", async ({
  page,
  secondUserPage: guardPage,
  server,
}) => {
  const { guard, supervisor } = await createAgency(server);
  await signIn(page, supervisor);
  await signIn(guardPage, guard);
  await expect(guardPage.getByText('Harbour depot')).toBeVisible();

  await guardPage.getByRole('button', { name: 'SOS' }).hover();
  await guardPage.mouse.down();
  await expect(guardPage.getByText('SOS sent', { exact: true })).toBeVisible();
  await guardPage.mouse.up();

  await page.getByRole('button', { name: 'Acknowledge', exact: true }).click();
  await expect(guardPage.getByText('Acknowledged by Sam Supervisor')).toBeVisible();

  await page.getByText('Called for help').click();
  await page.getByRole('button', { name: 'Resolve', exact: true }).click();
  await page.getByLabel('What happened, and what was done?').fill('Guard is safe');
  await page.getByRole('button', { name: 'Resolve alert' }).click();
  await expect(guardPage.getByText('Resolved by Sam Supervisor')).toBeVisible();
});
