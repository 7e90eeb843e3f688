import * as v from 'valibot';
import { findPeriodError } from '../rules/report-periods.ts';
import { FieldEventSchema } from './events.ts';
import { BooleanParameterSchema } from './lists.ts';
import { LanguageSchema } from './organisation.ts';
import { PassSchema } from './passes.ts';
import { DateSchema, IdSchema, StoredInstantSchema } from './primitives.ts';
import { ShiftDetailSchema, ShiftSummarySchema } from './shifts.ts';

export const REPORT_TYPES = ['compliance', 'attendance', 'incidents', 'visitors'] as const;
export const ReportTypeSchema = v.picklist(REPORT_TYPES);
export type ReportType = v.InferOutput<typeof ReportTypeSchema>;

export const PeriodSchema = v.object({ from: DateSchema, to: DateSchema });

/** An object of `entries` and a period of at most MAX_REPORT_DAYS. Both dates are part of the period. */
export function createPeriodSchema<Entries extends v.ObjectEntries>(entries: Entries) {
  return v.pipe(
    v.object({ ...entries, ...PeriodSchema.entries }),
    v.rawCheck(({ dataset, addIssue }) => {
      const period: unknown = dataset.value;
      if (!v.is(PeriodSchema, period)) return;
      const path: [v.IssuePathItem] = [{ type: 'object', origin: 'value', input: period, key: 'to', value: period.to }];
      const errorCode = findPeriodError(period);
      if (errorCode !== null) addIssue({ message: errorCode, path });
    }),
  );
}

export const ReportQuerySchema = createPeriodSchema({
  /** One id, or several separated by commas. Defaults to all of the caller's sites. */
  siteId: v.optional(
    v.pipe(
      v.string(),
      v.transform((text) => text.split(',')),
      v.array(IdSchema),
    ),
  ),
  format: v.optional(v.picklist(['json', 'csv', 'pdf']), 'json'),
  includeGuardNames: v.optional(BooleanParameterSchema, 'true'),
  /** Limits the `rows` of JSON to the first MAX_LISTED_ROW_COUNT. */
  truncate: v.optional(BooleanParameterSchema, 'false'),
  /** The language of a CSV or a PDF. Defaults to the caller's. */
  language: v.optional(LanguageSchema),
});

const NullableNumberSchema = v.nullable(v.number());

const ROW_ENTRIES = {
  /** The id of the shift or the event. */
  id: v.string(),
  siteId: v.string(),
  siteName: v.string(),
  timezone: v.string(),
  /** The date in the site's time zone. */
  date: v.string(),
  /** Absent if the report leaves out guard names, and null for an unassigned shift. */
  guardName: v.nullish(v.string()),
};

const SHIFT_ROW_ENTRIES = {
  ...ROW_ENTRIES,
  ...v.pick(ShiftDetailSchema, ['plannedStart', 'plannedEnd', 'status']).entries,
  /** Whether the report's KPI counts the shift yet. */
  isCounted: v.boolean(),
};

const EVENT_ROW_ENTRIES = { ...ROW_ENTRIES, number: v.number(), createdAt: StoredInstantSchema, text: v.string() };

const SHIFT_COUNT_ENTRIES = { countedShiftCount: v.number(), cancelledCount: v.number(), exceptionCount: v.number() };

const HEADER_ENTRIES = {
  from: v.string(),
  to: v.string(),
  generatedAt: StoredInstantSchema,
  organisationName: v.string(),
  /** Null unless all sites belong to one client. */
  clientName: v.nullable(v.string()),
  sites: v.array(v.object({ id: v.string(), name: v.string(), timezone: v.string() })),
  includeGuardNames: v.boolean(),
};

/** The chart's counts, by date and then by series. A date without rows is absent. */
const DailyCountsSchema = v.record(v.string(), v.record(v.string(), v.number()));
export type DailyCounts = v.InferOutput<typeof DailyCountsSchema>;

/** Every field but `rows` covers all rows, also in a truncated report. */
const REPORT_ENTRIES = { ...HEADER_ENTRIES, rowCount: v.number(), dailyCounts: DailyCountsSchema };

const CheckpointTotalsSchema = v.object({
  id: v.string(),
  name: v.string(),
  expectedCount: v.number(),
  lateCount: v.number(),
  missedCount: v.number(),
});

const FlaggedPassSchema = v.pick(PassSchema, [
  'checkpointName',
  'scannedAt',
  'flags',
  'distanceM',
  'toleranceM',
  'reason',
]);
export type FlaggedPass = v.InferOutput<typeof FlaggedPassSchema>;

const ComplianceReportSchema = v.object({
  type: v.literal('compliance'),
  ...REPORT_ENTRIES,
  rows: v.array(v.object({ ...SHIFT_ROW_ENTRIES, routeName: v.nullable(v.string()), ...ShiftSummarySchema.entries })),
  totals: v.object({ ...ShiftSummarySchema.entries, ...SHIFT_COUNT_ENTRIES }),
  siteTotals: v.array(
    v.object({
      id: v.string(),
      name: v.string(),
      ...ShiftSummarySchema.entries,
      contractTargetPercent: NullableNumberSchema,
      /** Null without a target or without expected passes. */
      isTargetMet: v.nullable(v.boolean()),
    }),
  ),
  mostMissedCheckpoints: v.array(v.object({ ...CheckpointTotalsSchema.entries, siteName: v.string() })),
  /** The first of the `totals.exceptionCount` shifts with a missed, late or flagged pass. */
  exceptions: v.array(
    v.object({
      ...SHIFT_ROW_ENTRIES,
      checkpoints: v.array(CheckpointTotalsSchema),
      flaggedPasses: v.array(FlaggedPassSchema),
    }),
  ),
});
export type ComplianceReport = v.InferOutput<typeof ComplianceReportSchema>;

const ATTENDANCE_TOTAL_ENTRIES = {
  countedShiftCount: v.number(),
  onTimeCount: v.number(),
  lateCount: v.number(),
  missedCount: v.number(),
  flaggedCount: v.number(),
  attendancePercent: NullableNumberSchema,
  workedHours: v.number(),
  /** The part of `workedHours` from shifts that were ended automatically. */
  unconfirmedHours: v.number(),
};

const AttendanceRowSchema = v.object({
  ...SHIFT_ROW_ENTRIES,
  ...v.pick(ShiftDetailSchema, ['actualStart', 'actualEnd', 'flags', 'lateStartReason', 'flaggedCount']).entries,
  attendance: v.picklist(['onTime', 'late', 'missed', 'planned']),
  delayMinutes: NullableNumberSchema,
  workedHours: NullableNumberSchema,
});

const AttendanceReportSchema = v.object({
  type: v.literal('attendance'),
  ...REPORT_ENTRIES,
  rows: v.array(AttendanceRowSchema),
  totals: v.object({ ...ATTENDANCE_TOTAL_ENTRIES, ...SHIFT_COUNT_ENTRIES }),
  /** Empty if the report leaves out guard names. */
  guardTotals: v.array(v.object({ id: v.string(), name: v.string(), ...ATTENDANCE_TOTAL_ENTRIES })),
  /** The first of the `totals.exceptionCount` shifts that were late, missed or flagged. */
  exceptions: v.array(AttendanceRowSchema),
});
export type AttendanceReport = v.InferOutput<typeof AttendanceReportSchema>;

const IncidentReportSchema = v.object({
  type: v.literal('incidents'),
  ...REPORT_ENTRIES,
  rows: v.array(
    v.object({
      ...EVENT_ROW_ENTRIES,
      ...v.pick(FieldEventSchema, ['type', 'category', 'severity', 'status', 'photoKeys']).entries,
      minutesToAcknowledge: NullableNumberSchema,
      minutesToClose: NullableNumberSchema,
    }),
  ),
  totals: v.object({
    eventCount: v.number(),
    urgentCount: v.number(),
    unclosedCount: v.number(),
    averageMinutesToAcknowledge: NullableNumberSchema,
    averageMinutesToClose: NullableNumberSchema,
  }),
});
export type IncidentReport = v.InferOutput<typeof IncidentReportSchema>;

const VisitorReportSchema = v.object({
  type: v.literal('visitors'),
  ...REPORT_ENTRIES,
  rows: v.array(
    v.object({
      ...EVENT_ROW_ENTRIES,
      visitorName: v.nullable(v.string()),
      checkedOutAt: v.nullable(StoredInstantSchema),
      durationMinutes: NullableNumberSchema,
    }),
  ),
  totals: v.object({ visitCount: v.number(), activeCount: v.number(), averageDurationMinutes: NullableNumberSchema }),
});
export type VisitorReport = v.InferOutput<typeof VisitorReportSchema>;

export const ReportSchema = v.variant('type', [
  ComplianceReportSchema,
  AttendanceReportSchema,
  IncidentReportSchema,
  VisitorReportSchema,
]);
export type Report = v.InferOutput<typeof ReportSchema>;
type RowsByType = { [Type in ReportType]: Extract<Report, { type: Type }>['rows'][number] };
export type ReportRow<Type extends ReportType = ReportType> = RowsByType[Type];
export type ReportHeader = Pick<Report, keyof typeof HEADER_ENTRIES>;
