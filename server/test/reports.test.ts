import { createReportView } from '@patrol/domain/report-views/report';
import { addCalendarDays } from '@patrol/domain/rules/site-time';
import { addMinutes, addSeconds } from '@patrol/domain/rules/time';
import { expect, test } from 'vitest';
import { createLocaliser } from '../src/localiser.ts';
import { createAgency, createSiteWithRoute } from './support/agency.ts';
import { buildEnd, buildEvent, buildOperation, buildPass, buildStart } from './support/operations.ts';
import { parseCsv, readPdfText } from './support/report-files.ts';
import { createNightShift, createReportAgency, getReportPath, REPORT_DATE } from './support/reports.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

test('4 punctual starts in 7 shifts are an attendance of 57 in JSON, CSV and PDF', async () => {
  const agency = await createAgency(server);
  const delaysInSeconds = [-600, 0, 60, 900, 901, 1800, null];
  for (const [dayIndex, delaySeconds] of delaysInSeconds.entries()) {
    const shift = await createNightShift(agency, { date: addCalendarDays(REPORT_DATE, dayIndex) });
    if (delaySeconds === null) continue;
    await agency.guard.syncOperations(
      buildStart(shift, { occurredAt: addSeconds(shift.plannedStart, delaySeconds) }),
      buildEnd(shift),
    );
  }
  await server.runScheduledJobs();

  const getReport = (format) => agency.admin.get(getReportPath('attendance', { to: '2026-06-30', format }));

  expect((await getReport('json')).totals).toMatchObject({ attendancePercent: 57, lateCount: 2, missedCount: 1 });
  expect(parseCsv(await getReport('csv')).map((row) => row.Attendance)).toEqual([
    ...Array(4).fill('On time'),
    'Late',
    'Late',
    'Missed',
  ]);
  expect(await readPdfText(await getReport('pdf'))).toContain('Attendance 57%');
});

test('a late start is an exception of the attendance report, and a punctual one is not', async () => {
  const agency = await createReportAgency(server);
  const shift = await createNightShift(agency, { date: '2026-06-11' });
  await agency.guard.syncOperations(buildStart(shift, { occurredAt: addMinutes(shift.plannedStart, 16) }));

  const { exceptions } = await agency.admin.get(getReportPath('attendance', { to: '2026-06-11' }));

  expect(exceptions).toMatchObject([{ id: shift.id, delayMinutes: 16 }]);
});

test.each([
  ['compliance', [200 / 3, 0, 100 / 3]],
  ['attendance', [1, 0, 0]],
  ['incidents', [0, 0, 2]],
  ['visitors', [1]],
])("the %s chart stacks %j on the date of the report's rows", async (type, expectedValues) => {
  const { admin, guard, shift } = await createReportAgency(server);
  await guard.syncOperations(
    buildEvent(shift, { severity: 3 }),
    buildEvent(shift, { severity: 3 }),
    buildEvent(shift, { type: 'visit', visitorName: 'Vera Visitor' }),
  );
  const report = await admin.get(getReportPath(type, { from: '2026-06-09' }));

  const { chart } = createReportView(createLocaliser('en'), report);

  expect(chart.bars).toEqual([
    { label: '9 Jun', values: expectedValues.map(() => 0) },
    { label: '10 Jun', values: expectedValues },
  ]);
});

test('a planned shift is listed but does not count toward attendance', async () => {
  const agency = await createAgency(server);
  await createNightShift(agency);

  const report = await agency.admin.get(getReportPath('attendance'));

  expect(report).toMatchObject({ rows: [{ isCounted: false }], totals: { attendancePercent: null } });
});

test.each([
  ['2027-03-27', 7],
  ['2027-10-30', 9],
])('scenario 14: 22:00–06:00 from %s is exported as %i hours', async (date, hours) => {
  server.clock.setTime('2028-01-01T12:00:00Z');
  const agency = await createAgency(server);
  const shift = await createNightShift(agency, { date, time: '22:00' });
  await agency.guard.syncOperations(buildStart(shift), buildEnd(shift));

  const getReport = (format) => agency.admin.get(getReportPath('attendance', { from: date, to: date, format }));

  expect(parseCsv(await getReport('csv'))).toMatchObject([
    { 'Actual start': `${date} 22:00`, 'Actual end': `${addCalendarDays(date, 1)} 06:00`, 'Hours worked': `${hours}` },
  ]);
  expect(await readPdfText(await getReport('pdf'))).toContain(`Hours worked ${hours} `);
});

test("the hours of an automatically ended shift are unconfirmed in the guard's total", async () => {
  const agency = await createReportAgency(server);
  const shift = await createNightShift(agency, { date: '2026-06-11' });
  const pass = buildPass(shift, agency.checkpoints[0], { scannedAt: addMinutes(shift.plannedStart, 90) });
  await agency.guard.syncOperations(buildStart(shift), pass);
  await server.runScheduledJobs();

  const { guardTotals } = await agency.admin.get(getReportPath('attendance', { to: '2026-06-11' }));

  expect(guardTotals).toMatchObject([{ name: 'Gina Guard', workedHours: 13.5, unconfirmedHours: 1.5 }]);
});

test('scenario 24: a one-day report runs from midnight to just before the next, in site time', async () => {
  const { admin, guard, shift } = await createReportAgency(server);
  await guard.syncOperations(
    buildEvent(shift, { text: 'first', createdAt: '2026-06-10T00:00:00+02:00' }),
    buildEvent(shift, { text: 'second', createdAt: '2026-06-10T23:59:59.5+02:00' }),
    buildEvent(shift, { text: 'third', createdAt: '2026-06-11T00:00:00+02:00' }),
  );

  const { rows } = await admin.get(getReportPath('incidents'));
  const csvRows = parseCsv(await admin.get(getReportPath('incidents', { format: 'csv' })));

  expect(rows).toMatchObject([{ text: 'first' }, { text: 'second' }]);
  expect(csvRows).toMatchObject([{ Reported: '2026-06-10 00:00' }, { Reported: '2026-06-10 23:59' }]);
});

test("a report on several sites applies its dates in each site's time zone", async () => {
  const agency = await createReportAgency(server);
  const { site } = await createSiteWithRoute(agency.admin, { site: { name: 'Pier', timezone: 'Pacific/Auckland' } });
  const values = { siteId: site.id, routeId: null, guardId: null };
  const sameDayShift = await agency.createShift({ ...values, plannedStart: '2026-06-10T00:30:00+12:00' });
  await agency.createShift({ ...values, plannedStart: '2026-06-11T00:30:00+12:00' });

  const { rows } = await agency.admin.get(getReportPath('attendance'));

  expect(rows).toMatchObject([sameDayShift, agency.shift].map(({ id }) => ({ id, date: REPORT_DATE })));
});

test('the incident report averages the times to acknowledge and to close over handled events', async () => {
  const { admin, guard, shift } = await createReportAgency(server);
  const event = buildEvent(shift);
  await guard.syncOperations(event, buildEvent(shift, { type: 'alarm' }));
  server.clock.setTime(addMinutes(event.payload.createdAt, 4));
  await admin.patch(`/events/${event.id}`, { status: 'acknowledged' });
  server.clock.advanceMinutes(56);
  await admin.patch(`/events/${event.id}`, { status: 'closed' });

  const { totals } = await admin.get(getReportPath('incidents'));

  expect(totals).toEqual({
    eventCount: 2,
    urgentCount: 1,
    unclosedCount: 1,
    averageMinutesToAcknowledge: 4,
    averageMinutesToClose: 60,
  });
});

test('a visit is in the visitor report with its duration', async () => {
  const { admin, guard, shift } = await createReportAgency(server);
  const visit = buildEvent(shift, { type: 'visit', visitorName: 'Vera Visitor' });
  const occurredAt = addMinutes(visit.payload.createdAt, 45);
  await guard.syncOperations(
    visit,
    buildOperation('checkOutVisit', { shiftId: shift.id, eventId: visit.id, occurredAt }),
  );

  expect((await admin.get(getReportPath('visitors'))).rows).toMatchObject([
    { visitorName: 'Vera Visitor', durationMinutes: 45 },
  ]);
});

test('a visit is not in the incident report', async () => {
  const { admin, guard, shift } = await createReportAgency(server);
  await guard.storeOperations(buildEvent(shift, { type: 'visit', visitorName: 'Vera Visitor' }));

  expect((await admin.get(getReportPath('incidents'))).rows).toEqual([]);
});

test("a supervisor's report holds only the assigned sites", async () => {
  const agency = await createReportAgency(server);
  const { site, route } = await createSiteWithRoute(agency.admin, { site: { name: 'Pier' } });
  await createNightShift(agency, { siteId: site.id, routeId: route.id, guardId: null });

  expect((await agency.supervisor.get(getReportPath('compliance'))).rows).toMatchObject([{ id: agency.shift.id }]);
});

test('a report on a site that is not assigned to the supervisor answers 404', async () => {
  const { admin, supervisor } = await createAgency(server);
  const { site } = await createSiteWithRoute(admin);

  expect((await supervisor.request('GET', getReportPath('compliance', { siteId: site.id }))).status).toBe(404);
});

test.each([
  ['2027-06-11', 'report_period_too_long'],
  ['2026-06-09', 'report_period_reversed'],
  ['2026-06-31', 'invalid_date'],
])('a period from 2026-06-10 to %s is rejected with %s', async (to, code) => {
  const { admin } = await createAgency(server);

  const response = await admin.request('GET', getReportPath('compliance', { to }));

  expect(response).toMatchObject({ status: 422, body: { fields: { to: code } } });
});

test('a German download has an ASCII file name', async () => {
  const { admin } = await createAgency(server);

  const { headers } = await admin.request('GET', getReportPath('incidents', { format: 'csv', language: 'de' }));

  expect(headers.get('content-disposition')).toBe('attachment; filename="Vorfalle-2026-06-10-2026-06-10.csv"');
});
