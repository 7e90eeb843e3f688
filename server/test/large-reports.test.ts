import { MAX_EXPLAINED_SHIFT_COUNT, MAX_LISTED_ROW_COUNT } from '@patrol/domain/limits';
import { createReportView } from '@patrol/domain/report-views/report';
import { REPORT_TYPES, ReportSchema } from '@patrol/domain/schemas/reports';
import { pino } from 'pino';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { authenticateCaller } from '../src/access/caller.ts';
import { computeReport } from '../src/features/reports/service.ts';
import { createLocaliser } from '../src/localiser.ts';
import { createAgency } from './support/agency.ts';
import { parseCsv } from './support/report-files.ts';
import { getReportPath, REPORT_DATE } from './support/reports.ts';
import { setUpServer } from './support/set-up-server.ts';

// Some tests make a request fail, which the server logs as an error.
const server = await setUpServer({ logger: pino({ level: 'silent' }) });
const { pool } = server.context;

const ROW_COUNT = MAX_LISTED_ROW_COUNT + 100;
const PERIOD = { from: REPORT_DATE, to: '2026-12-31' };

/** An agency with one shift an hour. Each began 20 min late, passed 2 of 3 checkpoints, and has an incident and a visit. */
async function createLargeAgency() {
  const agency = await createAgency(server);
  await pool.query(
    `with inserted_shifts as (
       insert into shifts (org_id, id, site_id, route_id, guard_id, status, pass_grid, created_at, planned_start,
         planned_end, actual_start, actual_end)
       select org_id, 'shift-' || n, site_id, route_id, guard_id, 'ended', 'PP', start_at, start_at,
         start_at + interval '1 h', start_at + interval '20 min', start_at + interval '1 h'
       from shifts, generate_series(1, $2::integer) as n, lateral (select $3::timestamptz + n * interval '1 h') as times (start_at)
       where id = $1
       returning *
     )
     insert into events (org_id, id, site_id, reporter_id, number, type, category, severity, is_urgent, text, photo_keys,
       flags, status, created_at, synced_at)
     select org_id, type || id, site_id, guard_id, row_number() over (), type, 'other', 1, false, '', '{}', '{}', 'open',
       actual_start, actual_start
     from inserted_shifts, unnest(array['incident', 'visit']) as type`,
    [agency.shift.id, ROW_COUNT, REPORT_DATE],
  );
  await pool.query('analyze');
  return agency;
}

function updateShift({ site }, shiftNumber, assignment) {
  return pool.query(`update shifts set ${assignment} where org_id = $1 and id = $2`, [
    site.orgId,
    `shift-${shiftNumber}`,
  ]);
}

/** The year of one shift's end is beyond the range of Date, so reading that shift throws. */
async function createAgencyWithUnreadableShift() {
  const agency = await createLargeAgency();
  await updateShift(agency, ROW_COUNT / 2, "actual_end = '294000-01-01'");
  return agency;
}

async function computeAttendance({ admin }, options, writeRows) {
  const caller = await authenticateCaller(server.context, admin.tokens.accessToken);
  return computeReport(
    server.context,
    caller,
    { type: 'attendance', includeGuardNames: true, ...PERIOD, ...options },
    writeRows,
  );
}

const largeAgency = await createLargeAgency();
const getReport = (type, parameters = {}) => largeAgency.admin.get(getReportPath(type, { ...PERIOD, ...parameters }));

test.each([
  ['compliance', { expectedCount: 3 * ROW_COUNT, missedCount: ROW_COUNT, exceptionCount: ROW_COUNT }],
  ['attendance', { lateCount: ROW_COUNT, workedHours: (67 * ROW_COUNT) / 100, exceptionCount: ROW_COUNT }],
  ['incidents', { eventCount: ROW_COUNT, unclosedCount: ROW_COUNT }],
  ['visitors', { visitCount: ROW_COUNT, activeCount: ROW_COUNT }],
])('the %s totals cover every batch', async (type, expectedTotals) => {
  expect((await getReport(type)).totals).toMatchObject(expectedTotals);
});

test('the JSON has every row, in time order', async () => {
  const { rows } = await getReport('compliance');

  expect(rows.map(({ id }) => id)).toEqual(Array.from({ length: ROW_COUNT }, (_, index) => `shift-${index + 1}`));
});

test.each(REPORT_TYPES)('the %s JSON has exactly the fields of its schema', async (type) => {
  const report = await getReport(type);

  expect(report).toEqual(v.parse(ReportSchema, report));
});

test.each(REPORT_TYPES)('the %s CSV has every row', async (type) => {
  expect(parseCsv(await getReport(type, { format: 'csv' }))).toHaveLength(ROW_COUNT);
});

test('a truncated report lacks only the rows past the limit', async () => {
  const report = await getReport('compliance');

  expect(await getReport('compliance', { truncate: true })).toEqual({
    ...report,
    generatedAt: expect.any(String),
    rows: report.rows.slice(0, MAX_LISTED_ROW_COUNT),
  });
});

test.each(REPORT_TYPES)('the table of a truncated %s report states how many rows there are', async (type) => {
  const { tables } = createReportView(createLocaliser('en'), await getReport(type, { truncate: true }));

  expect(tables.at(-1).note).toContain('the first 2,500 of 2,600 rows');
});

test.each(['compliance', 'attendance'])('the %s report explains only the first exceptions', async (type) => {
  expect((await getReport(type)).exceptions).toHaveLength(MAX_EXPLAINED_SHIFT_COUNT);
});

test('a shift that is cancelled between two batches is not both listed and counted as cancelled', async () => {
  const agency = await createLargeAgency();

  const report = await computeAttendance(agency, {}, () => updateShift(agency, 1, 'cancelled_at = planned_start'));

  expect(report).toMatchObject({ rowCount: ROW_COUNT, totals: { cancelledCount: 0 } });
});

test('a report stops when its request is aborted', async () => {
  const controller = new AbortController();

  const report = computeAttendance(largeAgency, { signal: controller.signal }, () => controller.abort());

  await expect(report).rejects.toThrow('the client aborted the request');
});

test('a report that fails in a later batch answers 500 instead of a part of the file', async () => {
  const { admin } = await createAgencyWithUnreadableShift();

  const response = await admin.request('GET', getReportPath('attendance', { ...PERIOD, format: 'csv' }));

  expect(response).toMatchObject({ status: 500, body: { code: 'internal_error' } });
});

test('a list export that fails on a later page ends with a broken connection', async () => {
  const { admin } = await createAgencyWithUnreadableShift();

  await expect(admin.get('/exports/shifts')).rejects.toThrow(TypeError);
});
