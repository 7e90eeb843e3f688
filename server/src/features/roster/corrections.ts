import type { PlannedTimes } from '@patrol/domain/rules/roster';
import { setLateStartFlag, setShiftFlag } from '@patrol/domain/rules/shift-status';
import { addDays } from '@patrol/domain/rules/time';
import type { ShiftCorrection } from '@patrol/domain/schemas/roster';
import type { Caller } from '../../access/caller.ts';
import type { Write } from '../../database/write.ts';
import { createFieldError } from '../../http/api-error.ts';
import { resolveShiftAlerts } from '../alerts/resolution.ts';
import { getChanges, insertAuditEntry } from '../audit/entries.ts';
import { recomputeProgress } from '../shifts/progress.ts';
import { lockAccessibleShift, updateShiftState } from '../shifts/state.ts';
import { assertNotCancelled } from './validation.ts';

function assertPlausibleTimes({ now }: Write, shift: PlannedTimes, correction: ShiftCorrection): void {
  for (const field of ['actualStart', 'actualEnd'] as const) {
    const time = correction[field];
    if (time === undefined) continue;
    if (time > now) throw createFieldError(field, 'time_in_future');
    // A wrong month or year would put thousands of worked hours into a client's report.
    if (time < addDays(shift.plannedStart, -1) || time > addDays(shift.plannedEnd, 1)) {
      throw createFieldError(field, 'time_far_from_plan');
    }
  }
}

/** A correction can also start or end a shift, for a guard whose phone could not. */
export async function correctShift(write: Write, caller: Caller, id: string, input: ShiftCorrection): Promise<void> {
  const shift = await lockAccessibleShift(write, caller, id);
  const { actualStart = shift.actualStart, actualEnd = shift.actualEnd, reason } = input;
  const correctsStart = input.actualStart !== undefined;
  const correctsEnd = input.actualEnd !== undefined;
  assertNotCancelled(shift);
  // It would count as attended, and a shift that has started cannot get a guard.
  if (shift.guardId === null) throw createFieldError('guardId', 'required');
  if (!correctsStart && !correctsEnd) throw createFieldError('actualStart', 'correction_required');
  if (actualStart === null) throw createFieldError('actualStart', 'required');
  if (actualEnd !== null && actualEnd <= actualStart) throw createFieldError('actualEnd', 'shift_end_before_start');
  assertPlausibleTimes(write, shift, input);

  const flags = setShiftFlag(setLateStartFlag(shift.flags, shift, actualStart), 'corrected', true);
  const values = { actualStart, actualEnd, correctionReason: reason };
  await updateShiftState(write, shift, {
    ...values,
    status: actualEnd === null ? 'active' : 'ended',
    flags: correctsEnd ? setShiftFlag(flags, 'auto_ended', false) : flags,
    isStartCorrected: shift.isStartCorrected || correctsStart,
    isEndCorrected: shift.isEndCorrected || correctsEnd,
    routeVersion: shift.routePlan?.version,
  });
  await recomputeProgress(write, id);
  await resolveShiftAlerts(write, id);
  // Each entry holds its own reason, even if that repeats the previous one.
  const changes = getChanges({ ...shift, correctionReason: null }, values);
  await insertAuditEntry(write, { action: 'correct', entity: 'shift', entityId: id, changes });
}
