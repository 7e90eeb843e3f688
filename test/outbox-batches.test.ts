import { MAX_JSON_BODY_BYTES } from '@patrol/domain/limits';
import { expect, test } from 'vitest';
import { selectBatch } from '../app/src/sync/send-outbox.ts';

/** After so many successes, only the server's limits bound a batch. */
const SENT_BATCH_COUNT = 20;

function buildEntry(values = {}) {
  return { id: 'operation-id', type: 'createMessage', payload: {}, state: 'pending', isUrgent: false, ...values };
}

test('a batch has at most 500 operations', () => {
  expect(selectBatch(Array(501).fill(buildEntry()), false, SENT_BATCH_COUNT)).toHaveLength(500);
});

test('a batch of multi-byte texts fits the request body limit', () => {
  const entries = Array(100).fill(buildEntry({ payload: { body: '€'.repeat(10_000) } }));

  const batch = selectBatch(entries, false, SENT_BATCH_COUNT);

  expect(Buffer.byteLength(JSON.stringify(batch))).toBeLessThan(MAX_JSON_BODY_BYTES);
});

test('an operation that exceeds the size of the first batch is sent alone', () => {
  const largeEntry = buildEntry({ payload: { body: '€'.repeat(10_000) } });

  expect(selectBatch([largeEntry, buildEntry()], false, 0)).toEqual([largeEntry]);
});

test('a batch ends before an operation that waits for its location', () => {
  const entries = [buildEntry({ id: 'first' }), buildEntry({ state: 'awaitingLocation' }), buildEntry({ id: 'third' })];

  expect(selectBatch(entries, false, 0)).toMatchObject([{ id: 'first' }]);
});
