import { toInstant } from '@patrol/domain/rules/time';
import { AUDIT_ACTIONS, AUDIT_ENTITIES, type AuditEntry, type AuditListQuery } from '@patrol/domain/schemas/audit';
import type { Page } from '@patrol/domain/schemas/lists';
import { type Expression, sql, type SqlBool } from 'kysely';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import { matchAny, matchFilters } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import { fetchPage, limitToPage } from '../../database/pagination.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { addLabels, type AuditRow } from './labels.ts';

const ENTRY_ID_PATTERN = /^(\d{1,14})-(\d{1,15})$/;
const NEWEST_FIRST = { table: 'auditEntries', field: 'at', direction: 'desc' } as const;

/** The index on entity_id leaves out passes, to keep ingest fast. */
function matchEntityId({ orgId }: Caller, entityId: string | undefined): Expression<SqlBool> {
  if (entityId === undefined) return sql.lit(true);
  const passSyncedAt = sql`(select synced_at from passes where org_id = ${orgId} and id = ${entityId})`;
  return sql`(entity_id = ${entityId} and (entity <> 'pass' or at = ${passSyncedAt}))`;
}

function fetchAuditRows(database: Database, caller: Caller, query: AuditListQuery): Promise<Page<AuditRow>> {
  const { userId, entityId, entity, action, excludePasses } = query;
  const entities = entity ? [entity] : AUDIT_ENTITIES.filter((name) => name !== 'pass' || !excludePasses);
  const actions = action ? [action] : AUDIT_ACTIONS;
  const entries = database
    .selectFrom('auditEntries')
    .selectAll('auditEntries')
    .where(matchScope(caller, 'auditEntries'))
    .where(matchFilters({ userId }))
    .where(matchEntityId(caller, entityId))
    .where('at', '>=', query.since ?? '-infinity')
    .where('at', '<', query.before ?? 'infinity');
  // Nearly every entry is the creation of a pass, so a scan in time order soon fills a page that includes them.
  const includesPasses = entities.includes('pass') && actions.includes('create');
  if (includesPasses || userId !== undefined || entityId !== undefined) {
    const matchingEntries = entries.where(matchAny('entity', entities)).where(matchFilters({ action }));
    return fetchPage(matchingEntries, query, NEWEST_FIRST);
  }

  // The index on (entity, action, at), which leaves out passes, is in time order only within one entity and action.
  // So this merges one page of each pair.
  const pairs = sql`(select * from unnest(${entities}::text[]) as pair_entity, unnest(${actions}::text[]) as pair_action)`;
  const pairEntries = entries.where(sql<boolean>`entity <> 'pass' and entity = pair_entity and action = pair_action`);
  const mergedEntries = database
    .selectFrom(pairs.as('pairs'))
    .crossJoinLateral(limitToPage(pairEntries, query, NEWEST_FIRST).as('auditEntries'))
    .selectAll('auditEntries');
  return fetchPage(mergedEntries, query, NEWEST_FIRST);
}

export async function listAuditEntries(
  database: Database,
  caller: Caller,
  query: AuditListQuery,
): Promise<Page<AuditEntry>> {
  const { items, nextCursor } = await fetchAuditRows(database, caller, query);
  return { items: await addLabels(database, caller.orgId, items), nextCursor };
}

export async function getAuditEntry(database: Database, caller: Caller, id: string): Promise<AuditEntry> {
  const match = ENTRY_ID_PATTERN.exec(id);
  if (match === null) throw createNotFoundError('auditEntry', id);
  const [, timeMs, rowId] = match;
  const rows = await database
    .selectFrom('auditEntries')
    .selectAll()
    .where(matchScope(caller, 'auditEntries'))
    .where(matchFilters({ at: toInstant(Number(timeMs)), id: rowId }))
    .execute();
  const [entry] = await addLabels(database, caller.orgId, rows);
  if (entry === undefined) throw createNotFoundError('auditEntry', id);
  return entry;
}
