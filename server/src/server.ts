import type { FastifyInstance } from 'fastify';
import { createSmtpMailSender } from './adapters/mail-sender.ts';
import { createDiskMediaStorage } from './adapters/media-storage.ts';
import type { ServerContext, ServerDependencies } from './context.ts';
import { BATCH_POOL_OPTIONS, createBatchRunner } from './database/batched-statement.ts';
import { openChangeBus } from './database/change-bus.ts';
import { connectPool, createDatabase } from './database/connection.ts';
import { migrateDatabase } from './database/migrate.ts';
import { createHttpServer } from './http/http-server.ts';
import { openJobQueue, startQueueWorkers } from './jobs/queue.ts';

/** Connects to the database and migrates it. */
export async function openContext(dependencies: ServerDependencies): Promise<ServerContext> {
  const { settings, logger } = dependencies;
  const pool = await connectPool(settings.DATABASE_URL, logger);
  const database = createDatabase(pool);
  await migrateDatabase(database);
  const batchPool = await connectPool(settings.DATABASE_URL, logger, BATCH_POOL_OPTIONS);
  return {
    ...dependencies,
    pool,
    database,
    batchPool,
    runBatched: createBatchRunner(batchPool),
    changeBus: await openChangeBus(settings.DATABASE_URL, logger),
    jobQueue: await openJobQueue(settings.DATABASE_URL, logger),
    mailSender: createSmtpMailSender(settings.SMTP_URL, settings.MAIL_FROM),
    mediaStorage: createDiskMediaStorage(settings.MEDIA_DIRECTORY),
  };
}

export async function closeContext(context: ServerContext): Promise<void> {
  await context.jobQueue.stop();
  await context.changeBus.close();
  await context.batchPool.end();
  await context.pool.end();
}

/** Starts the queue workers and builds the HTTP server. Closing the HTTP server closes `context` too. */
export async function createServer(context: ServerContext): Promise<FastifyInstance> {
  await startQueueWorkers(context);
  const httpServer = await createHttpServer(context);
  httpServer.addHook('onClose', () => closeContext(context));
  return httpServer;
}
