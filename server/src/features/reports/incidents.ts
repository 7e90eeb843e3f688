import { getAverage, getElapsedMinutes } from '@patrol/domain/rules/report-totals';
import { REPORTED_EVENT_TYPES } from '@patrol/domain/schemas/events';
import type { IncidentReport, ReportRow } from '@patrol/domain/schemas/reports';
import { forEachBatch } from './cursor.ts';
import { formatInstant, getRowFields, type ReportSource, selectReportEvents } from './queries.ts';
import type { RowCollector } from './row-collector.ts';

export async function computeIncidentReport(
  source: ReportSource,
  collector: RowCollector<ReportRow<'incidents'>>,
): Promise<IncidentReport> {
  const query = selectReportEvents(source, REPORTED_EVENT_TYPES)
    .select(['type', 'category', 'severity', 'status', 'photoKeys', 'isUrgent'])
    .select(({ ref }) => [
      formatInstant(ref('acknowledgedAt')).as('acknowledgedAt'),
      formatInstant(ref('closedAt')).as('closedAt'),
    ]);
  let urgentCount = 0;
  let unclosedCount = 0;
  const minutesToAcknowledge: (number | null)[] = [];
  const minutesToClose: (number | null)[] = [];
  await forEachBatch(source.transaction, query, async (events) => {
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
    urgentCount += events.filter((event) => event.isUrgent).length;
    unclosedCount += events.filter((event) => event.status !== 'closed').length;
    minutesToAcknowledge.push(...rows.map((row) => row.minutesToAcknowledge));
    minutesToClose.push(...rows.map((row) => row.minutesToClose));
    await collector.addRows(rows);
  });
  const totals = {
    eventCount: collector.fields.rowCount,
    urgentCount,
    unclosedCount,
    averageMinutesToAcknowledge: getAverage(minutesToAcknowledge),
    averageMinutesToClose: getAverage(minutesToClose),
  };
  return { type: 'incidents', ...source.header, ...collector.fields, totals };
}
