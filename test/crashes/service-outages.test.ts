import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startInbox } from '../../server/dev/inbox.ts';
import { generateEmail } from '../../server/test/support/agency.ts';
import { registerPushDevice } from '../../server/test/support/push.ts';
import { setUpInfrastructure, startProductionPatrol } from './production-patrol.ts';
import { lockTable } from './table-lock.ts';

const infrastructure = await setUpInfrastructure();
const { pushService, environment } = infrastructure;

function getPushes(eventId: string) {
  return pushService.batches.flat().filter(({ data }) => data.eventId === eventId);
}

/** Drops the pooled, the listening and the job queue's connections while a transaction stores an incident. */
async function dropConnectionsDuringReport({ reportIncident, waitUntilFlushed }) {
  const lock = await lockTable(environment.DATABASE_URL, 'events');
  await reportIncident();
  await lock.waitForBlockedWrite();
  await lock.terminateOtherConnections();
  await lock.releaseLock();
  await waitUntilFlushed();
}

test('an incident whose database connection is dropped is stored once and pushed', async () => {
  const patrol = await startProductionPatrol(infrastructure);
  await registerPushDevice(infrastructure, patrol.supervisor);

  await dropConnectionsDuringReport(patrol);

  const events = await patrol.getEvents();
  expect(events).toMatchObject([{ number: 1 }]);
  await expect.poll(() => getPushes(events[0].id)).toHaveLength(1);
});

test('after all database connections were dropped, an open Dashboard follows new passes', async () => {
  const { app, checkpoints, ...patrol } = await startProductionPatrol(infrastructure);
  const getShownPassCount = await patrol.openDashboard();

  await dropConnectionsDuringReport(patrol);

  // The refetch after the reconnection can show one pass without any notification, so there are several.
  for (const [index, checkpoint] of checkpoints.entries()) {
    await app.scanCheckpoint(checkpoint);
    await expect.poll(getShownPassCount).toBe(index + 1);
  }
});

test('an invitation is delivered once the mail server is back', async () => {
  const stoppedInbox = await startInbox();
  const { admin, serverProcess } = await startProductionPatrol(infrastructure, { SMTP_URL: stoppedInbox.smtpUrl });
  const email = generateEmail();
  await stoppedInbox.close();
  await admin.post('/users', { email, name: 'Gus Guard', role: 'guard', siteIds: [] });
  await expect.poll(() => serverProcess.hasLogged('job failed')).toBe(true);

  const inbox = await startInbox(Number(new URL(stoppedInbox.smtpUrl).port));
  onTestFinished(inbox.close);

  await expect.poll(() => inbox.mails).toMatchObject([{ to: email }]);
});

test('an incident is pushed once the push service is back', async () => {
  const { supervisor, serverProcess, reportIncident, getEvents } = await startProductionPatrol(infrastructure);
  await registerPushDevice(infrastructure, supervisor);
  pushService.faults = Array(100).fill(503);
  await reportIncident();
  await expect.poll(() => serverProcess.hasLogged('job failed')).toBe(true);
  const [event] = await getEvents();

  pushService.faults = [];

  await expect.poll(() => getPushes(event.id)).toHaveLength(1);
});

test('a photo stays on the phone while the media disk rejects writes, and uploads afterwards', async () => {
  const { admin, app, device, shift, ...patrol } = await startProductionPatrol(infrastructure);
  // Permissions do not restrict root, so a file at the path of the organisation's directory makes the writes fail.
  const blockingPath = path.join(environment.MEDIA_DIRECTORY, 'org', shift.orgId);
  await mkdir(path.dirname(blockingPath), { recursive: true });
  await writeFile(blockingPath, '');
  await patrol.reportIncident({ photoIds: ['photo-1'] });
  await app.syncNow();
  expect(device.photoStorage.photos.size).toBe(1);

  await rm(blockingPath);
  await patrol.waitUntilFlushed();

  const [{ photoKeys }] = await patrol.getEvents();
  expect(await admin.request('GET', `/media/${photoKeys[0]}`)).toMatchObject({ status: 200 });
});
