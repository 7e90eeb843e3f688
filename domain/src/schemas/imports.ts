import * as v from 'valibot';
import { IdSchema } from './primitives.ts';

/** In the order in which a new organisation imports them. */
export const IMPORT_COLLECTIONS = ['sites', 'checkpoints', 'users', 'shifts'] as const;
export type ImportCollection = (typeof IMPORT_COLLECTIONS)[number];

/** The columns of each template. */
export const IMPORT_FIELDS = {
  sites: [
    'name',
    'clientId',
    'lat',
    'lng',
    'timezone',
    'contractTargetPercent',
    'welfareCheckMinutes',
    'allowManualPass',
    'emergencyPhone',
    'instructions',
  ],
  checkpoints: [
    'siteId',
    'name',
    'nfcUid',
    'qrValue',
    'lat',
    'lng',
    'toleranceM',
    'routeId',
    'maxMinutes',
    'repeatEveryMinutes',
  ],
  users: ['name', 'email', 'role', 'siteIds', 'clientId', 'phone', 'language'],
  shifts: ['siteId', 'date', 'plannedStart', 'plannedEnd', 'guardId', 'email', 'routeId'],
} as const;
export type ImportField = (typeof IMPORT_FIELDS)[ImportCollection][number];

export const ImportParamsSchema = v.object({ collection: v.picklist(IMPORT_COLLECTIONS) });

export const ImportQuerySchema = v.object({
  /** The site of the rows that name none. */
  siteId: v.optional(IdSchema),
  /** A bare `?dryRun` is true. */
  dryRun: v.optional(
    v.pipe(
      v.picklist(['', 'true', '1', 'false', '0']),
      v.transform((text) => text !== 'false' && text !== '0'),
    ),
    'false',
  ),
});
export type ImportQuery = v.InferOutput<typeof ImportQuerySchema>;

const PreviewRowSchema = v.object({
  row: v.number(),
  action: v.picklist(['create', 'change', 'keep']),
  title: v.string(),
  detail: v.string(),
  changedColumns: v.array(v.string()),
});
export type PreviewRow = v.InferOutput<typeof PreviewRowSchema>;

export const ImportResultSchema = v.object({
  createdCount: v.number(),
  /** The rows that match a stored record. */
  updatedCount: v.number(),
  /** Those of `updatedCount` that already have the stored values. They write nothing. */
  unchangedCount: v.number(),
  /** The one sheet that was read, if the workbook has several. */
  sheetName: v.nullable(v.string()),
  /** The headers that match no field. */
  ignoredColumns: v.array(v.string()),
  /** The first rows, those that write something before the others. */
  preview: v.array(PreviewRowSchema),
});
export type ImportResult = v.InferOutput<typeof ImportResultSchema>;

const ImportErrorSchema = v.object({
  /** The row's number in a spreadsheet: titles, the header and empty rows count. */
  row: v.number(),
  /** The header as the file spells it, or a column's letter if it has none. */
  column: v.string(),
  value: v.string(),
  code: v.string(),
  /** In the caller's language. */
  message: v.string(),
});
export type ImportError = v.InferOutput<typeof ImportErrorSchema>;

/** The details of an `import_failed` error. `errors` holds the first of `errorCount`. */
export const ImportFailureSchema = v.object({ errorCount: v.number(), errors: v.array(ImportErrorSchema) });
export type ImportFailure = v.InferOutput<typeof ImportFailureSchema>;
