import { getDateRangeBounds } from '@patrol/domain/rules/site-time';
import { addDays, toInstant } from '@patrol/domain/rules/time';
import type { EventListQuery, FieldEvent, OpenEvents } from '@patrol/domain/schemas/events';
import type { Page } from '@patrol/domain/schemas/lists';
import { type Expression, sql, type SqlBool } from 'kysely';
import { assertModuleEnabled, type Caller } from '../../access/caller.ts';
import type { Database } from '../../database/connection.ts';
import { fetchPage, matchFilters, matchSearch } from '../../database/lists.ts';
import { selectAccessibleEvents } from './queries.ts';

const MAX_OPEN_EVENT_COUNT = 8;
const EVENT_NUMBER_PATTERN = /^#?(\d{1,9})$/;

function selectListedEvents(database: Database, caller: Caller) {
  const events = selectAccessibleEvents(database, caller);
  return caller.modules.includes('visitors') ? events : events.where('events.type', '!=', 'visit');
}

function matchTextOrNumber(search = ''): Expression<SqlBool> {
  const textCondition = matchSearch(search, ['events.text', 'events.visitorName']);
  const [, number] = EVENT_NUMBER_PATTERN.exec(search) ?? [];
  return number === undefined ? textCondition : sql`(${textCondition} or events.number = ${number})`;
}

/** A date begins at a different instant in each time zone, so the condition has one range per zone. */
async function matchDateRange(
  database: Database,
  orgId: string,
  { from = '1000-01-01', to = '8999-12-31' }: EventListQuery,
): Promise<{ condition: Expression<SqlBool> }> {
  const sites = await database.selectFrom('sites').select('timezone').distinct().where('orgId', '=', orgId).execute();
  const ranges = sites.map(({ timezone }) => {
    const { start, end } = getDateRangeBounds(from, to, timezone);
    return sql`(sites.timezone = ${timezone} and events.created_at >= ${start} and events.created_at < ${end})`;
  });
  // These bounds hold in every zone, which lets PostgreSQL scan one index range.
  const outerRange = sql`events.created_at between ${addDays(toInstant(from), -1)} and ${addDays(toInstant(to), 2)}`;
  return { condition: sql`(${outerRange} and (${sql.join([sql.lit(false), ...ranges], sql` or `)}))` };
}

export async function listEvents(database: Database, caller: Caller, query: EventListQuery): Promise<Page<FieldEvent>> {
  const { siteId, shiftId, type, category, severity, isUrgent, status } = query;
  if (type === 'visit') assertModuleEnabled(caller, 'visitors');
  let events = selectListedEvents(database, caller)
    .where(matchFilters({ siteId, shiftId, type, category, severity, isUrgent }))
    .where(matchTextOrNumber(query.search));
  if (status === 'unclosed') events = events.where('events.status', '!=', 'closed');
  else if (status !== undefined) events = events.where('events.status', '=', status);
  if (query.from !== undefined || query.to !== undefined) {
    events = events.where((await matchDateRange(database, caller.orgId, query)).condition);
  }
  return fetchPage(events, query, { table: 'events', field: 'createdAt', direction: 'desc' });
}

/** The unclosed incidents and alarms that need control most: unacknowledged first, then urgent, then newest. */
export async function listOpenEvents(database: Database, caller: Caller): Promise<OpenEvents> {
  const items = await selectListedEvents(database, caller)
    .select(sql<number>`count(*) over ()::integer`.as('totalCount'))
    .where('events.status', '!=', 'closed')
    .where((expression) => expression('events.type', '=', 'incident').or('events.isUrgent', '=', true))
    .orderBy(sql`events.status = 'open'`, 'desc')
    .orderBy('events.isUrgent', 'desc')
    .orderBy('events.createdAt', 'desc')
    .limit(MAX_OPEN_EVENT_COUNT)
    .execute();
  return { items, totalCount: items[0]?.totalCount ?? 0 };
}
