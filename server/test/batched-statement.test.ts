import { expect, onTestFinished, test } from 'vitest';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();

const DIVIDE = {
  name: 'divide',
  text: `
    select index, 12 / divisor as quotient, pg_advisory_xact_lock(divisor)
    from jsonb_to_recordset($1) as input (index integer, divisor integer)`,
};

async function getQuotient(divisor) {
  return (await server.context.runBatched(DIVIDE, { divisor })).quotient;
}

async function countWaitingStatements() {
  const text = "select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'";
  return (await server.context.pool.query(text)).rowCount;
}

test('each call of a batch gets its own row', async () => {
  expect(await Promise.all([2, 3, 4].map(getQuotient))).toEqual([6, 4, 3]);
});

test('an input that PostgreSQL rejects fails only its own call', async () => {
  const results = await Promise.allSettled([0, 2].map(getQuotient));

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 6 }]);
});

test('a batch that waits for a lock does not block the next one', async () => {
  const lockHolder = await server.context.pool.connect();
  await lockHolder.query('select pg_advisory_lock(2)');
  const blockedCall = getQuotient(2);
  onTestFinished(async () => {
    await lockHolder.query('select pg_advisory_unlock(2)');
    lockHolder.release();
    await blockedCall;
  });
  await expect.poll(countWaitingStatements).toBe(1);

  expect(await getQuotient(3)).toBe(4);
});
