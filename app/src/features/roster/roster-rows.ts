import { getPlannedMinutes } from '@patrol/domain/rules/roster';
import type { RosterShift, RosterSummary } from '@patrol/domain/schemas/roster';

/** One site's or one guard's week. In the view by guard, the row of unassigned shifts has a null `id`. */
export interface RosterRow {
  id: string | null;
  name: string;
  shifts: RosterShift[];
}

export function sumPlannedMinutes(shifts: RosterShift[]): number {
  return shifts.reduce((totalMinutes, shift) => totalMinutes + getPlannedMinutes(shift), 0);
}

/** Without `date`, selects from the whole week. */
export function selectUnassignedDays(summary: RosterSummary | null, date?: string): RosterSummary['unassignedDays'] {
  return summary?.unassignedDays.filter((day) => date === undefined || day.date === date) ?? [];
}

export function countUnassignedShifts(summary: RosterSummary | null, date?: string): number {
  return selectUnassignedDays(summary, date).reduce((totalCount, { shiftCount }) => totalCount + shiftCount, 0);
}
