import { expect, test } from 'vitest';
import { createAgency, createSiteWithRoute } from './support/agency.ts';
import { buildOperation, buildPass, buildStart } from './support/operations.ts';
import { setUpServer } from './support/set-up-server.ts';
import { openStream } from './support/stream.ts';

const server = await setUpServer();

function getStatuses(results) {
  return results.map(({ status }) => status);
}

test('a replayed batch answers already_synced for each operation', async () => {
  const { guard, shift, checkpoints } = await createAgency(server);
  const operations = [buildStart(shift), buildPass(shift, checkpoints[0])];
  await guard.syncOperations(...operations);

  const results = await guard.syncOperations(...operations);

  expect(results).toMatchObject(operations.map(({ id }) => ({ id, status: 409, code: 'already_synced' })));
});

test('concurrent copies of a batch store each operation once', async () => {
  const { guard, shift, checkpoints } = await createAgency(server);
  const operations = [buildStart(shift), ...checkpoints.map((checkpoint) => buildPass(shift, checkpoint))];

  const responses = await Promise.all(Array.from({ length: 8 }, () => guard.syncOperations(...operations)));

  expect(getStatuses(responses.flat()).sort()).toEqual([...Array(4).fill(201), ...Array(28).fill(409)]);
});

test('concurrent passes of one shift all reach its summary', async () => {
  const { guard, shift, checkpoints } = await createAgency(server);
  await guard.syncOperations(buildStart(shift));

  await Promise.all(checkpoints.map((checkpoint) => guard.syncOperations(buildPass(shift, checkpoint))));

  expect((await guard.get(`/shifts/${shift.id}`)).summary.progressPercent).toBe(100);
});

test('a locked shift delays only its own passes', async () => {
  const [locked, other] = [await createAgency(server), await createAgency(server)];
  const transaction = await server.context.database.startTransaction().execute();
  await transaction.selectFrom('shifts').select('id').where('id', '=', locked.shift.id).forUpdate().execute();

  const delayedResults = locked.guard.syncOperations(buildPass(locked.shift, locked.checkpoints[0]));
  const otherResults = await other.guard.syncOperations(buildPass(other.shift, other.checkpoints[0]));
  await transaction.commit().execute();

  expect(getStatuses([...otherResults, ...(await delayedResults)])).toEqual([201, 201]);
});

test('an operation that occurs twice in one batch is stored once', async () => {
  const { guard, shift, checkpoints } = await createAgency(server);
  const pass = buildPass(shift, checkpoints[0]);

  expect(getStatuses(await guard.syncOperations(pass, pass))).toEqual([201, 409]);
});

test('a known id with other content is rejected', async () => {
  const { guard, shift, checkpoints } = await createAgency(server);
  const pass = buildPass(shift, checkpoints[0]);
  await guard.syncOperations(pass);

  const [result] = await guard.syncOperations({ ...buildPass(shift, checkpoints[1]), id: pass.id });

  expect(result).toMatchObject({ status: 422, code: 'id_conflict' });
});

test('the id of a pass cannot be reused for another type of operation', async () => {
  const { guard, shift, checkpoints } = await createAgency(server);
  const pass = buildPass(shift, checkpoints[0]);

  const [, result] = await guard.syncOperations(pass, { ...buildStart(shift), id: pass.id });

  expect(result).toMatchObject({ status: 422, code: 'id_conflict' });
});

test('POST /passes recognises a pass that arrived through /sync', async () => {
  const { guard, shift, checkpoints } = await createAgency(server);
  const pass = buildPass(shift, checkpoints[0]);
  await guard.syncOperations(pass);

  const response = await guard.request('POST', '/passes', { id: pass.id, ...pass.payload });

  expect(response).toMatchObject({ status: 409, body: { code: 'already_synced' } });
});

test.each([
  ['an unknown type', buildOperation('launchDrone', {})],
  ['an invalid payload', buildOperation('createPass', { shiftId: 7 })],
  ['a value that is no object', null],
])('%s does not affect the rest of its batch', async (_description, invalidOperation) => {
  const { guard, shift, checkpoints } = await createAgency(server);

  const results = await guard.syncOperations(buildStart(shift), invalidOperation, buildPass(shift, checkpoints[0]));

  expect(getStatuses(results)).toEqual([201, 422, 201]);
});

test('the supervisor sees one copy of an operation that was rejected twice', async () => {
  const { admin, supervisor, guard, shift } = await createAgency(server);
  const otherSite = await createSiteWithRoute(admin);
  const pass = buildPass(shift, otherSite.checkpoints[0]);
  await guard.syncOperations(pass);
  await guard.syncOperations(pass);

  const { items } = await supervisor.get('/rejected-operations');

  expect(items).toMatchObject([{ shiftId: shift.id, code: 'checkpoint_not_on_route', content: JSON.stringify(pass) }]);
});

test("a pass reaches the supervisor's stream with the id of its shift", async () => {
  const { supervisor, guard, shift, checkpoints } = await createAgency(server);
  const stream = await openStream(server.url, supervisor);

  await guard.syncOperations(buildStart(shift), buildPass(shift, checkpoints[0]));

  await expect.poll(() => stream.events).toContainEqual({ topic: 'passes', ids: [shift.id] });
});
