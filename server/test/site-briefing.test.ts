import { expect, test } from 'vitest';
import { createUser } from './support/agency.ts';
import { createAlertScenario, getTimeAt } from './support/alerts.ts';
import { buildEnd, buildOperation, buildStart } from './support/operations.ts';
import { setUpServer } from './support/set-up-server.ts';
import { openStream } from './support/stream.ts';

const server = await setUpServer();

function buildConfirmation({ id: siteId, instructionsVersion }) {
  return buildOperation('confirmInstructions', { siteId, instructionsVersion, occurredAt: server.clock.getNow() });
}

async function getHandovers(guard) {
  return (await guard.get('/guard-cache')).changedSections.handovers;
}

async function endShiftWithNote() {
  const scenario = await createAlertScenario(server);
  server.clock.setTime(getTimeAt(480));
  await scenario.guard.syncOperations(buildEnd(scenario.shift, { handoverNote: 'Gate 2 does not lock' }));
  return { ...scenario, nextGuard: await createUser(server, scenario.admin, { name: 'Nico Next' }) };
}

test('the supervisor sees which guards of the site have confirmed the instructions', async () => {
  const { admin, supervisor, guard, site } = await createAlertScenario(server);
  await createUser(server, admin, { name: 'Nico Next', siteIds: [site.id] });
  await createUser(server, admin, { name: 'Otto Other' });

  await guard.syncOperations(buildConfirmation(site));

  expect((await supervisor.get(`/sites/${site.id}/instruction-confirmations`)).items).toMatchObject([
    { name: 'Gina Guard', confirmedVersion: 1, confirmedAt: getTimeAt(0) },
    { name: 'Nico Next', confirmedVersion: null },
  ]);
});

test('a confirmation made offline counts for the version that the guard read', async () => {
  const { admin, guard, site } = await createAlertScenario(server);
  await admin.patch(`/sites/${site.id}`, { version: site.version, instructions: 'Lock gate 2 at 22:00.' });

  await guard.syncOperations(buildConfirmation(site));

  const { items } = await admin.get(`/sites/${site.id}/instruction-confirmations`);
  expect(items).toMatchObject([{ confirmedVersion: 1 }]);
});

test('a confirmation of a version that does not exist yet is rejected', async () => {
  const { guard, site } = await createAlertScenario(server);
  const [result] = await guard.syncOperations(buildConfirmation({ ...site, instructionsVersion: 2 }));
  expect(result.fields).toEqual({ instructionsVersion: 'unknown_instructions_version' });
});

test('a guard without a shift at the site cannot confirm its instructions', async () => {
  const { admin, site } = await createAlertScenario(server);
  const otherGuard = await createUser(server, admin);
  expect(await otherGuard.syncOperations(buildConfirmation(site))).toMatchObject([{ status: 404 }]);
});

test('the next guard at the site gets the handover note', async () => {
  const { nextGuard, createShift } = await endShiftWithNote();
  await createShift({ guardId: nextGuard.user.id });
  expect(await getHandovers(nextGuard)).toMatchObject([{ guardName: 'Gina Guard', note: 'Gate 2 does not lock' }]);
});

test('a handover note notifies the next guard’s open app', async () => {
  const { admin, guard, site, shift, createShift } = await createAlertScenario(server);
  const nextGuard = await createUser(server, admin);
  await createShift({ guardId: nextGuard.user.id, plannedStart: shift.plannedEnd });
  const stream = await openStream(server.url, nextGuard);

  await guard.syncOperations(buildEnd(shift, { handoverNote: 'Gate 2 does not lock' }));

  await expect.poll(() => stream.events).toContainEqual({ topic: 'sites', ids: [site.id] });
});

test('a guard without a shift at the site does not get the handover note', async () => {
  const { nextGuard } = await endShiftWithNote();
  expect(await getHandovers(nextGuard)).toEqual([]);
});

test('a handover note expires when the following shift has ended', async () => {
  const { nextGuard, createShift } = await endShiftWithNote();
  const nextShift = await createShift({ guardId: nextGuard.user.id });
  server.clock.setTime(nextShift.plannedEnd);

  await nextGuard.syncOperations(buildStart(nextShift), buildEnd(nextShift));

  expect(await getHandovers(nextGuard)).toEqual([]);
});
