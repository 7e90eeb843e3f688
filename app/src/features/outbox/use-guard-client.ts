import type { GuardCache } from '@patrol/domain/schemas/guard-cache';
import type { OperationType } from '@patrol/domain/schemas/sync';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import type { LocalStore, LocalTable } from '../../store/local-store.ts';
import { cacheTable, getCacheSection } from '../../sync/cache.ts';
import type { GuardClient } from '../../sync/guard-client.ts';
import { type OutboxEntry, outboxTable, selectOperations } from '../../sync/outbox.ts';
import { useUserSession } from '../auth/use-session.ts';

const NO_ROWS: never[] = [];

export function useGuardClient(): GuardClient {
  return useUserSession().guardClient;
}

/** `selectValue` must return the same value for as long as the table is unchanged. */
function useStoreValue<Value>(tableName: string, selectValue: (store: LocalStore) => Value): Value {
  const { store } = useGuardClient();
  const subscribe = useCallback((listener: () => void) => store.subscribe(tableName, listener), [store, tableName]);
  return useSyncExternalStore(subscribe, () => selectValue(store));
}

export function useLocalRows<Row>(table: LocalTable<Row>): Row[] {
  return useStoreValue(table.name, (store) => store.getRows(table));
}

/** The server's state at the latest refresh, and empty before the first. */
export function useCacheSection<Name extends Exclude<keyof GuardCache, 'profile'>>(name: Name): GuardCache[Name] {
  return useStoreValue(cacheTable.name, (store) => getCacheSection(store, name)) ?? NO_ROWS;
}

export function useHasCache(): boolean {
  return useStoreValue(cacheTable.name, (store) => getCacheSection(store, 'shifts') !== undefined);
}

/** The operations to apply on top of the cache. One may be in the cache already, so applying it must be idempotent. */
export function useOperations<Type extends OperationType>(type: Type): OutboxEntry<Type>[] {
  const entries = useLocalRows(outboxTable);
  return useMemo(() => selectOperations(entries, type), [entries, type]);
}
