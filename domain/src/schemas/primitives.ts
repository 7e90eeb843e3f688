import * as v from 'valibot';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../limits.ts';
import { toInstant } from '../rules/time.ts';

// The message of each check is an ErrorCode, which forms and API errors translate.

// PostgreSQL cannot store NUL or an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;
const ISO_INSTANT = /^[1-8]\d{3}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

/** Date.parse alone accepts 30 February and returns a day in March. */
function startsWithCalendarDate(text: string): boolean {
  return new Date(text.slice(0, 10)).getUTCDate() === Number(text.slice(8, 10));
}

export const IdSchema = v.pipe(v.string('required'), v.regex(/^[A-Za-z0-9_-]{8,64}$/, 'invalid_id'));

export const TrimmedStringSchema = v.pipe(
  v.string('required'),
  v.trim(),
  v.check((text) => !UNSTORABLE_CHARACTER.test(text), 'invalid_character'),
);

export const NameSchema = v.pipe(
  TrimmedStringSchema,
  v.nonEmpty('name_length'),
  v.maxCodePoints(MAX_NAME_LENGTH, 'name_length'),
);

export const TextSchema = v.pipe(TrimmedStringSchema, v.maxCodePoints(MAX_TEXT_LENGTH, 'text_too_long'));

export const RequiredTextSchema = v.pipe(TextSchema, v.nonEmpty('required'));

export const ReasonSchema = v.pipe(TextSchema, v.nonEmpty('reason_required'));

export const EmailSchema = v.pipe(
  TrimmedStringSchema,
  v.toLowerCase(),
  v.maxLength(254, 'invalid_email'),
  v.rfcEmail('invalid_email'),
);

export const PhoneSchema = v.pipe(TrimmedStringSchema, v.regex(/^\+?(?=.*\d)[\d ()./-]{3,30}$/, 'invalid_phone'));

export const InstantSchema = v.pipe(
  v.string('required'),
  v.regex(ISO_INSTANT, 'invalid_instant'),
  v.check((text) => startsWithCalendarDate(text) && !Number.isNaN(Date.parse(text)), 'invalid_instant'),
  v.transform((text) => toInstant(text)),
);

/** An instant in a response. The server writes it in normal form, so it needs no parsing. */
export const StoredInstantSchema = v.pipe(v.string(), v.description('ISO 8601 instant in UTC'));

export const DateSchema = v.pipe(
  v.string('required'),
  v.regex(/^[1-8]\d{3}-\d\d-\d\d$/, 'invalid_date'),
  v.check(startsWithCalendarDate, 'invalid_date'),
);

export const TimeSchema = v.pipe(v.string('required'), v.isoTime('invalid_time'));

function createRangeSchema(min: number, max: number, errorCode: string) {
  return v.pipe(v.number(errorCode), v.minValue(min, errorCode), v.maxValue(max, errorCode));
}

export function createIntegerSchema(min: number, max: number, errorCode: string) {
  return v.pipe(createRangeSchema(min, max, errorCode), v.integer(errorCode));
}

/** A field that may be omitted or null, and is null in both cases. */
export function defaultToNull<Schema extends v.GenericSchema>(schema: Schema) {
  return v.optional(v.nullable(schema), null);
}

export const LatitudeSchema = createRangeSchema(-90, 90, 'invalid_latitude');
export const LongitudeSchema = createRangeSchema(-180, 180, 'invalid_longitude');
export const VersionSchema = createIntegerSchema(1, 2 ** 31 - 1, 'invalid_value');

/** The location that every field action carries. */
export const LocationSchema = v.object({
  lat: defaultToNull(LatitudeSchema),
  lng: defaultToNull(LongitudeSchema),
  accuracyM: defaultToNull(createRangeSchema(0, 1e8, 'invalid_value')),
  mocked: v.optional(v.boolean(), false),
});
export type RecordedLocation = v.InferOutput<typeof LocationSchema>;

/** The fields that the server maintains on every editable record. */
export const RecordMetadataSchema = v.object({
  id: v.string(),
  orgId: v.string(),
  version: v.number(),
  createdAt: StoredInstantSchema,
});
export type RecordMetadata = v.InferOutput<typeof RecordMetadataSchema>;

export const IdParamsSchema = v.object({ id: v.string() });

/** The body of a PATCH: any of the input's fields, and the `version` that the edit is based on. */
export function createPatchSchema<Entries extends v.ObjectEntries>(inputSchema: v.ObjectSchema<Entries, undefined>) {
  return v.object({ ...v.partial(inputSchema).entries, version: VersionSchema });
}
