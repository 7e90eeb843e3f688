import * as v from 'valibot';
import { StoredInstantSchema } from './primitives.ts';

export const MediaLinkQuerySchema = v.object({
  key: v.string(),
  method: v.optional(v.picklist(['GET', 'PUT']), 'GET'),
});
export type MediaLinkQuery = v.InferOutput<typeof MediaLinkQuerySchema>;

export const MediaLinkSchema = v.object({
  /** Relative to the server's origin. It needs no access token. */
  url: v.string(),
  expiresAt: StoredInstantSchema,
  /** False for a photo that its phone has not uploaded yet. */
  isStored: v.boolean(),
});

export const UploadResponseSchema = v.object({ key: v.string() });
