import { describeEventCategory } from '@patrol/domain/locales/describe';
import { describeAuditChanges, describeAuditEntry } from '@patrol/domain/locales/describe-audit';
import { getElapsedHours } from '@patrol/domain/rules/report-totals';
import { fromLocalDateTime } from '@patrol/domain/rules/site-time';
import { getMinutesBetween, type Instant } from '@patrol/domain/rules/time';
import type { AuditEntry } from '@patrol/domain/schemas/audit';
import type { FieldEvent } from '@patrol/domain/schemas/events';
import type { Task } from '@patrol/domain/schemas/tasks';
import { Temporal } from 'temporal-polyfill';
import { type CsvColumns, formatTimeCell } from '../../csv-columns.ts';
import { getConstantOffsetMs, readWallClock } from '../../wall-clock.ts';
import type { ExportedShift } from './lists.ts';

/** The second occurrence of a repeated autumn hour gets its offset, because an import would read the first. */
function formatPlannedTime(instant: Instant, timezone: string): string {
  const local = readWallClock(instant, timezone);
  if (getConstantOffsetMs(Date.parse(instant), timezone) !== null) return local.time;
  if (getMinutesBetween(fromLocalDateTime(local, timezone), instant) < 1) return local.time;
  return local.time + Temporal.Instant.from(instant).toZonedDateTimeISO(timezone).offset;
}

export const SHIFT_COLUMNS: CsvColumns<ExportedShift> = {
  'imports.column.siteId': (shift) => shift.siteName,
  'imports.column.date': (shift) => readWallClock(shift.plannedStart, shift.timezone).date,
  'imports.column.plannedStart': (shift) => formatPlannedTime(shift.plannedStart, shift.timezone),
  'imports.column.plannedEnd': (shift) => formatPlannedTime(shift.plannedEnd, shift.timezone),
  'imports.column.guardId': (shift) => shift.guardName,
  'imports.column.email': (shift) => shift.guardEmail,
  'imports.column.routeId': (shift) => shift.routeName,
  'common.status': (shift, t) => t(`patrol.shiftStatus.${shift.cancelledAt === null ? shift.status : 'cancelled'}`),
  'reports.csv.plannedHours': (shift) => getElapsedHours(shift.plannedStart, shift.plannedEnd),
  'reports.csv.actualStart': (shift) => formatTimeCell(shift.actualStart, shift.timezone),
  'reports.csv.actualEnd': (shift) => formatTimeCell(shift.actualEnd, shift.timezone),
  'reports.hoursWorked': (shift) => getElapsedHours(shift.actualStart, shift.actualEnd),
  'reports.explanation': (shift, t) => shift.flags.map((flag) => t(`patrol.shiftFlag.${flag}`)).join('. '),
};

export const EVENT_COLUMNS: CsvColumns<FieldEvent> = {
  'imports.column.siteId': (event) => event.siteName,
  'reports.csv.number': (event) => event.number,
  'reports.reported': (event) => formatTimeCell(event.createdAt, event.timezone),
  'reports.csv.type': (event, t) => t(`common.eventType.${event.type}`),
  'reports.category': (event, t) => describeEventCategory(t, event.category),
  'reports.severity': (event, t) => t(`common.severity.${event.severity}`),
  'reports.description': (event) => event.text,
  'reports.reportedBy': (event) => event.reporterName,
  'common.status': (event, t) => t(`common.eventStatus.${event.status}`),
  'reports.csv.handledBy': (event) => event.handledByName,
  'reports.visitor': (event) => event.visitorName,
  'reports.checkedOut': (event) => formatTimeCell(event.checkedOutAt, event.timezone),
};

export const TASK_COLUMNS: CsvColumns<Task> = {
  'imports.column.siteId': (task) => task.siteName,
  'tasks.task': (task) => task.title,
  'tasks.detail': (task) => task.detail,
  'imports.column.guardId': (task) => task.assigneeName,
  'tasks.createdAt': (task) => formatTimeCell(task.createdAt, task.timezone),
  'tasks.due': (task) => formatTimeCell(task.dueAt, task.timezone),
  'common.status': (task, t) => t(`tasks.status.${task.status}`),
  'reports.csv.completedAt': (task) => formatTimeCell(task.completedAt, task.timezone),
  'tasks.note': (task) => task.note,
};

export const AUDIT_COLUMNS: CsvColumns<AuditEntry> = {
  'reports.csv.utcTime': (entry) => entry.at.slice(0, 19).replace('T', ' '),
  'audit.person': (entry, t) => entry.userName ?? t('audit.system'),
  'audit.what': (entry, t, localiser) => describeAuditEntry(t, localiser, entry),
  'reports.csv.changes': (entry, t, localiser) =>
    describeAuditChanges(t, localiser, entry)
      .map(({ label, from, to }) => `${label}: ${from} → ${to}`)
      .join('\n'),
};
