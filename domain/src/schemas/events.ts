import * as v from 'valibot';
import { MAX_PHOTOS_PER_EVENT } from '../limits.ts';
import { BooleanParameterSchema, createTruncatedListSchema, ListQuerySchema } from './lists.ts';
import {
  DateSchema,
  defaultToNull,
  IdSchema,
  InstantSchema,
  LocationSchema,
  NameSchema,
  RequiredTextSchema,
  StoredInstantSchema,
  TextSchema,
} from './primitives.ts';
import { ShiftActionSchema } from './shifts.ts';

/** The types that control acknowledges and closes. */
export const REPORTED_EVENT_TYPES = ['incident', 'alarm', 'intervention'] as const;
const EVENT_TYPES = [...REPORTED_EVENT_TYPES, 'visit'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const EVENT_STATUSES = ['open', 'acknowledged', 'closed'] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

export const SEVERITIES = [1, 2, 3] as const;
export type Severity = (typeof SEVERITIES)[number];

const EVENT_FLAGS = ['photo_pending', 'no_location', 'mock_location', 'clock_skew'] as const;
export type EventFlag = (typeof EVENT_FLAGS)[number];

export const EventContentSchema = v.object({
  type: v.picklist(EVENT_TYPES),
  // Any name is valid, because the organisation may remove a category while a phone is offline.
  category: NameSchema,
  severity: v.picklist(SEVERITIES, 'invalid_severity'),
  text: TextSchema,
  visitorName: defaultToNull(NameSchema),
});
export type EventContent = v.InferOutput<typeof EventContentSchema>;

export const EVENT_PAYLOAD_SCHEMAS = {
  createEvent: v.object({
    shiftId: IdSchema,
    ...EventContentSchema.entries,
    photoKeys: v.optional(v.pipe(v.array(v.string()), v.maxLength(MAX_PHOTOS_PER_EVENT, 'too_many_photos')), []),
    createdAt: InstantSchema,
    ...LocationSchema.entries,
  }),
  checkOutVisit: v.object({ ...ShiftActionSchema.entries, eventId: IdSchema }),
};
export type EventPayload = v.InferOutput<typeof EVENT_PAYLOAD_SCHEMAS.createEvent>;

/** An event that control records. It belongs to a site, and to no shift. */
export const PhonedInEventSchema = v.object({
  /** With an id, a repeated request stores nothing new. */
  id: v.optional(IdSchema),
  siteId: IdSchema,
  ...v.pick(EventContentSchema, ['category', 'severity']).entries,
  type: v.picklist(REPORTED_EVENT_TYPES),
  text: RequiredTextSchema,
});
export type PhonedInEvent = v.InferOutput<typeof PhonedInEventSchema>;

export const EventNoteSchema = v.object({ note: RequiredTextSchema });

export const EventStatusChangeSchema = v.object({
  status: v.picklist(['acknowledged', 'closed']),
  note: defaultToNull(TextSchema),
});
export type EventStatusChange = v.InferOutput<typeof EventStatusChangeSchema>;

export const FieldEventSchema = v.object({
  id: v.string(),
  orgId: v.string(),
  /** Consecutive within the site. */
  number: v.number(),
  siteId: v.string(),
  siteName: v.string(),
  timezone: v.string(),
  /** Null for an event that was phoned in. */
  shiftId: v.nullable(v.string()),
  reporterId: v.string(),
  reporterName: v.string(),
  type: v.picklist(EVENT_TYPES),
  category: v.string(),
  severity: v.picklist(SEVERITIES),
  isUrgent: v.boolean(),
  text: v.string(),
  visitorName: v.nullable(v.string()),
  checkedOutAt: v.nullable(StoredInstantSchema),
  photoKeys: v.array(v.string()),
  lat: v.nullable(v.number()),
  lng: v.nullable(v.number()),
  accuracyM: v.nullable(v.number()),
  flags: v.array(v.picklist(EVENT_FLAGS)),
  status: v.picklist(EVENT_STATUSES),
  /** The user who set the current status. */
  handledBy: v.nullable(v.string()),
  handledByName: v.nullable(v.string()),
  acknowledgedAt: v.nullable(StoredInstantSchema),
  closedAt: v.nullable(StoredInstantSchema),
  escalatedAt: v.nullable(StoredInstantSchema),
  createdAt: StoredInstantSchema,
  syncedAt: StoredInstantSchema,
});
export type FieldEvent = v.InferOutput<typeof FieldEventSchema>;

const EventTimelineEntrySchema = v.object({
  action: v.picklist(['acknowledge', 'annotate', 'close', 'checkOut']),
  userId: v.string(),
  userName: v.string(),
  note: v.nullable(v.string()),
  lat: v.nullable(v.number()),
  lng: v.nullable(v.number()),
  at: StoredInstantSchema,
});
export type EventTimelineEntry = v.InferOutput<typeof EventTimelineEntrySchema>;

export const EventDetailSchema = v.object({
  ...FieldEventSchema.entries,
  reporterPhone: v.nullable(v.string()),
  timeline: v.array(EventTimelineEntrySchema),
});
export type EventDetail = v.InferOutput<typeof EventDetailSchema>;

export const OpenEventsSchema = createTruncatedListSchema(FieldEventSchema);
export type OpenEvents = v.InferOutput<typeof OpenEventsSchema>;

export const EventListQuerySchema = v.object({
  ...ListQuerySchema.entries,
  shiftId: v.optional(IdSchema),
  type: v.optional(v.picklist(EVENT_TYPES)),
  category: v.optional(NameSchema),
  severity: v.optional(v.pipe(v.string(), v.transform(Number), EventContentSchema.entries.severity)),
  /** `unclosed` is open or acknowledged. */
  status: v.optional(v.picklist([...EVENT_STATUSES, 'unclosed'])),
  isUrgent: v.optional(BooleanParameterSchema),
  /** With `to`, an inclusive range of dates in each site's time zone. */
  from: v.optional(DateSchema),
  to: v.optional(DateSchema),
});
export type EventListQuery = v.InferOutput<typeof EventListQuerySchema>;

/** `text` is only the beginning of the event's text. */
const CachedEventSchema = v.pick(FieldEventSchema, [
  'id',
  'number',
  'shiftId',
  'type',
  'category',
  'text',
  'status',
  'createdAt',
]);
export type CachedEvent = v.InferOutput<typeof CachedEventSchema>;

const ActiveVisitSchema = v.pick(FieldEventSchema, ['id', 'siteId', 'visitorName', 'text', 'createdAt']);
export type ActiveVisit = v.InferOutput<typeof ActiveVisitSchema>;

export const EVENT_CACHE_SCHEMAS = { events: v.array(CachedEventSchema), activeVisits: v.array(ActiveVisitSchema) };
