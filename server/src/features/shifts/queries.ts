import { hasCoordinates } from '@patrol/domain/rules/distance';
import { getShiftSummary } from '@patrol/domain/rules/progress';
import { getEarlier, getLater, type Instant } from '@patrol/domain/rules/time';
import type { Page } from '@patrol/domain/schemas/lists';
import type { Shift, ShiftDetail, ShiftListQuery } from '@patrol/domain/schemas/shifts';
import type { Updateable } from 'kysely';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import type { Database } from '../../database/connection.ts';
import { fetchPage, matchFilters } from '../../database/lists.ts';
import { matchReferredName } from '../../database/name-search.ts';
import type { Write } from '../../database/write.ts';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';
import { matchPeriodAtAllSites } from '../sites/periods.ts';
import type { ShiftRow, ShiftTables } from './tables.ts';

export type LastActivity = Pick<ShiftRow, 'lastRecordAt' | 'lastLat' | 'lastLng' | 'lastPositionAt'>;

interface FieldAction {
  occurredAt: Instant;
  lat: number | null;
  lng: number | null;
}

export function addSummary(shift: ShiftRow, now: Instant): ShiftDetail {
  return { ...shift, summary: getShiftSummary(shift, now) };
}

/** A guard also reaches a deleted shift, because a phone may have started it offline. */
export function selectAccessibleShifts(database: Database, caller: Caller) {
  const shifts = database.selectFrom('shiftDetails').where(matchScope(caller, 'shiftDetails'));
  return caller.role === 'guard' ? shifts : shifts.where('deletedAt', 'is', null);
}

export async function getAccessibleShift(database: Database, caller: Caller, id: string): Promise<ShiftRow> {
  const shift = await selectAccessibleShifts(database, caller).selectAll().where('id', '=', id).executeTakeFirst();
  if (shift === undefined) throw createNotFoundError('shift', id);
  return shift;
}

export async function getShiftDetail(
  database: Database,
  caller: Caller,
  id: string,
  now: Instant,
): Promise<ShiftDetail> {
  return addSummary(await getAccessibleShift(database, caller, id), now);
}

function selectShiftForUpdate({ transaction, orgId }: Write, id: string) {
  return transaction.selectFrom('shifts').select('id').where('orgId', '=', orgId).where('id', '=', id).forNoKeyUpdate();
}

/** Takes the lock of `lockAccessibleShift` for a job, which has no caller. */
export async function lockShift(write: Write, id: string): Promise<void> {
  await selectShiftForUpdate(write, id).execute();
}

/** Reads a shift and keeps others from changing it, or adding passes to it, until the transaction ends. */
export async function lockAccessibleShift(write: Write, caller: Caller, id: string): Promise<ShiftRow> {
  await selectShiftForUpdate(write, id).where(matchScope(caller, 'shifts')).execute();
  return getAccessibleShift(write.transaction, caller, id);
}

export async function listShifts(database: Database, caller: Caller, query: ShiftListQuery): Promise<Page<ShiftRow>> {
  let shifts = selectAccessibleShifts(database, caller)
    .selectAll()
    .where('deletedAt', 'is', null)
    .where('cancelledAt', query.cancelled ? 'is not' : 'is', null)
    .where(matchFilters({ siteId: query.siteId, guardId: query.guardId, status: query.status }))
    .where(await matchReferredName(database, caller.orgId, query.search, { siteId: 'sites', guardId: 'users' }));
  if (query.date !== undefined) {
    const period = { from: query.date, to: query.date };
    shifts = shifts.where(await matchPeriodAtAllSites(database, caller.orgId, 'shiftDetails', period));
  }
  if (query.startsFrom !== undefined) shifts = shifts.where('plannedStart', '>=', query.startsFrom);
  if (query.startsBefore !== undefined) shifts = shifts.where('plannedStart', '<', query.startsBefore);
  return fetchPage(shifts, query, { table: 'shiftDetails', field: 'plannedStart', direction: 'desc' });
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

/** Updates the last-seen time and position of a locked shift. Every operation in a shift calls it. */
export async function recordShiftActivity(write: Write, shift: ShiftRow, action: FieldAction): Promise<void> {
  await updateShiftState(write, shift, { ...addActivity(shift, action, write.now), lastSyncedAt: write.now });
}
