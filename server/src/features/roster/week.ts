import { getWeekDates, getWeekStart } from '@patrol/domain/rules/roster';
import { getDateRangeBounds } from '@patrol/domain/rules/site-time';
import { addDays, type Instant } from '@patrol/domain/rules/time';
import type { Roster, RosterQuery, RosterShift } from '@patrol/domain/schemas/roster';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import type { Database } from '../../database/connection.ts';
import { matchFilters } from '../../database/lists.ts';
import { selectAccessibleShifts } from '../shifts/queries.ts';

function getDayBounds(week: string, timezone: string): { date: string; start: Instant; end: Instant }[] {
  return getWeekDates(week).map((date) => ({ date, ...getDateRangeBounds(date, date, timezone) }));
}

async function listWeekShifts(database: Database, caller: Caller, query: RosterQuery): Promise<RosterShift[]> {
  const { week, ...filters } = query;
  const monday = getWeekStart(week);
  const shifts = await selectAccessibleShifts(database, caller)
    .select(['id', 'siteId', 'siteName', 'timezone', 'guardId', 'guardName', 'plannedStart', 'plannedEnd', 'status'])
    .where('cancelledAt', 'is', null)
    .where(matchFilters(filters))
    // One more day at each end covers the week in every time zone.
    .where('plannedStart', '>=', addDays(monday, -1))
    .where('plannedStart', '<', addDays(monday, 8))
    .orderBy('plannedStart')
    .orderBy('id')
    .execute();

  const timezones = [...new Set(shifts.map(({ timezone }) => timezone))];
  const daysByTimezone = new Map(timezones.map((timezone) => [timezone, getDayBounds(week, timezone)]));
  return shifts.flatMap((shift) => {
    const days = daysByTimezone.get(shift.timezone);
    const day = days?.find(({ start, end }) => start <= shift.plannedStart && shift.plannedStart < end);
    return day === undefined ? [] : { ...shift, date: day.date };
  });
}

export async function getRoster(database: Database, caller: Caller, query: RosterQuery): Promise<Roster> {
  const siteQuery = database
    .selectFrom('sites')
    .where(matchScope(caller, 'sites'))
    .where(matchFilters({ id: query.siteId, archived: false }));
  const guardQuery = database
    .selectFrom('users')
    .where(matchScope(caller, 'users'))
    .where(matchFilters({ id: query.guardId, role: 'guard', active: true }));
  const [sites, guards, shifts] = await Promise.all([
    siteQuery.select(['id', 'name']).where('deletedAt', 'is', null).execute(),
    guardQuery.select(['id', 'name']).where('deletedAt', 'is', null).execute(),
    listWeekShifts(database, caller, query),
  ]);
  return { sites, guards, shifts };
}
