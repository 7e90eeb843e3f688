import * as v from 'valibot';
import { IdSchema, InstantSchema, StoredInstantSchema, VersionSchema } from './primitives.ts';
import { ShiftActionSchema } from './shifts.ts';

export const SAFETY_PAYLOAD_SCHEMAS = {
  triggerSos: ShiftActionSchema,
  /** `sosId` is the id of a triggerSos operation that was sent without a location. */
  addSosLocation: v.object({ ...ShiftActionSchema.entries, sosId: IdSchema }),
  createWelfareCheck: ShiftActionSchema,
  // It has no location, because a guard may read the instructions at home.
  confirmInstructions: v.object({ siteId: IdSchema, instructionsVersion: VersionSchema, occurredAt: InstantSchema }),
};

const CachedSosSchema = v.object({
  id: v.string(),
  occurredAt: StoredInstantSchema,
  acknowledgedByName: v.nullable(v.string()),
  resolvedByName: v.nullable(v.string()),
});
export type CachedSos = v.InferOutput<typeof CachedSosSchema>;

const HandoverSchema = v.object({
  shiftId: v.string(),
  siteId: v.string(),
  guardName: v.string(),
  endedAt: StoredInstantSchema,
  note: v.string(),
});
export type Handover = v.InferOutput<typeof HandoverSchema>;

export const SAFETY_CACHE_SCHEMAS = {
  sosSignals: v.array(CachedSosSchema),
  lastRecords: v.array(v.object({ shiftId: v.string(), lastRecordAt: v.nullable(StoredInstantSchema) })),
  instructionConfirmations: v.array(v.object({ siteId: v.string(), instructionsVersion: v.number() })),
  handovers: v.array(HandoverSchema),
};

/** A guard of a site, with the latest version of its instructions that they confirmed. */
export const InstructionConfirmationSchema = v.object({
  id: v.string(),
  name: v.string(),
  confirmedVersion: v.nullable(v.number()),
  confirmedAt: v.nullable(StoredInstantSchema),
});
export type InstructionConfirmation = v.InferOutput<typeof InstructionConfirmationSchema>;
