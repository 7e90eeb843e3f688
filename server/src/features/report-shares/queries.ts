import type { ListQuery, Page } from '@patrol/domain/schemas/lists';
import type { ReportShare } from '@patrol/domain/schemas/report-shares';
import { sql } from 'kysely';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import { matchSearch } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import { fetchPage } from '../../database/pagination.ts';
import type { ReportShareRow } from './tables.ts';

export const SHARE_FILE_FORMATS = ['json', 'csv', 'pdf'] as const;

export function getShareFileKey(
  { orgId, id }: Pick<ReportShare, 'orgId' | 'id'>,
  format: (typeof SHARE_FILE_FORMATS)[number],
): string {
  return `org/${orgId}/report-shares/${id}/report.${format}`;
}

export function addFileKeys(share: ReportShareRow): ReportShare {
  return { ...share, fileKey: getShareFileKey(share, 'pdf'), csvFileKey: getShareFileKey(share, 'csv') };
}

export async function listReportShares(
  database: Database,
  caller: Caller,
  query: ListQuery,
): Promise<Page<ReportShare>> {
  let shares = database
    .selectFrom('reportShares')
    .selectAll()
    .where(matchScope(caller, 'reportShares'))
    .where('deletedAt', 'is', null)
    .where(matchSearch(query.search, ['clientName']));
  if (query.siteId !== undefined) shares = shares.where(sql<boolean>`${query.siteId} = any(site_ids)`);
  const page = await fetchPage(shares, query, { table: 'reportShares', field: 'createdAt', direction: 'desc' });
  return { ...page, items: page.items.map(addFileKeys) };
}
