import { MAX_JSON_BODY_BYTES, MAX_SYNC_OPERATION_COUNT } from '@patrol/domain/limits';
import { SyncResponseSchema } from '@patrol/domain/schemas/sync';
import type { Clock } from '../adapters/clock.ts';
import type { ApiClient } from '../api/api-client.ts';
import { AppError } from '../app-error.ts';
import type { LocalStore } from '../store/local-store.ts';
import { applyResult, isUnsent, type OutboxEntry, outboxTable } from './outbox.ts';

// A data plan that is throttled to 32 kbit/s carries 40 kB within the 10 s timeout, which has to include the
// TLS handshake and the response.
const FIRST_BATCH_BYTES = 16_000;

/** The first batch of a run is small, so that every retry makes progress on a slow link. Each success doubles it. */
function getMaxBatchBytes(sentBatchCount: number): number {
  return Math.min(FIRST_BATCH_BYTES * 2 ** sentBatchCount, MAX_JSON_BODY_BYTES / 2);
}

function toOperation({ id, type, payload }: OutboxEntry) {
  return { id, type, payload };
}

/** The oldest unsent entries that fit one request. To keep the order, it stops at one that waits for its location. */
export function selectBatch(entries: OutboxEntry[], isUrgent: boolean, sentBatchCount: number): OutboxEntry[] {
  const maxByteCount = getMaxBatchBytes(sentBatchCount);
  const encoder = new TextEncoder();
  const batch: OutboxEntry[] = [];
  let byteCount = 0;
  for (const entry of entries) {
    if (!isUnsent(entry) || entry.isUrgent !== isUrgent) continue;
    byteCount += encoder.encode(JSON.stringify(toOperation(entry))).length;
    const isFull = batch.length === MAX_SYNC_OPERATION_COUNT || (batch.length > 0 && byteCount > maxByteCount);
    if (isFull || entry.state === 'awaitingLocation') break;
    batch.push(entry);
  }
  return batch;
}

/** An entry changes state only on a result that names it. Any other outcome leaves the batch to be sent again. */
export async function sendBatch(api: ApiClient, store: LocalStore, clock: Clock, batch: OutboxEntry[]): Promise<void> {
  const operations = batch.map(toOperation);
  const { results } = await api.post('/sync', SyncResponseSchema, { deviceSentAt: clock.getNow(), operations });
  const updatedEntries = batch.map((entry, index) => {
    const result = results[index];
    if (result?.id !== entry.id || result.status >= 500) {
      throw new AppError('network_error', `the sync response has no final result for operation ${entry.id}`);
    }
    return applyResult(entry, result);
  });
  await store.commitChanges(() => updatedEntries.map((entry) => outboxTable.putRow(entry.id, entry)));
}
