import { hasCoordinates } from '@patrol/domain/rules/distance';
import { getEarlier, getLater, type Instant } from '@patrol/domain/rules/time';
import type { Shift } from '@patrol/domain/schemas/shifts';
import type { Updateable } from 'kysely';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import type { Write } from '../../database/write.ts';
import { ApiError } from '../../http/api-error.ts';
import { getAccessibleShift } from './queries.ts';
import type { ShiftRow, ShiftTables } from './tables.ts';

export type LastActivity = Pick<ShiftRow, 'lastRecordAt' | 'lastLat' | 'lastLng' | 'lastPositionAt'>;

interface FieldAction {
  occurredAt: Instant;
  lat: number | null;
  lng: number | null;
}

function selectShiftForUpdate({ transaction, orgId }: Write, id: string) {
  return transaction.selectFrom('shifts').select('id').where('orgId', '=', orgId).where('id', '=', id).forNoKeyUpdate();
}

/** Takes the lock of `lockAccessibleShift` without applying a caller's scope. */
export async function lockShift(write: Write, id: string): Promise<void> {
  await selectShiftForUpdate(write, id).execute();
}

/** Reads a shift and keeps others from changing it, or adding passes to it, until the transaction ends. */
export async function lockAccessibleShift(write: Write, caller: Caller, id: string): Promise<ShiftRow> {
  await selectShiftForUpdate(write, id).where(matchScope(caller, 'shifts')).execute();
  return getAccessibleShift(write.transaction, caller, id);
}

export function assertShiftStarted({ id, status, actualStart }: ShiftRow): void {
  if (actualStart === null) throw new ApiError('shift_not_started', `shift ${id} has status ${status}`);
}

export function publishShiftChange(
  write: Write,
  { id, siteId, guardId }: Pick<Shift, 'id' | 'siteId' | 'guardId'>,
): void {
  write.publishChange({ topic: 'shifts', id, siteId, guardId });
}

/** Stores what happened in a shift. `version` stays, because it counts changes to the plan only. */
export async function updateShiftState(
  write: Write,
  shift: ShiftRow,
  values: Updateable<ShiftTables['shifts']>,
): Promise<void> {
  await write.transaction
    .updateTable('shifts')
    .set(values)
    .where('orgId', '=', write.orgId)
    .where('id', '=', shift.id)
    .execute();
  publishShiftChange(write, shift);
}

export function addActivity(activity: LastActivity, action: FieldAction, now: Instant): LastActivity {
  // A device clock that runs ahead must not postpone the automatic end or a welfare alert.
  const occurredAt = getEarlier(action.occurredAt, now);
  const lastRecordAt = getLater(occurredAt, activity.lastRecordAt);
  const { lastLat, lastLng, lastPositionAt } = activity;
  return hasCoordinates(action) && (lastPositionAt === null || occurredAt >= lastPositionAt)
    ? { lastRecordAt, lastLat: action.lat, lastLng: action.lng, lastPositionAt: occurredAt }
    : { lastRecordAt, lastLat, lastLng, lastPositionAt };
}

/** Updates the last-seen time and position of a locked shift. */
export async function recordShiftActivity(write: Write, shift: ShiftRow, action: FieldAction): Promise<void> {
  await updateShiftState(write, shift, { ...addActivity(shift, action, write.now), lastSyncedAt: write.now });
}
