import * as v from 'valibot';
import { MAX_PAGE_SIZE } from '../limits.ts';
import { createIntegerSchema, IdSchema, TextSchema } from './primitives.ts';

export const BooleanParameterSchema = v.pipe(
  v.picklist(['true', 'false']),
  v.transform((text) => text === 'true'),
);

export const PageQuerySchema = v.object({
  limit: v.optional(v.pipe(v.string(), v.transform(Number), createIntegerSchema(1, MAX_PAGE_SIZE, 'page_size')), '50'),
  cursor: v.optional(v.string()),
});
export type PageQuery = v.InferOutput<typeof PageQuerySchema>;

export const ListQuerySchema = v.object({
  ...PageQuerySchema.entries,
  search: v.optional(TextSchema),
  siteId: v.optional(IdSchema),
});
export type ListQuery = v.InferOutput<typeof ListQuerySchema>;

export const ArchivableListQuerySchema = v.object({
  ...ListQuerySchema.entries,
  archived: v.optional(BooleanParameterSchema, 'false'),
});
export type ArchivableListQuery = v.InferOutput<typeof ArchivableListQuerySchema>;

export const ShiftRecordListQuerySchema = v.object({
  ...PageQuerySchema.entries,
  siteId: v.optional(IdSchema),
  shiftId: v.optional(IdSchema),
});
export type ShiftRecordListQuery = v.InferOutput<typeof ShiftRecordListQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<ItemSchema extends v.GenericSchema>(itemSchema: ItemSchema) {
  return v.object({ items: v.array(itemSchema), nextCursor: v.nullable(v.string()) });
}

/** `items` is truncated, and `totalCount` includes the rows that were left out. */
export function createTruncatedListSchema<ItemSchema extends v.GenericSchema>(itemSchema: ItemSchema) {
  return v.object({ items: v.array(itemSchema), totalCount: v.number() });
}
