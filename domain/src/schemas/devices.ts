import * as v from 'valibot';
import {
  createPatchSchema,
  defaultToNull,
  IdSchema,
  NameSchema,
  RecordMetadataSchema,
  TrimmedStringSchema,
} from './primitives.ts';

const MAX_PUSH_ID_LENGTH = 255;

export const DeviceInputSchema = v.object({
  label: NameSchema,
  platform: NameSchema,
  assignedTo: defaultToNull(IdSchema),
});
export type DeviceInput = v.InferOutput<typeof DeviceInputSchema>;

/** With `pushId`, the caller registers their own phone. Without it, an admin adds a device to the list. */
export const DeviceCreationSchema = v.object({
  ...DeviceInputSchema.entries,
  pushId: defaultToNull(v.pipe(TrimmedStringSchema, v.nonEmpty('required'), v.maxLength(MAX_PUSH_ID_LENGTH))),
});

export const DevicePatchSchema = createPatchSchema(DeviceInputSchema);
export type DevicePatch = v.InferOutput<typeof DevicePatchSchema>;

export const DeviceSchema = v.object({
  ...RecordMetadataSchema.entries,
  label: v.string(),
  platform: v.string(),
  assignedTo: v.nullable(v.string()),
  assigneeName: v.nullable(v.string()),
  /** Null for every session but the one that registered it, because whoever has a token can push to that phone. */
  pushId: v.nullable(v.string()),
  receivesPush: v.boolean(),
});
export type Device = v.InferOutput<typeof DeviceSchema>;
