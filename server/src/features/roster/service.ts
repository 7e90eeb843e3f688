import { applySeriesMove, expandWeeklyPattern, hasSameTimes, toWallClockTimes } from '@patrol/domain/rules/roster';
import type {
  ShiftCancellation,
  ShiftInput,
  ShiftPatch,
  ShiftSeries,
  ShiftSeriesInput,
} from '@patrol/domain/schemas/roster';
import { nanoid } from 'nanoid';
import type { Caller } from '../../access/caller.ts';
import type { Write } from '../../database/write.ts';
import { ApiError, createFieldError, createStaleVersionError } from '../../http/api-error.ts';
import { getAccessibleRecord, softDeleteRecord } from '../records/queries.ts';
import { lockAccessibleShift } from '../shifts/state.ts';
import type { ShiftRow } from '../shifts/tables.ts';
import { publishRosterChanges } from './notifications.ts';
import { lockRoster, PLANNED_SHIFT_COLUMNS, type PlannedShift, type ShiftPlan } from './plan.ts';
import { cancelShifts, storePlans } from './store-plans.ts';
import { assertNotCancelled, assertValidPlans } from './validation.ts';

/** The later shifts of the series that have neither started nor been cancelled. */
async function lockLaterShifts(write: Write, shift: ShiftRow): Promise<PlannedShift[]> {
  if (shift.seriesId === null) return [];
  return write.transaction
    .selectFrom('shifts')
    .select(PLANNED_SHIFT_COLUMNS)
    .where('orgId', '=', write.orgId)
    .where('siteId', '=', shift.siteId)
    .where('seriesId', '=', shift.seriesId)
    .where('plannedStart', '>', shift.plannedStart)
    .where('actualStart', 'is', null)
    .where('cancelledAt', 'is', null)
    .where('deletedAt', 'is', null)
    .orderBy('plannedStart')
    .forNoKeyUpdate()
    .execute();
}

function getShiftInput({ siteId, routeId, guardId, plannedStart, plannedEnd }: PlannedShift): ShiftInput {
  return { siteId, routeId, guardId, plannedStart, plannedEnd };
}

/** Repeats on each later shift only what the edit changes, so that one shift's substitute guard or route stays. */
function planLaterShifts(edited: ShiftRow, next: ShiftInput, laterShifts: PlannedShift[]): ShiftPlan[] {
  const { timezone } = edited;
  const move = { from: toWallClockTimes(edited, timezone), to: toWallClockTimes(next, timezone) };
  return laterShifts.map((current) => ({
    current,
    next: {
      ...getShiftInput(current),
      ...(next.routeId !== edited.routeId && { routeId: next.routeId }),
      ...(next.guardId !== edited.guardId && { guardId: next.guardId }),
      ...(!hasSameTimes(edited, next) && applySeriesMove(current, move, timezone)),
    },
  }));
}

/** Returns the id of the new shift. */
export async function createShift(write: Write, caller: Caller, input: ShiftInput): Promise<string> {
  await lockRoster(write);
  await assertValidPlans(write, caller, [{ next: input }]);
  const [id] = await storePlans(write, [{ next: input }]);
  return id as string;
}

export async function createSeries(write: Write, caller: Caller, input: ShiftSeriesInput): Promise<ShiftSeries> {
  const { siteId, routeId, guardId, ...pattern } = input;
  const { timezone } = await getAccessibleRecord(write.transaction, caller, 'sites', siteId);
  const plans = expandWeeklyPattern(pattern, timezone).map((times) => ({
    next: { siteId, routeId, guardId, ...times },
  }));
  if (plans.length === 0) throw createFieldError('weekdays', 'weekday_required');
  await lockRoster(write);
  await assertValidPlans(write, caller, plans);
  const seriesId = nanoid();
  return { id: seriesId, shiftIds: await storePlans(write, plans, { seriesId }) };
}

/** Returns the id of the shift, or of its replacement if the patch reassigns it. */
export async function changeShift(write: Write, caller: Caller, id: string, patch: ShiftPatch): Promise<string> {
  const { version, scope, reason, ...values } = patch;
  await lockRoster(write);
  const shift = await lockAccessibleShift(write, caller, id);
  if (shift.version !== version) throw createStaleVersionError('shift', id, version);
  assertNotCancelled(shift);

  const next = { ...getShiftInput(shift), ...values };
  const laterShifts = scope === 'series' ? await lockLaterShifts(write, shift) : [];
  const plans = [{ current: shift, next }, ...planLaterShifts(shift, next, laterShifts)];
  await assertValidPlans(write, caller, plans);
  const [firstNewId = id] = await storePlans(write, plans, { reason });
  // An unassigned shift keeps its id, even if later shifts of its series are replaced.
  return shift.guardId === null ? id : firstNewId;
}

export async function cancelShift(write: Write, caller: Caller, id: string, input: ShiftCancellation): Promise<void> {
  await lockRoster(write);
  const shift = await lockAccessibleShift(write, caller, id);
  assertNotCancelled(shift);
  if (shift.actualStart !== null) throw new ApiError('shift_already_started', `shift ${id} has status ${shift.status}`);
  const laterShifts = input.scope === 'series' ? await lockLaterShifts(write, shift) : [];
  await publishRosterChanges(write, await cancelShifts(write, [shift, ...laterShifts], input.reason));
}

/** In a planned shift, every record but an alert, a message or a task result sets `lastRecordAt`. */
async function hasRecords({ transaction, orgId }: Write, shift: ShiftRow): Promise<boolean> {
  if (shift.status !== 'planned' || shift.lastRecordAt !== null) return true;
  const selectIds = (table: 'alerts' | 'messages' | 'tasks') =>
    transaction.selectFrom(table).select('id').where('orgId', '=', orgId).where('shiftId', '=', shift.id);
  const records = selectIds('alerts').unionAll(selectIds('messages')).unionAll(selectIds('tasks'));
  return (await records.limit(1).executeTakeFirst()) !== undefined;
}

export async function deleteShift(write: Write, caller: Caller, id: string): Promise<void> {
  await lockRoster(write);
  const shift = await lockAccessibleShift(write, caller, id);
  if (await hasRecords(write, shift)) {
    throw new ApiError('shift_has_records', `shift ${id} with status ${shift.status} has records`);
  }
  await softDeleteRecord(write, 'shifts', shift);
  // The guard of a cancelled shift has already been notified.
  const guardId = shift.cancelledAt === null ? shift.guardId : null;
  await publishRosterChanges(write, [{ ...shift, guardId, type: 'cancelled' }]);
}
