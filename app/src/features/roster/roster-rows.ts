import { getPlannedMinutes } from '@patrol/domain/rules/roster';
import type { Roster, RosterShift } from '@patrol/domain/schemas/roster';

export type RosterView = 'site' | 'guard';

/** One site's or one guard's week. In the view by guard, the row of unassigned shifts has a null `id` and `name`. */
export interface RosterRow {
  id: string | null;
  name: string | null;
  shifts: RosterShift[];
}

export function sumPlannedMinutes(shifts: RosterShift[]): number {
  return shifts.reduce((totalMinutes, shift) => totalMinutes + getPlannedMinutes(shift), 0);
}

export function selectUnassigned(shifts: RosterShift[]): RosterShift[] {
  return shifts.filter(({ guardId }) => guardId === null);
}

/** Sorted by name, with unassigned shifts first. An archived site or a deactivated guard has a row if it has shifts. */
export function buildRosterRows(roster: Roster, view: RosterView, locale: string): RosterRow[] {
  const records = view === 'site' ? roster.sites : roster.guards;
  const rowsById = new Map<string | null, RosterRow>(records.map((record) => [record.id, { ...record, shifts: [] }]));
  for (const shift of roster.shifts) {
    const id = view === 'site' ? shift.siteId : shift.guardId;
    const name = view === 'site' ? shift.siteName : shift.guardName;
    const row = rowsById.get(id) ?? { id, name, shifts: [] };
    row.shifts.push(shift);
    rowsById.set(id, row);
  }
  const collator = new Intl.Collator(locale, { numeric: true });
  return [...rowsById.values()].sort((first, second) => collator.compare(first.name ?? '', second.name ?? ''));
}
