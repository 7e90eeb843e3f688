import { expect } from '@playwright/test';
import { createAgency, createSite } from '../../server/test/support/agency.ts';
import { createRosterAgency } from '../../server/test/support/roster.ts';
import { chooseFile, signIn } from './support/actions.ts';
import { test } from './support/fixtures.ts';

/** Their names put Harbour depot on the second page. */
async function createPageOfSites(admin) {
  for (let index = 0; index < 20; index += 1) {
    await createSite(admin, { name: `Airport ${index}` });
  }
}

test('scrolling the week grid loads further sites', async ({ page, server }) => {
  const { admin } = await createRosterAgency(server);
  await createPageOfSites(admin);
  await signIn(page, admin, '/roster?date=2027-03-01');
  await page.getByText('Airport 0').hover();

  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 2000);
      return page.getByRole('button', { name: '18:00–02:00 Gina Guard' }).isVisible();
    })
    .toBe(true);
});

test("a day's header leads to an unassigned shift whose site has not loaded", async ({ page, server }) => {
  const { admin, createShift } = await createRosterAgency(server);
  await createPageOfSites(admin);
  await createShift({ plannedStart: '2027-03-03T07:00:00Z', guardId: null });
  await signIn(page, admin, '/roster?date=2027-03-01');

  await page.getByRole('button', { name: /3 Mar 1 unassigned/ }).click();

  await expect(page.getByRole('button', { name: '08:00–16:00 Unassigned' })).toBeInViewport();
});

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

test('an hour typed without minutes plans the full hour', async ({ page, server }) => {
  const { supervisor } = await createRosterAgency(server);
  await signIn(page, supervisor, '/roster/new?date=2027-03-03');

  await page.getByLabel('Start', { exact: true }).fill('22');
  await page.getByLabel('End', { exact: true }).fill('6');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('button', { name: '22:00–06:00 Unassigned' })).toBeVisible();
});

test('planning a shift in another week moves the roster there and keeps its view', async ({ page, server }) => {
  const { supervisor } = await createRosterAgency(server);
  await signIn(page, supervisor, '/roster?date=2027-03-01&view=guard');
  await page.getByRole('button', { name: /^Plan shift: Gina Guard, Wed,? 3 Mar/ }).click();
  await page.getByLabel('Start', { exact: true }).fill('2200');
  await page.getByLabel('End', { exact: true }).fill('0600');

  await page.getByRole('button', { name: 'Date: 3 Mar 2027' }).click();
  await page.getByRole('button', { name: '17', exact: true }).click();
  await page.getByRole('button', { name: 'Plan shift', exact: true }).click();

  await expect(page.getByText('Week of 15 Mar 2027')).toBeVisible();
  await expect(page.getByRole('button', { name: '22:00–06:00 Harbour depot' })).toBeVisible();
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

test('a dialog that is taller than the window shows why its save failed', async ({ page, server }) => {
  const { admin, shift } = await createAgency(server);
  await page.setViewportSize({ width: 360, height: 480 });
  await signIn(page, admin, `/shifts/${shift.id}`);
  await page.getByRole('button', { name: 'Change shift' }).click();
  await page.getByLabel('End', { exact: true }).fill('21:00');
  await page.route('**/api/shifts/*', (route) => route.abort());

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('dialog').getByRole('alert')).toBeInViewport({ ratio: 1 });
});
