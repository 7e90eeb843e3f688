import { isDeepStrictEqual } from 'node:util';
import type { AuditAction, AuditChanges, AuditEntity } from '@patrol/domain/schemas/audit';
import type { Write } from '../../database/write.ts';

interface AuditEntryInput {
  action: AuditAction;
  entity: AuditEntity;
  entityId: string;
  changes?: AuditChanges;
}

export async function insertAuditEntries(write: Write, entries: AuditEntryInput[]): Promise<void> {
  if (entries.length === 0) return;
  const rows = entries.map((entry) => ({ ...entry, orgId: write.orgId, userId: write.userId, at: write.now }));
  await write.transaction.insertInto('auditEntries').values(rows).execute();
}

export function insertAuditEntry(write: Write, entry: AuditEntryInput): Promise<void> {
  return insertAuditEntries(write, [entry]);
}

/** The fields of `values` that differ from `current`. An undefined value means unchanged. */
export function getChanges(current: object, values: object): AuditChanges {
  const currentValues = new Map(Object.entries(current));
  const changes: AuditChanges = {};
  for (const [field, to] of Object.entries(values)) {
    const from = currentValues.get(field);
    if (to !== undefined && !isDeepStrictEqual(from, to)) changes[field] = { from, to };
  }
  return changes;
}
