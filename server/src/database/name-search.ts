import { type Expression, sql, type SqlBool } from 'kysely';
import { matchAny, matchSearch } from './conditions.ts';
import type { Database } from './connection.ts';

type TablesByColumn = Record<string, 'sites' | 'users'>;

/**
 * Matches rows that refer to a site or a user whose name contains `search`. Without `search` it matches all.
 * The ids are read first, because they can use an index, whereas a search in joined names reads every row.
 */
export async function matchReferredName(
  database: Database,
  orgId: string,
  search: string | undefined,
  tablesByColumn: TablesByColumn,
): Promise<Expression<SqlBool>> {
  if (!search) return sql.lit(true);
  const conditions = [];
  for (const [column, table] of Object.entries(tablesByColumn)) {
    const rows = await database
      .selectFrom(table)
      .select('id')
      .where('orgId', '=', orgId)
      .where(matchSearch(search, ['name']))
      .execute();
    const ids = rows.map(({ id }) => id);
    conditions.push(matchAny(column, ids));
  }
  return sql`(${sql.join(conditions, sql` or `)})`;
}

/** Also matches rows in which one of their own `columns` contains `search`. */
export async function matchTextOrReferredName(
  database: Database,
  orgId: string,
  search: string | undefined,
  columns: string[],
  tablesByColumn: TablesByColumn,
): Promise<Expression<SqlBool>> {
  return sql`(${matchSearch(search, columns)} or ${await matchReferredName(database, orgId, search, tablesByColumn)})`;
}
