import type { Period } from '../rules/report-periods.ts';
import type { Report, ReportType } from '../schemas/reports.ts';
import { createAttendanceView } from './attendance.ts';
import { createComplianceView } from './compliance.ts';
import { createIncidentView } from './incidents.ts';
import type { Localiser, ReportView } from './view.ts';
import { createVisitorView } from './visitors.ts';

export function createReportView(localiser: Localiser, report: Report): ReportView {
  switch (report.type) {
    case 'compliance':
      return createComplianceView(localiser, report);
    case 'attendance':
      return createAttendanceView(localiser, report);
    case 'incidents':
      return createIncidentView(localiser, report);
    case 'visitors':
      return createVisitorView(localiser, report);
  }
}

/** Without the extension. */
export function getReportFileName({ t }: Localiser, { type, from, to }: Period & { type: ReportType }): string {
  return `${t(`reports.type.${type}`)} ${from} ${to}`;
}
