import * as v from 'valibot';
import { createIntegerSchema, RequiredTextSchema, VersionSchema } from './primitives.ts';

const MAX_RETENTION_MONTHS = 120;
const MonthsSchema = createIntegerSchema(1, MAX_RETENTION_MONTHS, 'invalid_retention_period');

export const RETENTION_FIELDS = ['coordinateMonths', 'visitorNameMonths', 'eventMonths'] as const;

/** Null keeps that data without limit. */
const RetentionPeriodsSchema = v.object(v.entriesFromList(RETENTION_FIELDS, v.nullable(MonthsSchema)));
export type RetentionPeriods = v.InferOutput<typeof RetentionPeriodsSchema>;

export const RetentionPatchSchema = v.object({ ...RetentionPeriodsSchema.entries, version: VersionSchema });
export type RetentionPatch = v.InferOutput<typeof RetentionPatchSchema>;

export const RetentionPolicySchema = v.object({ ...RetentionPatchSchema.entries, isChosen: v.boolean() });
export type RetentionPolicy = v.InferOutput<typeof RetentionPolicySchema>;

export const RetentionPreviewQuerySchema = v.object(
  v.entriesFromList(RETENTION_FIELDS, v.nullish(v.pipe(v.string(), v.transform(Number), MonthsSchema), null)),
);

export const RETENTION_COUNTS = ['shiftCount', 'visitCount', 'eventCount', 'photoCount', 'messageCount'] as const;

/** `shiftCount` counts the shifts that lose their coordinates, and `visitCount` the visits that lose their name. */
export const RetentionPreviewSchema = v.object(v.entriesFromList(RETENTION_COUNTS, v.number()));
export type RetentionPreview = v.InferOutput<typeof RetentionPreviewSchema>;

export const DATA_SUBJECT_TYPES = ['user', 'visitor'] as const;
export type DataSubjectType = (typeof DATA_SUBJECT_TYPES)[number];

/** A person about whom data is held. A visitor is identified by name, and addressed by the id of any of their visits. */
const DataSubjectSchema = v.object({
  type: v.picklist(DATA_SUBJECT_TYPES),
  id: v.string(),
  name: v.string(),
  email: v.nullable(v.string()),
  /** False for a user who can still sign in. */
  isErasable: v.boolean(),
});
export type DataSubject = v.InferOutput<typeof DataSubjectSchema>;

export const DataSubjectQuerySchema = v.object({ search: RequiredTextSchema });
export const DataSubjectListSchema = v.object({ items: v.array(DataSubjectSchema) });

export const DataSubjectDetailSchema = v.object({
  ...DataSubjectSchema.entries,
  /** The unrevoked shares that may name the person. An erasure does not change them. */
  reportShares: v.array(v.object({ id: v.string(), clientName: v.string(), from: v.string(), to: v.string() })),
});
export type DataSubjectDetail = v.InferOutput<typeof DataSubjectDetailSchema>;
