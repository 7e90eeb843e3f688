import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { checkPushReceiptsJob, sendPushJob } from '../src/features/push/jobs.ts';
import { createAdmin } from './support/agency.ts';
import { startFakeExpoService } from './support/fake-expo-service.ts';
import { setUpServer } from './support/set-up-server.ts';

const service = await startFakeExpoService();
afterAll(() => service.close());

// The SDK reads EXPO_BASE_URL when it is imported.
vi.stubEnv('EXPO_BASE_URL', service.url);
const { createExpoPushSender } = await import('../src/adapters/expo-push-sender.ts');

const logger = { warn: vi.fn() };
const sender = createExpoPushSender({ logger, retryDelayMs: 1 });
const server = await setUpServer({ pushSender: sender });

const CONTENT = { title: 'Incident S3', body: 'North gate – forced entry', data: { eventId: 'ev_8f2' } };

beforeEach(() => {
  Object.assign(service, { batches: [], faults: [] });
  logger.warn.mockClear();
});

function buildMessage(name = 'phone', values = {}) {
  return { ...CONTENT, isUrgent: true, pushId: `ExponentPushToken[${name}]`, ...values };
}

async function pushToNewDevice(name) {
  const admin = await createAdmin(server);
  const { pushId, ...message } = buildMessage(name);
  const device = await admin.post('/devices', { label: 'Pixel 9', platform: 'android', pushId });
  await sendPushJob.run(server.context, { orgId: admin.user.orgId, userIds: [admin.user.id], message });
  const [receiptJob] = await server.context.jobQueue.findJobs(checkPushReceiptsJob.name, {
    data: { tickets: [{ pushId }] },
  });
  return { receiptJob, getDevice: () => admin.get(`/devices/${device.id}`) };
}

test.each([
  [true, { channelId: 'urgent', interruptionLevel: 'time-sensitive' }],
  [false, { channelId: 'updates', interruptionLevel: 'active' }],
])('a message with isUrgent %s is sent with %o', async (isUrgent, expectedOptions) => {
  await sender.sendPushMessages([buildMessage('phone', { isUrgent })]);

  expect(service.batches).toMatchObject([[{ to: 'ExponentPushToken[phone]', ...CONTENT, ...expectedOptions }]]);
});

test('250 messages are sent in chunks of at most 100', async () => {
  await sender.sendPushMessages(Array.from({ length: 250 }, (_, index) => buildMessage(`phone-${index}`)));

  expect(service.batches.map((batch) => batch.length)).toEqual([100, 100, 50]);
});

test.each([
  ['emoji', '🚨'],
  ['control characters', '\u0001'],
])('a long text of %s is truncated to fit the payload limit', async (_name, character) => {
  const text = character.repeat(5000);

  const { tickets } = await sender.sendPushMessages([buildMessage('phone', { title: text, body: text })]);

  expect(tickets).toHaveLength(1);
});

test.each([429, 503, 'disconnect'])('a request is repeated after %s', async (fault) => {
  service.faults.push(fault, fault);

  await sender.sendPushMessages([buildMessage()]);

  expect(service.batches).toHaveLength(1);
});

test('a service that never answers fails with a timeout', async () => {
  service.faults.push('timeout', 'timeout', 'timeout');

  const sending = createExpoPushSender({ logger, timeoutMs: 50, retryDelayMs: 1 }).sendPushMessages([buildMessage()]);

  await expect(sending).rejects.toThrow('did not answer within 50 ms');
  await expect.poll(() => service.faults).toEqual([]);
});

test('a request that Expo rejects is not repeated', async () => {
  service.faults.push(401);

  await expect(sender.sendPushMessages([buildMessage()])).rejects.toThrow('STATUS_401');
});

test('a token of another Expo project does not block the other recipients', async () => {
  await sender.sendPushMessages([buildMessage('other-project'), buildMessage('phone')]);

  expect(service.batches.flat().map(({ to }) => to)).toContain('ExponentPushToken[phone]');
});

test('a malformed token counts as unregistered', async () => {
  const result = await sender.sendPushMessages([buildMessage('phone', { pushId: 'malformed' }), buildMessage('phone')]);

  expect(result).toMatchObject({
    unregisteredPushIds: ['malformed'],
    tickets: [{ pushId: 'ExponentPushToken[phone]' }],
  });
});

test('a receipt with another error is logged and keeps its token', async () => {
  const { tickets } = await sender.sendPushMessages([buildMessage('no-credentials')]);

  expect(await sender.getUnregisteredPushIds(tickets)).toEqual([]);
  expect(logger.warn).toHaveBeenCalledWith('push failed: InvalidCredentials');
});

test('a token that its ticket reports as unregistered is deleted', async () => {
  const { getDevice } = await pushToNewDevice('unregistered');

  expect(await getDevice()).toMatchObject({ pushId: null, receivesPush: false });
});

test('receipts are read 15 minutes after sending', async () => {
  const { receiptJob } = await pushToNewDevice('phone');

  expect((receiptJob.startAfter - receiptJob.createdOn) / 60_000).toBeCloseTo(15);
});

test('a token that its receipt reports as unregistered is deleted', async () => {
  const { receiptJob, getDevice } = await pushToNewDevice('uninstalled');

  await checkPushReceiptsJob.run(server.context, receiptJob.data);

  expect(await getDevice()).toMatchObject({ pushId: null, receivesPush: false });
});
