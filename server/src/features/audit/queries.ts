import { AUDIT_ACTIONS, AUDIT_ENTITIES, type AuditEntry, type AuditListQuery } from '@patrol/domain/schemas/audit';
import type { Page } from '@patrol/domain/schemas/lists';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import type { Database } from '../../database/connection.ts';
import { fetchPage, matchAny, matchFilters } from '../../database/lists.ts';

export async function listAuditEntries(
  database: Database,
  caller: Caller,
  query: AuditListQuery,
): Promise<Page<AuditEntry>> {
  const entities = query.entity
    ? [query.entity]
    : AUDIT_ENTITIES.filter((entity) => entity !== 'pass' || !query.excludePasses);
  const entries = database
    .selectFrom('auditEntries')
    .selectAll()
    .where(matchScope(caller, 'auditEntries'))
    .where(matchFilters({ userId: query.userId, entityId: query.entityId }))
    .where(matchAny('entity', entities))
    .where(matchAny('action', query.action ? [query.action] : AUDIT_ACTIONS))
    .where('at', '>=', query.since ?? '-infinity')
    .where('at', '<', query.before ?? 'infinity');
  const page = await fetchPage(entries, query, { table: 'auditEntries', field: 'at', direction: 'desc' });
  return { ...page, items: page.items.map((entry) => ({ ...entry, id: String(entry.id), labels: {} })) };
}
