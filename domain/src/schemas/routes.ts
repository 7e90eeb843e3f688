import * as v from 'valibot';
import { MAX_ROUTE_CHECKPOINT_COUNT, MAX_SHIFT_MINUTES } from '../limits.ts';
import {
  createIntegerSchema,
  createPatchSchema,
  defaultToNull,
  IdSchema,
  NameSchema,
  RecordMetadataSchema,
} from './primitives.ts';

const MIN_REPEAT_MINUTES = 15;

export const RouteInputSchema = v.object({
  siteId: IdSchema,
  name: NameSchema,
  checkpointIds: v.pipe(
    v.array(IdSchema),
    v.minLength(1, 'route_checkpoint_count'),
    v.maxLength(MAX_ROUTE_CHECKPOINT_COUNT, 'route_checkpoint_count'),
    v.check((ids) => new Set(ids).size === ids.length, 'route_checkpoint_repeated'),
  ),
  maxMinutes: createIntegerSchema(1, MAX_SHIFT_MINUTES, 'invalid_round_duration'),
  repeatEveryMinutes: defaultToNull(
    createIntegerSchema(MIN_REPEAT_MINUTES, MAX_SHIFT_MINUTES, 'invalid_repeat_interval'),
  ),
  archived: v.optional(v.boolean(), false),
});
export type RouteInput = v.InferOutput<typeof RouteInputSchema>;

export const RoutePatchSchema = createPatchSchema(RouteInputSchema);
export type RoutePatch = v.InferOutput<typeof RoutePatchSchema>;

export const RouteSchema = v.object({ ...RecordMetadataSchema.entries, ...RouteInputSchema.entries });
export type Route = v.InferOutput<typeof RouteSchema>;

export const RouteListItemSchema = v.object({ ...RouteSchema.entries, siteName: v.string() });
export type RouteListItem = v.InferOutput<typeof RouteListItemSchema>;

/** The part of one route version that a shift is evaluated against. */
export const RoutePlanSchema = v.object({
  version: v.number(),
  checkpointIds: v.array(v.string()),
  maxMinutes: v.number(),
  repeatEveryMinutes: v.nullable(v.number()),
});
export type RoutePlan = v.InferOutput<typeof RoutePlanSchema>;
