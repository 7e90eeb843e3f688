import { type AuditEntity, type AuditEntry, ENTITY_BY_ID_FIELD, type RecordLabel } from '@patrol/domain/schemas/audit';
import type { Selectable } from 'kysely';
import { matchAny } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import { joinById } from '../../database/joins.ts';
import type { AuditTables } from './tables.ts';

export type AuditRow = Selectable<AuditTables['auditEntries']>;

interface RecordReference {
  entity: AuditEntity;
  id: string;
}

/** Selects the label columns of an entity. Deleted records are included. */
function selectLabels(database: Database, entity: AuditEntity) {
  const key = ['record.orgId', 'record.id'] as const;
  switch (entity) {
    case 'organisation':
      return database.selectFrom('organisations').select(['id as orgId', 'id', 'name']);
    case 'asset':
    case 'checkpoint':
    case 'client':
    case 'route':
    case 'site':
    case 'user':
      return database.selectFrom(`${entity}s`).select(['orgId', 'id', 'name']);
    case 'accessChip':
      return database.selectFrom('accessChips').select(['orgId', 'id', 'code as name']);
    case 'device':
      return database.selectFrom('devices').select(['orgId', 'id', 'label as name']);
    case 'reportShare':
      return database.selectFrom('reportShares').select(['orgId', 'id', 'clientName as name']);
    case 'shift':
      return database
        .selectFrom('shiftDetails')
        .select(['orgId', 'id', 'siteName as name', 'timezone', 'plannedStart']);
    case 'pass':
      return database
        .selectFrom('passes as record')
        .innerJoin('checkpoints', (join) => join.on(joinById('checkpoints', 'record.checkpointId')))
        .select([...key, 'name', 'shiftId']);
    case 'event':
      return database
        .selectFrom('events as record')
        .innerJoin('sites', (join) => join.on(joinById('sites', 'record.siteId')))
        .select([...key, 'name', 'timezone', 'number']);
    case 'task':
      return database
        .selectFrom('tasks as record')
        .innerJoin('sites', (join) => join.on(joinById('sites', 'record.siteId')))
        .select([...key, 'title as name', 'timezone']);
    case 'alert':
    case 'message':
    case 'welfareCheck':
      return database
        .selectFrom(database.selectFrom(`${entity}s`).select(['orgId', 'id', 'shiftId']).as('record'))
        .innerJoin('shiftDetails', (join) => join.on(joinById('shiftDetails', 'record.shiftId')))
        .select([...key, 'siteName as name', 'timezone', 'plannedStart', 'shiftId']);
  }
}

async function loadLabels(database: Database, orgId: string, references: RecordReference[]) {
  const labels = new Map<string, RecordLabel>();
  for (const [entity, entityReferences] of Map.groupBy(references, (reference) => reference.entity)) {
    const rows = await database
      .selectFrom(selectLabels(database, entity).as('labels'))
      .selectAll()
      .where('orgId', '=', orgId)
      .where(matchAny('id', [...new Set(entityReferences.map(({ id }) => id))]))
      .execute();
    for (const row of rows) labels.set(`${entity} ${row.id}`, row);
  }
  return ({ entity, id }: RecordReference) => labels.get(`${entity} ${id}`) ?? null;
}

function getChangedReferences({ changes }: AuditRow): RecordReference[] {
  return Object.entries(changes ?? {}).flatMap(([field, { from, to }]) => {
    const entity = ENTITY_BY_ID_FIELD[field];
    const ids = [from, to].flat().filter((value) => typeof value === 'string');
    return entity === undefined ? [] : ids.map((id) => ({ entity, id }));
  });
}

/** Names are resolved on reading, so renaming or erasing a person needs no rewrite of the log. */
export async function addLabels(database: Database, orgId: string, rows: AuditRow[]): Promise<AuditEntry[]> {
  const references = rows.flatMap((row): RecordReference[] => [
    { entity: row.entity, id: row.entityId },
    ...(row.userId === null ? [] : [{ entity: 'user' as const, id: row.userId }]),
    ...getChangedReferences(row),
  ]);
  const getLabel = await loadLabels(database, orgId, references);
  return rows.map((row) => ({
    ...row,
    // Both parts are in the primary key, so finding an entry by its id needs no further index.
    id: `${Date.parse(row.at)}-${row.id}`,
    userName: row.userId && (getLabel({ entity: 'user', id: row.userId })?.name ?? null),
    record: getLabel({ entity: row.entity, id: row.entityId }),
    namesById: Object.fromEntries(
      getChangedReferences(row).map((reference) => [reference.id, getLabel(reference)?.name ?? '']),
    ),
  }));
}
