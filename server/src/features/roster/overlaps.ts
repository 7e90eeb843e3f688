import { MAX_SHIFT_MINUTES } from '@patrol/domain/limits';
import type { OverlappingShift, ShiftInput } from '@patrol/domain/schemas/roster';
import { sql } from 'kysely';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import type { Write } from '../../database/write.ts';
import { changesTimesOrGuard, type ShiftPlan } from './plan.ts';

/** The plan at `index` overlaps either a stored shift or the plan at `otherIndex`. */
export interface Overlap {
  index: number;
  otherShift?: OverlappingShift;
  otherIndex?: number;
}

type Booking = ShiftInput & { index: number; shiftId: string | undefined };

/** A shift that ended early occupies its guard only until then. */
async function findStoredOverlaps(write: Write, caller: Caller, bookings: Booking[]): Promise<Overlap[]> {
  const isInScope = matchScope(caller, 'shifts');
  const movedShiftIds = bookings.flatMap(({ shiftId }) => shiftId ?? []);
  const { rows } = await sql<OverlappingShift & { index: number }>`
    select booking.index, other.*
    from jsonb_to_recordset(${JSON.stringify(bookings)})
      as booking(index integer, "guardId" text, "plannedStart" timestamptz, "plannedEnd" timestamptz)
    cross join lateral (
      select case when ${isInScope} then shifts.id end as id, case when ${isInScope} then sites.name end as site_name,
        sites.timezone, shifts.planned_start, shifts.planned_end
      from shifts
      join sites on (sites.org_id, sites.id) = (shifts.org_id, shifts.site_id)
      where shifts.org_id = ${write.orgId} and shifts.guard_id = booking."guardId"
        and shifts.planned_start > booking."plannedStart" - make_interval(mins => ${MAX_SHIFT_MINUTES})
        and shifts.planned_start < booking."plannedEnd"
        and least(shifts.planned_end, shifts.actual_end) > booking."plannedStart"
        and shifts.cancelled_at is null and shifts.deleted_at is null and shifts.id <> all(${movedShiftIds})
      order by shifts.planned_start
      limit 1
    ) as other
  `.execute(write.transaction);
  return rows.map(({ index, ...otherShift }) => ({ index, otherShift }));
}

function findMutualOverlaps(guardBookings: Booking[]): Overlap[] {
  const sortedBookings = guardBookings.toSorted((first, second) =>
    first.plannedStart.localeCompare(second.plannedStart),
  );
  const overlaps: Overlap[] = [];
  let latestEnding: Booking | undefined;
  for (const booking of sortedBookings) {
    if (latestEnding !== undefined && booking.plannedStart < latestEnding.plannedEnd) {
      overlaps.push({ index: booking.index, otherIndex: latestEnding.index });
    }
    if (latestEnding === undefined || booking.plannedEnd > latestEnding.plannedEnd) latestEnding = booking;
  }
  return overlaps;
}

/** A plan that keeps its times and guard is not checked, because an offline Start can leave a stored overlap. */
export async function findOverlaps(write: Write, caller: Caller, plans: ShiftPlan[]): Promise<Overlap[]> {
  const bookings = plans.flatMap((plan, index) =>
    plan.next.guardId !== null && changesTimesOrGuard(plan) ? { ...plan.next, index, shiftId: plan.current?.id } : [],
  );
  const bookingsByGuard = Map.groupBy(bookings, ({ guardId }) => guardId);
  return [
    ...(await findStoredOverlaps(write, caller, bookings)),
    ...bookingsByGuard.values().flatMap(findMutualOverlaps),
  ];
}
