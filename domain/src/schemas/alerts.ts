import * as v from 'valibot';
import { ShiftRecordListQuerySchema } from './lists.ts';
import { defaultToNull, StoredInstantSchema, TextSchema } from './primitives.ts';

/** In order of urgency. */
export const ALERT_TYPES = ['sos', 'welfare_check_overdue', 'shift_start_overdue', 'round_overdue'] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

export const ALERT_STATUSES = ['open', 'acknowledged', 'resolved'] as const;
export type AlertStatus = (typeof ALERT_STATUSES)[number];

/** What the server stores of an SOS or a welfare check. */
const GuardSignalSchema = v.object({
  id: v.string(),
  occurredAt: StoredInstantSchema,
  lat: v.nullable(v.number()),
  lng: v.nullable(v.number()),
  accuracyM: v.nullable(v.number()),
});
export type GuardSignal = v.InferOutput<typeof GuardSignalSchema>;

export const AlertSchema = v.object({
  id: v.string(),
  type: v.picklist(ALERT_TYPES),
  status: v.picklist(ALERT_STATUSES),
  shiftId: v.string(),
  siteId: v.string(),
  siteName: v.string(),
  timezone: v.string(),
  guardName: v.nullable(v.string()),
  guardPhone: v.nullable(v.string()),
  createdAt: StoredInstantSchema,
  /** By type: the time of the first SOS, of the last record, of the planned start, or the round's `dueAt`. */
  since: StoredInstantSchema,
  roundIndex: v.nullable(v.number()),
  sosCount: v.number(),
  lastContactAt: v.nullable(StoredInstantSchema),
  acknowledgedByName: v.nullable(v.string()),
  /** Null too for an alert that resolved itself. */
  resolvedByName: v.nullable(v.string()),
});
export type Alert = v.InferOutput<typeof AlertSchema>;

const AlertEntrySchema = v.object({
  id: v.number(),
  action: v.picklist(['raised', 'repeated', 'escalated', 'acknowledged', 'resolved']),
  userName: v.nullable(v.string()),
  note: v.nullable(v.string()),
  at: StoredInstantSchema,
});
export type AlertEntry = v.InferOutput<typeof AlertEntrySchema>;

export const AlertDetailSchema = v.object({
  ...AlertSchema.entries,
  lastRecordAt: v.nullable(StoredInstantSchema),
  lastLat: v.nullable(v.number()),
  lastLng: v.nullable(v.number()),
  lastPositionAt: v.nullable(StoredInstantSchema),
  sosSignals: v.array(GuardSignalSchema),
  history: v.array(AlertEntrySchema),
});
export type AlertDetail = v.InferOutput<typeof AlertDetailSchema>;

export const AlertListQuerySchema = v.object({
  ...ShiftRecordListQuerySchema.entries,
  search: v.optional(TextSchema),
  /** `unresolved` is open or acknowledged. */
  status: v.optional(v.picklist([...ALERT_STATUSES, 'unresolved'])),
  type: v.optional(v.picklist(ALERT_TYPES)),
});
export type AlertListQuery = v.InferOutput<typeof AlertListQuerySchema>;

export const AlertResolutionSchema = v.object({
  note: defaultToNull(TextSchema),
  /** The `sosCount` that the supervisor saw. If another SOS has arrived since, the alert stays unresolved. */
  sosCount: v.optional(v.number()),
});
export type AlertResolution = v.InferOutput<typeof AlertResolutionSchema>;
