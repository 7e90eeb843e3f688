import type { Period } from '@patrol/domain/rules/report-periods';
import { getDateRangeBounds } from '@patrol/domain/rules/site-time';
import { addDays } from '@patrol/domain/rules/time';
import type { Site } from '@patrol/domain/schemas/sites';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { matchAny } from '../../database/lists.ts';

/** The column whose instant decides the date that a row belongs to. */
const TIME_COLUMNS = { events: 'events.createdAt', shiftDetails: 'shiftDetails.plannedStart' };

type DatedTable = keyof typeof TIME_COLUMNS;

/** Matches the rows of `sites` within `period`. A date begins at a different instant in each time zone. */
export function matchPeriodAtSites(
  table: DatedTable,
  { from, to }: Period,
  sites: Pick<Site, 'id' | 'timezone'>[],
): Expression<SqlBool> {
  const time = sql.ref(TIME_COLUMNS[table]);
  const conditions = [...Map.groupBy(sites, (site) => site.timezone)].map(([timezone, zoneSites]) => {
    const { start, end } = getDateRangeBounds(from, to, timezone);
    const siteIds = zoneSites.map((site) => site.id);
    return sql`(${matchAny(`${table}.siteId`, siteIds)} and ${time} >= ${start} and ${time} < ${end})`;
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
  const time = sql.ref(TIME_COLUMNS[table]);
  const conditions = timezones.map((timezone) => {
    const { start, end } = getDateRangeBounds(from, to, timezone);
    return sql`(timezone = ${timezone} and ${time} >= ${start} and ${time} < ${end})`;
  });
  // These bounds hold in every time zone, which lets PostgreSQL scan one index range.
  const outerRange = sql`${time} between ${addDays(from, -1)} and ${addDays(to, 2)}`;
  return sql`(${outerRange} and (${sql.join([sql.lit(false), ...conditions], sql` or `)}))`;
}

export async function matchPeriodAtAllSites(
  database: Database,
  orgId: string,
  table: DatedTable,
  period: Period,
): Promise<Expression<SqlBool>> {
  const sites = await database.selectFrom('sites').select(['id', 'timezone']).where('orgId', '=', orgId).execute();
  const time = sql.ref(TIME_COLUMNS[table]);
  // These bounds hold in every time zone, which lets PostgreSQL scan one index range.
  const outerRange = sql`${time} between ${addDays(period.from, -1)} and ${addDays(period.to, 2)}`;
  return sql`(${outerRange} and ${matchPeriodAtSites(table, period, sites)})`;
}
