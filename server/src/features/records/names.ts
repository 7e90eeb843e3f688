import type { Caller } from '../../access/caller.ts';
import { matchScope } from '../../access/scope.ts';
import { matchAny } from '../../database/conditions.ts';
import type { Database } from '../../database/connection.ts';

type NamedTable = 'checkpoints' | 'clients' | 'sites';

/** Includes archived and deleted records, which an earlier shift or route version may refer to. */
export function listNames(database: Database, caller: Caller, table: NamedTable, ids: string[]) {
  return database
    .selectFrom(table)
    .select(['id', 'name'])
    .where(matchScope(caller, table))
    .where(matchAny('id', [...new Set(ids)]))
    .execute();
}

export async function getNamesById(
  database: Database,
  caller: Caller,
  table: NamedTable,
  ids: string[],
): Promise<Map<string, string>> {
  const records = await listNames(database, caller, table, ids);
  return new Map(records.map(({ id, name }) => [id, name]));
}
