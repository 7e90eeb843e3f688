import * as v from 'valibot';
import { normaliseNfcUid } from '../rules/scan.ts';
import {
  createIntegerSchema,
  createPatchSchema,
  defaultToNull,
  IdSchema,
  LatitudeSchema,
  LongitudeSchema,
  NameSchema,
  RecordMetadataSchema,
  TrimmedStringSchema,
} from './primitives.ts';

export const DEFAULT_TOLERANCE_M = 50;

const NfcUidSchema = v.pipe(
  v.string(),
  v.transform(normaliseNfcUid),
  v.regex(/^([0-9A-F]{2}){4,10}$/, 'invalid_nfc_uid'),
);

const QrValueSchema = v.pipe(TrimmedStringSchema, v.nonEmpty('qr_value_length'), v.maxLength(500, 'qr_value_length'));

export const CheckpointInputSchema = v.object({
  siteId: IdSchema,
  name: NameSchema,
  nfcUid: defaultToNull(NfcUidSchema),
  qrValue: defaultToNull(QrValueSchema),
  lat: defaultToNull(LatitudeSchema),
  lng: defaultToNull(LongitudeSchema),
  toleranceM: v.optional(createIntegerSchema(1, 10_000, 'invalid_tolerance'), DEFAULT_TOLERANCE_M),
  archived: v.optional(v.boolean(), false),
});
export type CheckpointInput = v.InferOutput<typeof CheckpointInputSchema>;

export const CheckpointPatchSchema = createPatchSchema(CheckpointInputSchema);
export type CheckpointPatch = v.InferOutput<typeof CheckpointPatchSchema>;

export const CheckpointSchema = v.object({ ...RecordMetadataSchema.entries, ...CheckpointInputSchema.entries });
export type Checkpoint = v.InferOutput<typeof CheckpointSchema>;

export const CheckpointListItemSchema = v.object({ ...CheckpointSchema.entries, siteName: v.string() });
export type CheckpointListItem = v.InferOutput<typeof CheckpointListItemSchema>;
