import { setImmediate } from 'node:timers/promises';
import { pino } from 'pino';
import { createRecordingPushSender } from '../../dev/recording-push-sender.ts';
import type { ServerDependencies } from '../../src/context.ts';
import { SCHEDULED_JOBS } from '../../src/jobs/job-list.ts';
import { createServer, openContext } from '../../src/server.ts';
import { parseSettings } from '../../src/settings.ts';
import { createFakeClock } from './fake-clock.ts';
import { createInfrastructure } from './infrastructure.ts';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on its own database, media directory and SMTP inbox. Scheduled jobs run only when called. */
export async function startTestServer(
  { getNow, ...overrides }: Partial<ServerDependencies> = {},
  infrastructure = createInfrastructure(),
) {
  const { environment, mails, deleteInfrastructure } = await infrastructure;
  const pushSender = createRecordingPushSender();
  const clock = createFakeClock(getNow);
  const context = await openContext({
    settings: parseSettings(environment),
    logger: pino({ level: 'error' }),
    pushSender,
    getNow: clock.getNow,
    portalDirectory: null,
    ...overrides,
  });
  const httpServer = await createServer(context);
  const url = await httpServer.listen({ host: '127.0.0.1', port: 0 });
  // The port is known only now, and links in emails need it.
  context.settings.PUBLIC_URL = url;

  return {
    url,
    context,
    environment,
    clock,
    mails,
    pushMessages: pushSender.messages,
    async runScheduledJobs() {
      for (const job of SCHEDULED_JOBS) await job.run(context);
    },
    async close() {
      // The handler of a request that its client aborted keeps running, and close() does not wait for it.
      const pools = [context.pool, context.batchPool];
      while (pools.some((pool) => pool.idleCount < pool.totalCount)) await setImmediate();
      const closing = httpServer.close();
      httpServer.server.closeAllConnections();
      await closing;
      await deleteInfrastructure();
    },
  };
}
