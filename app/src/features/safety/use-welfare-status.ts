import { addMinutes, getLater, type Instant } from '@patrol/domain/rules/time';
import type { Shift } from '@patrol/domain/schemas/shifts';
import { isUnsent, type OutboxEntry, outboxTable } from '../../sync/outbox.ts';
import { useCacheSection, useLocalRows } from '../outbox/use-guard-client.ts';
import { useShiftSite } from '../patrol/use-local-shifts.ts';

interface WelfareStatus {
  dueAt: Instant;
  /** The server does not know of the latest record, so its deadline is earlier than `dueAt`. */
  hasUnsentRecord: boolean;
}

function isShiftRecord({ payload, state }: OutboxEntry, shiftId: string): boolean {
  return state !== 'rejected' && 'shiftId' in payload && payload.shiftId === shiftId;
}

/** Null without a started shift, or if its site has no welfare check interval. */
export function useWelfareStatus(shift: Shift | undefined): WelfareStatus | null {
  const intervalMinutes = useShiftSite(shift)?.welfareCheckMinutes;
  const cachedRecord = useCacheSection('lastRecords').find(({ shiftId }) => shiftId === shift?.id);
  const entries = useLocalRows(outboxTable);
  if (!shift?.actualStart || !intervalMinutes) return null;

  const records = entries.filter((entry) => isShiftRecord(entry, shift.id));
  const lastRecordAt = records.reduce(
    (latest, { capturedAt }) => getLater(latest, capturedAt),
    cachedRecord?.lastRecordAt ?? shift.actualStart,
  );
  return { dueAt: addMinutes(lastRecordAt, intervalMinutes), hasUnsentRecord: records.some(isUnsent) };
}
