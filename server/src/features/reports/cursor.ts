import { setImmediate } from 'node:timers/promises';
import { type Expression, sql } from 'kysely';
import type { Database } from '../../database/connection.ts';

/** A batch occupies the event loop for about 10 ms. */
const ROWS_PER_BATCH = 500;

/** Reads `query` through a cursor, so that its size does not affect memory. No batch is empty. */
export async function forEachBatch<Row>(
  transaction: Database,
  query: Expression<Row>,
  processBatch: (rows: Row[]) => Promise<void>,
): Promise<void> {
  const fetchBatch = () => sql<Row>`fetch ${sql.lit(ROWS_PER_BATCH)} from report_rows`.execute(transaction);
  await sql`declare report_rows no scroll cursor for ${query}`.execute(transaction);
  let batch = await fetchBatch();
  while (batch.rows.length > 0) {
    // setImmediate lets the driver send the next fetch first, so that PostgreSQL works while this batch is processed.
    [batch] = await Promise.all([fetchBatch(), setImmediate(batch.rows).then(processBatch)]);
  }
}
