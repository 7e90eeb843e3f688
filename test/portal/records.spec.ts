import { expect } from '@playwright/test';
import { createAdmin, createAgency, generateEmail } from '../../server/test/support/agency.ts';
import { openSection, selectOption, signIn } from './support/actions.ts';
import { test } from './support/fixtures.ts';

test.use({ timezoneId: 'Europe/Lisbon' });

const CHECKPOINT_NAMES = ['North gate', 'Loading dock', 'Server room'];

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function getField(page, label) {
  return page.getByRole('textbox', { name: label, exact: true });
}

test('acceptance 1: a new admin sets up a site, 3 checkpoints, a route and a guard’s shift', async ({
  page,
  server,
}) => {
  test.slow();
  const admin = await createAdmin(server);
  await signIn(page, admin);

  await test.step('create the site', async () => {
    await openSection(page, 'Sites');
    await getButton(page, 'Add first site').click();
    await getField(page, 'Name').fill('Harbour depot');
    await getField(page, 'Latitude').fill('38.7');
    await getField(page, 'Longitude').fill('-9.15');
    await page.keyboard.press('Enter');
    await expect(getButton(page, /^Harbour depot.*Europe\/Lisbon/)).toBeVisible();
  });

  await test.step('create the checkpoints', async () => {
    await openSection(page, 'Checkpoints');
    await getButton(page, 'Add first checkpoint').click();
    await selectOption(page, 'Site', 'Harbour depot');
    for (const name of CHECKPOINT_NAMES) {
      await getField(page, 'Name').fill(name);
      await getButton(page, 'Save and add next').click();
      await expect(getButton(page, new RegExp(`^${name}`))).toBeVisible();
    }
  });

  await test.step('create the route', async () => {
    await openSection(page, 'Routes');
    await getButton(page, 'Add first route').click();
    await selectOption(page, 'Site', 'Harbour depot');
    await getField(page, 'Name').fill('Perimeter');
    await getButton(page, 'Add all (3)').click();
    await getButton(page, 'Save').click();
    await expect(getButton(page, /^Perimeter/)).toBeVisible();
  });

  await test.step('invite the guard', async () => {
    await openSection(page, 'Users & roles');
    await getButton(page, 'Invite').click();
    await getField(page, 'Name').fill('Nina New');
    await getField(page, 'Email').fill(generateEmail());
    await page.keyboard.press('Enter');
    await expect(getButton(page, /^Nina New/)).toBeVisible();
  });

  await test.step('plan the shift', async () => {
    await openSection(page, 'Roster');
    await getButton(page, 'Plan shift').click();
    await getField(page, 'Start').fill('1800');
    await getField(page, 'End').fill('0600');
    await selectOption(page, 'Guard', 'Nina New');
    await getButton(page, 'Plan shift').click();
    await expect(getButton(page, /^18:00–06:00 Nina New/)).toBeVisible();
  });

  expect((await admin.get('/shifts')).items).toMatchObject([{ routeName: 'Perimeter', summary: { expectedCount: 3 } }]);
  const { items } = await admin.get(`/audit-entries?action=create&userId=${admin.user.id}`);
  const expectedEntities = ['checkpoint', 'checkpoint', 'checkpoint', 'route', 'shift', 'site', 'user'];
  expect(items.map(({ entity }) => entity).sort()).toEqual(expectedEntities);
});

test('a click on the map sets a checkpoint’s coordinates, to at most 6 decimals', async ({ page, server }) => {
  const { admin, site } = await createAgency(server);
  await signIn(page, admin, `/checkpoints/new?siteId=${site.id}`);
  await page.locator('.maplibregl-marker').first().waitFor();

  await page.locator('.maplibregl-canvas').click({ position: { x: 120, y: 60 } });

  await expect(getField(page, 'Latitude')).toHaveValue(/^52\.52\d{1,4}$/);
  await expect(getField(page, 'Longitude')).toHaveValue(/^13\.40\d{1,4}$/);
});

test('deleting a record with unsaved edits asks only once', async ({ page, server }) => {
  const admin = await createAdmin(server);
  const client = await admin.post('/clients', { name: 'Former client' });
  await signIn(page, admin, `/clients/${client.id}`);
  await getField(page, 'Name').fill('Edited');

  await getButton(page, 'Delete').click();
  await getButton(page, 'Yes, delete').click();

  await expect(page).toHaveURL(/\/clients$/);
  await expect(getButton(page, 'Add first client')).toBeVisible();
});

test('the error of a field at the lower edge of a form scrolls into view', async ({ page, server }) => {
  await signIn(page, await createAdmin(server), '/sites/new');
  await getField(page, 'Name').fill('Harbour depot');
  await getField(page, 'Latitude').fill('38.7');
  await getField(page, 'Longitude').fill('-9.1');
  await getField(page, 'Emergency number').fill('none');
  // Only the input has a scroll margin, so its box can be placed at the very edge.
  await getField(page, 'Emergency number').evaluate((input) => input.parentElement.scrollIntoView({ block: 'end' }));

  await getButton(page, 'Save').click();

  await expect(page.getByText(/^Enter a phone number/)).toBeInViewport();
});
