import type { Page, PageQuery } from '@patrol/domain/schemas/lists';
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import * as v from 'valibot';
import { createFieldError } from '../http/api-error.ts';

interface SortOrder<Row> {
  /** The table that has `field` and `id`. */
  table: string;
  field: keyof Row & string;
  direction?: 'asc' | 'desc';
}

const SortValueSchema = v.union([v.string(), v.number()]);
const CursorSchema = v.pipe(v.string(), v.parseJson(), v.tuple([SortValueSchema, SortValueSchema]));

function decodeCursor(cursor: string): v.InferOutput<typeof CursorSchema> {
  const result = v.safeParse(CursorSchema, Buffer.from(cursor, 'base64url').toString());
  if (!result.success) throw createFieldError('cursor', 'invalid_value');
  return result.output;
}

/** Keyset pagination over (`field`, `id`): a late page costs as little as the first. It selects one extra row. */
export function limitToPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { limit, cursor }: PageQuery,
  { table, field, direction = 'asc' }: SortOrder<Row>,
): SelectQueryBuilder<Schema, Table, Row> {
  const [sortColumn, idColumn] = [sql.ref(`${table}.${field}`), sql.ref(`${table}.id`)];
  let pageQuery = query
    .orderBy(sortColumn, direction)
    .orderBy(idColumn, direction)
    .limit(limit + 1);
  if (cursor !== undefined) {
    const [sortValue, id] = decodeCursor(cursor);
    pageQuery = pageQuery.where(
      sql`(${sortColumn}, ${idColumn})`,
      direction === 'asc' ? '>' : '<',
      sql`(${sortValue}, ${id})`,
    );
  }
  return pageQuery;
}

export async function fetchPage<Schema, Table extends keyof Schema, Row extends { id: string | number }>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { limit, cursor }: PageQuery,
  sortOrder: SortOrder<Row>,
): Promise<Page<Row>> {
  const rows = (await limitToPage(query, { limit, cursor }, sortOrder).execute()) as Row[];
  const lastItem = rows.length > limit ? rows[limit - 1] : undefined;
  const nextCursor =
    lastItem && Buffer.from(JSON.stringify([lastItem[sortOrder.field], lastItem.id])).toString('base64url');
  return { items: rows.slice(0, limit), nextCursor: nextCursor ?? null };
}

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
