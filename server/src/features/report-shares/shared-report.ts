import { addToDailyCounts, isAttendanceException } from '@patrol/domain/rules/report-totals';
import type { Report } from '@patrol/domain/schemas/reports';
import type { ServerContext } from '../../context.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { getShareFileKey } from './queries.ts';
import type { ReportShareRow } from './tables.ts';

/** A file of format 1 has every row, and lacks the fields that sum up rows beyond the listed ones. */
function upgradeFromFormat1(storedReport: Report): Report {
  const report = { ...storedReport, rowCount: storedReport.rows.length, dailyCounts: {} };
  addToDailyCounts(report.dailyCounts, report.rows);
  if (report.type !== 'attendance') return report;
  const exceptions = report.rows.filter(isAttendanceException);
  return { ...report, exceptions, totals: { ...report.totals, exceptionCount: exceptions.length } };
}

export async function readSharedReport(context: ServerContext, share: ReportShareRow): Promise<Report> {
  const file = await context.mediaStorage.readFile(getShareFileKey(share, 'json'));
  if (file === null) throw createNotFoundError('reportShare', share.id);
  const report: Report = JSON.parse(file.toString());
  return Object.hasOwn(report, 'rowCount') ? report : upgradeFromFormat1(report);
}
