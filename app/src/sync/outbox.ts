import type { Instant } from '@patrol/domain/rules/time';
import type { RecordedLocation } from '@patrol/domain/schemas/primitives';
import type { Operation, OperationResult, OperationType } from '@patrol/domain/schemas/sync';
import type { RowChange } from '../adapters/row-storage.ts';
import { defineTable, type LocalStore } from '../store/local-store.ts';

interface Delivery {
  /** The order of capture. The device clock cannot give it, because it can be set back. */
  sequenceNumber: number;
  capturedAt: Instant;
  /** An acknowledged entry stays until the cache holds its record, so that screens never lose sight of it. */
  state: 'awaitingLocation' | 'pending' | 'acknowledged' | 'rejected';
  /** Sent in a request of its own, ahead of the other entries. */
  isUrgent: boolean;
  errorCode: string | null;
}

export type OutboxEntry<Type extends OperationType = OperationType> = Operation<Type> & Delivery;

/** Its rows are in order of capture. */
export const outboxTable = defineTable<OutboxEntry>(
  'outbox',
  (first, second) => first.sequenceNumber - second.sequenceNumber,
);

export function isUnsent(entry: OutboxEntry): boolean {
  return entry.state === 'pending' || entry.state === 'awaitingLocation';
}

/** The operations of one type that screens apply on top of the cache. */
export function selectOperations<Type extends OperationType>(entries: OutboxEntry[], type: Type): OutboxEntry<Type>[] {
  return entries.filter((entry) => entry.type === type && entry.state !== 'rejected') as OutboxEntry<Type>[];
}

export async function appendEntry(
  store: LocalStore,
  entry: Operation & Pick<Delivery, 'capturedAt' | 'state' | 'isUrgent'>,
  otherChanges: RowChange[],
): Promise<void> {
  await store.commitChanges(() => {
    // An operation never changes once it may have been sent, so a second submit of one draft adds nothing.
    if (store.getRow(outboxTable, entry.id) !== undefined) return [];
    const sequenceNumber = (store.getRows(outboxTable).at(-1)?.sequenceNumber ?? 0) + 1;
    return [outboxTable.putRow(entry.id, { ...entry, sequenceNumber, errorCode: null }), ...otherChanges];
  });
}

/** Ends an entry's wait for a location. From then on its payload is fixed and it can be sent. */
export function releaseEntry(store: LocalStore, id: string, location: RecordedLocation | null): Promise<void> {
  return store.commitChanges(() => {
    const entry = store.getRow(outboxTable, id);
    if (entry?.state !== 'awaitingLocation') return [];
    return [
      outboxTable.putRow(id, { ...entry, payload: { ...entry.payload, ...location }, state: 'pending' } as OutboxEntry),
    ];
  });
}

export function retryEntry(store: LocalStore, { id }: OutboxEntry): Promise<void> {
  return store.commitChanges(() => {
    const entry = store.getRow(outboxTable, id);
    return entry?.state === 'rejected' ? [outboxTable.putRow(id, { ...entry, state: 'pending', errorCode: null })] : [];
  });
}

export function applyResult(entry: OutboxEntry, { status, code, fields = {} }: OperationResult): OutboxEntry {
  if (status < 300 || code === 'already_synced') return { ...entry, state: 'acknowledged' };
  return { ...entry, state: 'rejected', errorCode: Object.values(fields)[0] ?? code ?? null };
}
