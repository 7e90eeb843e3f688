import * as v from 'valibot';
import { WEEKDAYS } from '../rules/roster.ts';
import { countDaysBetween } from '../rules/time.ts';
import { BooleanParameterSchema, createPageSchema, PageQuerySchema } from './lists.ts';
import {
  createPatchSchema,
  DateSchema,
  defaultToNull,
  IdSchema,
  InstantSchema,
  ReasonSchema,
  StoredInstantSchema,
  TextSchema,
  TimeSchema,
} from './primitives.ts';
import { ShiftDetailSchema } from './shifts.ts';

const MAX_SERIES_DAYS = 366;

export const ShiftInputSchema = v.object({
  siteId: IdSchema,
  routeId: defaultToNull(IdSchema),
  guardId: defaultToNull(IdSchema),
  plannedStart: InstantSchema,
  plannedEnd: InstantSchema,
});
export type ShiftInput = v.InferOutput<typeof ShiftInputSchema>;

/** In the site's time zone. An `endTime` that is not after `startTime` is on the next day. */
export const WallClockTimesSchema = v.object({ date: DateSchema, startTime: TimeSchema, endTime: TimeSchema });

export const WallClockShiftSchema = v.object({
  ...v.pick(ShiftInputSchema, ['siteId', 'routeId', 'guardId']).entries,
  ...WallClockTimesSchema.entries,
});

export const ShiftSeriesInputSchema = v.pipe(
  v.object({
    ...WallClockShiftSchema.entries,
    weekdays: v.pipe(v.array(v.picklist(WEEKDAYS)), v.nonEmpty('weekday_required'), v.maxLength(WEEKDAYS.length)),
    untilDate: DateSchema,
  }),
  v.forward(
    v.partialCheck(
      [['date'], ['untilDate']],
      ({ date, untilDate }) => untilDate >= date && countDaysBetween(date, untilDate) < MAX_SERIES_DAYS,
      'invalid_series_end',
    ),
    ['untilDate'],
  ),
);
export type ShiftSeriesInput = v.InferOutput<typeof ShiftSeriesInputSchema>;

export const ShiftSeriesSchema = v.object({ id: v.string(), shiftIds: v.array(v.string()) });
export type ShiftSeries = v.InferOutput<typeof ShiftSeriesSchema>;

export const ShiftCancellationSchema = v.object({
  /** `series` also covers the later shifts of the series that have not started. */
  scope: v.optional(v.picklist(['shift', 'series']), 'shift'),
  /** Required to cancel or reassign a missed shift. */
  reason: defaultToNull(TextSchema),
});
export type ShiftCancellation = v.InferOutput<typeof ShiftCancellationSchema>;

export const ShiftPatchSchema = v.object({
  ...createPatchSchema(ShiftInputSchema).entries,
  ...ShiftCancellationSchema.entries,
});
export type ShiftPatch = v.InferOutput<typeof ShiftPatchSchema>;

export const ShiftCorrectionSchema = v.object({
  actualStart: v.optional(InstantSchema),
  actualEnd: v.optional(InstantSchema),
  reason: ReasonSchema,
});
export type ShiftCorrection = v.InferOutput<typeof ShiftCorrectionSchema>;

/** The `otherShift` of a `shift_overlap` error. `id` and `siteName` are null if it is outside the caller's sites. */
export const OverlappingShiftSchema = v.object({
  id: v.nullable(v.string()),
  siteName: v.nullable(v.string()),
  timezone: v.string(),
  plannedStart: StoredInstantSchema,
  plannedEnd: StoredInstantSchema,
});
export type OverlappingShift = v.InferOutput<typeof OverlappingShiftSchema>;

export const RosterQuerySchema = v.object({
  ...PageQuerySchema.entries,
  /** Any date of the week. */
  week: DateSchema,
  /** Whether a row is a site or a guard. */
  view: v.optional(v.picklist(['site', 'guard']), 'site'),
  siteId: v.optional(IdSchema),
  guardId: v.optional(IdSchema),
  /** Keeps only the shifts without a guard. */
  unassigned: v.optional(BooleanParameterSchema, 'false'),
  /** Keeps only the rows that have a shift on this date. Each row still holds its whole week. */
  date: v.optional(DateSchema),
});
export type RosterQuery = v.InferOutput<typeof RosterQuerySchema>;
export type RosterView = RosterQuery['view'];

const RosterShiftSchema = v.object({
  ...v.pick(ShiftDetailSchema, [
    'id',
    'siteId',
    'siteName',
    'timezone',
    'guardId',
    'guardName',
    'plannedStart',
    'plannedEnd',
    'status',
  ]).entries,
  /** The date of `plannedStart` in the site's time zone. */
  date: v.string(),
});
export type RosterShift = v.InferOutput<typeof RosterShiftSchema>;

const RosterRowSchema = v.object({ id: v.string(), name: v.string(), shifts: v.array(RosterShiftSchema) });

const RosterSummarySchema = v.object({
  shiftCount: v.number(),
  plannedMinutes: v.number(),
  /** The dates that have shifts without a guard, each with the earliest few of these. */
  unassignedDays: v.array(v.object({ date: v.string(), shiftCount: v.number(), shifts: v.array(RosterShiftSchema) })),
});
export type RosterSummary = v.InferOutput<typeof RosterSummarySchema>;

export const RosterPageSchema = v.object({
  ...createPageSchema(RosterRowSchema).entries,
  /** Covers all pages, and is null on every page but the first. */
  summary: v.nullable(RosterSummarySchema),
});
export type RosterPage = v.InferOutput<typeof RosterPageSchema>;
