import { isStartOverdue, setLateStartFlag } from '@patrol/domain/rules/shift-status';
import { getLater } from '@patrol/domain/rules/time';
import { matchAny } from '../../database/conditions.ts';
import type { Write } from '../../database/write.ts';
import { createFieldError } from '../../http/api-error.ts';
import { resolveShiftAlerts } from '../alerts/resolution.ts';
import { updateRecords } from '../records/bulk-update.ts';
import { insertRecords } from '../records/queries.ts';
import { recomputeProgress } from '../shifts/progress.ts';
import { publishRosterChanges, type RosterChange } from './notifications.ts';
import { changesShift, type PlannedShift, type ShiftPlan } from './plan.ts';

type ShiftEdit = Required<ShiftPlan>;

interface StoreOptions {
  /** The series of the new shifts. A replacement stays in the series of the shift that it replaces. */
  seriesId?: string;
  /** Why the reassigned shifts are cancelled. */
  reason?: string | null;
}

async function resolveObsoleteAlerts(write: Write, shifts: PlannedShift[]): Promise<void> {
  if (shifts.length === 0) return;
  const shiftIds = shifts.map(({ id }) => id);
  const alerts = await write.transaction
    .selectFrom('alerts')
    .select('shiftId')
    .distinct()
    .where('orgId', '=', write.orgId)
    .where(matchAny('shiftId', shiftIds))
    .where('status', '!=', 'resolved')
    .execute();
  for (const { shiftId } of alerts) await resolveShiftAlerts(write, shiftId);
}

/** Updates the status, route version and flags that were derived from the old plan. */
async function updateDerivedState({ transaction, orgId, now }: Write, { current, next }: ShiftEdit): Promise<void> {
  const update = transaction.updateTable('shifts').where('orgId', '=', orgId).where('id', '=', current.id);
  if (current.actualStart !== null) {
    await update.set({ flags: setLateStartFlag(current.flags, next, current.actualStart) }).execute();
  } else if (!isStartOverdue(next, now)) {
    await update.set({ status: 'planned', routeVersion: null }).execute();
  } else if (next.routeId !== current.routeId) {
    const routes = transaction.selectFrom('routes').select('version').where('orgId', '=', orgId);
    await update.set({ routeId: next.routeId, routeVersion: routes.where('id', '=', next.routeId) }).execute();
  }
}

async function editShifts(write: Write, edits: ShiftEdit[]): Promise<RosterChange[]> {
  const shifts = edits.map(({ current }) => current);
  for (const edit of edits.filter(({ current }) => current.status !== 'planned')) await updateDerivedState(write, edit);
  const updates = edits.map(({ current, next }) => ({ current, values: next }));
  await updateRecords(write, 'shifts', updates);
  for (const { id } of shifts.filter(({ lastRecordAt }) => lastRecordAt !== null)) await recomputeProgress(write, id);
  await resolveObsoleteAlerts(write, shifts);
  return edits.map(({ current, next }) => ({
    ...next,
    type: current.guardId === null ? 'planned' : 'changed',
    id: current.id,
    // The guard is also notified if the edit moves the end into the past.
    plannedEnd: getLater(current.plannedEnd, next.plannedEnd),
  }));
}

export async function cancelShifts(
  write: Write,
  shifts: PlannedShift[],
  reason: string | null,
): Promise<RosterChange[]> {
  if (!reason && shifts.some(({ status }) => status === 'missed')) throw createFieldError('reason', 'reason_required');
  const values = { cancelledAt: write.now, cancelReason: reason || undefined };
  const updates = shifts.map((shift) => ({ current: { ...shift, cancelledAt: null, cancelReason: null }, values }));
  await updateRecords(write, 'shifts', updates, 'cancel');
  await resolveObsoleteAlerts(write, shifts);
  return shifts.map((shift) => ({ ...shift, type: 'cancelled' }));
}

/** A shift never gets a second guard, because the first may already have started it offline. */
function isEdit(plan: ShiftPlan): plan is ShiftEdit {
  const { current, next } = plan;
  return current !== undefined && (current.guardId === null || current.guardId === next.guardId);
}

/** Stores plans that findPlanErrors accepts, and notifies their guards. Returns the ids of the new shifts, in order. */
export async function storePlans(write: Write, plans: ShiftPlan[], options: StoreOptions = {}): Promise<string[]> {
  const creations = plans.filter((plan) => !isEdit(plan));
  const reassignedShifts = creations.flatMap(({ current }) => current ?? []);
  const cancellations = await cancelShifts(write, reassignedShifts, options.reason ?? null);
  const edits = await editShifts(write, plans.filter(isEdit).filter(changesShift));
  const newShifts = await insertRecords(
    write,
    'shifts',
    creations.map(({ current, next }) => ({ ...next, seriesId: current?.seriesId ?? options.seriesId ?? null })),
  );
  const additions = newShifts.map((shift): RosterChange => ({ ...shift, type: 'planned' }));
  await publishRosterChanges(write, [...cancellations, ...edits, ...additions]);
  return newShifts.map(({ id }) => id);
}
