import { evaluateScan, type Scan, type ScanResult } from '@patrol/domain/rules/scan';
import type { Instant } from '@patrol/domain/rules/time';
import type { Shift } from '@patrol/domain/schemas/shifts';
import type { LocalStore } from '../../store/local-store.ts';
import { getCacheSection } from '../../sync/cache.ts';
import type { GuardClient } from '../../sync/guard-client.ts';
import { type OutboxEntry, outboxTable } from '../../sync/outbox.ts';
import { getRouteCheckpoints } from './local-shifts.ts';

export function startShift(
  client: GuardClient,
  shift: Shift,
  occurredAt: Instant,
  reason: string | null,
): Promise<void> {
  const schedule = { shiftVersion: shift.version, routeId: shift.routeId, routeVersion: shift.routePlan?.version };
  return client.enqueueFieldAction('startShift', { shiftId: shift.id, occurredAt, reason, ...schedule });
}

function getLastScannedAt(store: LocalStore, shiftId: string, checkpointId: string): Instant | undefined {
  const isMatch = (pass: { shiftId: string; checkpointId: string }) =>
    pass.checkpointId === checkpointId && pass.shiftId === shiftId;
  const isQueuedMatch = (entry: OutboxEntry): entry is OutboxEntry<'createPass'> =>
    entry.type === 'createPass' && entry.state !== 'rejected' && isMatch(entry.payload);
  const lastPass =
    store.getRows(outboxTable).findLast(isQueuedMatch)?.payload ?? getCacheSection(store, 'passes')?.findLast(isMatch);
  return lastPass?.scannedAt;
}

/** Resolves to `accepted` only after the pass is on disk. Call it for one scan at a time. */
export async function recordScan(client: GuardClient, shift: Shift, scan: Scan, now: Instant): Promise<ScanResult> {
  const result = evaluateScan(scan, {
    routeCheckpoints: getRouteCheckpoints(shift, getCacheSection(client.store, 'checkpoints') ?? []),
    getLastScannedAt: (checkpointId) => getLastScannedAt(client.store, shift.id, checkpointId),
    now,
  });
  if (result.type === 'accepted') {
    const reason = scan.method === 'manual' ? scan.reason : null;
    await client.enqueueFieldAction('createPass', {
      shiftId: shift.id,
      checkpointId: result.checkpoint.id,
      scannedAt: now,
      method: scan.method,
      reason,
    });
  }
  return result;
}
