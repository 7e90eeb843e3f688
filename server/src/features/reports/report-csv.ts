import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Language } from '@patrol/domain/locales/catalogues';
import { describeEventCategory } from '@patrol/domain/locales/describe';
import type { TranslationKey } from '@patrol/domain/locales/translate';
import type { Instant } from '@patrol/domain/rules/time';
import type {
  AttendanceReport,
  ComplianceReport,
  IncidentReport,
  Report,
  VisitorReport,
} from '@patrol/domain/schemas/reports';
import { splitIntoChunks } from '../../chunks.ts';
import { type CsvCell, formatDateTimeCell, writeCsv, writeCsvChunk } from '../../csv.ts';
import { getTranslator } from '../../translator.ts';
import { memoiseByKey } from './memoise.ts';
import { createWallClock } from './wall-clock.ts';

type CsvColumn<Source extends Report> = [
  header: TranslationKey,
  getCell: (row: Source['rows'][number], formatter: ReturnType<typeof createCellFormatter>) => CsvCell,
];

const ROWS_PER_CHUNK = 1000;

const COMMON_COLUMNS: CsvColumn<Report>[] = [
  ['reports.csv.date', (row) => row.date],
  ['common.site', (row) => row.siteName],
  ['reports.timezone', (row) => row.timezone],
];

const GUARD_COLUMN: CsvColumn<Report> = ['common.guard', (row, { t }) => row.guardName ?? t('reports.unassigned')];

const PLANNED_COLUMNS: CsvColumn<ComplianceReport | AttendanceReport>[] = [
  ['reports.csv.plannedStart', (row, { formatInstant }) => formatInstant(row.plannedStart, row.timezone)],
  ['reports.csv.plannedEnd', (row, { formatInstant }) => formatInstant(row.plannedEnd, row.timezone)],
];

const COMPLIANCE_COLUMNS: CsvColumn<ComplianceReport>[] = [
  ['common.route', (row) => row.routeName],
  ...PLANNED_COLUMNS,
  ['common.status', (row, { t }) => t(`patrol.shiftStatus.${row.status}`)],
  ['reports.csv.counted', (row, { formatBoolean }) => formatBoolean(row.isCounted)],
  ['reports.expected', (row) => row.expectedCount],
  ['reports.onTime', (row) => row.onTimeCount],
  ['reports.late', (row) => row.lateCount],
  ['reports.missed', (row) => row.missedCount],
  ['reports.flaggedScans', (row) => row.flaggedCount],
  ['reports.csv.progressPercent', (row) => row.progressPercent],
  ['reports.csv.compliancePercent', (row) => row.compliancePercent],
];

const ATTENDANCE_COLUMNS: CsvColumn<AttendanceReport>[] = [
  ...PLANNED_COLUMNS,
  ['reports.csv.actualStart', (row, { formatInstant }) => formatInstant(row.actualStart, row.timezone)],
  ['reports.csv.actualEnd', (row, { formatInstant }) => formatInstant(row.actualEnd, row.timezone)],
  ['reports.attendance', (row, { t }) => t(`reports.${row.attendance}`)],
  ['reports.csv.counted', (row, { formatBoolean }) => formatBoolean(row.isCounted)],
  ['reports.delayMinutes', (row) => row.delayMinutes],
  ['reports.hoursWorked', (row) => row.workedHours],
  ['reports.csv.hoursUnconfirmed', (row, { formatBoolean }) => formatBoolean(row.flags.includes('auto_ended'))],
  ['reports.flaggedScans', (row) => row.flaggedCount],
  ['reports.explanation', (row, { t }) => row.flags.map((flag) => t(`patrol.shiftFlag.${flag}`)).join('. ')],
  ['common.reason', (row) => row.lateStartReason],
];

const INCIDENT_COLUMNS: CsvColumn<IncidentReport>[] = [
  ['reports.csv.number', (row) => row.number],
  ['reports.reported', (row, { formatInstant }) => formatInstant(row.createdAt, row.timezone)],
  ['reports.csv.type', (row, { t }) => t(`common.eventType.${row.type}`)],
  ['reports.category', (row, { t }) => describeEventCategory(t, row.category)],
  ['reports.severity', (row) => row.severity],
  ['common.status', (row, { t }) => t(`common.eventStatus.${row.status}`)],
  ['reports.csv.minutesToAcknowledge', (row) => row.minutesToAcknowledge],
  ['reports.csv.minutesToClose', (row) => row.minutesToClose],
  ['reports.photos', (row) => row.photoKeys.length],
  ['reports.description', (row) => row.text],
];

const VISITOR_COLUMNS: CsvColumn<VisitorReport>[] = [
  ['reports.csv.number', (row) => row.number],
  ['reports.visitor', (row) => row.visitorName],
  ['reports.checkedIn', (row, { formatInstant }) => formatInstant(row.createdAt, row.timezone)],
  ['reports.checkedOut', (row, { formatInstant }) => formatInstant(row.checkedOutAt, row.timezone)],
  ['reports.csv.durationMinutes', (row) => row.durationMinutes],
  ['reports.description', (row) => row.text],
];

function createCellFormatter(language: Language) {
  // Each key is translated once, because i18next would take a second for the cells of a year.
  const t = memoiseByKey(getTranslator(language));
  const readWallClock = createWallClock();
  return {
    t,
    formatBoolean: (value: boolean) => t(value ? 'common.yes' : 'common.no'),
    formatInstant: (instant: Instant | null, timezone: string) =>
      instant === null ? null : formatDateTimeCell(readWallClock(instant, timezone)),
  };
}

async function writeColumns<Source extends Report>(
  report: Source,
  ownColumns: CsvColumn<Source>[],
  language: Language,
): Promise<Buffer> {
  const formatter = createCellFormatter(language);
  const columns = [...COMMON_COLUMNS, ...(report.includeGuardNames ? [GUARD_COLUMN] : []), ...ownColumns];
  const chunks = [writeCsv([columns.map(([header]) => formatter.t(header))], language)];
  for (const rows of splitIntoChunks<Source['rows'][number]>(report.rows, ROWS_PER_CHUNK)) {
    const cells = rows.map((row) => columns.map(([, getCell]) => getCell(row, formatter)));
    chunks.push(writeCsvChunk(cells, language));
    await yieldToEventLoop();
  }
  return Buffer.concat(chunks);
}

export function writeReportCsv(report: Report, language: Language): Promise<Buffer> {
  switch (report.type) {
    case 'compliance':
      return writeColumns(report, COMPLIANCE_COLUMNS, language);
    case 'attendance':
      return writeColumns(report, ATTENDANCE_COLUMNS, language);
    case 'incidents':
      return writeColumns(report, INCIDENT_COLUMNS, language);
    case 'visitors':
      return writeColumns(report, VISITOR_COLUMNS, language);
  }
}
