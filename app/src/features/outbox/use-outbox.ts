import { useSyncExternalStore } from 'react';
import type { SyncStatus } from '../../sync/guard-client.ts';
import { isUnsent, type OutboxEntry, outboxTable } from '../../sync/outbox.ts';
import { isUploadRejected, type PhotoUpload, photoUploadTable } from '../../sync/photo-uploads.ts';
import { useGuardClient, useLocalRows } from './use-guard-client.ts';

/** The number of records and photos that the server does not have yet. */
export function useUnsentCount(): number {
  const unsentUploads = useLocalRows(photoUploadTable).filter((upload) => !isUploadRejected(upload));
  return useLocalRows(outboxTable).filter(isUnsent).length + unsentUploads.length;
}

export function useRejectedEntries(): OutboxEntry[] {
  return useLocalRows(outboxTable).filter(({ state }) => state === 'rejected');
}

export function useRejectedUploads(): PhotoUpload[] {
  return useLocalRows(photoUploadTable).filter(isUploadRejected);
}

export function useRejectedCount(): number {
  return useRejectedEntries().length + useRejectedUploads().length;
}

export function useSyncStatus(): SyncStatus {
  const { syncStatus } = useGuardClient();
  return useSyncExternalStore(syncStatus.subscribe, syncStatus.getValue);
}
