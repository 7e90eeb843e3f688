import type { ServerContext } from '../../context.ts';
import { runWrite, type Write } from '../../database/write.ts';
import { EVERY_DAY, type ScheduledJob } from '../../jobs/definitions.ts';
import { insertAuditEntry } from '../audit/entries.ts';
import { type ExpiredData, selectExpiredData } from './expired-data.ts';
import {
  deleteEvents,
  deleteRows,
  removeEventCoordinates,
  removeRejectedCoordinates,
  removeRejectedVisitorNames,
  removeShiftCoordinates,
  removeTaskCoordinates,
  removeVisitorNames,
} from './removal.ts';
import { getRetentionPolicy } from './retention-policy.ts';

// A batch of shifts has about 10,000 passes, which keeps its locks and its transaction short.
const BATCH_SIZE = 200;

async function applyRetentionPolicy(context: ServerContext, orgId: string): Promise<void> {
  const { mediaStorage } = context;
  const actor = { orgId, userId: null };
  let totalCount = 0;

  /** Each batch reads the policy again, so an admin who lengthens a period stops a run that has begun. */
  async function removeInBatches<Row>(
    selectRows: (expired: ExpiredData) => { limit(count: number): { execute(): Promise<Row[]> } },
    removeRows: (write: Write, rows: Row[]) => Promise<void>,
  ): Promise<void> {
    let rowCount: number;
    do {
      rowCount = await runWrite(context, actor, async (write) => {
        const policy = await getRetentionPolicy(write.transaction, orgId);
        const rows = await selectRows(selectExpiredData(write.transaction, orgId, policy, write.now))
          .limit(BATCH_SIZE)
          .execute();
        if (rows.length > 0) await removeRows(write, rows);
        return rows.length;
      });
      totalCount += rowCount;
    } while (rowCount === BATCH_SIZE);
  }

  await removeInBatches(
    ({ events }) => events,
    (write, rows) => deleteEvents(write, mediaStorage, rows),
  );
  await removeInBatches(
    ({ messages }) => messages,
    (write, rows) => deleteRows(write, 'messages', rows),
  );
  await removeInBatches(
    ({ rejections }) => rejections,
    (write, rows) => deleteRows(write, 'rejectedOperations', rows),
  );
  await removeInBatches(
    ({ namedVisits }) => namedVisits,
    (write, rows) => removeVisitorNames(write, mediaStorage, rows),
  );
  await removeInBatches(({ namedRejections }) => namedRejections, removeRejectedVisitorNames);
  await removeInBatches(({ locatedShifts }) => locatedShifts, removeShiftCoordinates);
  await removeInBatches(({ locatedEvents }) => locatedEvents, removeEventCoordinates);
  await removeInBatches(({ locatedTasks }) => locatedTasks, removeTaskCoordinates);
  await removeInBatches(({ locatedRejections }) => locatedRejections, removeRejectedCoordinates);
  if (totalCount === 0) return;
  await runWrite(context, actor, (write) =>
    insertAuditEntry(write, { action: 'erase', entity: 'organisation', entityId: orgId }),
  );
}

async function applyRetentionPolicies(context: ServerContext): Promise<void> {
  for (const { orgId } of await context.database.selectFrom('retentionPolicies').select('orgId').execute()) {
    // One organisation's failure must not make the others keep their data.
    await applyRetentionPolicy(context, orgId).catch((error) =>
      context.logger.error({ err: error, orgId }, 'retention failed'),
    );
  }
}

export const PRIVACY_SCHEDULED_JOBS: ScheduledJob[] = [
  { name: 'apply-retention', cron: EVERY_DAY, run: applyRetentionPolicies },
];
