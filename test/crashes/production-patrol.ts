import { getSystemTime } from '@patrol/domain/rules/time';
import { DashboardSchema } from '@patrol/domain/schemas/dashboard';
import { pino } from 'pino';
import { afterAll, expect, onTestFinished } from 'vitest';
import { systemClock } from '../../app/src/adapters/clock.ts';
import { followOutdatedCollections } from '../../app/src/api/outdated-collections.ts';
import { buildEmptyValues, submitDraft } from '../../app/src/features/events/drafts.ts';
import { JPEG_BYTES } from '../../app/test/fakes/jpeg.ts';
import { createDevice } from '../../app/test/support/device.ts';
import { QUEUE_JOBS } from '../../server/src/jobs/job-list.ts';
import { startFakeExpoService } from '../../server/test/support/fake-expo-service.ts';
import { startServerProcess } from '../../server/test/support/server-process.ts';
import { setUpServer } from '../../server/test/support/set-up-server.ts';
import { createGuardApp } from '../support/guard-app.ts';
import { startPatrol } from '../support/patrol.ts';

const RETRY_DELAYS_MS = [5000, 30_000, 120_000];

/** A database and a push service for the calling file. Its in-process server only creates accounts, and runs no job. */
export async function setUpInfrastructure() {
  const server = await setUpServer({ getNow: getSystemTime, logger: pino({ level: 'silent' }) });
  for (const { name } of QUEUE_JOBS) await server.context.jobQueue.offWork(name);
  const pushService = await startFakeExpoService();
  afterAll(pushService.close);
  return { ...server, pushService, environment: { ...server.environment, EXPO_BASE_URL: pushService.url } };
}

async function startKillableProcess(environment: Record<string, string>) {
  let serverProcess = await startServerProcess(environment);
  const { url } = serverProcess;
  const killProcess = () => serverProcess.stopProcess('SIGKILL');
  onTestFinished(killProcess);
  return {
    url,
    killProcess,
    async restartProcess() {
      serverProcess = await startServerProcess({ ...environment, PORT: new URL(url).port });
    },
    hasLogged: (text: string) => serverProcess.logLines.some((line) => line.includes(text)),
  };
}

/** Follows the Dashboard with the portal's own stream code. Returns a function that gives the pass count shown. */
async function openDashboard(server, supervisor) {
  const app = createGuardApp(createDevice(server));
  onTestFinished(app.terminateApp);
  await app.signIn(supervisor);
  const { api } = app.getSessionManager().getSession();
  let dashboard;
  const stopFollowing = followOutdatedCollections(api, systemClock, {
    async refetchCollection(collection) {
      if (collection === 'dashboard') dashboard = await api.get('/dashboard', DashboardSchema);
    },
    onConnectionChange: () => undefined,
  });
  onTestFinished(stopFollowing);
  await expect.poll(() => dashboard).toBeDefined();
  return () => dashboard.liveShifts.items[0].round.scannedCount;
}

/** Like startPatrol, against the production server in a process of its own. */
export async function startProductionPatrol(infrastructure, environment = {}) {
  const serverProcess = await startKillableProcess({ ...infrastructure.environment, ...environment });
  const server = { ...infrastructure, url: serverProcess.url };
  const patrol = await startPatrol(server);
  const { admin, supervisor, app, device, shift } = patrol;
  return {
    ...patrol,
    serverProcess,
    openDashboard: () => openDashboard(server, supervisor),
    getEvents: async () => (await admin.get('/events')).items,
    async reportIncident({ photoIds = [] } = {}) {
      for (const photoId of photoIds) await device.photoStorage.storePhoto(photoId, JPEG_BYTES);
      const now = device.clock.getNow();
      const values = { ...buildEmptyValues('incident'), category: 'intrusion', severity: 3, photoIds };
      const draft = { id: device.generateId(), shiftId: shift.id, updatedAt: now, values };
      await submitDraft(app.getClient(), draft, { orgId: shift.orgId, activeShiftId: shift.id, now });
    },
    /** Fires the app's retry timers early until it has no unsent record or photo. */
    waitUntilFlushed: () =>
      expect
        .poll(() => {
          for (const delayMs of RETRY_DELAYS_MS) device.clock.fireTimers(delayMs);
          return app.countUnsent() + device.photoStorage.photos.size;
        })
        .toBe(0),
  };
}
