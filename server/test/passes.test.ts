import { expect, onTestFinished, test, vi } from 'vitest';
import { createAgency } from './support/agency.ts';
import { createAlertScenario } from './support/alerts.ts';
import { buildPass, buildStart } from './support/operations.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

async function postPass(values, agencyOptions = {}) {
  const { guard, shift, checkpoints } = await createAgency(server, agencyOptions);
  await guard.syncOperations(buildStart(shift));
  const { id, payload } = buildPass(shift, checkpoints[0], values);
  return guard.request('POST', '/passes', { id, ...payload });
}

test('the server derives distance, state and flags, and ignores them in a request', async () => {
  const response = await postPass({ lat: 52.5218, distanceM: 0, state: 'late', flags: [] });

  expect(response).toMatchObject({
    status: 201,
    body: { distanceM: expect.closeTo(200.15, 2), state: 'passed', flags: ['off_location'] },
  });
});

test('each value of a pass is stored in its own column', async () => {
  const values = { method: 'manual', reason: 'Tag, "torn" off', lat: 52.5218, lng: 13.4051, accuracyM: 7.5 };

  const { body } = await postPass(values, { site: { allowManualPass: true } });

  expect(body).toMatchObject({ ...values, toleranceM: 50, roundIndex: 0, flags: ['off_location', 'manual'] });
});

test('an instant with an offset is stored in UTC', async () => {
  const { body } = await postPass({ scannedAt: '2020-06-01T12:00:00+02:00' });

  expect(body.scannedAt).toBe('2020-06-01T10:00:00.000Z');
});

test('a manual pass is rejected unless the site allows it', async () => {
  const response = await postPass({ method: 'manual', reason: 'Tag missing' });

  expect(response).toMatchObject({ status: 422, body: { code: 'manual_pass_not_allowed' } });
});

test('a manual pass needs a reason', async () => {
  const response = await postPass({ method: 'manual' }, { site: { allowManualPass: true } });

  expect(response).toMatchObject({ status: 422, body: { fields: { reason: 'reason_required' } } });
});

test('following the cursor lists each pass once', async () => {
  const { guard, shift, checkpoints } = await createAgency(server);
  const passes = checkpoints.map((checkpoint) => buildPass(shift, checkpoint));
  await guard.syncOperations(...passes);

  const firstPage = await guard.get(`/passes?shiftId=${shift.id}&limit=2`);
  const secondPage = await guard.get(`/passes?shiftId=${shift.id}&limit=2&cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(passes.map(({ id }) => id).sort());
  expect(secondPage.nextCursor).toBeNull();
});

test("the audit entry of a pass is found by the pass's id", async () => {
  const { admin, guard, shift, checkpoints } = await createAgency(server);
  const passes = checkpoints.map((checkpoint) => buildPass(shift, checkpoint));
  await guard.syncOperations(...passes);

  const { items } = await admin.get(`/audit-entries?entityId=${passes[1].id}`);

  expect(items).toMatchObject([{ action: 'create', entity: 'pass', entityId: passes[1].id }]);
});

test('passes are acknowledged although resolving their alert fails', async () => {
  const { guard, buildRound, runJobsAt } = await createAlertScenario(server, { route: { maxMinutes: 30 } });
  await runJobsAt(35);
  const { pool, logger } = server.context;
  const logError = vi.spyOn(logger, 'error').mockReturnValueOnce();
  await pool.query("alter table alerts add constraint never_resolved check (status <> 'resolved') not valid");
  onTestFinished(() => pool.query('alter table alerts drop constraint never_resolved'));

  const results = await guard.syncOperations(...buildRound(35));

  expect(results).toMatchObject([{ status: 201 }, { status: 201 }, { status: 201 }]);
  expect(logError).toHaveBeenCalledOnce();
});
