import { type GuardCache, GuardCacheResponseSchema } from '@patrol/domain/schemas/guard-cache';
import type { RowChange } from '../adapters/row-storage.ts';
import type { ApiClient } from '../api/api-client.ts';
import { defineTable, type LocalStore } from '../store/local-store.ts';
import { type OutboxEntry, outboxTable, selectOperations } from './outbox.ts';

/** One row per section of the guard cache, and one with the sections' hashes. */
export const cacheTable = defineTable<unknown>('cache');

const HASHES_ROW_ID = 'hashes';

/** Undefined until the first refresh. */
export function getCacheSection<Name extends keyof GuardCache>(
  store: LocalStore,
  name: Name,
): GuardCache[Name] | undefined {
  return store.getRow(cacheTable, name) as GuardCache[Name] | undefined;
}

function getAcknowledgedEntries(store: LocalStore): OutboxEntry[] {
  return store.getRows(outboxTable).filter((entry) => entry.state === 'acknowledged');
}

/** A Start reactivates a cancelled shift, so the phone keeps that shift until the server has seen the Start. */
function lacksStartedShift(shifts: GuardCache['shifts'], entries: OutboxEntry[]): boolean {
  return selectOperations(entries, 'startShift').some(
    ({ payload }) => !shifts.some(({ id }) => id === payload.shiftId),
  );
}

export async function refreshCache(api: ApiClient, store: LocalStore): Promise<void> {
  // Only what was acknowledged before the request is certain to be in the response.
  const cachedIds = new Set(getAcknowledgedEntries(store).map(({ id }) => id));
  const knownHashes = store.getRow(cacheTable, HASHES_ROW_ID) as string | undefined;
  const { hashes, changedSections } = await api.get('/guard-cache', GuardCacheResponseSchema, { hashes: knownHashes });

  await store.commitChanges(() => {
    const newerEntries = store.getRows(outboxTable).filter(({ id }) => !cachedIds.has(id));
    if (changedSections.shifts && lacksStartedShift(changedSections.shifts, newerEntries)) return [];
    return [
      ...Object.entries(changedSections).map(([name, section]) => cacheTable.putRow(name, section)),
      ...(hashes === knownHashes ? [] : [cacheTable.putRow(HASHES_ROW_ID, hashes)]),
      ...[...cachedIds].map((id) => outboxTable.deleteRow(id)),
    ];
  });
}

/** The changes that remove everything that the server also has. Unsent and rejected operations stay. */
export function getSyncedDataDeletions(store: LocalStore): RowChange[] {
  return [
    ...store.getRowIds(cacheTable).map((id) => cacheTable.deleteRow(id)),
    ...getAcknowledgedEntries(store).map(({ id }) => outboxTable.deleteRow(id)),
  ];
}
