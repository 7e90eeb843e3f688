import * as v from 'valibot';
import { BooleanParameterSchema, PageQuerySchema } from './lists.ts';
import { IdSchema, InstantSchema, StoredInstantSchema } from './primitives.ts';

export const AUDIT_ENTITIES = [
  'organisation',
  'user',
  'client',
  'site',
  'checkpoint',
  'route',
  'shift',
  'pass',
  'event',
  'task',
  'message',
  'device',
  'asset',
  'accessChip',
  'reportShare',
  'alert',
  'welfareCheck',
] as const;
export type AuditEntity = (typeof AUDIT_ENTITIES)[number];

export const AUDIT_ACTIONS = [
  'create',
  'update',
  'delete',
  'start',
  'end',
  'miss',
  'cancel',
  'correct',
  'acknowledge',
  'annotate',
  'close',
  'resolve',
  'escalate',
  'checkOut',
  'upload',
  'complete',
  'decline',
  'read',
  'confirm',
  'invite',
  'setPassword',
  'export',
  'erase',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

/** The old and the new value of each changed field. */
const AuditChangesSchema = v.record(
  v.string(),
  v.object({ from: v.optional(v.unknown()), to: v.optional(v.unknown()) }),
);
export type AuditChanges = v.InferOutput<typeof AuditChangesSchema>;

/** How a record is called now. A record that has no name of its own carries that of its site. */
const RecordLabelSchema = v.object({
  name: v.string(),
  /** The time zone of the record's site. */
  timezone: v.nullish(v.string()),
  /** The shift that the record is, or belongs to. */
  shiftId: v.optional(v.string()),
  plannedStart: v.optional(StoredInstantSchema),
  /** The number of an event. */
  number: v.optional(v.number()),
});
export type RecordLabel = v.InferOutput<typeof RecordLabelSchema>;

export const AuditEntrySchema = v.object({
  id: v.string(),
  orgId: v.string(),
  /** Null for a scheduled job or the command line. */
  userId: v.nullable(v.string()),
  action: v.picklist(AUDIT_ACTIONS),
  entity: v.picklist(AUDIT_ENTITIES),
  entityId: v.string(),
  changes: v.nullable(AuditChangesSchema),
  at: StoredInstantSchema,
  userName: v.nullable(v.string()),
  /** Null once retention has removed the record. */
  record: v.nullable(RecordLabelSchema),
  /** The names of the records whose ids are in `changes`. */
  namesById: v.record(v.string(), v.string()),
});
export type AuditEntry = v.InferOutput<typeof AuditEntrySchema>;

export const AuditListQuerySchema = v.object({
  ...PageQuerySchema.entries,
  userId: v.optional(IdSchema),
  action: v.optional(v.picklist(AUDIT_ACTIONS)),
  entity: v.optional(v.picklist(AUDIT_ENTITIES)),
  entityId: v.optional(IdSchema),
  /** Inclusive. */
  since: v.optional(InstantSchema),
  /** Exclusive. */
  before: v.optional(InstantSchema),
  excludePasses: v.optional(BooleanParameterSchema, 'false'),
});
export type AuditListQuery = v.InferOutput<typeof AuditListQuerySchema>;

/** The audited fields whose values are ids. */
export const ENTITY_BY_ID_FIELD: Record<string, AuditEntity> = {
  assignedTo: 'user',
  assigneeId: 'user',
  checkpointIds: 'checkpoint',
  clientId: 'client',
  guardId: 'user',
  holderId: 'user',
  routeId: 'route',
  siteId: 'site',
  siteIds: 'site',
};
