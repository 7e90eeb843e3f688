import { type Expression, sql, type SqlBool } from 'kysely';

/** Matches rows in which any of `columns` contains `search`, ignoring case. Without `search` it matches all. */
export function matchSearch(search: string | undefined, columns: string[]): Expression<SqlBool> {
  if (!search) return sql.lit(true);
  const pattern = `%${search.replace(/[\\%_]/g, '\\$&')}%`;
  return sql`(${sql.join(
    columns.map((column) => sql`${sql.ref(column)} ilike ${pattern}`),
    sql` or `,
  )})`;
}

/** Matches rows in which each column equals its value. An undefined value is no filter. */
export function matchFilters(filters: Record<string, string | number | boolean | undefined>): Expression<SqlBool> {
  const conditions = Object.entries(filters)
    .filter(([, value]) => value !== undefined)
    .map(([column, value]) => sql`${sql.ref(column)} = ${value}`);
  return sql`(${sql.join([sql.lit(true), ...conditions], sql` and `)})`;
}

/** Like SQL `in`, but valid for an empty list and a single parameter for a long one. */
export function matchAny(column: string, values: readonly string[]): Expression<SqlBool> {
  return sql`${sql.ref(column)} = any(${values})`;
}
