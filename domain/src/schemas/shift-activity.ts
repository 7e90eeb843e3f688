import * as v from 'valibot';
import { AlertSchema } from './alerts.ts';
import { FieldEventSchema } from './events.ts';
import { StoredInstantSchema } from './primitives.ts';

const RECORD_ENTRIES = { id: v.string(), occurredAt: StoredInstantSchema };

/** What a shift's detail shows besides the shift and its passes. The list of a disabled module is empty. */
export const ShiftActivitySchema = v.object({
  /** The checkpoints of the shift's route version, archived ones included. */
  checkpoints: v.array(v.object({ id: v.string(), name: v.string() })),
  events: v.array(
    v.object({
      ...RECORD_ENTRIES,
      ...v.pick(FieldEventSchema, ['type', 'category', 'visitorName', 'text', 'isUrgent']).entries,
    }),
  ),
  taskResults: v.array(
    v.object({ ...RECORD_ENTRIES, title: v.string(), status: v.string(), note: v.nullable(v.string()) }),
  ),
  messages: v.array(v.object({ ...RECORD_ENTRIES, senderName: v.string(), body: v.string() })),
  alerts: v.array(v.object({ ...RECORD_ENTRIES, ...v.pick(AlertSchema, ['type', 'status']).entries })),
  welfareChecks: v.array(v.object(RECORD_ENTRIES)),
});
export type ShiftActivity = v.InferOutput<typeof ShiftActivitySchema>;
