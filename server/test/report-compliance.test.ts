import { addMinutes } from '@patrol/domain/rules/time';
import { expect, test } from 'vitest';
import { createAdmin, createAgency, createSiteWithRoute } from './support/agency.ts';
import { buildEnd, buildPass, buildStart } from './support/operations.ts';
import { parseCsv, readPdfText } from './support/report-files.ts';
import { buildRoundPasses, createNightShift, createReportAgency, getReportPath } from './support/reports.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

const REPEATED_ROUTE = {
  checkpointNames: Array.from({ length: 10 }, (_, index) => `Door ${index + 1}`),
  route: { repeatEveryMinutes: 120, maxMinutes: 40 },
};
const TWO_DAYS = { to: '2026-06-11' };

test.each([
  {
    date: '2026-06-10',
    expectedCount: 60,
    onTimeCount: 42,
    lateCount: 5,
    missedCount: 13,
    compliancePercent: 70,
    progressPercent: 78,
  },
  {
    date: '2026-06-10',
    expectedCount: 60,
    onTimeCount: 10,
    lateCount: 0,
    missedCount: 50,
    compliancePercent: 17,
    progressPercent: 16,
  },
  {
    date: '2026-10-24',
    expectedCount: 70,
    onTimeCount: 60,
    lateCount: 0,
    missedCount: 10,
    compliancePercent: 86,
    progressPercent: 85,
  },
  {
    date: '2027-03-27',
    expectedCount: 60,
    onTimeCount: 60,
    lateCount: 0,
    missedCount: 0,
    compliancePercent: 100,
    progressPercent: 100,
  },
])(
  '$onTimeCount of $expectedCount passes on $date give the same values in JSON, CSV and PDF',
  async ({ date, ...summary }) => {
    const { expectedCount, onTimeCount, lateCount, missedCount, progressPercent, compliancePercent } = summary;
    server.clock.setTime('2028-01-01T12:00:00Z');
    const agency = await createAgency(server, REPEATED_ROUTE);
    const shift = await createNightShift(agency, { date });
    await agency.guard.syncOperations(
      buildStart(shift),
      ...buildRoundPasses(shift, agency.checkpoints, summary),
      buildEnd(shift),
    );

    const getReport = (format) => agency.admin.get(getReportPath('compliance', { from: date, to: date, format }));

    expect(await getReport('json')).toMatchObject({ rows: [summary], totals: summary });
    expect(parseCsv(await getReport('csv'))).toMatchObject([
      {
        Expected: `${expectedCount}`,
        'On time': `${onTimeCount}`,
        Late: `${lateCount}`,
        Missed: `${missedCount}`,
        'Progress (%)': `${progressPercent}`,
        'Compliance (%)': `${compliancePercent}`,
      },
    ]);
    expect(await readPdfText(await getReport('pdf'))).toContain(
      `${expectedCount} ${onTimeCount} ${lateCount} ${missedCount} 0 ${progressPercent}% ${compliancePercent}%`,
    );
  },
);

test('the total weighs shifts by their expected passes: 3 of 3 with 42 of 60 is 71', async () => {
  const agency = await createReportAgency(server);
  const { admin, guard } = agency;
  const { site, route, checkpoints } = await createSiteWithRoute(admin, REPEATED_ROUTE);
  const shift = await createNightShift(agency, { date: TWO_DAYS.to, siteId: site.id, routeId: route.id });
  const passes = buildRoundPasses(shift, checkpoints, { onTimeCount: 42, lateCount: 0 });
  await guard.syncOperations(
    buildPass(agency.shift, agency.checkpoints[2]),
    buildStart(shift),
    ...passes,
    buildEnd(shift),
  );

  const { totals } = await admin.get(getReportPath('compliance', TWO_DAYS));

  expect(totals.compliancePercent).toBe(71);
});

test('an active shift is listed but not counted', async () => {
  const agency = await createReportAgency(server);
  await agency.guard.storeOperations(buildStart(await createNightShift(agency, { date: TWO_DAYS.to })));

  const report = await agency.admin.get(getReportPath('compliance', TWO_DAYS));

  expect(report).toMatchObject({ rows: [{ isCounted: true }, { isCounted: false }], totals: { expectedCount: 3 } });
});

test('a shift that is not counted yet has no compliance of its own', async () => {
  const agency = await createReportAgency(server);
  await agency.guard.storeOperations(buildStart(await createNightShift(agency, { date: TWO_DAYS.to })));

  const { rows } = await agency.admin.get(getReportPath('compliance', TWO_DAYS));

  expect(rows[1]).toMatchObject({ status: 'active', compliancePercent: null });
});

test('a missed shift contributes its full expected count', async () => {
  const agency = await createReportAgency(server);
  await createNightShift(agency, { date: TWO_DAYS.to });
  await server.runScheduledJobs();

  const { totals } = await agency.admin.get(getReportPath('compliance', TWO_DAYS));

  expect(totals).toMatchObject({ expectedCount: 6, missedCount: 4, compliancePercent: 33 });
});

test('a cancelled shift is only stated as a count', async () => {
  const agency = await createReportAgency(server);
  const shift = await createNightShift(agency, { date: TWO_DAYS.to });
  await agency.admin.post(`/shifts/${shift.id}/cancel`, { version: shift.version, reason: 'Site closed' });

  const report = await agency.admin.get(getReportPath('compliance', TWO_DAYS));

  expect(report).toMatchObject({ rows: [{ id: agency.shift.id }], totals: { expectedCount: 3, cancelledCount: 1 } });
});

test.each([
  [67, true],
  [68, false],
  [null, null],
])('with a compliance of 67 and a target of %s, isTargetMet is %s', async (contractTargetPercent, isTargetMet) => {
  const { admin } = await createReportAgency(server, { site: { contractTargetPercent } });

  const { siteTotals } = await admin.get(getReportPath('compliance'));

  expect(siteTotals).toMatchObject([{ compliancePercent: 67, isTargetMet }]);
});

test('the checkpoint that was missed most often comes first', async () => {
  const agency = await createReportAgency(server);
  const shift = await createNightShift(agency, { date: TWO_DAYS.to });
  await agency.guard.syncOperations(buildStart(shift), buildPass(shift, agency.checkpoints[0]), buildEnd(shift));

  const { mostMissedCheckpoints } = await agency.admin.get(getReportPath('compliance', TWO_DAYS));

  expect(mostMissedCheckpoints).toMatchObject([
    { name: 'Server room', missedCount: 2 },
    { name: 'Loading dock', missedCount: 1 },
  ]);
});

test('the PDF explains a late and flagged pass in sentences', async () => {
  const { admin, guard, shift, checkpoints } = await createReportAgency(server);
  await guard.syncOperations(
    buildPass(shift, checkpoints[2], { lat: 52.5218, scannedAt: addMinutes(shift.plannedStart, 90) }),
  );

  const text = await readPdfText(await admin.get(getReportPath('compliance', { format: 'pdf' })));

  expect(text).toContain('Late: Server room 19:30 · Scanned 200 m from Server room (allowed: 50 m)');
});

test('a report that counts a flagged pass says what a flag is', async () => {
  const { admin, guard, shift, checkpoints } = await createReportAgency(server);
  await guard.syncOperations(buildPass(shift, checkpoints[2], { lat: null, lng: null }));

  const text = await readPdfText(await admin.get(getReportPath('compliance', { format: 'pdf' })));

  expect(text).toContain('A scan is flagged if');
});

test('a pass outside the shift is neither counted nor explained', async () => {
  const { admin, guard, shift, checkpoints } = await createReportAgency(server);
  const passWithoutLocation = buildPass(shift, checkpoints[0], { lat: null, lng: null });
  await guard.storeOperations(
    passWithoutLocation,
    buildPass(shift, checkpoints[2], { scannedAt: addMinutes(shift.plannedEnd, 1) }),
  );

  const report = await admin.get(getReportPath('compliance'));

  expect(report).toMatchObject({
    totals: { flaggedCount: 1, missedCount: 1 },
    exceptions: [{ flaggedPasses: [{ flags: ['no_location'] }] }],
  });
});

test('a route edit does not change a past KPI', async () => {
  const { admin, route, checkpoints } = await createReportAgency(server);
  await admin.patch(`/routes/${route.id}`, { version: route.version, checkpointIds: [checkpoints[0].id] });

  const { totals } = await admin.get(getReportPath('compliance'));

  expect(totals.compliancePercent).toBe(67);
});

test('an organisation without sites has no rows and no KPI', async () => {
  const admin = await createAdmin(server);

  expect(await admin.get(getReportPath('compliance'))).toMatchObject({ rows: [], totals: { compliancePercent: null } });
});
