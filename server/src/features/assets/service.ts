import type { Asset, AssetInput, AssetListItem, AssetPatch } from '@patrol/domain/schemas/assets';
import type { ArchivableListQuery, Page } from '@patrol/domain/schemas/lists';
import type { Caller } from '../../access/caller.ts';
import type { Database } from '../../database/connection.ts';
import { joinById } from '../../database/joins.ts';
import { matchTextOrReferredName } from '../../database/name-search.ts';
import { fetchPage } from '../../database/pagination.ts';
import type { Write } from '../../database/write.ts';
import {
  getAccessibleRecord,
  insertRecord,
  lockAccessibleRecord,
  softDeleteRecord,
  updateRecord,
} from '../records/queries.ts';
import { assertUsableSite } from '../records/validation.ts';
import { matchSiteRecords } from '../sites/queries.ts';

export async function listAssets(
  database: Database,
  caller: Caller,
  query: ArchivableListQuery,
): Promise<Page<AssetListItem>> {
  const assets = database
    .selectFrom('assets')
    .innerJoin('sites', (join) => join.on(joinById('sites', 'assets.siteId')))
    .selectAll('assets')
    .select('sites.name as siteName')
    .where(matchSiteRecords(caller, 'assets', query))
    .where(
      await matchTextOrReferredName(database, caller.orgId, query.search, ['assets.name', 'serial', 'condition'], {
        siteId: 'sites',
      }),
    );
  return fetchPage(assets, query, { table: 'assets', field: 'name', thenBySite: true });
}

export async function createAsset(write: Write, caller: Caller, input: AssetInput): Promise<Asset> {
  await assertUsableSite(write, caller, input.siteId);
  return insertRecord(write, 'assets', input);
}

export async function updateAsset(write: Write, caller: Caller, id: string, patch: AssetPatch): Promise<Asset> {
  const asset = await getAccessibleRecord(write.transaction, caller, 'assets', id);
  if (patch.siteId !== undefined && patch.siteId !== asset.siteId) await assertUsableSite(write, caller, patch.siteId);
  return updateRecord(write, 'assets', asset, patch);
}

export async function deleteAsset(write: Write, caller: Caller, id: string): Promise<void> {
  await softDeleteRecord(write, 'assets', await lockAccessibleRecord(write, caller, 'assets', id));
}
