import { getWeekDates, getWeekStart } from '@patrol/domain/rules/roster';
import { addCalendarDays, fromLocalDateTime } from '@patrol/domain/rules/site-time';
import type { RosterPage, RosterQuery, RosterShift, RosterSummary } from '@patrol/domain/schemas/roster';
import { sql } from 'kysely';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import type { Database } from '../../database/connection.ts';
import { fetchPage, matchAny, matchFilters } from '../../database/lists.ts';
import { selectAccessibleShifts } from '../shifts/queries.ts';
import { listSiteTimezones, matchPeriodInTimezones } from '../sites/periods.ts';

type ShiftQuery = ReturnType<typeof selectAccessibleShifts>;

const MAX_UNASSIGNED_SHIFTS_PER_DAY = 3;

/** For each view: the table of its rows, the shift column that refers to it, and who can get a new shift. */
const ROW_SOURCES = {
  site: { table: 'sites', shiftColumn: 'siteId', plannableFilters: { archived: false } },
  guard: { table: 'users', shiftColumn: 'guardId', plannableFilters: { role: 'guard', active: true } },
} as const;

/** Converts each midnight of the week once, because a time zone conversion for each shift costs more than the query. */
async function listDatedShifts(shifts: ShiftQuery, week: string): Promise<RosterShift[]> {
  const rows = await shifts
    .select(['id', 'siteId', 'siteName', 'timezone', 'guardId', 'guardName', 'plannedStart', 'plannedEnd', 'status'])
    .orderBy('plannedStart')
    .orderBy('id')
    .execute();
  const dates = getWeekDates(week);
  const daysByTimezone = new Map(
    [...new Set(rows.map(({ timezone }) => timezone))].map((timezone) => [
      timezone,
      dates.map((date) => ({ date, start: fromLocalDateTime({ date, time: '00:00' }, timezone) })),
    ]),
  );
  return rows.flatMap((shift) => {
    const day = daysByTimezone.get(shift.timezone)?.findLast(({ start }) => start <= shift.plannedStart);
    return day === undefined ? [] : { ...shift, date: day.date };
  });
}

/** One site's week by guard, for example, would otherwise list every guard of the other sites. */
function includesEmptyRows({ view, siteId, guardId, unassigned, date }: RosterQuery): boolean {
  return !unassigned && date === undefined && (view === 'site' ? guardId : siteId) === undefined;
}

/** An archived site or a deactivated guard has a row if one of `shifts` refers to it. */
function fetchRowPage(database: Database, caller: Caller, query: RosterQuery, shifts: ShiftQuery) {
  const { table, shiftColumn, plannableFilters } = ROW_SOURCES[query.view];
  const rowShifts = shifts.select('shiftDetails.id').where(shiftColumn, '=', sql.ref<string>(`${table}.id`));
  const isPlannable = sql<boolean>`(${matchScope(caller, table)} and ${matchFilters(plannableFilters)} and deleted_at is null)`;
  const rows = database
    .selectFrom(table)
    .select(['id', 'name'])
    .where(matchFilters({ orgId: caller.orgId, id: query[shiftColumn] }))
    .where(({ or, exists }) => (includesEmptyRows(query) ? or([isPlannable, exists(rowShifts)]) : exists(rowShifts)));
  return fetchPage(rows, query, { table, field: 'name' });
}

async function summariseWeek(shifts: ShiftQuery, week: string): Promise<RosterSummary> {
  const totalsQuery = shifts
    .select(({ fn }) => fn.countAll<number>().as('shiftCount'))
    .select(sql<number>`coalesce(date_part('epoch', sum(planned_end - planned_start)) / 60, 0)`.as('plannedMinutes'));
  const [totals, unassignedShifts] = await Promise.all([
    totalsQuery.executeTakeFirstOrThrow(),
    listDatedShifts(shifts.where('guardId', 'is', null), week),
  ]);
  const unassignedDays = [...Map.groupBy(unassignedShifts, ({ date }) => date)].map(([date, dayShifts]) => ({
    date,
    shiftCount: dayShifts.length,
    shifts: dayShifts.slice(0, MAX_UNASSIGNED_SHIFTS_PER_DAY),
  }));
  return { ...totals, unassignedDays };
}

export async function getRosterPage(database: Database, caller: Caller, query: RosterQuery): Promise<RosterPage> {
  const { week, date, siteId, guardId } = query;
  const { shiftColumn } = ROW_SOURCES[query.view];
  const timezones = await listSiteTimezones(database, caller.orgId);
  const matchPeriod = (from: string, to: string) => matchPeriodInTimezones('shiftDetails', { from, to }, timezones);
  const monday = getWeekStart(week);
  let weekShifts = selectAccessibleShifts(database, caller)
    .where('cancelledAt', 'is', null)
    .where(matchFilters({ siteId, guardId }))
    .where(matchPeriod(monday, addCalendarDays(monday, 6)));
  if (query.unassigned) weekShifts = weekShifts.where('guardId', 'is', null);

  const [{ items: rows, nextCursor }, summary] = await Promise.all([
    fetchRowPage(database, caller, query, date === undefined ? weekShifts : weekShifts.where(matchPeriod(date, date))),
    query.cursor === undefined ? summariseWeek(weekShifts, week) : null,
  ]);
  const rowIds = rows.map(({ id }) => id);
  const shifts = await listDatedShifts(weekShifts.where(matchAny(shiftColumn, rowIds)), week);
  const shiftsByRowId = Map.groupBy(shifts, (shift) => shift[shiftColumn]);
  return { items: rows.map((row) => ({ ...row, shifts: shiftsByRowId.get(row.id) ?? [] })), nextCursor, summary };
}
