import { MAX_JSON_BODY_BYTES, MAX_SYNC_OPERATION_COUNT } from '@patrol/domain/limits';
import { SyncResponseSchema } from '@patrol/domain/schemas/sync';
import type { Clock } from '../adapters/clock.ts';
import type { ApiClient } from '../api/api-client.ts';
import { AppError } from '../app-error.ts';
import type { LocalStore } from '../store/local-store.ts';
import { applyResult, type OutboxEntry, outboxTable } from './outbox.ts';

// A 100 kbit/s link carries this much within the request timeout. It is far below the server's limit
// even if every character takes three bytes.
const MAX_BATCH_CHARACTERS = MAX_JSON_BODY_BYTES / 16;

/** The longest prefix that fits one request. It stops at an entry that waits for its location, to keep the order. */
export function selectBatch(unsentEntries: OutboxEntry[]): OutboxEntry[] {
  const batch: OutboxEntry[] = [];
  let characterCount = 0;
  for (const entry of unsentEntries.slice(0, MAX_SYNC_OPERATION_COUNT)) {
    characterCount += JSON.stringify(entry.payload).length;
    if (entry.state !== 'pending' || (batch.length > 0 && characterCount > MAX_BATCH_CHARACTERS)) break;
    batch.push(entry);
  }
  return batch;
}

/** An entry changes state only on a result that names it. Any other outcome leaves the batch to be sent again. */
export async function sendBatch(api: ApiClient, store: LocalStore, clock: Clock, batch: OutboxEntry[]): Promise<void> {
  const operations = batch.map(({ id, type, payload }) => ({ id, type, payload }));
  const { results } = await api.post('/sync', SyncResponseSchema, { deviceSentAt: clock.getNow(), operations });
  const answeredEntries = batch.map((entry, index) => {
    const result = results[index];
    if (result?.id !== entry.id || result.status >= 500) {
      throw new AppError('network_error', `the sync response has no final result for operation ${entry.id}`);
    }
    return applyResult(entry, result);
  });
  await store.commitChanges(() => answeredEntries.map((entry) => outboxTable.putRow(entry.id, entry)));
}
