import * as v from 'valibot';
import { BooleanParameterSchema, ListQuerySchema } from './lists.ts';
import {
  DateSchema,
  defaultToNull,
  IdSchema,
  InstantSchema,
  LocationSchema,
  RecordMetadataSchema,
  StoredInstantSchema,
  TextSchema,
  VersionSchema,
} from './primitives.ts';
import { RoutePlanSchema } from './routes.ts';

export const SHIFT_STATUSES = ['planned', 'active', 'ended', 'missed'] as const;
export type ShiftStatus = (typeof SHIFT_STATUSES)[number];

const SHIFT_FLAGS = ['late_start', 'schedule_changed', 'auto_ended', 'corrected', 'clock_skew'] as const;
export type ShiftFlag = (typeof SHIFT_FLAGS)[number];

export type CheckpointState = 'pending' | 'passed' | 'late' | 'missed';

/** A shift as the phone caches it: nothing in it changes with a pass. */
export const ShiftSchema = v.object({
  ...RecordMetadataSchema.entries,
  siteId: v.string(),
  siteName: v.string(),
  timezone: v.string(),
  routeId: v.nullable(v.string()),
  routeName: v.nullable(v.string()),
  /** The route's current version until the shift starts or is missed; fixed from then on. */
  routePlan: v.nullable(RoutePlanSchema),
  guardId: v.nullable(v.string()),
  seriesId: v.nullable(v.string()),
  plannedStart: StoredInstantSchema,
  plannedEnd: StoredInstantSchema,
  actualStart: v.nullable(StoredInstantSchema),
  actualEnd: v.nullable(StoredInstantSchema),
  isStartCorrected: v.boolean(),
  isEndCorrected: v.boolean(),
  status: v.picklist(SHIFT_STATUSES),
  flags: v.array(v.picklist(SHIFT_FLAGS)),
  cancelledAt: v.nullable(StoredInstantSchema),
});
export type Shift = v.InferOutput<typeof ShiftSchema>;

export const ShiftSummarySchema = v.object({
  expectedCount: v.number(),
  onTimeCount: v.number(),
  lateCount: v.number(),
  missedCount: v.number(),
  flaggedCount: v.number(),
  progressPercent: v.nullable(v.number()),
  compliancePercent: v.nullable(v.number()),
});
export type ShiftSummary = v.InferOutput<typeof ShiftSummarySchema>;

export const ShiftDetailSchema = v.object({
  ...ShiftSchema.entries,
  guardName: v.nullable(v.string()),
  guardPhone: v.nullable(v.string()),
  startLat: v.nullable(v.number()),
  startLng: v.nullable(v.number()),
  endLat: v.nullable(v.number()),
  endLng: v.nullable(v.number()),
  lateStartReason: v.nullable(v.string()),
  cancelReason: v.nullable(v.string()),
  correctionReason: v.nullable(v.string()),
  handoverNote: v.nullable(v.string()),
  /** The device time of the guard's latest record. */
  lastRecordAt: v.nullable(StoredInstantSchema),
  /** The server time at which the guard's phone last reached the server. */
  lastContactAt: v.nullable(StoredInstantSchema),
  lastLat: v.nullable(v.number()),
  lastLng: v.nullable(v.number()),
  lastPositionAt: v.nullable(StoredInstantSchema),
  passGrid: v.string(),
  flaggedCount: v.number(),
  summary: ShiftSummarySchema,
});
export type ShiftDetail = v.InferOutput<typeof ShiftDetailSchema>;

export const ShiftListQuerySchema = v.object({
  ...ListQuerySchema.entries,
  guardId: v.optional(IdSchema),
  status: v.optional(v.picklist(SHIFT_STATUSES)),
  /** The date of `plannedStart` in the site's time zone. */
  date: v.optional(DateSchema),
  /** With `startsBefore`, a half-open range of `plannedStart`. */
  startsFrom: v.optional(InstantSchema),
  startsBefore: v.optional(InstantSchema),
  cancelled: v.optional(BooleanParameterSchema, 'false'),
});
export type ShiftListQuery = v.InferOutput<typeof ShiftListQuerySchema>;

/** The fields that most operations of a guard share. */
export const ShiftActionSchema = v.object({ shiftId: IdSchema, occurredAt: InstantSchema, ...LocationSchema.entries });

export const SHIFT_PAYLOAD_SCHEMAS = {
  startShift: v.object({
    ...ShiftActionSchema.entries,
    // The schedule that the phone had cached. Each field defaults to the current value.
    shiftVersion: v.optional(VersionSchema),
    routeId: v.optional(v.nullable(IdSchema)),
    routeVersion: v.nullish(VersionSchema),
    reason: defaultToNull(TextSchema),
  }),
  endShift: v.object({ ...ShiftActionSchema.entries, handoverNote: defaultToNull(TextSchema) }),
};
export type StartShiftPayload = v.InferOutput<typeof SHIFT_PAYLOAD_SCHEMAS.startShift>;
