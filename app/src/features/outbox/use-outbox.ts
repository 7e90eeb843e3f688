import { useSyncExternalStore } from 'react';
import type { SyncStatus } from '../../sync/guard-client.ts';
import { isUnsent, outboxTable } from '../../sync/outbox.ts';
import { photoUploadTable } from '../../sync/photo-uploads.ts';
import { useGuardClient, useLocalRows } from './use-guard-client.ts';

/** The number of records and photos that the server does not have yet. */
export function useUnsentCount(): number {
  return useLocalRows(outboxTable).filter(isUnsent).length + useLocalRows(photoUploadTable).length;
}

export function useRejectedCount(): number {
  return useLocalRows(outboxTable).filter(({ state }) => state === 'rejected').length;
}

export function useSyncStatus(): SyncStatus {
  const { syncStatus } = useGuardClient();
  return useSyncExternalStore(syncStatus.subscribe, syncStatus.getValue);
}
