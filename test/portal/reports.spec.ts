import { expect } from '@playwright/test';
import sharp from 'sharp';
import { createSiteWithRoute } from '../../server/test/support/agency.ts';
import { parseCsv, readFirstPdfLink } from '../../server/test/support/report-files.ts';
import { createNightShift, createReportAgency } from '../../server/test/support/reports.ts';
import { chooseFile, downloadFile, openSection, signIn } from './support/actions.ts';
import { test } from './support/fixtures.ts';

const REPORT_URL = '/reports?from=2026-06-01&to=2026-06-30';

function choosePdf(page, buffer) {
  return chooseFile(page, 'Choose PDF file', { name: 'report.pdf', mimeType: 'application/pdf', buffer });
}

test('acceptance 6: the report on 2 of 3 checkpoints shows 1 missed and a compliance of 67%', async ({
  page,
  server,
}) => {
  const { supervisor } = await createReportAgency(server);

  await signIn(page, supervisor, REPORT_URL);

  await expect(page.getByRole('group', { name: 'Compliance' })).toContainText('67%');
  await expect(page.getByRole('group', { name: 'Missed' })).toHaveText('Missed1');
});

test('at tablet width the six metrics wrap into two rows of three', async ({ page, server }) => {
  const { supervisor } = await createReportAgency(server);
  await page.setViewportSize({ width: 820, height: 900 });

  await signIn(page, supervisor, REPORT_URL);

  const readRowLengths = () =>
    page.getByRole('group').evaluateAll((tiles) => {
      const rows = Map.groupBy(tiles, (tile) => tile.getBoundingClientRect().top);
      return [...rows.values()].map((row) => row.length);
    });
  await expect.poll(readRowLengths).toEqual([3, 3]);
});

test('the chart draws missed passes in red', async ({ page, server }) => {
  const { supervisor } = await createReportAgency(server);

  await signIn(page, supervisor, REPORT_URL);
  const canvas = page.getByRole('img', { name: 'Share of expected scans' }).locator('canvas');
  await canvas.waitFor();

  const readPixels = async () =>
    sharp(await canvas.screenshot())
      .raw()
      .toBuffer();
  await expect.poll(async () => (await readPixels()).includes(Buffer.from('A81F18', 'hex'))).toBe(true);
});

test('the report stays readable if the chart cannot be downloaded', async ({ page, server }) => {
  const { supervisor } = await createReportAgency(server);
  await page.route('**/canvaskit.wasm', (route) => route.abort());

  await signIn(page, supervisor, REPORT_URL);

  await expect(page.getByText('This could not be loaded')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Compliance' })).toContainText('67%');
});

test('a row of the report opens its shift', async ({ page, server }) => {
  const { supervisor, shift } = await createReportAgency(server);
  await signIn(page, supervisor, REPORT_URL);

  await page.getByText('Missed: Server room').click();

  await expect(page).toHaveURL(`/shifts/${shift.id}`);
});

test('acceptance 9: a client sees only the report that was shared with it, read-only', async ({ page, server }) => {
  const { admin, viewer, site, createShare } = await createReportAgency(server);
  const otherClient = await admin.post('/clients', { name: 'Other' });
  const { site: otherSite } = await createSiteWithRoute(admin, { site: { name: 'Pier', clientId: otherClient.id } });
  await createShare({ clientId: otherClient.id, siteIds: [otherSite.id] });
  await signIn(page, admin, `${REPORT_URL}&siteId=${site.id}`);
  await page.getByRole('button', { name: 'Share with client' }).click();
  await page.getByRole('button', { name: 'Share now' }).click();
  await expect(page.getByText(/^Issued by Nordwacht/)).toBeVisible();
  await openSection(page, 'Settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL(/sign-in/);

  await signIn(page, viewer);
  const shareRows = page.getByRole('button', { name: /Patrol compliance/ });
  await expect(shareRows).toHaveText([/Harbour depot/]);
  await shareRows.click();

  await expect(page.getByRole('group', { name: 'Compliance' })).toContainText('67%');
  const buttons = await page.getByRole('main').getByRole('button').all();
  const buttonLabels = await Promise.all(buttons.map((button) => button.getAttribute('aria-label')));
  expect(buttonLabels).toEqual(['Back', 'Export CSV', 'Download PDF']);
});

test('acceptance 10: the exported CSV has one row per shift with the KPI columns', async ({ page, server }) => {
  const agency = await createReportAgency(server);
  await createNightShift(agency, { date: '2026-06-11' });
  await signIn(page, agency.admin, REPORT_URL);

  const csv = await downloadFile(page, 'Export CSV');

  expect(parseCsv(csv)).toMatchObject([
    { Date: '2026-06-10', Counted: 'Yes', Expected: '3', 'On time': '2', 'Progress (%)': '66', 'Compliance (%)': '67' },
    { Date: '2026-06-11', Counted: 'No' },
  ]);
});

test('the link in a shared PDF distinguishes the original from an altered copy, without an account', async ({
  page,
  server,
}) => {
  const { viewer, createShare } = await createReportAgency(server);
  const pdf = await viewer.get(`/media/${(await createShare()).fileKey}`);
  await page.goto((await readFirstPdfLink(pdf)).href);

  await choosePdf(page, pdf);
  await expect(page.getByText(/^Authentic: /)).toBeVisible();

  await choosePdf(page, Buffer.concat([pdf, Buffer.from(' ')]));
  await expect(page.getByText(/^Altered: /)).toBeVisible();
});
