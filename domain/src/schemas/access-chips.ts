import * as v from 'valibot';
import { MAX_NAME_LENGTH } from '../limits.ts';
import { ListQuerySchema } from './lists.ts';
import { createPatchSchema, defaultToNull, IdSchema, RecordMetadataSchema, TrimmedStringSchema } from './primitives.ts';

export const ACCESS_CHIP_STATUSES = ['active', 'lost', 'revoked'] as const;
export type AccessChipStatus = (typeof ACCESS_CHIP_STATUSES)[number];

export const AccessChipInputSchema = v.object({
  code: v.pipe(
    TrimmedStringSchema,
    v.nonEmpty('chip_code_length'),
    v.maxCodePoints(MAX_NAME_LENGTH, 'chip_code_length'),
  ),
  holderId: defaultToNull(IdSchema),
  siteIds: v.optional(
    v.pipe(
      v.array(IdSchema),
      v.transform((ids) => [...new Set(ids)]),
    ),
    [],
  ),
  status: v.optional(v.picklist(ACCESS_CHIP_STATUSES), 'active'),
});
export type AccessChipInput = v.InferOutput<typeof AccessChipInputSchema>;

export const AccessChipPatchSchema = createPatchSchema(AccessChipInputSchema);
export type AccessChipPatch = v.InferOutput<typeof AccessChipPatchSchema>;

export const AccessChipSchema = v.object({ ...RecordMetadataSchema.entries, ...AccessChipInputSchema.entries });
export type AccessChip = v.InferOutput<typeof AccessChipSchema>;

export const AccessChipListItemSchema = v.object({
  ...AccessChipSchema.entries,
  holderName: v.nullable(v.string()),
  siteNames: v.array(v.string()),
});
export type AccessChipListItem = v.InferOutput<typeof AccessChipListItemSchema>;

export const AccessChipListQuerySchema = v.object({
  ...ListQuerySchema.entries,
  status: v.optional(v.picklist(ACCESS_CHIP_STATUSES)),
});
export type AccessChipListQuery = v.InferOutput<typeof AccessChipListQuerySchema>;
