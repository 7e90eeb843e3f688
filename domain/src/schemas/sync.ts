import * as v from 'valibot';
import { MAX_SYNC_OPERATION_COUNT } from '../limits.ts';
import { EVENT_PAYLOAD_SCHEMAS } from './events.ts';
import { MESSAGE_PAYLOAD_SCHEMAS } from './messages.ts';
import { PassPayloadSchema } from './passes.ts';
import { InstantSchema, StoredInstantSchema } from './primitives.ts';
import { SAFETY_PAYLOAD_SCHEMAS } from './safety.ts';
import { SHIFT_PAYLOAD_SCHEMAS } from './shifts.ts';
import { TASK_PAYLOAD_SCHEMAS } from './tasks.ts';

/** Every write that a guard can make, by operation type. */
export const PAYLOAD_SCHEMAS = {
  createPass: PassPayloadSchema,
  ...SHIFT_PAYLOAD_SCHEMAS,
  ...EVENT_PAYLOAD_SCHEMAS,
  ...TASK_PAYLOAD_SCHEMAS,
  ...MESSAGE_PAYLOAD_SCHEMAS,
  ...SAFETY_PAYLOAD_SCHEMAS,
};

export type OperationType = keyof typeof PAYLOAD_SCHEMAS;
export const OPERATION_TYPES = Object.keys(PAYLOAD_SCHEMAS) as OperationType[];

export type Payload<Type extends OperationType> = v.InferOutput<(typeof PAYLOAD_SCHEMAS)[Type]>;

export type Operation<Type extends OperationType = OperationType> = {
  [Key in Type]: { id: string; type: Key; payload: Payload<Key> };
}[Type];

export const SyncRequestSchema = v.object({
  deviceSentAt: InstantSchema,
  // Each operation is validated on its own, so that an invalid one does not fail its batch.
  operations: v.pipe(v.array(v.unknown()), v.maxLength(MAX_SYNC_OPERATION_COUNT, 'too_many_operations')),
});

const OperationResultSchema = v.object({
  id: v.string(),
  status: v.number(),
  code: v.optional(v.string()),
  message: v.optional(v.string()),
  fields: v.optional(v.record(v.string(), v.string())),
});
export type OperationResult = v.InferOutput<typeof OperationResultSchema>;

export const SyncResponseSchema = v.object({
  serverTime: StoredInstantSchema,
  results: v.array(OperationResultSchema),
});

/** The server's copy of an operation that it rejected. */
export const RejectedOperationSchema = v.object({
  id: v.string(),
  userId: v.string(),
  userName: v.string(),
  shiftId: v.nullable(v.string()),
  siteId: v.nullable(v.string()),
  /** Null if the type is missing or unknown to this server. */
  type: v.nullable(v.string()),
  /** The operation as received, as JSON text. */
  content: v.string(),
  code: v.string(),
  message: v.string(),
  receivedAt: StoredInstantSchema,
});
export type RejectedOperation = v.InferOutput<typeof RejectedOperationSchema>;
