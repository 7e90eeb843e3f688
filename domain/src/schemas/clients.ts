import * as v from 'valibot';
import { createPatchSchema, NameSchema, RecordMetadataSchema, TextSchema } from './primitives.ts';

export const ClientInputSchema = v.object({
  name: NameSchema,
  contactNote: v.optional(TextSchema, ''),
  archived: v.optional(v.boolean(), false),
});
export type ClientInput = v.InferOutput<typeof ClientInputSchema>;

export const ClientPatchSchema = createPatchSchema(ClientInputSchema);
export type ClientPatch = v.InferOutput<typeof ClientPatchSchema>;

export const ClientSchema = v.object({ ...RecordMetadataSchema.entries, ...ClientInputSchema.entries });
export type Client = v.InferOutput<typeof ClientSchema>;

export const ClientListItemSchema = v.object({ ...ClientSchema.entries, siteCount: v.number() });
export type ClientListItem = v.InferOutput<typeof ClientListItemSchema>;
