import type { ServerContext } from '../context.ts';
import { runWrite, type Write } from '../database/write.ts';

/** Runs `applyWrite` for each of `records` in a transaction of its own, so that one failure does not block the rest. */
export async function runRecordWrites(
  context: ServerContext,
  records: { orgId: string; id: string }[],
  applyWrite: (write: Write, id: string) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const { orgId, id } of records) {
    try {
      await runWrite(context, { orgId, userId: null }, (write) => applyWrite(write, id));
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} of ${records.length} writes failed`);
}
