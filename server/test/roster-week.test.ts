import { expect, test } from 'vitest';
import { createSite, createUser } from './support/agency.ts';
import { buildTimes, createRosterAgency } from './support/roster.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();
const TUESDAY_TIMES = buildTimes('2027-03-02', '08:00', '16:00');

function getPage(client, query = '') {
  return client.get(`/roster?week=2027-03-01&${query}`);
}

async function listRowNames(client, query) {
  return (await getPage(client, query)).items.map(({ name }) => name);
}

/** Gina Guard works at Harbour depot on Monday, and Otto Other at Airport on Tuesday. Zoo has no shift. */
async function createAgencyWithThreeSites() {
  const agency = await createRosterAgency(server);
  const { admin, createShift } = agency;
  const airport = await createSite(admin, { name: 'Airport' });
  const zoo = await createSite(admin, { name: 'Zoo' });
  const { user: otto } = await createUser(server, admin, { name: 'Otto Other', siteIds: [airport.id] });
  await createShift({ ...TUESDAY_TIMES, siteId: airport.id, routeId: null, guardId: otto.id });
  return { ...agency, airport, zoo, otto };
}

test('a week holds the shifts from Monday 00:00 to Sunday 23:59 in site time', async () => {
  const { requestShift, listWeekShifts } = await createRosterAgency(server);
  for (const date of ['2027-03-07', '2027-03-14']) await requestShift(buildTimes(date, '23:59', '00:00'));
  for (const date of ['2027-03-08', '2027-03-15']) await requestShift(buildTimes(date, '00:00', '01:00'));

  const shifts = await listWeekShifts('2027-03-10');

  expect(shifts.map(({ date }) => date)).toEqual(['2027-03-08', '2027-03-14']);
});

test('the same instant is in the week in Tokyo and before it in Berlin', async () => {
  const { admin, createShift } = await createRosterAgency(server);
  const tokyo = await createSite(admin, { name: 'Tokyo', timezone: 'Asia/Tokyo' });
  const values = { plannedStart: '2027-03-07T16:00:00Z', routeId: null, guardId: null };
  await createShift(values);
  await createShift({ ...values, siteId: tokyo.id });

  const { items } = await admin.get('/roster?week=2027-03-08');

  expect(items).toMatchObject([{ shifts: [] }, { name: 'Tokyo', shifts: [{ date: '2027-03-08' }] }]);
});

test('the rows are paged by name, each with its shifts', async () => {
  const { admin } = await createAgencyWithThreeSites();

  const firstPage = await getPage(admin, 'limit=1');
  const secondPage = await getPage(admin, `cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    { name: 'Airport', shifts: [{ guardName: 'Otto Other' }] },
    { name: 'Harbour depot', shifts: [{ guardName: 'Gina Guard' }] },
    { name: 'Zoo', shifts: [] },
  ]);
});

test('the summary of the first page covers the later pages', async () => {
  const { admin, createShift } = await createAgencyWithThreeSites();
  await createShift({ ...TUESDAY_TIMES, guardId: null });

  const { summary } = await getPage(admin, 'limit=1');

  expect(summary).toMatchObject({
    shiftCount: 3,
    plannedMinutes: 3 * 480,
    unassignedDays: [{ date: '2027-03-02', shifts: [{ siteName: 'Harbour depot' }] }],
  });
});

test.each([
  ['view=guard', ['Gina Guard', 'Otto Other']],
  ['date=2027-03-02', ['Airport']],
  ['date=2027-03-01&view=guard', ['Gina Guard']],
])('%s lists %j', async (query, expectedNames) => {
  const { admin } = await createAgencyWithThreeSites();

  expect(await listRowNames(admin, query)).toEqual(expectedNames);
});

test('unassigned=true lists only the shifts without a guard, and their sites', async () => {
  const { admin, createShift } = await createAgencyWithThreeSites();
  const { id } = await createShift({ ...TUESDAY_TIMES, guardId: null });

  expect((await getPage(admin, 'unassigned=true')).items).toMatchObject([{ name: 'Harbour depot', shifts: [{ id }] }]);
});

test("one site's week by guard lists only the guards who work there", async () => {
  const { admin, airport } = await createAgencyWithThreeSites();

  expect(await listRowNames(admin, `view=guard&siteId=${airport.id}`)).toEqual(['Otto Other']);
});

test('an archived site has a row only if it has a shift in the week', async () => {
  const { admin, airport, zoo } = await createAgencyWithThreeSites();

  for (const { id } of [airport, zoo]) await admin.patch(`/sites/${id}`, { version: 1, archived: true });

  expect(await listRowNames(admin)).toEqual(['Airport', 'Harbour depot']);
});

test.each([
  ['site', 'Harbour depot'],
  ['guard', 'Gina Guard'],
])("a supervisor's week by %s holds nothing of other sites", async (view, name) => {
  const { supervisor, shift } = await createAgencyWithThreeSites();

  expect(await getPage(supervisor, `view=${view}`)).toMatchObject({
    items: [{ name, shifts: [{ id: shift.id }] }],
    summary: { shiftCount: 1 },
  });
});

test("the row of another site's guard holds only the shifts at the supervisor's sites", async () => {
  const { supervisor, otto, createShift } = await createAgencyWithThreeSites();
  const { id } = await createShift({ ...buildTimes('2027-03-03', '08:00', '16:00'), guardId: otto.id });

  const { items } = await getPage(supervisor, `view=guard&guardId=${otto.id}`);

  expect(items).toMatchObject([{ name: 'Otto Other', shifts: [{ id }] }]);
});
