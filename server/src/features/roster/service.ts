import { MAX_SHIFT_MINUTES } from '@patrol/domain/limits';
import { getMinutesBetween } from '@patrol/domain/rules/time';
import type { ShiftInput } from '@patrol/domain/schemas/roster';
import type { ShiftDetail } from '@patrol/domain/schemas/shifts';
import type { Caller } from '../../access/caller.ts';
import type { Write } from '../../database/write.ts';
import { createFieldError } from '../../http/api-error.ts';
import { assertNotArchived, getAccessibleRecord, insertRecord } from '../records/queries.ts';
import { addSummary, getAccessibleShift, publishShiftChange } from '../shifts/queries.ts';

async function assertValidShift(write: Write, caller: Caller, input: ShiftInput): Promise<void> {
  assertNotArchived(await getAccessibleRecord(write.transaction, caller, 'sites', input.siteId), 'siteId');
  const plannedMinutes = getMinutesBetween(input.plannedStart, input.plannedEnd);
  if (plannedMinutes <= 0) throw createFieldError('plannedEnd', 'shift_end_before_start');
  if (plannedMinutes > MAX_SHIFT_MINUTES) throw createFieldError('plannedEnd', 'shift_too_long');
  if (input.routeId !== null) {
    const route = await getAccessibleRecord(write.transaction, caller, 'routes', input.routeId);
    if (route.siteId !== input.siteId) throw createFieldError('routeId', 'other_site');
    assertNotArchived(route, 'routeId');
  }
  if (input.guardId !== null) {
    const guard = await getAccessibleRecord(write.transaction, caller, 'users', input.guardId);
    if (guard.role !== 'guard' || !guard.active) throw createFieldError('guardId', 'not_an_active_guard');
  }
}

export async function createShift(write: Write, caller: Caller, input: ShiftInput): Promise<ShiftDetail> {
  await assertValidShift(write, caller, input);
  const shift = await insertRecord(write, 'shifts', input);
  publishShiftChange(write, shift);
  return addSummary(await getAccessibleShift(write.transaction, caller, shift.id), write.now);
}
