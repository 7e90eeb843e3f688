import { getAverage, getElapsedMinutes } from '@patrol/domain/rules/report-totals';
import { REPORTED_EVENT_TYPES } from '@patrol/domain/schemas/events';
import type { IncidentReport, VisitorReport } from '@patrol/domain/schemas/reports';
import { getRowFields, listReportEvents, type ReportSource } from './queries.ts';

export async function computeIncidentReport(source: ReportSource): Promise<IncidentReport> {
  const events = await listReportEvents(source, REPORTED_EVENT_TYPES);
  const rows = events.map((event) => ({
    ...getRowFields(source, event, event.createdAt),
    number: event.number,
    createdAt: event.createdAt,
    text: event.text,
    type: event.type,
    category: event.category,
    severity: event.severity,
    status: event.status,
    photoKeys: event.photoKeys,
    minutesToAcknowledge: getElapsedMinutes(event.createdAt, event.acknowledgedAt),
    minutesToClose: getElapsedMinutes(event.createdAt, event.closedAt),
  }));
  const totals = {
    eventCount: events.length,
    urgentCount: events.filter((event) => event.isUrgent).length,
    unclosedCount: events.filter((event) => event.status !== 'closed').length,
    averageMinutesToAcknowledge: getAverage(rows.map((row) => row.minutesToAcknowledge)),
    averageMinutesToClose: getAverage(rows.map((row) => row.minutesToClose)),
  };
  return { type: 'incidents', ...source.header, rows, totals };
}

export async function computeVisitorReport(source: ReportSource): Promise<VisitorReport> {
  const visits = await listReportEvents(source, ['visit']);
  const rows = visits.map((visit) => ({
    ...getRowFields(source, visit, visit.createdAt),
    number: visit.number,
    createdAt: visit.createdAt,
    text: visit.text,
    visitorName: visit.visitorName,
    checkedOutAt: visit.checkedOutAt,
    durationMinutes: getElapsedMinutes(visit.createdAt, visit.checkedOutAt),
  }));
  const totals = {
    visitCount: visits.length,
    activeCount: visits.filter((visit) => visit.checkedOutAt === null).length,
    averageDurationMinutes: getAverage(rows.map((row) => row.durationMinutes)),
  };
  return { type: 'visitors', ...source.header, rows, totals };
}
