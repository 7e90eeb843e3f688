import * as v from 'valibot';
import { ProfileSchema } from './auth.ts';
import { CheckpointSchema } from './checkpoints.ts';
import { EVENT_CACHE_SCHEMAS } from './events.ts';
import { MESSAGE_CACHE_SCHEMAS } from './messages.ts';
import { CachedPassSchema } from './passes.ts';
import { SAFETY_CACHE_SCHEMAS } from './safety.ts';
import { ShiftSchema } from './shifts.ts';
import { SiteSchema } from './sites.ts';
import { TASK_CACHE_SCHEMAS } from './tasks.ts';

/** Everything that a guard needs offline, in sections that are transferred only when they change. */
const GuardCacheSchema = v.object({
  profile: ProfileSchema,
  shifts: v.array(ShiftSchema),
  sites: v.array(SiteSchema),
  checkpoints: v.array(CheckpointSchema),
  passes: v.array(CachedPassSchema),
  ...EVENT_CACHE_SCHEMAS,
  ...TASK_CACHE_SCHEMAS,
  ...MESSAGE_CACHE_SCHEMAS,
  ...SAFETY_CACHE_SCHEMAS,
});
export type GuardCache = v.InferOutput<typeof GuardCacheSchema>;

export const GuardCacheQuerySchema = v.object({
  /** The `hashes` of the previous response. */
  hashes: v.optional(v.string(), ''),
});

export const GuardCacheResponseSchema = v.object({
  /** The hash of every section, joined by dots. */
  hashes: v.string(),
  changedSections: v.partial(GuardCacheSchema),
});
export type GuardCacheResponse = v.InferOutput<typeof GuardCacheResponseSchema>;
