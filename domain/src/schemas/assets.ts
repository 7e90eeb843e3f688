import * as v from 'valibot';
import { MAX_NAME_LENGTH } from '../limits.ts';
import {
  createPatchSchema,
  IdSchema,
  NameSchema,
  RecordMetadataSchema,
  TextSchema,
  TrimmedStringSchema,
} from './primitives.ts';

export const AssetInputSchema = v.object({
  siteId: IdSchema,
  name: NameSchema,
  serial: v.optional(v.pipe(TrimmedStringSchema, v.maxCodePoints(MAX_NAME_LENGTH, 'serial_length')), ''),
  condition: v.optional(TextSchema, ''),
  archived: v.optional(v.boolean(), false),
});
export type AssetInput = v.InferOutput<typeof AssetInputSchema>;

export const AssetPatchSchema = createPatchSchema(AssetInputSchema);
export type AssetPatch = v.InferOutput<typeof AssetPatchSchema>;

export const AssetSchema = v.object({ ...RecordMetadataSchema.entries, ...AssetInputSchema.entries });
export type Asset = v.InferOutput<typeof AssetSchema>;

export const AssetListItemSchema = v.object({ ...AssetSchema.entries, siteName: v.string() });
export type AssetListItem = v.InferOutput<typeof AssetListItemSchema>;
