import { addDays, type Instant } from '@patrol/domain/rules/time';
import { type GuardCache, GuardCacheResponseSchema } from '@patrol/domain/schemas/guard-cache';
import type { RowChange } from '../adapters/row-storage.ts';
import type { ApiClient } from '../api/api-client.ts';
import { defineTable, type LocalStore } from '../store/local-store.ts';
import { type OutboxEntry, outboxTable, selectOperations } from './outbox.ts';

/** One row per section of the guard cache, and one with its CacheMetadata. */
export const cacheTable = defineTable<unknown>('cache');

interface CacheMetadata {
  hashes: string;
  refreshedAt: Instant;
}

const METADATA_ROW_ID = 'metadata';
const MAX_CACHE_AGE_DAYS = 7;

function getCacheMetadata(store: LocalStore): CacheMetadata | undefined {
  return store.getRow(cacheTable, METADATA_ROW_ID) as CacheMetadata | undefined;
}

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

/** A refresh replaces old data. On a phone that stays offline it expires instead, once no cached shift needs it. */
function getExpiryDeletions(store: LocalStore, now: Instant): RowChange[] {
  const metadata = getCacheMetadata(store);
  const isExpired = metadata !== undefined && now > addDays(metadata.refreshedAt, MAX_CACHE_AGE_DAYS);
  const isInUse = getCacheSection(store, 'shifts')?.some(({ plannedEnd }) => now < addDays(plannedEnd, 1));
  // The profile stays, because it keeps the guard signed in.
  return isExpired && !isInUse ? getSyncedDataDeletions(store).filter(({ id }) => id !== 'profile') : [];
}

export async function refreshCache(api: ApiClient, store: LocalStore, now: Instant): Promise<void> {
  await store.commitChanges(() => getExpiryDeletions(store, now));
  // Only what was acknowledged before the request is certain to be in the response.
  const cachedIds = new Set(getAcknowledgedEntries(store).map(({ id }) => id));
  const knownHashes = getCacheMetadata(store)?.hashes;
  const { hashes, changedSections } = await api.get('/guard-cache', GuardCacheResponseSchema, { hashes: knownHashes });

  await store.commitChanges(() => {
    const newerEntries = store.getRows(outboxTable).filter(({ id }) => !cachedIds.has(id));
    if (changedSections.shifts && lacksStartedShift(changedSections.shifts, newerEntries)) return [];
    return [
      ...Object.entries(changedSections).map(([name, section]) => cacheTable.putRow(name, section)),
      cacheTable.putRow(METADATA_ROW_ID, { hashes, refreshedAt: now }),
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
