import { hasSameTimes } from '@patrol/domain/rules/roster';
import type { ShiftInput } from '@patrol/domain/schemas/roster';
import { acquireAdvisoryLock } from '../../database/advisory-lock.ts';
import type { Write } from '../../database/write.ts';
import type { ShiftRow } from '../shifts/tables.ts';

/** The columns of a stored shift that planning reads. */
export const PLANNED_SHIFT_COLUMNS = [
  'id',
  'version',
  'siteId',
  'routeId',
  'guardId',
  'seriesId',
  'plannedStart',
  'plannedEnd',
  'actualStart',
  'status',
  'flags',
  'lastRecordAt',
] as const;

export type PlannedShift = Pick<ShiftRow, (typeof PLANNED_SHIFT_COLUMNS)[number]>;

/** A shift to create, or with `current` a locked shift to change. */
export interface ShiftPlan {
  current?: PlannedShift;
  next: ShiftInput;
}

/**
 * Serialises planning within the organisation until the transaction ends, so that two requests cannot both pass
 * the overlap check. An exclusion constraint cannot do this, because an offline Start may reactivate a cancelled
 * shift that overlaps another. Take this lock before any shift's row lock.
 */
export async function lockRoster(write: Write): Promise<void> {
  await acquireAdvisoryLock(write, `roster ${write.orgId}`);
}

export function changesTimesOrGuard({ current, next }: ShiftPlan): boolean {
  return current === undefined || current.guardId !== next.guardId || !hasSameTimes(current, next);
}

export function changesShift(plan: ShiftPlan): boolean {
  return changesTimesOrGuard(plan) || plan.current?.routeId !== plan.next.routeId;
}
