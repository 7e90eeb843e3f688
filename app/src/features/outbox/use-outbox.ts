import { useSyncExternalStore } from 'react';
import type { SyncStatus } from '../../sync/guard-client.ts';
import { isUnsent, outboxTable } from '../../sync/outbox.ts';
import { isUploadRejected, photoUploadTable } from '../../sync/photo-uploads.ts';
import { useGuardClient, useLocalRows } from './use-guard-client.ts';

/** The number of records and photos that the server does not have yet. */
export function useUnsentCount(): number {
  const unsentUploads = useLocalRows(photoUploadTable).filter((upload) => !isUploadRejected(upload));
  return useLocalRows(outboxTable).filter(isUnsent).length + unsentUploads.length;
}

export function useRejectedCount(): number {
  const rejectedUploads = useLocalRows(photoUploadTable).filter(isUploadRejected);
  return useLocalRows(outboxTable).filter(({ state }) => state === 'rejected').length + rejectedUploads.length;
}

export function useSyncStatus(): SyncStatus {
  const { syncStatus } = useGuardClient();
  return useSyncExternalStore(syncStatus.subscribe, syncStatus.getValue);
}
