import { expect } from '@playwright/test';
import { createRosterAgency } from '../../server/test/support/roster.ts';
import { chooseFile, signIn } from './support/actions.ts';
import { test } from './support/fixtures.ts';

test('an empty cell of the week grid plans a shift for its guard and day', async ({ page, server }) => {
  const { supervisor } = await createRosterAgency(server);
  await signIn(page, supervisor, '/roster?date=2027-03-01&view=guard');

  await page.getByRole('button', { name: /^Plan shift: Gina Guard, Wed,? 3 Mar/ }).click();
  await page.getByLabel('Start', { exact: true }).fill('2200');
  await page.getByLabel('End', { exact: true }).fill('0600');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('button', { name: '22:00–06:00 Harbour depot' })).toBeVisible();
  await expect(page.getByText('16 h', { exact: true })).toBeVisible();
});

test('an imported shift without a guard appears in the week grid as unassigned', async ({ page, server }) => {
  const { admin } = await createRosterAgency(server);
  const buffer = Buffer.from('Site;Date;Start;End\r\nHarbour depot;02.03.2027;08:00;16:00');
  await signIn(page, admin, '/roster?date=2027-03-01');
  await page.getByRole('button', { name: 'Import' }).click();

  await chooseFile(page, 'Choose file', { name: 'march.csv', mimeType: 'text/csv', buffer });
  await page.getByRole('button', { name: 'Import 1 row' }).click();
  await page.getByText('Import finished').waitFor();
  await page.goBack();

  await expect(page.getByRole('button', { name: '08:00–16:00 Unassigned' })).toBeVisible();
});
