import * as v from 'valibot';
import { isTimeZone } from '../rules/site-time.ts';
import { ArchivableListQuerySchema } from './lists.ts';
import {
  createIntegerSchema,
  createPatchSchema,
  defaultToNull,
  IdSchema,
  LatitudeSchema,
  LongitudeSchema,
  NameSchema,
  PhoneSchema,
  RecordMetadataSchema,
  TextSchema,
  TrimmedStringSchema,
} from './primitives.ts';

export const MAX_CONTACT_COUNT = 20;

const SiteContactSchema = v.object({ name: NameSchema, phone: PhoneSchema });

export const SiteInputSchema = v.object({
  name: NameSchema,
  clientId: defaultToNull(IdSchema),
  lat: LatitudeSchema,
  lng: LongitudeSchema,
  timezone: v.pipe(TrimmedStringSchema, v.check(isTimeZone, 'invalid_timezone')),
  allowManualPass: v.optional(v.boolean(), false),
  contractTargetPercent: defaultToNull(createIntegerSchema(0, 100, 'invalid_percent')),
  welfareCheckMinutes: defaultToNull(createIntegerSchema(5, 480, 'invalid_welfare_interval')),
  emergencyPhone: defaultToNull(PhoneSchema),
  instructions: v.optional(TextSchema, ''),
  contacts: v.optional(v.pipe(v.array(SiteContactSchema), v.maxLength(MAX_CONTACT_COUNT, 'too_many_contacts')), []),
  archived: v.optional(v.boolean(), false),
});
export type SiteInput = v.InferOutput<typeof SiteInputSchema>;

export const SitePatchSchema = createPatchSchema(SiteInputSchema);
export type SitePatch = v.InferOutput<typeof SitePatchSchema>;

export const SiteSchema = v.object({
  ...RecordMetadataSchema.entries,
  ...SiteInputSchema.entries,
  // A phone with older time zone data must still be able to read the site.
  timezone: v.string(),
  /** Increases whenever `instructions` or `contacts` change. */
  instructionsVersion: v.number(),
});
export type Site = v.InferOutput<typeof SiteSchema>;

export const SiteListItemSchema = v.object({
  ...SiteSchema.entries,
  clientName: v.nullable(v.string()),
  checkpointCount: v.number(),
  routeCount: v.number(),
});
export type SiteListItem = v.InferOutput<typeof SiteListItemSchema>;

export const SiteListQuerySchema = v.object({ ...ArchivableListQuerySchema.entries, clientId: v.optional(IdSchema) });
export type SiteListQuery = v.InferOutput<typeof SiteListQuerySchema>;

export const TimeZoneListSchema = v.array(v.string());
