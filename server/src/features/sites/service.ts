import type { ArchivableListQuery, Page } from '@patrol/domain/schemas/lists';
import type { Site, SiteInput, SitePatch } from '@patrol/domain/schemas/sites';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import type { Database } from '../../database/connection.ts';
import { fetchPage, matchFilters, matchSearch } from '../../database/lists.ts';
import type { Write } from '../../database/write.ts';
import { getChanges } from '../audit/entries.ts';
import { getAccessibleRecord, insertRecord, updateRecord } from '../records/queries.ts';

export function listSites(database: Database, caller: Caller, query: ArchivableListQuery): Promise<Page<Site>> {
  const sites = database
    .selectFrom('sites')
    .selectAll()
    .where(matchScope(caller, 'sites'))
    .where('deletedAt', 'is', null)
    .where(matchFilters({ id: query.siteId, archived: query.archived }))
    .where(matchSearch(query.search, ['name']));
  return fetchPage(sites, query, { table: 'sites', field: 'name' });
}

export async function createSite(write: Write, caller: Caller, input: SiteInput): Promise<Site> {
  if (input.clientId) await getAccessibleRecord(write.transaction, caller, 'clients', input.clientId);
  return insertRecord(write, 'sites', { ...input, instructionsVersion: 1 });
}

export async function updateSite(write: Write, caller: Caller, id: string, patch: SitePatch): Promise<Site> {
  const site = await getAccessibleRecord(write.transaction, caller, 'sites', id);
  if (patch.clientId) await getAccessibleRecord(write.transaction, caller, 'clients', patch.clientId);
  const changes = getChanges(site, patch);
  const hasNewInstructions = 'instructions' in changes || 'contacts' in changes;
  const instructionsVersion = site.instructionsVersion + (hasNewInstructions ? 1 : 0);
  return updateRecord(write, 'sites', site, { ...patch, instructionsVersion });
}
