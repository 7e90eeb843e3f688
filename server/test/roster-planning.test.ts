import { addMinutes } from '@patrol/domain/rules/time';
import { expect, test } from 'vitest';
import { createSiteWithRoute } from './support/agency.ts';
import { buildEnd, buildStart } from './support/operations.ts';
import { buildTimes, createRosterAgency, formatTimes } from './support/roster.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();
const TUESDAY_TIMES = buildTimes('2027-03-02', '08:00', '16:00');

test('a shift can have neither a route nor a guard', async () => {
  const { requestShift } = await createRosterAgency(server);

  const response = await requestShift({ ...TUESDAY_TIMES, routeId: null, guardId: null });

  expect(response).toMatchObject({ status: 201, body: { status: 'planned', routeId: null, guardId: null } });
});

test('16 wall-clock hours across the autumn change are rejected as 17 elapsed hours', async () => {
  const { requestShift } = await createRosterAgency(server);

  const { body } = await requestShift(buildTimes('2026-10-24', '16:00', '08:00'));

  expect(body.fields).toEqual({ plannedEnd: 'shift_too_long' });
});

test('a shift that ends when it starts is rejected', async () => {
  const { requestShift } = await createRosterAgency(server);

  const { body } = await requestShift({ ...TUESDAY_TIMES, plannedEnd: TUESDAY_TIMES.plannedStart });

  expect(body.fields).toEqual({ plannedEnd: 'shift_end_before_start' });
});

test('a route of another site is rejected', async () => {
  const { admin, site } = await createRosterAgency(server);
  const { route } = await createSiteWithRoute(admin, { site: { name: 'Airport' } });

  const { body } = await admin.request('POST', '/shifts', { ...TUESDAY_TIMES, siteId: site.id, routeId: route.id });

  expect(body.fields).toEqual({ routeId: 'other_site' });
});

test('an overlap is rejected and names the other shift', async () => {
  const { shift, requestShift } = await createRosterAgency(server);

  const response = await requestShift(buildTimes('2027-03-02', '01:59', '08:00'));

  const otherShift = { id: shift.id, siteName: 'Harbour depot', plannedStart: shift.plannedStart };
  expect(response).toMatchObject({ status: 422, body: { code: 'shift_overlap', otherShift } });
});

test("an overlap at another supervisor's site reveals only its times", async () => {
  const { admin, createShift, requestShift } = await createRosterAgency(server);
  const { site } = await createSiteWithRoute(admin, { site: { name: 'Airport' } });
  await createShift({ ...TUESDAY_TIMES, siteId: site.id, routeId: null });

  const { body } = await requestShift(TUESDAY_TIMES);

  expect(body.otherShift).toMatchObject({ ...TUESDAY_TIMES, id: null, siteName: null });
  expect(body.message).not.toContain('Airport');
});

test("a shift may start when the guard's previous one ends", async () => {
  const { requestShift } = await createRosterAgency(server);

  expect((await requestShift(buildTimes('2027-03-02', '02:00', '08:00'))).status).toBe(201);
});

test('a guard who ended a shift early can be planned for the rest of its time', async () => {
  const { guard, shift, requestShift } = await createRosterAgency(server);
  const times = buildTimes('2027-03-01', '22:00', '06:00');
  await guard.syncOperations(buildStart(shift), buildEnd(shift, { occurredAt: times.plannedStart }));

  expect((await requestShift(times)).status).toBe(201);
});

test('of concurrent overlapping requests exactly one succeeds', async () => {
  const { requestShift } = await createRosterAgency(server);

  const responses = await Promise.all(
    Array.from({ length: 8 }, (_value, index) =>
      requestShift({ ...TUESDAY_TIMES, plannedStart: addMinutes(TUESDAY_TIMES.plannedStart, index) }),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(7).fill(422)]);
});

test('an offline Start reactivates a cancelled shift although another now overlaps it', async () => {
  const { guard, shift, getShift, requestCancellation, createShift } = await createRosterAgency(server);
  await requestCancellation(shift);
  await createShift({ plannedStart: shift.plannedStart });

  await guard.syncOperations(buildStart(shift, { shiftVersion: shift.version }));

  expect(await getShift(shift)).toMatchObject({ status: 'active', cancelledAt: null });
});

test('scenario 15: a daily 08:30 shift stays at 08:30, once a day, across both daylight saving changes', async () => {
  const { requestSeries, listWeekShifts } = await createRosterAgency(server);

  const { body } = await requestSeries({ date: '2027-03-22', untilDate: '2027-10-31' });

  expect(body.shiftIds).toHaveLength(224);
  for (const week of ['2027-03-28', '2027-10-31']) {
    const shifts = await listWeekShifts(week);
    expect(shifts.map((shift) => formatTimes(shift).slice(11))).toEqual(Array(7).fill('08:30–16:30'));
  }
});

test('a pattern creates shifts only on its weekdays', async () => {
  const { createSeries } = await createRosterAgency(server);

  const shifts = await createSeries({ untilDate: '2027-03-21', weekdays: [5], startTime: '22:00', endTime: '06:00' });

  expect(shifts.map(formatTimes)).toEqual(['2027-03-12 22:00–06:00', '2027-03-19 22:00–06:00']);
});

test('a pattern with one overlapping occurrence creates nothing', async () => {
  const { supervisor, requestSeries } = await createRosterAgency(server);

  const { body } = await requestSeries({ date: '2027-02-27', endTime: '18:30' });

  expect(body.code).toBe('shift_overlap');
  expect((await supervisor.get('/shifts')).items).toHaveLength(1);
});

test.each(['2027-03-07', '2028-03-08'])('a pattern from 2027-03-08 until %s is rejected', async (untilDate) => {
  const { requestSeries } = await createRosterAgency(server);

  expect((await requestSeries({ untilDate })).body.fields).toEqual({ untilDate: 'invalid_series_end' });
});
