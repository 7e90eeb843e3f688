import { screen, waitFor, within } from '@testing-library/react-native';
import { buildEvent } from '../../server/test/support/operations.ts';
import { pressButton, pressText } from './support/actions.ts';
import { setUpBackend } from './support/backend.ts';
import { createPhone, launchApp } from './support/phone.tsx';

const backend = setUpBackend();

const REPORT_URL = '/reports?from=2026-06-10&to=2026-06-11';

async function createScenario(agencyOptions = {}) {
  const { createReportAgency } = await globalThis.nodeRealm.importServerSupport('reports.ts');
  return { ...(await createReportAgency(backend.server, agencyOptions)), phone: createPhone(backend) };
}

async function expectMetric(label, text) {
  expect(within(await screen.findByLabelText(label)).getByText(text)).toBeOnTheScreen();
}

test('the compliance report shows its KPI against the contract target', async () => {
  const { phone, supervisor } = await createScenario({ site: { contractTargetPercent: 95 } });

  await launchApp(phone, { signedInAs: supervisor, url: REPORT_URL });

  await expectMetric('Compliance', '67%');
  await expectMetric('Compliance', 'Target of 95% not met');
});

test('selecting the attendance report shows the hours worked', async () => {
  const { phone, supervisor } = await createScenario();
  await launchApp(phone, { signedInAs: supervisor, url: REPORT_URL });

  await pressButton('Attendance', 'radio');

  await expectMetric('Hours worked', '12');
});

test('the chart has a bar for each day', async () => {
  const { phone, supervisor } = await createScenario();

  await launchApp(phone, { signedInAs: supervisor, url: `${REPORT_URL}&type=attendance` });

  expect((await screen.findByTestId('bar-chart')).props.chart.bars).toEqual([
    { label: '10 Jun', values: [1, 0, 0] },
    { label: '11 Jun', values: [0, 0, 0] },
  ]);
});

test('a row of the incident report opens its event', async () => {
  const { phone, supervisor, guard, shift } = await createScenario();
  await guard.syncOperations(buildEvent(shift));
  await launchApp(phone, { signedInAs: supervisor, url: `${REPORT_URL}&type=incidents` });

  await pressText('Gate left open');

  expect(await screen.findByText('Reported by Gina Guard')).toBeOnTheScreen();
});

test('a long table is shown page by page', async () => {
  const { phone, supervisor, guard, shift } = await createScenario();
  const visits = Array.from({ length: 16 }, (_, index) =>
    buildEvent(shift, { type: 'visit', visitorName: `Visitor ${index + 1}` }),
  );
  await guard.syncOperations(...visits);
  await launchApp(phone, { signedInAs: supervisor, url: `${REPORT_URL}&type=visitors` });

  await pressButton('Last page');

  expect(screen.getByText('Visitor 16')).toBeOnTheScreen();
  expect(screen.queryByText('Visitor 1')).not.toBeOnTheScreen();
});

test('a preset replaces the chosen dates', async () => {
  const { phone, supervisor } = await createScenario();
  await launchApp(phone, { signedInAs: supervisor, url: `${REPORT_URL}&type=visitors` });

  await pressButton(/^Period: /);
  await pressButton('Last month', 'radio');

  expect(await screen.findByRole('button', { name: 'Period: Last month' })).toBeOnTheScreen();
  expect(screen.queryByText(/10 Jun 2026/)).not.toBeOnTheScreen();
});

test('a period of more than 366 days shows the limit', async () => {
  const { phone, supervisor } = await createScenario();

  await launchApp(phone, { signedInAs: supervisor, url: '/reports?from=2024-01-01&to=2026-01-01' });

  expect(await screen.findByText('A report covers at most 366 days.')).toBeOnTheScreen();
});

test('the PDF is passed to the share sheet', async () => {
  const { phone, supervisor } = await createScenario();
  await launchApp(phone, { signedInAs: supervisor, url: REPORT_URL });

  await pressButton('PDF');

  await waitFor(() => expect(phone.files.savedFiles).toHaveLength(1));
  expect(Buffer.from(phone.files.savedFiles[0].bytes).toString('latin1', 0, 5)).toBe('%PDF-');
});

test('the preview of a share names guards only once the sender includes them', async () => {
  const { phone, supervisor } = await createScenario();
  await launchApp(phone, { signedInAs: supervisor, url: REPORT_URL });
  await pressButton('Share with client');
  await screen.findByText(/^This is what the client will see/);
  expect(screen.queryByText('Gina Guard')).not.toBeOnTheScreen();

  await pressButton('Include guard names', 'checkbox');

  expect(await screen.findAllByText('Gina Guard')).not.toHaveLength(0);
});

test('sharing stores the previewed report for the client', async () => {
  const { phone, supervisor, viewer, site } = await createScenario();
  await launchApp(phone, { signedInAs: supervisor, url: REPORT_URL });

  await pressButton('Share with client');
  await pressButton('Share now');

  await screen.findByText(/^Issued by Nordwacht/);
  expect((await viewer.get('/report-shares')).items).toMatchObject([
    { type: 'compliance', siteIds: [site.id], from: '2026-06-10', to: '2026-06-11', includeGuardNames: false },
  ]);
});

test('sharing leads an admin to the sites if none has a client', async () => {
  const { phone, admin, site } = await createScenario();
  await admin.patch(`/sites/${site.id}`, { clientId: null, version: site.version });
  await launchApp(phone, { signedInAs: admin, url: REPORT_URL });

  await pressButton('Share with client');
  await screen.findByText('No site has a client yet');
  await pressButton('Open sites');

  expect(await screen.findByText(site.name)).toBeOnTheScreen();
});

test('a viewer opens a share from the list', async () => {
  const { phone, viewer, createShare } = await createScenario();
  await createShare();
  await launchApp(phone, { signedInAs: viewer });

  await pressText('Patrol compliance');

  await expectMetric('Compliance', '67%');
});

test('a viewer cannot revoke a share', async () => {
  const { phone, viewer, createShare } = await createScenario();

  await launchApp(phone, { signedInAs: viewer, url: `/shared-reports/${(await createShare()).id}` });

  await screen.findByText(/^Issued by Nordwacht/);
  expect(screen.queryByRole('button', { name: 'Revoke' })).not.toBeOnTheScreen();
});

test('revoking a share removes it from the list', async () => {
  const { phone, admin, createShare } = await createScenario();
  await launchApp(phone, { signedInAs: admin, url: `/shared-reports/${(await createShare()).id}` });

  await pressButton('Revoke');
  await pressButton('Revoke report');

  expect(await screen.findByText('No reports have been shared yet')).toBeOnTheScreen();
});

test('the link to a revoked share says that it is not available', async () => {
  const { phone, admin, viewer, createShare } = await createScenario();
  const share = await createShare();
  await admin.delete(`/report-shares/${share.id}`);

  await launchApp(phone, { signedInAs: viewer, url: `/shared-reports/${share.id}` });

  expect(await screen.findByText('This report is not available')).toBeOnTheScreen();
});

test('a shared PDF is verified without an account', async () => {
  const { phone, viewer, createShare } = await createScenario();
  phone.files.fileToPick = { name: 'report.pdf', bytes: await viewer.get(`/media/${(await createShare()).fileKey}`) };
  await launchApp(phone, { url: '/verify' });

  await pressButton('Choose PDF file');

  expect(await screen.findByText(/^Authentic: /)).toBeOnTheScreen();
});
