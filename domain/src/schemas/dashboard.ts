import * as v from 'valibot';
import { createTruncatedListSchema } from './lists.ts';
import { StoredInstantSchema } from './primitives.ts';
import { ShiftDetailSchema } from './shifts.ts';

/** In order of priority, like ATTENTION_REASONS and SITE_STATES. */
export const URGENT_REASONS = ['sos', 'welfare_check_overdue', 'urgent_event'] as const;
export type UrgentReason = (typeof URGENT_REASONS)[number];

export const ATTENTION_REASONS = [...URGENT_REASONS, 'round_overdue', 'checkpoints_missed'] as const;
export type AttentionReason = (typeof ATTENTION_REASONS)[number];

export const SITE_STATES = ['urgent', 'behind', 'staffed', 'idle'] as const;
export type SiteState = (typeof SITE_STATES)[number];

const CurrentRoundSchema = v.object({
  number: v.number(),
  roundCount: v.number(),
  dueAt: StoredInstantSchema,
  scannedCount: v.number(),
  checkpointCount: v.number(),
  previousMissedCount: v.number(),
});
export type CurrentRound = v.InferOutput<typeof CurrentRoundSchema>;

const LiveShiftSchema = v.object({
  ...v.pick(ShiftDetailSchema, [
    'id',
    'siteName',
    'timezone',
    'guardName',
    'flaggedCount',
    'lastContactAt',
    'lastLat',
    'lastLng',
    'lastPositionAt',
  ]).entries,
  /** Null, like `progressPercent`, for a shift without a route. */
  round: v.nullable(CurrentRoundSchema),
  progressPercent: v.nullable(v.number()),
  attentionReason: v.nullable(v.picklist(ATTENTION_REASONS)),
});
export type LiveShift = v.InferOutput<typeof LiveShiftSchema>;

const UpcomingShiftSchema = v.pick(ShiftDetailSchema, [
  'id',
  'siteName',
  'timezone',
  'guardName',
  'plannedStart',
  'plannedEnd',
]);
export type UpcomingShift = v.InferOutput<typeof UpcomingShiftSchema>;

const SiteMarkerSchema = v.object({
  id: v.string(),
  name: v.string(),
  lat: v.number(),
  lng: v.number(),
  state: v.picklist(SITE_STATES),
});

export const DashboardSchema = v.object({
  liveShifts: createTruncatedListSchema(LiveShiftSchema),
  dueShifts: createTruncatedListSchema(UpcomingShiftSchema),
  unassignedShifts: createTruncatedListSchema(UpcomingShiftSchema),
  sites: createTruncatedListSchema(SiteMarkerSchema),
  /** SOS and welfare alerts that are not resolved. */
  urgentAlertCount: v.number(),
  /** Urgent events that are not closed. */
  urgentEventCount: v.number(),
  /** Active shifts with an overdue round, or with missed checkpoints in the previous round. */
  behindCount: v.number(),
  /** Shifts that have not started although `plannedStart` has passed. */
  notStartedCount: v.number(),
  rejectedOperationCount: v.number(),
});
export type Dashboard = v.InferOutput<typeof DashboardSchema>;

const UrgentRecordSchema = v.object({
  /** The id of the event if `reason` is `urgent_event`, and of the alert otherwise. */
  id: v.string(),
  reason: v.picklist(URGENT_REASONS),
  siteName: v.string(),
});
export type UrgentRecord = v.InferOutput<typeof UrgentRecordSchema>;

export const UrgentRecordsSchema = createTruncatedListSchema(UrgentRecordSchema);
