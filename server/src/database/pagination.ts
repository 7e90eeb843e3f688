import type { Page, PageQuery } from '@patrol/domain/schemas/lists';
import { type Expression, type SelectQueryBuilder, sql } from 'kysely';
import * as v from 'valibot';
import { createFieldError } from '../http/api-error.ts';

interface SortOrder<Row> {
  /** The table that has `field` and `id`. */
  table: string;
  field: keyof Row & string;
  direction?: 'asc' | 'desc';
  /** Sorts rows with an equal `field` by site. The query has to select `sites.name` as `siteName`. */
  thenBySite?: boolean;
}

const NAME_FIELDS = ['name', 'label', 'siteName'];

const CursorSchema = v.pipe(v.string(), v.parseJson(), v.array(v.union([v.string(), v.number()])));

function decodeCursor(cursor: string, valueCount: number): v.InferOutput<typeof CursorSchema> {
  const result = v.safeParse(CursorSchema, Buffer.from(cursor, 'base64url').toString());
  if (!result.success || result.output.length !== valueCount) throw createFieldError('cursor', 'invalid_value');
  return result.output;
}

/** In the order of this key, "gate 2" precedes "Gate 10". */
export function getNameSortKey(name: Expression<unknown>): Expression<string> {
  return sql`get_name_sort_key(${name})`;
}

function getSortKey(field: string, value: Expression<unknown>): Expression<unknown> {
  return NAME_FIELDS.includes(field) ? getNameSortKey(value) : value;
}

/** Each column to sort by, with the field that holds its value in a row. */
function getSortColumns<Row>({ table, field, thenBySite }: SortOrder<Row>): { column: string; field: string }[] {
  return [
    { column: `${table}.${field}`, field },
    ...(thenBySite ? [{ column: 'sites.name', field: 'siteName' }] : []),
    { column: `${table}.id`, field: 'id' },
  ];
}

/** Keyset pagination: a late page costs as little as the first. It selects one extra row. */
export function limitToPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { limit, cursor }: PageQuery,
  sortOrder: SortOrder<Row>,
): SelectQueryBuilder<Schema, Table, Row> {
  const { direction = 'asc' } = sortOrder;
  const columns = getSortColumns(sortOrder);
  const rowKeys = columns.map(({ column, field }) => getSortKey(field, sql.ref(column)));
  let pageQuery = query.limit(limit + 1);
  for (const key of rowKeys) pageQuery = pageQuery.orderBy(key, direction);
  if (cursor === undefined) return pageQuery;

  const cursorValues = decodeCursor(cursor, columns.length);
  const cursorKeys = columns.map(({ field }, index) => getSortKey(field, sql.val(cursorValues[index])));
  if (sortOrder.thenBySite) {
    // The comparison below implies this one, but it spans two tables and so cannot use an index.
    pageQuery = pageQuery.where(sql`${rowKeys[0]}`, direction === 'asc' ? '>=' : '<=', cursorKeys[0]);
  }
  return pageQuery.where(sql`(${sql.join(rowKeys)})`, direction === 'asc' ? '>' : '<', sql`(${sql.join(cursorKeys)})`);
}

function encodeCursor<Row>(row: Record<string, unknown>, sortOrder: SortOrder<Row>): string {
  const values = getSortColumns(sortOrder).map(({ field }) => row[field]);
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

export async function fetchPage<Schema, Table extends keyof Schema, Row extends { id: string | number }>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { limit, cursor }: PageQuery,
  sortOrder: SortOrder<Row>,
): Promise<Page<Row>> {
  const rows = (await limitToPage(query, { limit, cursor }, sortOrder).execute()) as Row[];
  const lastItem = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: lastItem ? encodeCursor(lastItem, sortOrder) : null };
}
