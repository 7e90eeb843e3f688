import { expect } from '@playwright/test';
import { createAgency } from '../../server/test/support/agency.ts';
import { buildEvent, buildStart } from '../../server/test/support/operations.ts';
import { selectOption, signIn } from './support/actions.ts';
import { findChromium } from './support/chromium.ts';
import { test } from './support/fixtures.ts';

test.use({
  permissions: ['camera'],
  launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] },
});

test('a webcam photo survives a reload of its draft and reaches the Dashboard', async ({
  page,
  secondUserPage: controlPage,
  server,
}) => {
  const { guard, supervisor, shift } = await createAgency(server);
  await guard.syncOperations(buildStart(shift));
  await signIn(controlPage, supervisor);
  await signIn(page, guard);
  await page.getByRole('button', { name: 'Report incident' }).click();
  await page.getByRole('button', { name: 'Add photo' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByText('Draft saved on this phone')).toBeVisible();

  await page.goto('/guard');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: 'Break-in' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();

  await controlPage.getByText('Incident · Break-in').click();
  const photo = controlPage.getByAltText('Photo');
  await expect.poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);
});

test('the filters of the event list survive a reload', async ({ page, server }) => {
  const { guard, supervisor, shift } = await createAgency(server);
  await guard.syncOperations(buildEvent(shift), buildEvent(shift, { type: 'intervention', text: 'Pump restarted' }));
  await signIn(page, supervisor, '/events');
  await selectOption(page, 'Type', 'Intervention');
  await expect(page).toHaveURL(/type=intervention/);

  await page.reload();

  await expect(page.getByText('Pump restarted')).toBeVisible();
  await expect(page.getByText('Gate left open')).toBeHidden();
});
