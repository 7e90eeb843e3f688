import { getStartTiming } from '@patrol/domain/rules/shift-status';
import { addDays } from '@patrol/domain/rules/time';
import { expect, test } from 'vitest';
import { DEMO_EMAILS, DEMO_PASSWORD } from '../dev/demo/accounts.ts';
import { startDemo } from '../dev/demo/demo.ts';
import { createApiClient, sendRequest } from './support/api-client.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();
await startDemo(server.context);

async function signIn(email) {
  const { body } = await sendRequest(server.url, 'POST', '/auth/login', { email, password: DEMO_PASSWORD });
  return createApiClient(server, body);
}

test('the demo has patrols from four weeks ago', async () => {
  const admin = await signIn(DEMO_EMAILS.admin);
  const date = addDays(server.clock.getNow(), -28).slice(0, 10);

  const { totals } = await admin.get(`/reports/compliance?from=${date}&to=${date}`);

  expect(totals.onTimeCount).toBeGreaterThan(0);
});

test('after a second start, the demo guard has one shift, which can start now', async () => {
  const guard = await signIn(DEMO_EMAILS.guard);

  await startDemo(server.context);

  const { items } = await guard.get('/shifts');
  expect(items.map((shift) => getStartTiming(shift, server.clock.getNow()))).toEqual(['allowed']);
});
