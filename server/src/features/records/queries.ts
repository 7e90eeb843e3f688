import type { AuditAction, AuditEntity } from '@patrol/domain/schemas/audit';
import type { RecordMetadata } from '@patrol/domain/schemas/primitives';
import {
  type Expression,
  type Insertable,
  type Kysely,
  type Selectable,
  sql,
  type SqlBool,
  type Updateable,
} from 'kysely';
import { nanoid } from 'nanoid';
import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import { splitIntoChunks } from '../../chunks.ts';
import { matchAny } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';
import type { Tables } from '../../database/tables.ts';
import type { Write } from '../../database/write.ts';
import { createNotFoundError, createStaleVersionError } from '../../http/api-error.ts';
import { getChanges, insertAuditEntries, insertAuditEntry } from '../audit/entries.ts';
import type { SoftDeletable } from './tables.ts';

/** The tables whose rows have a version, a soft delete and an audit trail. */
export const ENTITY_BY_TABLE = {
  accessChips: 'accessChip',
  assets: 'asset',
  checkpoints: 'checkpoint',
  clients: 'client',
  devices: 'device',
  reportShares: 'reportShare',
  routes: 'route',
  shifts: 'shift',
  sites: 'site',
  tasks: 'task',
  users: 'user',
} satisfies Record<string, AuditEntity>;

export type RecordTable = keyof typeof ENTITY_BY_TABLE & keyof Tables;
type Row<Table extends RecordTable> = Selectable<Tables[Table]>;
type RecordValues<Table extends RecordTable> = Omit<Insertable<Tables[Table]>, keyof RecordMetadata>;

/** A record of these tables can be deleted only while no other record refers to it. */
const DELETE_RESTRICTED_TABLES: RecordTable[] = ['checkpoints', 'clients', 'routes', 'sites', 'users'];

// PostgreSQL accepts 65,535 parameters in one statement.
const ROWS_PER_INSERT = 500;

/** Kysely cannot type a query on a generic table, so these functions query through the columns that all share. */
function castToSharedColumns(database: Database) {
  return database as unknown as Kysely<Record<string, SoftDeletable<RecordMetadata>>>;
}

function selectAccessibleRecords(database: Database, caller: Caller, table: RecordTable, ids: string[]) {
  return castToSharedColumns(database)
    .selectFrom(table)
    .selectAll()
    .where(matchScope(caller, table))
    .where(matchAny('id', ids))
    .where('deletedAt', 'is', null);
}

/**
 * Returns the records in the order of `ids`. Within a transaction, a record of `DELETE_RESTRICTED_TABLES` cannot be
 * deleted until the commit, so the caller may store a reference to it. The lock does not block an edit.
 */
export async function getAccessibleRecords<Table extends RecordTable>(
  database: Database,
  caller: Caller,
  table: Table,
  ids: string[],
): Promise<Row<Table>[]> {
  const query = selectAccessibleRecords(database, caller, table, ids);
  const needsLock = database.isTransaction && DELETE_RESTRICTED_TABLES.includes(table);
  const rows = await (needsLock ? query.forKeyShare() : query).execute();
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return ids.map((id) => {
    if (!rowsById.has(id)) throw createNotFoundError(ENTITY_BY_TABLE[table], id);
    return rowsById.get(id) as Row<Table>;
  });
}

export async function getAccessibleRecord<Table extends RecordTable>(
  database: Database,
  caller: Caller,
  table: Table,
  id: string,
): Promise<Row<Table>> {
  const [row] = await getAccessibleRecords(database, caller, table, [id]);
  return row as Row<Table>;
}

/** Waits for the transactions that are adding a reference to the record, and blocks new ones until the commit. */
export async function lockAccessibleRecord<Table extends RecordTable>(
  write: Write,
  caller: Caller,
  table: Table,
  id: string,
): Promise<Row<Table>> {
  const row = await selectAccessibleRecords(write.transaction, caller, table, [id]).forUpdate().executeTakeFirst();
  if (row === undefined) throw createNotFoundError(ENTITY_BY_TABLE[table], id);
  return row as Row<Table>;
}

/** Matches the rows of the write's organisation that are not deleted, in a query on one table. */
export function matchUndeleted({ orgId }: Write): Expression<SqlBool> {
  return sql`org_id = ${orgId} and deleted_at is null`;
}

export async function insertRecords<Table extends RecordTable>(
  write: Write,
  table: Table,
  records: RecordValues<Table>[],
): Promise<Row<Table>[]> {
  const insertedRows: RecordMetadata[] = [];
  for (const chunk of splitIntoChunks(records, ROWS_PER_INSERT)) {
    const rows = chunk.map((values): RecordMetadata => ({
      ...values,
      id: nanoid(),
      orgId: write.orgId,
      version: 1,
      createdAt: write.now,
    }));
    const insertion = castToSharedColumns(write.transaction).insertInto<string>(table).values(rows).returningAll();
    insertedRows.push(...(await insertion.execute()));
    const entity = ENTITY_BY_TABLE[table];
    await insertAuditEntries(
      write,
      rows.map(({ id }) => ({ action: 'create', entity, entityId: id })),
    );
  }
  return insertedRows as Row<Table>[];
}

export async function insertRecord<Table extends RecordTable>(
  write: Write,
  table: Table,
  values: RecordValues<Table>,
): Promise<Row<Table>> {
  const [row] = await insertRecords(write, table, [values]);
  return row as Row<Table>;
}

/** Applies `patch` if its `version` is still the stored one, and audits the fields that it changes. */
export async function updateRecord<Table extends RecordTable>(
  write: Write,
  table: Table,
  current: RecordMetadata,
  patch: Updateable<Tables[Table]> & { version: number },
  action: AuditAction = 'update',
): Promise<Row<Table>> {
  const { version, ...values }: { version: number } = patch;
  const entity = ENTITY_BY_TABLE[table];
  const row = await castToSharedColumns(write.transaction)
    .updateTable(table as RecordTable)
    .set({ ...values, version: version + 1 })
    .where('orgId', '=', write.orgId)
    .where('id', '=', current.id)
    .where('version', '=', version)
    .returningAll()
    .executeTakeFirst();
  if (row === undefined) throw createStaleVersionError(entity, current.id, version);
  await insertAuditEntry(write, { action, entity, entityId: current.id, changes: getChanges(current, values) });
  return row as Row<Table>;
}

export async function softDeleteRecord(write: Write, table: RecordTable, current: RecordMetadata): Promise<void> {
  await updateRecord(write, table, current, { version: current.version, deletedAt: write.now }, 'delete');
}
