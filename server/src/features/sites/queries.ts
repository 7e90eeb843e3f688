import { addDays } from '@patrol/domain/rules/time';
import type { ArchivableListQuery, Page } from '@patrol/domain/schemas/lists';
import type { SiteListItem, SiteListQuery } from '@patrol/domain/schemas/sites';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import { matchFilters, matchSearch } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import { joinById } from '../../database/joins.ts';
import { fetchPage } from '../../database/pagination.ts';
import type { Write } from '../../database/write.ts';

function countSiteRecords(database: Database, table: 'checkpoints' | 'routes') {
  return database
    .selectFrom(table)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where(joinById('sites', `${table}.siteId`))
    .where('deletedAt', 'is', null)
    .where('archived', '=', false)
    .$asScalar()
    .$notNull();
}

export function listSites(database: Database, caller: Caller, query: SiteListQuery): Promise<Page<SiteListItem>> {
  const sites = database
    .selectFrom('sites')
    .leftJoin('clients', (join) => join.on(joinById('clients', 'sites.clientId')))
    .selectAll('sites')
    .select([
      'clients.name as clientName',
      countSiteRecords(database, 'checkpoints').as('checkpointCount'),
      countSiteRecords(database, 'routes').as('routeCount'),
    ])
    .where(matchScope(caller, 'sites'))
    .where('sites.deletedAt', 'is', null)
    .where(
      matchFilters({ 'sites.id': query.siteId, 'sites.clientId': query.clientId, 'sites.archived': query.archived }),
    )
    .where(matchSearch(query.search, ['sites.name', 'clients.name']));
  return fetchPage(sites, query, { table: 'sites', field: 'name' });
}

/** The scope and filters of a list of `table` joined with `sites`. An archived site hides its records unless `siteId` names it. */
export function matchSiteRecords(
  caller: Caller,
  table: 'checkpoints' | 'routes' | 'assets',
  { siteId, archived }: ArchivableListQuery,
): Expression<SqlBool> {
  const includesArchivedSites = archived || siteId !== undefined;
  const filters = matchFilters({
    [`${table}.siteId`]: siteId,
    [`${table}.archived`]: archived,
    'sites.archived': includesArchivedSites ? undefined : false,
  });
  return sql`${matchScope(caller, table)} and ${sql.ref(`${table}.deletedAt`)} is null and ${filters}`;
}

/** Refreshes the portal and the phones of the guards who work at the site within a day. */
export async function publishSiteChange(write: Write, siteId: string): Promise<void> {
  const shifts = await write.transaction
    .selectFrom('shifts')
    .select('guardId')
    .where('orgId', '=', write.orgId)
    .where('siteId', '=', siteId)
    .where('cancelledAt', 'is', null)
    .where((eb) => eb.between('plannedStart', addDays(write.now, -1), addDays(write.now, 1)))
    .execute();
  for (const guardId of new Set([null, ...shifts.map((shift) => shift.guardId)])) {
    write.publishChange({ topic: 'sites', id: siteId, siteId, guardId });
  }
}
