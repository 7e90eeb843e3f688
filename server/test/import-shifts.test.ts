import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { createUser } from './support/agency.ts';
import { sendImport } from './support/imports.ts';
import { listItems } from './support/lists.ts';
import { createRosterAgency, formatTimes } from './support/roster.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

async function createImportAgency() {
  const agency = await createRosterAgency(server);
  const { admin, site, shift } = agency;
  return {
    ...agency,
    importShifts: (content) => sendImport(admin, `shifts?siteId=${site.id}`, content),
    listNewShifts: async () => (await listItems(admin, '/shifts')).filter(({ id }) => id !== shift.id).reverse(),
  };
}

test.each([
  '2027-07-14,22:00,06:00',
  '14.07.2027,22:00:00,6:00',
  '14.7.27,22:00,06:00',
  '7/14/2027,10:00 PM,6 am',
  ',2027-07-14 22:00,2027-07-15T06:00',
  ',14/07/2027 22:00,06:00',
  ',2027-07-14T20:00:00.000Z,2027-07-15T00:00-04:00',
])('the times %s are 22:00–06:00 in site time', async (line) => {
  const { importShifts, listNewShifts } = await createImportAgency();

  await importShifts(['date,start,end', line]);

  expect((await listNewShifts()).map(formatTimes)).toEqual(['2027-07-14 22:00–06:00']);
});

test('an end of 24:00 is midnight after the start', async () => {
  const { importShifts, listNewShifts } = await createImportAgency();

  await importShifts(['date,start,end', '2027-07-14,16:00,24:00']);

  expect(await listNewShifts()).toMatchObject([{ plannedEnd: '2027-07-14T22:00:00.000Z' }]);
});

test("a workbook's date and time cells are read in site time", async () => {
  const { importShifts, listNewShifts } = await createImportAgency();
  const date = { value: new Date('2027-07-04'), format: 'mm/dd/yyyy' };
  const times = [22, 6].map((hours) => ({ value: hours / 24, format: 'hh:mm' }));

  await importShifts(
    await writeExcelFile([
      ['Date', 'Start', 'End'],
      [date, ...times],
    ]).toBuffer(),
  );

  expect((await listNewShifts()).map(formatTimes)).toEqual(['2027-07-04 22:00–06:00']);
});

test.each([
  ['04/07/2027,08:00,16:00', 'date', 'ambiguous_date'],
  ['2027-02-30,08:00,16:00', 'date', 'unreadable_date'],
  ['2027-07-14,25:00,16:00', 'start', 'unreadable_time'],
  ['2027-07-14,18:00 AM,20:00', 'start', 'unreadable_time'],
  [',2027-07-14,16:00', 'start', 'unreadable_time'],
  [',08:00,16:00', 'date', 'required'],
  ['2027-07-14,08:00,', 'end', 'required'],
  ['2026-10-24,16:00,08:00', 'end', 'shift_too_long'],
])('the times %s get one error in column %s: %s', async (line, column, code) => {
  const { importShifts } = await createImportAgency();

  expect((await importShifts(['date,start,end', line])).errors).toMatchObject([{ row: 2, column, code }]);
});

test('one unambiguous date determines the order of day and month for the file', async () => {
  const { importShifts, listNewShifts } = await createImportAgency();

  await importShifts(['date,start,end', '04/07/2027,08:00,16:00', '13/07/2027,08:00,16:00']);

  expect(formatTimes((await listNewShifts())[0])).toBe('2027-07-04 08:00–16:00');
});

test.each(['id', 'name', 'email'])('a guard can be referred to by %s', async (field) => {
  const { guard, route, importShifts, listNewShifts } = await createImportAgency();

  await importShifts(['date,start,end,guard,route', `2027-07-14,08:00,16:00,${guard.user[field]},perimeter`]);

  expect(await listNewShifts()).toMatchObject([{ guardId: guard.user.id, routeId: route.id }]);
});

test('a name and an email of different guards are rejected', async () => {
  const { admin, importShifts } = await createImportAgency();
  const { user } = await createUser(server, admin, { name: 'Rita Relief' });

  const { errors } = await importShifts([
    'date,start,end,guard,email',
    `2027-07-14,8:00,9:00,Gina Guard,${user.email}`,
  ]);

  expect(errors).toMatchObject([{ column: 'email', code: 'guard_mismatch' }]);
});

test('a row with the same site, guard and start updates the shift and keeps its route', async () => {
  const { shift, importShifts, getShift } = await createImportAgency();

  const result = await importShifts(['date,start,end,guard,route', '2027-03-01,18:00,04:00,Gina Guard,']);

  expect(result).toMatchObject({ createdCount: 0, updatedCount: 1 });
  expect(await getShift(shift)).toMatchObject({ plannedEnd: '2027-03-02T03:00:00.000Z', routeId: shift.routeId });
});

test('unassigned rows with the same start are separate shifts, which a second import in any order keeps', async () => {
  const { importShifts, listNewShifts } = await createImportAgency();
  const lines = ['2027-07-14,08:00,16:00', '2027-07-14,08:00,16:00', '2027-07-14,08:00,12:00'];
  await importShifts(['date,start,end', ...lines]);

  const result = await importShifts(['date,start,end', ...lines.toReversed()]);

  expect(result.unchangedCount).toBe(3);
  expect(await listNewShifts()).toHaveLength(3);
});

test('an overlap with a stored shift names that shift', async () => {
  const { importShifts } = await createImportAgency();

  const { errors } = await importShifts(['date,start,end,guard', '2027-03-01,12:00,20:00,Gina Guard']);

  const message = 'This guard already has a shift at Harbour depot: Mon 1 Mar, 18:00–02:00.';
  expect(errors).toMatchObject([{ row: 2, column: 'guard', message }]);
});

test('an overlap within the file names the other row', async () => {
  const { importShifts } = await createImportAgency();
  const lines = ['date,start,end,guard', '2027-07-14,08:00,16:00,Gina Guard', '2027-07-14,15:00,20:00,Gina Guard'];

  const { errors } = await importShifts(lines);

  expect(errors).toMatchObject([{ row: 3, message: 'This guard has another shift at that time. See row 2.' }]);
});
