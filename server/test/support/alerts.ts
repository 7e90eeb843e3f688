import { addMinutes } from '@patrol/domain/rules/time';
import { SCHEDULED_JOBS } from '../../src/jobs/job-list.ts';
import { closeContext, openContext } from '../../src/server.ts';
import { createAgency } from './agency.ts';
import { buildOperation, buildPass, buildStart } from './operations.ts';
import type { TestServer } from './test-server.ts';

/** 18:00 at the site. */
const PLANNED_START = '2027-02-01T17:00:00.000Z';

/** The instant that many minutes after the planned start. */
export function getTimeAt(minutes: number) {
  return addMinutes(PLANNED_START, minutes);
}

/** An agency whose shift is planned from 18:00 to 02:00, with the server's clock stopped at 18:00. */
export async function createAlertScenario(server: TestServer, { isStarted = true, ...agencyOptions } = {}) {
  server.clock.setTime(PLANNED_START);
  const agency = await createAgency(server, agencyOptions);
  const { admin, guard, shift, checkpoints } = agency;
  if (isStarted) await guard.syncOperations(buildStart(shift));
  return {
    ...agency,
    getAlerts: async () => (await admin.get('/alerts')).items,
    buildAction: (type, values = {}) =>
      buildOperation(type, { shiftId: shift.id, occurredAt: server.clock.getNow(), ...values }),
    buildRound: (minutes: number) =>
      checkpoints.map((checkpoint) => buildPass(shift, checkpoint, { scannedAt: getTimeAt(minutes) })),
    async runJobsAt(minutes: number) {
      server.clock.setTime(getTimeAt(minutes));
      await server.runScheduledJobs();
    },
  };
}

/** Starts new server instances on the same database, runs the scheduled jobs on all at once, and stops them. */
export async function runJobsOnNewInstances(server: TestServer, instanceCount: number) {
  const contexts = [];
  while (contexts.length < instanceCount) contexts.push(await openContext(server.context));
  for (const job of SCHEDULED_JOBS) await Promise.all(contexts.map((context) => job.run(context)));
  await Promise.all(contexts.map(closeContext));
}
