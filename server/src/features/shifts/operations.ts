import { hasClockSkew } from '@patrol/domain/rules/pass-flags';
import {
  getEndChange,
  getStartChange,
  getStartTiming,
  hasScheduleChanged,
  setShiftFlag,
} from '@patrol/domain/rules/shift-status';
import type { Instant } from '@patrol/domain/rules/time';
import type { ShiftFlag, StartShiftPayload } from '@patrol/domain/schemas/shifts';
import type { Operation } from '@patrol/domain/schemas/sync';
import { matchFilters } from '../../database/conditions.ts';
import { joinById } from '../../database/joins.ts';
import type { Write } from '../../database/write.ts';
import { ApiError, createFieldError } from '../../http/api-error.ts';
import { insertAuditEntry } from '../audit/entries.ts';
import { publishSiteChange } from '../sites/queries.ts';
import type { OperationSource } from '../sync/operation.ts';
import { recomputeProgress } from './progress.ts';
import { assertShiftStarted, lockAccessibleShift, recordShiftActivity, updateShiftState } from './state.ts';
import type { ShiftRow } from './tables.ts';

function assertStartAllowed(shift: ShiftRow, start: StartShiftPayload): void {
  // The guard acted on the schedule that the phone had, which the server no longer knows.
  if (hasScheduleChanged(shift, start)) return;
  const timing = getStartTiming(shift, start.occurredAt);
  if (timing === 'tooEarly' || timing === 'tooLate') {
    throw new ApiError(
      'start_outside_window',
      `occurredAt ${start.occurredAt} is outside the start window of plannedStart ${shift.plannedStart} and plannedEnd ${shift.plannedEnd}`,
    );
  }
  if (timing === 'needsReason' && !start.reason) throw createFieldError('reason', 'reason_required');
}

/** The route version that the guard had at Start. */
async function getStartedRoute(write: Write, shift: ShiftRow, start: StartShiftPayload) {
  const { routeId = shift.routeId, routeVersion } = start;
  const startedRouteId = hasScheduleChanged(shift, start) ? routeId : shift.routeId;
  if (startedRouteId === null) return { routeId: null, routeVersion: null };
  const route = await write.transaction
    .selectFrom('routeVersions')
    .innerJoin('routes', (join) => join.on(joinById('routes', 'routeVersions.routeId')))
    .select(['routeId', 'routeVersions.version as routeVersion'])
    .where('routes.orgId', '=', write.orgId)
    .where('siteId', '=', shift.siteId)
    .where(matchFilters({ routeId: startedRouteId, 'routeVersions.version': routeVersion ?? undefined }))
    .orderBy('routeVersion', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (route === undefined) {
    throw new ApiError('unknown_route_version', `route ${startedRouteId} has no version ${routeVersion} at this site`);
  }
  return route;
}

function addClockSkewFlag(flags: ShiftFlag[], occurredAt: Instant, source: OperationSource): ShiftFlag[] {
  return hasClockSkew(occurredAt, source) ? setShiftFlag(flags, 'clock_skew', true) : flags;
}

async function startShift(write: Write, source: OperationSource, { payload }: Operation<'startShift'>): Promise<void> {
  const shift = await lockAccessibleShift(write, source.caller, payload.shiftId);
  const change = getStartChange(shift, payload);
  if (change !== null) {
    assertStartAllowed(shift, payload);
    await updateShiftState(write, shift, {
      ...change,
      ...(await getStartedRoute(write, shift, payload)),
      flags: addClockSkewFlag(change.flags, payload.occurredAt, source),
      startLat: payload.lat,
      startLng: payload.lng,
      lateStartReason: payload.reason,
      cancelReason: null,
      deletedAt: null,
    });
    await recomputeProgress(write, shift.id);
  }
  await recordShiftActivity(write, shift, payload);
  await insertAuditEntry(write, { action: 'start', entity: 'shift', entityId: shift.id });
}

async function endShift(write: Write, source: OperationSource, { payload }: Operation<'endShift'>): Promise<void> {
  const shift = await lockAccessibleShift(write, source.caller, payload.shiftId);
  assertShiftStarted(shift);
  const change = getEndChange(shift, payload.occurredAt);
  if (change !== null) {
    const flags = addClockSkewFlag(change.flags, payload.occurredAt, source);
    await updateShiftState(write, shift, { ...change, flags, endLat: payload.lat, endLng: payload.lng });
    await recomputeProgress(write, shift.id);
  }
  if (payload.handoverNote) {
    await updateShiftState(write, shift, { handoverNote: payload.handoverNote });
    await publishSiteChange(write, shift.siteId);
  }
  await recordShiftActivity(write, shift, payload);
  await insertAuditEntry(write, { action: 'end', entity: 'shift', entityId: shift.id });
}

export const SHIFT_OPERATION_HANDLERS = { startShift, endShift };
