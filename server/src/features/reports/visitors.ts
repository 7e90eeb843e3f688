import { getAverage, getElapsedMinutes } from '@patrol/domain/rules/report-totals';
import type { ReportRow, VisitorReport } from '@patrol/domain/schemas/reports';
import { forEachBatch } from './cursor.ts';
import { formatInstant, getRowFields, type ReportSource, selectReportEvents } from './queries.ts';
import type { RowCollector } from './row-collector.ts';

export async function computeVisitorReport(
  source: ReportSource,
  collector: RowCollector<ReportRow<'visitors'>>,
): Promise<VisitorReport> {
  const query = selectReportEvents(source, ['visit'])
    .select('visitorName')
    .select(({ ref }) => formatInstant(ref('checkedOutAt')).as('checkedOutAt'));
  let activeCount = 0;
  const durationsInMinutes: (number | null)[] = [];
  await forEachBatch(source.transaction, query, async (visits) => {
    const rows = visits.map((visit) => ({
      ...getRowFields(source, visit, visit.createdAt),
      number: visit.number,
      createdAt: visit.createdAt,
      text: visit.text,
      visitorName: visit.visitorName,
      checkedOutAt: visit.checkedOutAt,
      durationMinutes: getElapsedMinutes(visit.createdAt, visit.checkedOutAt),
    }));
    activeCount += visits.filter((visit) => visit.checkedOutAt === null).length;
    durationsInMinutes.push(...rows.map((row) => row.durationMinutes));
    await collector.addRows(rows);
  });
  const totals = {
    visitCount: collector.fields.rowCount,
    activeCount,
    averageDurationMinutes: getAverage(durationsInMinutes),
  };
  return { type: 'visitors', ...source.header, ...collector.fields, totals };
}
