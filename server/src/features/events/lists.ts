import type { EventListQuery, FieldEvent, OpenEvents } from '@patrol/domain/schemas/events';
import type { Page } from '@patrol/domain/schemas/lists';
import { type Expression, sql, type SqlBool } from 'kysely';
import { assertModuleEnabled, type Caller } from '../../access/caller.ts';
import { matchFilters } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import { matchTextOrReferredName } from '../../database/name-search.ts';
import { fetchPage } from '../../database/pagination.ts';
import { matchPeriodAtAllSites } from '../sites/periods.ts';
import { matchEnabledEventTypes, selectAccessibleEvents } from './queries.ts';

const MIN_DATE = '1000-01-01';
const MAX_DATE = '8999-12-31';
const MAX_OPEN_EVENT_COUNT = 8;
const EVENT_NUMBER_PATTERN = /^#?(\d{1,9})$/;

function selectListedEvents(database: Database, caller: Caller) {
  return selectAccessibleEvents(database, caller).where(matchEnabledEventTypes(caller));
}

async function matchEventSearch(database: Database, orgId: string, search = ''): Promise<Expression<SqlBool>> {
  const textCondition = await matchTextOrReferredName(database, orgId, search, ['events.text', 'events.visitorName'], {
    'events.siteId': 'sites',
    'events.reporterId': 'users',
  });
  const [, number] = EVENT_NUMBER_PATTERN.exec(search) ?? [];
  return number === undefined ? textCondition : sql`(${textCondition} or events.number = ${number})`;
}

export async function listEvents(database: Database, caller: Caller, query: EventListQuery): Promise<Page<FieldEvent>> {
  const { siteId, shiftId, type, category, severity, isUrgent, status } = query;
  if (type === 'visit') assertModuleEnabled(caller, 'visitors');
  let events = selectListedEvents(database, caller)
    .where(matchFilters({ siteId, shiftId, type, category, severity, isUrgent }))
    .where(await matchEventSearch(database, caller.orgId, query.search));
  if (status === 'unclosed') events = events.where('events.status', '!=', 'closed');
  else if (status !== undefined) events = events.where('events.status', '=', status);
  if (query.from !== undefined || query.to !== undefined) {
    const period = { from: query.from ?? MIN_DATE, to: query.to ?? MAX_DATE };
    events = events.where(await matchPeriodAtAllSites(database, caller.orgId, 'events', period));
  }
  return fetchPage(events, query, { table: 'events', field: 'createdAt', direction: 'desc' });
}

/** The unclosed incidents and alarms that need control most: unacknowledged first, then urgent, then newest. */
export async function listOpenEvents(database: Database, caller: Caller): Promise<OpenEvents> {
  const items = await selectListedEvents(database, caller)
    .select(sql<number>`count(*) over ()`.as('totalCount'))
    .where('events.status', '!=', 'closed')
    .where((eb) => eb('events.type', '=', 'incident').or('events.isUrgent', '=', true))
    .orderBy(sql`events.status = 'open'`, 'desc')
    .orderBy('events.isUrgent', 'desc')
    .orderBy('events.createdAt', 'desc')
    .limit(MAX_OPEN_EVENT_COUNT)
    .execute();
  return { items, totalCount: items[0]?.totalCount ?? 0 };
}
