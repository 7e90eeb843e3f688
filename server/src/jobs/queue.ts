import { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { ServerContext } from '../context.ts';
import { QUEUE_JOBS, SCHEDULED_JOBS } from './job-list.ts';

/** Retries for about two hours, with delays that grow from 2 s to 5 min. */
const RETRY_OPTIONS = { retryLimit: 30, retryDelay: 2, retryBackoff: true, retryDelayMax: 300 };

/** Job data can hold names and message texts. Together these two delete a finished job within an hour. */
const FINISHED_JOB_SECONDS = 30 * 60;
const MAINTENANCE_INTERVAL_SECONDS = 15 * 60;

/** A job whose instance was killed is retried once its heartbeat is missed. By default that takes 15 min. */
const HEARTBEAT_SECONDS = 10;

export async function openJobQueue(databaseUrl: string, logger: Logger): Promise<PgBoss> {
  const jobQueue = new PgBoss({
    connectionString: databaseUrl,
    max: 4,
    useListenNotify: true,
    superviseIntervalSeconds: HEARTBEAT_SECONDS,
    monitorIntervalSeconds: HEARTBEAT_SECONDS,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
  });
  jobQueue.on('error', (error) => logger.warn(`job queue error: ${error.message}`));
  await jobQueue.start();
  for (const job of QUEUE_JOBS) {
    await jobQueue.createQueue(job.name, {
      notify: true,
      heartbeatSeconds: HEARTBEAT_SECONDS,
      deleteAfterSeconds: FINISHED_JOB_SECONDS,
      ...RETRY_OPTIONS,
    });
  }
  // The next tick repeats a scheduled job, so it needs no retry and at most one queued run.
  for (const job of SCHEDULED_JOBS) await jobQueue.createQueue(job.name, { policy: 'short', retryLimit: 0 });
  return jobQueue;
}

async function logFailure(logger: Logger, jobName: string, run: Promise<void>): Promise<void> {
  try {
    await run;
  } catch (error) {
    logger.error({ err: error, jobName }, 'job failed');
    throw error;
  }
}

export async function startQueueWorkers(context: ServerContext): Promise<void> {
  for (const job of QUEUE_JOBS) {
    await context.jobQueue.work<object>(
      job.name,
      { burstWhenBatchFull: true, notifyPollingIntervalSeconds: 2 },
      async (entries) => {
        for (const { data } of entries) await logFailure(context.logger, job.name, job.run(context, data));
      },
    );
  }
}

export async function startSchedules(context: ServerContext): Promise<void> {
  for (const job of SCHEDULED_JOBS) {
    await context.jobQueue.schedule(job.name, job.cron);
    await context.jobQueue.work(job.name, () => logFailure(context.logger, job.name, job.run(context)));
  }
}
