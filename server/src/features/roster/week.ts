import { getWeekDates, getWeekStart } from '@patrol/domain/rules/roster';
import { addCalendarDays, fromLocalDateTime } from '@patrol/domain/rules/site-time';
import type { RosterPage, RosterQuery, RosterShift, RosterSummary } from '@patrol/domain/schemas/roster';
import { sql } from 'kysely';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import { matchAny, matchFilters } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import { joinById } from '../../database/joins.ts';
import { fetchPage } from '../../database/pagination.ts';
import { listSiteTimezones, matchPeriodInTimezones } from '../sites/periods.ts';

type ShiftQuery = ReturnType<typeof selectRosterShifts>;

const MAX_UNASSIGNED_SHIFTS_PER_DAY = 3;

/** For each view: the table of its rows, the shift column that refers to it, and who can get a new shift. */
const ROW_SOURCES = {
  site: { table: 'sites', shiftColumn: 'siteId', plannableFilters: { archived: false } },
  guard: { table: 'users', shiftColumn: 'guardId', plannableFilters: { role: 'guard', active: true } },
} as const;

/** Reads the table, because the view `shift_details` would join a route to each shift that the summary counts. */
function selectRosterShifts(database: Database, caller: Caller, { siteId, guardId, unassigned }: RosterQuery) {
  const shifts = database
    .selectFrom('shifts')
    .innerJoin('sites', (join) => join.on(joinById('sites', 'shifts.siteId')))
    .where(matchScope(caller, 'shifts'))
    .where('shifts.deletedAt', 'is', null)
    .where('cancelledAt', 'is', null)
    .where(matchFilters({ siteId, guardId }));
  return unassigned ? shifts.where('guardId', 'is', null) : shifts;
}

/** Converts each midnight of the week once, because a time zone conversion for each shift costs more than the query. */
async function listDatedShifts(shifts: ShiftQuery, week: string): Promise<RosterShift[]> {
  const rows = await shifts
    .leftJoin('users', (join) => join.on(joinById('users', 'shifts.guardId')))
    .select(['shifts.id', 'siteId', 'timezone', 'guardId', 'plannedStart', 'plannedEnd', 'status'])
    .select(['sites.name as siteName', 'users.name as guardName'])
    .orderBy('plannedStart')
    .orderBy('shifts.id')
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
  const hasShift = sql<boolean>`id in ${shifts.select(shiftColumn)}`;
  const isPlannable = sql<boolean>`(${matchScope(caller, table)} and ${matchFilters(plannableFilters)} and deleted_at is null)`;
  const rows = database
    .selectFrom(table)
    .select(['id', 'name'])
    .where(matchFilters({ orgId: caller.orgId, id: query[shiftColumn] }))
    .where(({ or }) => (includesEmptyRows(query) ? or([isPlannable, hasShift]) : hasShift));
  return fetchPage(rows, query, { table, field: 'name' });
}

async function addShifts(rows: { id: string; name: string }[], { view, week }: RosterQuery, weekShifts: ShiftQuery) {
  const { shiftColumn } = ROW_SOURCES[view];
  const rowIds = rows.map(({ id }) => id);
  const shifts = await listDatedShifts(weekShifts.where(matchAny(shiftColumn, rowIds)), week);
  const shiftsByRowId = Map.groupBy(shifts, (shift) => shift[shiftColumn]);
  return rows.map((row) => ({ ...row, shifts: shiftsByRowId.get(row.id) ?? [] }));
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
  const { week, date, cursor } = query;
  const timezones = await listSiteTimezones(database, caller.orgId);
  const selectShifts = (from: string, to: string) =>
    selectRosterShifts(database, caller, query).where(matchPeriodInTimezones('shifts', { from, to }, timezones));
  const monday = getWeekStart(week);
  const weekShifts = selectShifts(monday, addCalendarDays(monday, 6));

  async function loadRows() {
    const page = await fetchRowPage(
      database,
      caller,
      query,
      date === undefined ? weekShifts : selectShifts(date, date),
    );
    return { ...page, items: await addShifts(page.items, query, weekShifts) };
  }

  const [page, summary] = await Promise.all([
    loadRows(),
    cursor === undefined ? summariseWeek(weekShifts, week) : null,
  ]);
  return { ...page, summary };
}
