import * as v from 'valibot';
import { defaultToNull, IdSchema, InstantSchema } from './primitives.ts';

export const ShiftInputSchema = v.object({
  siteId: IdSchema,
  routeId: defaultToNull(IdSchema),
  guardId: defaultToNull(IdSchema),
  plannedStart: InstantSchema,
  plannedEnd: InstantSchema,
});
export type ShiftInput = v.InferOutput<typeof ShiftInputSchema>;
