import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { createAgency } from '../../server/test/support/agency.ts';
import { buildEvent, buildPass, buildSos, buildStart } from '../../server/test/support/operations.ts';
import { openSection, signIn } from './support/actions.ts';
import { test } from './support/fixtures.ts';

// The Roster opens on the browser's current week, which has to be the site's.
test.use({ timezoneId: 'Europe/Berlin' });

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** `buttonName` opens a record or a dialog. `loadedText` appears once the page has its data. */
const PAGES = [
  { section: 'Dashboard', loadedText: 'SOS · Harbour depot' },
  { section: 'Events', buttonName: /Gate left open/, loadedText: 'Reported by' },
  { section: 'Alerts', buttonName: /^SOS.*Gina Guard/, loadedText: 'Call guard' },
  { section: 'Roster', loadedText: 'Gina Guard' },
  { section: 'Shifts', buttonName: /Gina Guard/, loadedText: 'Checkpoints by round' },
  { section: 'Tasks', buttonName: 'New task', loadedText: 'Assign task' },
  { section: 'Reports', loadedText: 'Share with client' },
  { section: 'Sites', buttonName: /^Harbour depot/, loadedText: 'Print labels' },
  { section: 'Organisation', loadedText: 'Default language' },
  { section: 'Users & roles', buttonName: 'Role: All', loadedText: 'Client viewer' },
];

async function findViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_22_AA_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test('the main pages have no WCAG 2.2 AA violation in the light or the dark theme', async ({ page, server }) => {
  test.slow();
  const { admin, guard, shift, checkpoints } = await createAgency(server);
  await guard.syncOperations(
    buildStart(shift),
    buildPass(shift, checkpoints[0]),
    buildEvent(shift, { severity: 3 }),
    buildSos(shift),
  );
  await signIn(page, admin);

  for (const { section, buttonName, loadedText } of PAGES) {
    await openSection(page, section);
    await expect(page.getByRole('heading', { name: section, level: 1 })).toBeVisible();
    if (buttonName) await page.getByRole('button', { name: buttonName }).click();
    await expect(page.getByText(loadedText).first()).toBeVisible();

    expect.soft(await findViolations(page, 'light'), `${section}, light`).toEqual([]);
    expect.soft(await findViolations(page, 'dark'), `${section}, dark`).toEqual([]);
  }
});
