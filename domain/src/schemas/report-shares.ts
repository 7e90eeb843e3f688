import * as v from 'valibot';
import { LanguageSchema } from './organisation.ts';
import { IdSchema, RecordMetadataSchema, StoredInstantSchema } from './primitives.ts';
import { createPeriodSchema, ReportTypeSchema } from './reports.ts';

/** More than the size of the largest PDF that the server issues. */
export const MAX_VERIFIED_FILE_BYTES = 50 * 1024 * 1024;

export const ReportShareInputSchema = createPeriodSchema({
  clientId: IdSchema,
  type: ReportTypeSchema,
  siteIds: v.pipe(v.array(IdSchema), v.nonEmpty('share_site_required')),
  includeGuardNames: v.optional(v.boolean(), false),
  /** The language of the PDF and the CSV. Defaults to the sender's. */
  language: v.optional(LanguageSchema),
});
export type ReportShareInput = v.InferOutput<typeof ReportShareInputSchema>;

export const ReportShareSchema = v.object({
  ...RecordMetadataSchema.entries,
  clientId: v.string(),
  clientName: v.string(),
  type: ReportTypeSchema,
  siteIds: v.array(v.string()),
  siteNames: v.array(v.string()),
  from: v.string(),
  to: v.string(),
  includeGuardNames: v.boolean(),
  createdBy: v.string(),
  /** The media key of the PDF. */
  fileKey: v.string(),
  csvFileKey: v.string(),
});
export type ReportShare = v.InferOutput<typeof ReportShareSchema>;

export const CreatedReportShareSchema = v.object({
  ...ReportShareSchema.entries,
  /** The number of the client's viewers who are emailed a link. */
  recipientCount: v.number(),
});
export type CreatedReportShare = v.InferOutput<typeof CreatedReportShareSchema>;

export const VerificationSchema = v.variant('status', [
  v.object({ status: v.picklist(['authentic', 'altered', 'revoked']), issuedAt: StoredInstantSchema }),
  v.object({ status: v.literal('unknown') }),
]);
export type Verification = v.InferOutput<typeof VerificationSchema>;
