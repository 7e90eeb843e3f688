import type { Site, SiteInput, SitePatch } from '@patrol/domain/schemas/sites';
import { sql } from 'kysely';
import type { Caller } from '../../access/caller.ts';
import type { Write } from '../../database/write.ts';
import { getChanges } from '../audit/entries.ts';
import {
  getAccessibleRecord,
  insertRecord,
  lockAccessibleRecord,
  matchUndeleted,
  softDeleteRecord,
  updateRecord,
} from '../records/queries.ts';
import { assertNotArchived, assertUnreferenced } from '../records/validation.ts';
import { publishSiteChange } from './queries.ts';

async function assertUsableClient(write: Write, caller: Caller, clientId: string): Promise<void> {
  assertNotArchived(await getAccessibleRecord(write.transaction, caller, 'clients', clientId), 'clientId');
}

/** Guards confirm each version of the instructions, so it increases only if `values` change what they read. */
export function getInstructionsVersion(site: Site, values: Partial<SitePatch>): number {
  const changes = getChanges(site, values);
  return site.instructionsVersion + ('instructions' in changes || 'contacts' in changes ? 1 : 0);
}

export async function createSite(write: Write, caller: Caller, input: SiteInput): Promise<Site> {
  if (input.clientId !== null) await assertUsableClient(write, caller, input.clientId);
  const site = await insertRecord(write, 'sites', { ...input, instructionsVersion: 1 });
  await publishSiteChange(write, site.id);
  return site;
}

export async function updateSite(write: Write, caller: Caller, id: string, patch: SitePatch): Promise<Site> {
  const site = await getAccessibleRecord(write.transaction, caller, 'sites', id);
  if (patch.clientId && patch.clientId !== site.clientId) await assertUsableClient(write, caller, patch.clientId);
  await publishSiteChange(write, id);
  return updateRecord(write, 'sites', site, { ...patch, instructionsVersion: getInstructionsVersion(site, patch) });
}

export async function deleteSite(write: Write, caller: Caller, id: string): Promise<void> {
  const { transaction, orgId } = write;
  const site = await lockAccessibleRecord(write, caller, 'sites', id);
  const selectHistory = (table: 'shifts' | 'events') =>
    transaction.selectFrom(table).where('orgId', '=', orgId).where('siteId', '=', id);
  const selectBySiteId = (table: 'checkpoints' | 'routes' | 'assets' | 'tasks') =>
    transaction.selectFrom(table).where(matchUndeleted(write)).where('siteId', '=', id);
  const selectBySiteIds = (table: 'users' | 'accessChips' | 'reportShares') =>
    transaction
      .selectFrom(table)
      .where(matchUndeleted(write))
      .where(sql<boolean>`${id} = any(site_ids)`);
  await assertUnreferenced(write, id, {
    checkpoints: selectBySiteId('checkpoints'),
    routes: selectBySiteId('routes'),
    shifts: selectHistory('shifts'),
    events: selectHistory('events'),
    assets: selectBySiteId('assets'),
    users: selectBySiteIds('users'),
    'access-chips': selectBySiteIds('accessChips'),
    tasks: selectBySiteId('tasks'),
    'report-shares': selectBySiteIds('reportShares'),
  });
  await softDeleteRecord(write, 'sites', site);
  await publishSiteChange(write, id);
}
