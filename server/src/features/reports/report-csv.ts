import { describeEventCategory } from '@patrol/domain/locales/describe';
import type { ReportRow, ReportType } from '@patrol/domain/schemas/reports';
import { type CsvColumns, formatBooleanCell, formatTimeCell } from '../../csv-columns.ts';

const SITE_COLUMNS: CsvColumns<ReportRow> = {
  'reports.csv.date': (row) => row.date,
  'common.site': (row) => row.siteName,
  'reports.timezone': (row) => row.timezone,
};

const GUARD_COLUMNS: CsvColumns<ReportRow> = { 'common.guard': (row, t) => row.guardName ?? t('reports.unassigned') };
const REPORTER_COLUMNS: CsvColumns<ReportRow> = { 'reports.reportedBy': (row) => row.guardName ?? null };

const PLANNED_COLUMNS: CsvColumns<ReportRow<'compliance' | 'attendance'>> = {
  'reports.csv.plannedStart': (row) => formatTimeCell(row.plannedStart, row.timezone),
  'reports.csv.plannedEnd': (row) => formatTimeCell(row.plannedEnd, row.timezone),
};

const COLUMNS_BY_TYPE: { [Type in ReportType]: CsvColumns<ReportRow<Type>> } = {
  compliance: {
    'common.route': (row) => row.routeName,
    ...PLANNED_COLUMNS,
    'common.status': (row, t) => t(`patrol.shiftStatus.${row.status}`),
    'reports.csv.counted': (row, t) => formatBooleanCell(t, row.isCounted),
    'reports.expected': (row) => row.expectedCount,
    'reports.onTime': (row) => row.onTimeCount,
    'reports.late': (row) => row.lateCount,
    'reports.missed': (row) => row.missedCount,
    'reports.csv.flaggedScans': (row) => row.flaggedCount,
    'reports.csv.progressPercent': (row) => row.progressPercent,
    'reports.csv.compliancePercent': (row) => row.compliancePercent,
  },
  attendance: {
    ...PLANNED_COLUMNS,
    'reports.csv.actualStart': (row) => formatTimeCell(row.actualStart, row.timezone),
    'reports.csv.actualEnd': (row) => formatTimeCell(row.actualEnd, row.timezone),
    'reports.attendance': (row, t) => t(`reports.${row.attendance}`),
    'reports.csv.counted': (row, t) => formatBooleanCell(t, row.isCounted),
    'reports.delayMinutes': (row) => row.delayMinutes,
    'reports.hoursWorked': (row) => row.workedHours,
    'reports.csv.hoursUnconfirmed': (row, t) => formatBooleanCell(t, row.flags.includes('auto_ended')),
    'reports.csv.flaggedScans': (row) => row.flaggedCount,
    'reports.explanation': (row, t) => row.flags.map((flag) => t(`patrol.shiftFlag.${flag}`)).join('. '),
    'common.reason': (row) => row.lateStartReason,
  },
  incidents: {
    'reports.csv.number': (row) => row.number,
    'reports.reported': (row) => formatTimeCell(row.createdAt, row.timezone),
    'reports.csv.type': (row, t) => t(`common.eventType.${row.type}`),
    'reports.category': (row, t) => describeEventCategory(t, row.category),
    'reports.severity': (row, t) => t(`common.severity.${row.severity}`),
    'common.status': (row, t) => t(`common.eventStatus.${row.status}`),
    'reports.csv.minutesToAcknowledge': (row) => row.minutesToAcknowledge,
    'reports.csv.minutesToClose': (row) => row.minutesToClose,
    'reports.photos': (row) => row.photoKeys.length,
    'reports.description': (row) => row.text,
  },
  visitors: {
    'reports.csv.number': (row) => row.number,
    'reports.visitor': (row) => row.visitorName,
    'reports.checkedIn': (row) => formatTimeCell(row.createdAt, row.timezone),
    'reports.checkedOut': (row) => formatTimeCell(row.checkedOutAt, row.timezone),
    'reports.csv.durationMinutes': (row) => row.durationMinutes,
    'reports.description': (row) => row.text,
  },
};

export function getCsvColumns<Type extends ReportType>(
  type: Type,
  includeGuardNames: boolean,
): CsvColumns<ReportRow<Type>> {
  const nameColumns = type === 'incidents' || type === 'visitors' ? REPORTER_COLUMNS : GUARD_COLUMNS;
  return { ...SITE_COLUMNS, ...(includeGuardNames ? nameColumns : {}), ...COLUMNS_BY_TYPE[type] };
}
