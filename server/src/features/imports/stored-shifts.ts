import { addMinutes, getEarlier, getLater, type Instant } from '@patrol/domain/rules/time';
import { sql } from 'kysely';
import { matchScope } from '../../access/scope.ts';
import { matchAny } from '../../database/conditions.ts';
import { PLANNED_SHIFT_COLUMNS, type PlannedShift } from '../roster/plan.ts';
import type { ImportContext } from './import-plan.ts';

/** A file has no seconds, but a shift that was planned through the API can. */
function truncateToMinute(instant: Instant): string {
  return `${instant.slice(0, 16)}Z`;
}

export function isSameMinute(first: Instant, second: Instant): boolean {
  return truncateToMinute(first) === truncateToMinute(second);
}

export function getShiftKey(shift: Pick<PlannedShift, 'siteId' | 'guardId' | 'plannedStart'>): string {
  return `${shift.siteId} ${shift.guardId} ${truncateToMinute(shift.plannedStart)}`;
}

function selectShifts({ write, caller }: ImportContext) {
  return write.transaction.selectFrom('shifts').select(PLANNED_SHIFT_COLUMNS).where(matchScope(caller, 'shifts'));
}

/** The stored shifts that start in the same minute as any of `rows`. A cancelled shift matches no row. */
export async function loadShiftsByKey(
  context: ImportContext,
  rows: { plannedStart: Instant }[],
): Promise<Map<string, PlannedShift[]>> {
  if (rows.length === 0) return new Map();
  const starts = [...new Set(rows.map(({ plannedStart }) => truncateToMinute(plannedStart)))];
  const shifts = await selectShifts(context)
    .where('plannedStart', '>=', starts.reduce(getEarlier))
    .where('plannedStart', '<', addMinutes(starts.reduce(getLater), 1))
    .where(sql<boolean>`date_trunc('minute', planned_start) = any(${starts})`)
    .where('cancelledAt', 'is', null)
    .where('deletedAt', 'is', null)
    .execute();
  return Map.groupBy(shifts, getShiftKey);
}

export async function lockShifts(context: ImportContext, ids: string[]): Promise<Map<string, PlannedShift>> {
  const shifts = await selectShifts(context).where(matchAny('id', ids)).forNoKeyUpdate().execute();
  return new Map(shifts.map((shift) => [shift.id, shift]));
}
