import { AxeBuilder } from '@axe-core/playwright';
import { DARK_COLORS, LIGHT_COLORS } from '@patrol/domain/palette';
import { expect, type Page } from '@playwright/test';
import { createAdmin, createAgency } from '../../server/test/support/agency.ts';
import { buildEvent, buildPass, buildSos, buildStart } from '../../server/test/support/operations.ts';
import { signIn } from './support/actions.ts';
import { test } from './support/fixtures.ts';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const PALETTES = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** `buttonName` opens a record or a dialog. `loadedText` appears once the page has its data. */
const PORTAL_PAGES = [
  { path: '/dashboard', loadedText: 'Gate left open' },
  { path: '/events', buttonName: /Gate left open/, loadedText: 'Reported by' },
  { path: '/roster', loadedText: 'On duty' },
  { path: '/shifts', buttonName: /Gina Guard/, loadedText: 'Checkpoints by round' },
  { path: '/reports', loadedText: 'Compliance is the share' },
  { path: '/sites', buttonName: /^Harbour depot/, loadedText: 'Print labels' },
  { path: '/users', buttonName: 'Role: All', loadedText: 'Client viewer' },
];

function toRgb(hexColor: string): string {
  return `rgb(${[...Buffer.from(hexColor.slice(1), 'hex')].join(', ')})`;
}

function locateBackground(page: Page, colorScheme: keyof typeof PALETTES) {
  return page.locator(`[style*="background-color: ${toRgb(PALETTES[colorScheme].background)}"]`);
}

/** Checks the page in both colour schemes, once nothing on it is loading. */
async function findViolations(page: Page): Promise<string[]> {
  await expect(page.getByRole('progressbar', { name: 'Loading…' })).toHaveCount(0);
  const messages: string[] = [];
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await locateBackground(page, colorScheme).first().waitFor();
    const { violations } = await new AxeBuilder({ page }).withTags(WCAG_22_AA_TAGS).analyze();
    const nodes = violations.flatMap((violation) => violation.nodes);
    messages.push(...nodes.map(({ html, failureSummary }) => `${colorScheme}: ${html}\n${failureSummary}`));
  }
  return messages;
}

for (const { path, buttonName, loadedText } of PORTAL_PAGES) {
  test(`${path} has no WCAG 2.2 AA violation`, async ({ page, server }) => {
    const { admin, guard, shift, checkpoints } = await createAgency(server);
    await guard.syncOperations(
      buildStart(shift),
      buildPass(shift, checkpoints[0]),
      buildEvent(shift, { severity: 3 }),
      buildSos(shift),
    );
    await signIn(page, admin, path);
    if (buttonName) await page.getByRole('button', { name: buttonName }).click();
    await page.getByText(loadedText).first().waitFor();

    expect(await findViolations(page)).toEqual([]);
  });
}

test('the sign-in page has no WCAG 2.2 AA violation', async ({ page }) => {
  await page.goto('/sign-in');
  await page.getByLabel('Email').waitFor();

  expect(await findViolations(page)).toEqual([]);
});

test('a guard’s home screen has no WCAG 2.2 AA violation at phone width', async ({ page, server }) => {
  const { guard } = await createAgency(server);
  await page.setViewportSize({ width: 360, height: 740 });
  await signIn(page, guard);
  await page.getByRole('button', { name: 'Start shift' }).waitFor();

  expect(await findViolations(page)).toEqual([]);
});

test('the date picker’s text field is named after the date that it sets', async ({ page, server }) => {
  await signIn(page, await createAdmin(server), '/activity-log');
  await page.getByRole('button', { name: /^From: / }).click();

  await page.getByRole('button', { name: 'Type the date' }).click();

  await expect(page.getByRole('dialog').getByRole('textbox')).toHaveAccessibleName('From (DD/MM/YYYY)');
});

test('the whole page follows a change of the colour scheme while it is rendering', async ({ page, server }) => {
  await signIn(page, await createAdmin(server), '/organisation');
  const checkbox = page.getByRole('checkbox', { name: 'Assets' });
  await checkbox.evaluate((element: HTMLElement) => setInterval(() => element.click()));

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(locateBackground(page, 'light')).toHaveCount(0);
});
