import type { Instant } from '@patrol/domain/rules/time';
import type { Transaction } from 'kysely';
import { fromKysely } from 'pg-boss';
import type { ServerContext } from '../context.ts';
import type { QueueJob } from '../jobs/definitions.ts';
import type { Change } from './change-bus.ts';
import type { Tables } from './tables.ts';

/** Who a write is attributed to. `userId` is null for a scheduled job or the command line. */
interface Actor {
  orgId: string;
  userId: string | null;
}

/** One transaction in one organisation, with the side effects that must happen only if it commits. */
export interface Write extends Actor {
  transaction: Transaction<Tables>;
  now: Instant;
  publishChange(change: Omit<Change, 'orgId'>): void;
  enqueueJob<Data extends object>(job: QueueJob<Data>, data: Data): Promise<void>;
  enqueueJobs<Data extends object>(job: QueueJob<Data>, dataList: Data[]): Promise<void>;
}

export async function runWrite<Result>(
  context: ServerContext,
  { orgId, userId }: Actor,
  applyWrite: (write: Write) => Promise<Result>,
): Promise<Result> {
  const changes: Change[] = [];
  const result = await context.database.transaction().execute((transaction) =>
    applyWrite({
      orgId,
      userId,
      transaction,
      now: context.getNow(),
      publishChange: (change) => changes.push({ ...change, orgId }),
      async enqueueJob(job, data) {
        await context.jobQueue.send(job.name, data, { db: fromKysely(transaction) });
      },
      async enqueueJobs(job, dataList) {
        const entries = dataList.map((data) => ({ data }));
        await context.jobQueue.insert(job.name, entries, { db: fromKysely(transaction) });
      },
    }),
  );
  for (const change of changes) context.changeBus.publishChange(change);
  return result;
}
