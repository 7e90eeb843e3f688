import type { AuditAction } from '@patrol/domain/schemas/audit';
import { sql } from 'kysely';
import { splitIntoChunks } from '../../chunks.ts';
import type { Write } from '../../database/write.ts';
import { ApiError } from '../../http/api-error.ts';
import { getChanges, insertAuditEntries } from '../audit/entries.ts';
import { ENTITY_BY_TABLE, type RecordTable } from './queries.ts';

interface RecordUpdate {
  current: { id: string; version: number };
  /** An undefined value leaves its field unchanged. */
  values: object;
}

const ROWS_PER_UPDATE = 500;

function toColumnValues(values: object): Record<string, unknown> {
  const entries = Object.entries(values).map(([field, value]) => [field.replace(/[A-Z]/g, '_$&').toLowerCase(), value]);
  return Object.fromEntries(entries);
}

async function updateRows(write: Write, tableName: RecordTable, updates: RecordUpdate[]): Promise<void> {
  const patches = updates.map(({ current, values }) => toColumnValues({ ...values, version: current.version + 1 }));
  const ids = updates.map(({ current }) => current.id);
  const patchesById = JSON.stringify(Object.fromEntries(ids.map((id, index) => [id, patches[index]])));
  const table = sql.table(tableName);
  const columns = sql.join([...new Set(patches.flatMap(Object.keys))].map((column) => sql.ref(column)));
  const { numAffectedRows } = await sql`
    update ${table}
    set (${columns}) = (select ${columns} from jsonb_populate_record(${table}, patches.by_id -> ${table}.id::text))
    from (select ${patchesById}::jsonb as by_id) as patches
    where org_id = ${write.orgId} and id = any(${ids})
      and version + 1 = (patches.by_id -> id::text ->> 'version')::integer
  `.execute(write.transaction);
  if (Number(numAffectedRows) !== updates.length) {
    throw new ApiError('stale_version', `only ${numAffectedRows} of ${updates.length} ${tableName} are unchanged`);
  }
}

/** The set-wise form of updateRecord: two statements for every 500 records. */
export async function updateRecords(
  write: Write,
  table: RecordTable,
  updates: RecordUpdate[],
  action: AuditAction = 'update',
): Promise<void> {
  const entity = ENTITY_BY_TABLE[table];
  for (const chunk of splitIntoChunks(updates, ROWS_PER_UPDATE)) {
    await updateRows(write, table, chunk);
    const entries = chunk.map(({ current, values }) => ({
      action,
      entity,
      entityId: current.id,
      changes: getChanges(current, values),
    }));
    await insertAuditEntries(write, entries);
  }
}
