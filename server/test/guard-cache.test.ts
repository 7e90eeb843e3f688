import { addDays } from '@patrol/domain/rules/time';
import { expect, test } from 'vitest';
import { createAgency, disableModules } from './support/agency.ts';
import { buildPass, buildStart } from './support/operations.ts';
import { createPopulatedAgency } from './support/populated-agency.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

async function listCachedShiftIds(guard) {
  return (await guard.get('/guard-cache')).changedSections.shifts.map(({ id }) => id);
}

test('a request with the current hashes gets no section', async () => {
  const { guard } = await createPopulatedAgency(server);
  const { hashes } = await guard.get('/guard-cache');

  expect(await guard.get(`/guard-cache?hashes=${hashes}`)).toEqual({ hashes, changedSections: {} });
});

test('a pass changes only the passes and the time of the last record', async () => {
  const { guard, shift, checkpoints } = await createAgency(server);
  await guard.syncOperations(buildStart(shift));
  const { hashes } = await guard.get('/guard-cache');

  await guard.syncOperations(buildPass(shift, checkpoints[0]));

  const { changedSections } = await guard.get(`/guard-cache?hashes=${hashes}`);
  expect(Object.keys(changedSections)).toEqual(['passes', 'lastRecords']);
});

test('the cache holds the shifts of the next 7 days', async () => {
  const { guard, shift, createShift } = await createAgency(server);
  const lastCachedShift = await createShift({ plannedStart: addDays(shift.plannedStart, 7) });
  await createShift({ plannedStart: addDays(shift.plannedStart, 8) });

  expect(await listCachedShiftIds(guard)).toEqual([shift.id, lastCachedShift.id]);
});

test.each([
  [23, 1],
  [24, 0],
])('%i h after plannedEnd, the count of cached shifts is %i', async (hours, expectedCount) => {
  const { guard, shift } = await createAgency(server);

  server.clock.setTime(shift.plannedEnd);
  server.clock.advanceMinutes(hours * 60);

  expect(await listCachedShiftIds(guard)).toHaveLength(expectedCount);
});

test('the sections of disabled modules become empty', async () => {
  const { admin, guard } = await createPopulatedAgency(server);
  const { hashes } = await guard.get('/guard-cache');

  await disableModules(admin);

  const { changedSections } = await guard.get(`/guard-cache?hashes=${hashes}`);
  expect(changedSections).toMatchObject({ activeVisits: [], tasks: [], messages: [] });
});

test("a request updates lastContactAt of the guard's shift", async () => {
  const { guard, supervisor, shift } = await createAgency(server);
  server.clock.setTime(shift.plannedEnd);

  await guard.get('/guard-cache');

  expect((await supervisor.get(`/shifts/${shift.id}`)).lastContactAt).toBe(shift.plannedEnd);
});
