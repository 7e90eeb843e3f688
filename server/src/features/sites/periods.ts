import type { Period } from '@patrol/domain/rules/report-periods';
import { getDateRangeBounds } from '@patrol/domain/rules/site-time';
import { getEarlier, getLater, type Instant } from '@patrol/domain/rules/time';
import type { Site } from '@patrol/domain/schemas/sites';
import { type Expression, sql, type SqlBool } from 'kysely';
import { matchAny } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';

/** The column whose instant decides the date that a row belongs to. */
const TIME_COLUMNS = {
  events: 'events.createdAt',
  shiftDetails: 'shiftDetails.plannedStart',
  shifts: 'shifts.plannedStart',
};

type DatedTable = keyof typeof TIME_COLUMNS;

function matchRange(table: DatedTable, { start, end }: { start: Instant; end: Instant }): Expression<SqlBool> {
  const time = sql.ref(TIME_COLUMNS[table]);
  return sql`(${time} >= ${start} and ${time} < ${end})`;
}

/** Matches the rows of `sites` within `period`. A date begins at a different instant in each time zone. */
export function matchPeriodAtSites(
  table: DatedTable,
  { from, to }: Period,
  sites: Pick<Site, 'id' | 'timezone'>[],
): Expression<SqlBool> {
  const conditions = [...Map.groupBy(sites, (site) => site.timezone)].map(([timezone, zoneSites]) => {
    const range = getDateRangeBounds(from, to, timezone);
    const siteIds = zoneSites.map((site) => site.id);
    return sql`(${matchAny(`${table}.siteId`, siteIds)} and ${matchRange(table, range)})`;
  });
  return sql`(${sql.join([sql.lit(false), ...conditions], sql` or `)})`;
}

export async function listSiteTimezones(database: Database, orgId: string): Promise<string[]> {
  const rows = await database.selectFrom('sites').select('timezone').distinct().where('orgId', '=', orgId).execute();
  return rows.map(({ timezone }) => timezone);
}

/** Matches the rows within `period` at any site, in a query that joins the site's `timezone`. */
export function matchPeriodInTimezones(
  table: DatedTable,
  { from, to }: Period,
  timezones: string[],
): Expression<SqlBool> {
  if (timezones.length === 0) return sql.lit(false);
  const ranges = timezones.map((timezone) => ({ timezone, ...getDateRangeBounds(from, to, timezone) }));
  const cases = ranges.map((range) => sql`when ${range.timezone} then ${matchRange(table, range)}`);
  // The cases imply this range, but only it can use an index.
  const outerRange = {
    start: ranges.map(({ start }) => start).reduce(getEarlier),
    end: ranges.map(({ end }) => end).reduce(getLater),
  };
  return sql`(${matchRange(table, outerRange)} and case timezone ${sql.join(cases, sql` `)} end)`;
}

export async function matchPeriodAtAllSites(
  database: Database,
  orgId: string,
  table: DatedTable,
  period: Period,
): Promise<Expression<SqlBool>> {
  return matchPeriodInTimezones(table, period, await listSiteTimezones(database, orgId));
}
