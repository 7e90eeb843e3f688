import { getStartTiming } from '@patrol/domain/rules/shift-status';
import { addDays } from '@patrol/domain/rules/time';
import { ALERT_TYPES } from '@patrol/domain/schemas/alerts';
import { expect, test } from 'vitest';
import { DEMO_EMAILS, DEMO_PASSWORD } from '../dev/demo/accounts.ts';
import { prepareDemo } from '../dev/demo/demo.ts';
import { createDemoApi } from '../dev/demo/demo-api.ts';
import { createApiClient, sendRequest } from './support/api-client.ts';
import { setUpServer } from './support/set-up-server.ts';

const server = await setUpServer();
const demoApi = await createDemoApi(server.context);
await prepareDemo(server.context, demoApi);

async function signIn(email) {
  const { body } = await sendRequest(server.url, 'POST', '/auth/login', { email, password: DEMO_PASSWORD });
  return createApiClient(server, body);
}

const admin = await signIn(DEMO_EMAILS.admin);

const pastDate = addDays(server.clock.getNow(), -28).slice(0, 10);

async function getPastPass() {
  const [shift] = (await admin.get(`/shifts?date=${pastDate}`)).items;
  return (await admin.get(`/passes?shiftId=${shift.id}`)).items[0];
}

test('the demo has patrols from four weeks ago', async () => {
  const { totals } = await admin.get(`/reports/compliance?from=${pastDate}&to=${pastDate}`);

  expect(totals.onTimeCount).toBeGreaterThan(0);
});

test("a past shift's passes were received when they were scanned", async () => {
  const pass = await getPastPass();

  expect(pass.syncedAt).toBe(pass.scannedAt);
});

test('the audit entry of a past pass is found by the id of the pass', async () => {
  const pass = await getPastPass();

  const { items } = await admin.get(`/audit-entries?entityId=${pass.id}`);

  expect(items).toMatchObject([{ at: pass.scannedAt }]);
});

test.each([
  ...ALERT_TYPES.map((type) => `/alerts?type=${type}`),
  '/alerts?status=open',
  '/events?status=open&isUrgent=true',
  '/events?type=visit',
  '/shifts?status=missed',
  '/tasks?status=assigned',
  '/tasks?status=done',
  '/tasks?status=declined',
  '/message-threads?unread=true',
  '/devices',
  '/report-shares',
])('the demo starts with a record in %s', async (path) => {
  expect((await admin.get(path)).items).not.toHaveLength(0);
});

test("of the demo's operations, only the pass at another site is rejected", async () => {
  expect((await admin.get('/rejected-operations')).items).toMatchObject([{ type: 'createPass' }]);
});

test('after a second start, the demo guard has one shift, which can start now', async () => {
  const guard = await signIn(DEMO_EMAILS.guard);

  await prepareDemo(server.context, demoApi);

  const { items } = await guard.get('/shifts');
  expect(items.map((shift) => getStartTiming(shift, server.clock.getNow()))).toEqual(['allowed']);
});
