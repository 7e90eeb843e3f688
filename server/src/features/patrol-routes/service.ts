import { findRouteError } from '@patrol/domain/rules/record-errors';
import type { ArchivableListQuery, Page } from '@patrol/domain/schemas/lists';
import type { Route, RouteInput, RouteListItem, RoutePatch } from '@patrol/domain/schemas/routes';
import type { Caller } from '../../access/caller.ts';
import type { Database } from '../../database/connection.ts';
import { joinById } from '../../database/joins.ts';
import { matchTextOrReferredName } from '../../database/name-search.ts';
import { fetchPage } from '../../database/pagination.ts';
import type { Write } from '../../database/write.ts';
import { createFieldError } from '../../http/api-error.ts';
import {
  getAccessibleRecord,
  getAccessibleRecords,
  insertRecord,
  lockAccessibleRecord,
  softDeleteRecord,
  updateRecord,
} from '../records/queries.ts';
import {
  assertNoFieldError,
  assertSiteAllowsEdit,
  assertUnreferenced,
  assertUsableSite,
} from '../records/validation.ts';
import { matchSiteRecords, publishSiteChange } from '../sites/queries.ts';

export async function listRoutes(
  database: Database,
  caller: Caller,
  query: ArchivableListQuery,
): Promise<Page<RouteListItem>> {
  const routes = database
    .selectFrom('routes')
    .innerJoin('sites', (join) => join.on(joinById('sites', 'routes.siteId')))
    .selectAll('routes')
    .select('sites.name as siteName')
    .where(matchSiteRecords(caller, 'routes', query))
    .where(await matchTextOrReferredName(database, caller.orgId, query.search, ['routes.name'], { siteId: 'sites' }));
  return fetchPage(routes, query, { table: 'routes', field: 'name', thenBySite: true });
}

async function assertValidRoute(write: Write, caller: Caller, route: RouteInput): Promise<void> {
  assertNoFieldError(findRouteError(route));
  for (const checkpoint of await getAccessibleRecords(write.transaction, caller, 'checkpoints', route.checkpointIds)) {
    if (checkpoint.siteId !== route.siteId) throw createFieldError('checkpointIds', 'other_site');
    if (checkpoint.archived && !route.archived) throw createFieldError('checkpointIds', 'route_checkpoint_archived');
  }
}

/** Shifts refer to a stored version, so that an edit never changes a past KPI. */
async function insertRouteVersion(write: Write, route: Route): Promise<void> {
  const { version, checkpointIds, maxMinutes, repeatEveryMinutes } = route;
  const plan = { version, checkpointIds, maxMinutes, repeatEveryMinutes };
  await write.transaction
    .insertInto('routeVersions')
    .values({ orgId: write.orgId, routeId: route.id, version, plan })
    .execute();
}

export async function createRoute(write: Write, caller: Caller, input: RouteInput): Promise<Route> {
  await assertUsableSite(write, caller, input.siteId);
  await assertValidRoute(write, caller, input);
  const route = await insertRecord(write, 'routes', input);
  await insertRouteVersion(write, route);
  return route;
}

export async function updateRoute(write: Write, caller: Caller, id: string, patch: RoutePatch): Promise<Route> {
  const current = await getAccessibleRecord(write.transaction, caller, 'routes', id);
  const edited = { ...current, ...patch };
  await assertSiteAllowsEdit(write, caller, current, edited);
  await assertValidRoute(write, caller, edited);
  const route = await updateRecord(write, 'routes', current, patch);
  await insertRouteVersion(write, route);
  await publishSiteChange(write, route.siteId);
  return route;
}

export async function deleteRoute(write: Write, caller: Caller, id: string): Promise<void> {
  const { transaction, orgId } = write;
  const route = await lockAccessibleRecord(write, caller, 'routes', id);
  // A cancelled or deleted shift counts too, because an offline Start can reactivate it. siteId selects the index.
  const shifts = transaction
    .selectFrom('shifts')
    .where('orgId', '=', orgId)
    .where('siteId', '=', route.siteId)
    .where('routeId', '=', id);
  await assertUnreferenced(write, id, { shifts });
  await softDeleteRecord(write, 'routes', route);
}
