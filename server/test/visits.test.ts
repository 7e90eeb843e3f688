import { addMinutes } from '@patrol/domain/rules/time';
import { expect, test } from 'vitest';
import { createAgency, createSiteWithRoute, createUser, disableModules } from './support/agency.ts';
import { buildEvent, buildOperation, buildStart } from './support/operations.ts';
import { setUpServer } from './support/set-up-server.ts';
import { openStream } from './support/stream.ts';

const server = await setUpServer();

function buildVisit(shift) {
  return buildEvent(shift, { type: 'visit', visitorName: 'Jo Meier' });
}

function buildCheckOut(shift, visit, durationMinutes = 30) {
  const occurredAt = addMinutes(visit.payload.createdAt, durationMinutes);
  return buildOperation('checkOutVisit', { shiftId: shift.id, eventId: visit.id, occurredAt });
}

async function createAgencyWithVisit() {
  const agency = await createAgency(server);
  const visit = buildVisit(agency.shift);
  await agency.guard.syncOperations(buildStart(agency.shift), visit);
  const getCheckedOutAt = async () => (await agency.admin.get(`/events/${visit.id}`)).checkedOutAt;
  return { ...agency, visit, getCheckedOutAt };
}

async function startColleagueShift(agency, siteId = agency.site.id) {
  const colleague = await createUser(server, agency.admin);
  const shift = await agency.createShift({ guardId: colleague.user.id, siteId, routeId: null });
  await colleague.syncOperations(buildStart(shift));
  return { colleague, shift };
}

async function getActiveVisits(guard) {
  return (await guard.get('/guard-cache')).changedSections.activeVisits;
}

test('a visit is cached for another guard at the site', async () => {
  const agency = await createAgencyWithVisit();
  const { colleague } = await startColleagueShift(agency);

  expect(await getActiveVisits(colleague)).toMatchObject([{ id: agency.visit.id, visitorName: 'Jo Meier' }]);
});

test('a check-in is announced to the other guards on duty', async () => {
  const agency = await createAgency(server);
  const stream = await openStream(server.url, (await startColleagueShift(agency)).colleague);

  await agency.guard.syncOperations(buildVisit(agency.shift));

  await expect.poll(() => stream.events.map(({ topic }) => topic)).toContain('events');
});

test('another guard on duty at the site checks the visitor out', async () => {
  const agency = await createAgencyWithVisit();
  const { colleague, shift } = await startColleagueShift(agency);
  const checkOut = buildCheckOut(shift, agency.visit);

  await colleague.syncOperations(checkOut);

  expect(await agency.getCheckedOutAt()).toBe(checkOut.payload.occurredAt);
  expect(await getActiveVisits(agency.guard)).toEqual([]);
});

test('a visit is not cached for a guard at another site', async () => {
  const agency = await createAgencyWithVisit();
  const { site } = await createSiteWithRoute(agency.admin);
  const { colleague } = await startColleagueShift(agency, site.id);

  expect(await getActiveVisits(colleague)).toEqual([]);
});

test('a guard at another site cannot check the visitor out', async () => {
  const agency = await createAgencyWithVisit();
  const { site } = await createSiteWithRoute(agency.admin);
  const { colleague, shift } = await startColleagueShift(agency, site.id);

  expect(await colleague.syncOperations(buildCheckOut(shift, agency.visit))).toMatchObject([{ status: 404 }]);
});

test('of several check-outs the earliest counts', async () => {
  const { guard, shift, visit, getCheckedOutAt } = await createAgencyWithVisit();

  await guard.storeOperations(...[30, 10, 20].map((minutes) => buildCheckOut(shift, visit, minutes)));

  expect(await getCheckedOutAt()).toBe(addMinutes(visit.payload.createdAt, 10));
});

test('a check-out from a slow clock does not precede the check-in', async () => {
  const { guard, shift, visit, getCheckedOutAt } = await createAgencyWithVisit();

  await guard.syncOperations(buildCheckOut(shift, visit, -3));

  expect(await getCheckedOutAt()).toBe(visit.payload.createdAt);
});

test('with the module disabled, the event list leaves out visits', async () => {
  const { admin } = await createAgencyWithVisit();

  await disableModules(admin);

  expect((await admin.get('/events')).items).toEqual([]);
});

test.each(['/events?type=visit', '/events/{id}'])('with the module disabled, GET %s is rejected', async (path) => {
  const { admin, visit } = await createAgencyWithVisit();

  await disableModules(admin);

  expect((await admin.request('GET', path.replace('{id}', visit.id))).body.code).toBe('module_disabled');
});

test('with the module disabled, an urgent visit can still be acknowledged', async () => {
  const { admin, guard, shift } = await createAgency(server);
  const [{ id }] = await guard.syncOperations(buildEvent(shift, { type: 'visit', category: 'alarm' }));
  await disableModules(admin);

  await admin.patch(`/events/${id}`, { status: 'acknowledged' });

  expect((await admin.get('/events/open')).items).toMatchObject([{ id, status: 'acknowledged' }]);
});

test('with the module disabled, a visit that waited offline still syncs', async () => {
  const { admin, guard, shift } = await createAgencyWithVisit();
  const visit = buildVisit(shift);

  await disableModules(admin);

  expect(await guard.syncOperations(visit, buildCheckOut(shift, visit))).toMatchObject([
    { status: 201 },
    { status: 201 },
  ]);
});
