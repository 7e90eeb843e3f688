import * as v from 'valibot';
import { ListQuerySchema } from './lists.ts';
import {
  createPatchSchema,
  defaultToNull,
  IdSchema,
  InstantSchema,
  LocationSchema,
  NameSchema,
  ReasonSchema,
  RecordMetadataSchema,
  StoredInstantSchema,
  TextSchema,
  VersionSchema,
} from './primitives.ts';

export const TASK_STATUSES = ['assigned', 'done', 'declined'] as const;

export const TaskInputSchema = v.object({
  siteId: IdSchema,
  assigneeId: IdSchema,
  title: NameSchema,
  detail: v.optional(TextSchema, ''),
  dueAt: defaultToNull(InstantSchema),
});
export type TaskInput = v.InferOutput<typeof TaskInputSchema>;

export const TaskPatchSchema = createPatchSchema(TaskInputSchema);
export type TaskPatch = v.InferOutput<typeof TaskPatchSchema>;

export const TaskSchema = v.object({
  ...RecordMetadataSchema.entries,
  siteId: v.string(),
  siteName: v.string(),
  timezone: v.string(),
  assigneeId: v.string(),
  assigneeName: v.string(),
  title: v.string(),
  detail: v.string(),
  dueAt: v.nullable(StoredInstantSchema),
  status: v.picklist(TASK_STATUSES),
  /** The shift in which the guard gave the result, if any. */
  shiftId: v.nullable(v.string()),
  /** The guard's note, or the reason for declining. */
  note: v.nullable(v.string()),
  photoKey: v.nullable(v.string()),
  /** The device time at which the task was done or declined. */
  completedAt: v.nullable(StoredInstantSchema),
  lat: v.nullable(v.number()),
  lng: v.nullable(v.number()),
  /** The guard gave the result without having seen control's last edit or deletion. */
  isResultOutdated: v.boolean(),
});
export type Task = v.InferOutput<typeof TaskSchema>;

export const TaskListQuerySchema = v.object({
  ...ListQuerySchema.entries,
  shiftId: v.optional(IdSchema),
  assigneeId: v.optional(IdSchema),
  status: v.optional(v.picklist(TASK_STATUSES)),
});
export type TaskListQuery = v.InferOutput<typeof TaskListQuerySchema>;

const TaskResultSchema = v.object({
  taskId: IdSchema,
  /** The version that the guard saw. It defaults to the current one. */
  taskVersion: v.optional(VersionSchema),
  shiftId: defaultToNull(IdSchema),
  occurredAt: InstantSchema,
  ...LocationSchema.entries,
});

export const TASK_PAYLOAD_SCHEMAS = {
  completeTask: v.object({
    ...TaskResultSchema.entries,
    note: defaultToNull(TextSchema),
    photoKey: defaultToNull(v.string()),
  }),
  declineTask: v.object({ ...TaskResultSchema.entries, reason: ReasonSchema }),
};

export const TASK_CACHE_SCHEMAS = { tasks: v.array(TaskSchema) };
