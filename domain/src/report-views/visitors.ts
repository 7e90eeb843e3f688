import { NO_VALUE } from '../locales/format.ts';
import type { ReportRow, VisitorReport } from '../schemas/reports.ts';
import { createCountChart } from './chart.ts';
import { createGuardColumns, createSiteColumns, createTable, createTimeColumn } from './columns.ts';
import { describeMinutes, getRowTruncation } from './describe.ts';
import { createCountMetric } from './metrics.ts';
import type { Localiser, ReportColumn, ReportTable, ReportView } from './view.ts';

type VisitRow = ReportRow<'visitors'>;

export function createVisitorColumn({ t }: Localiser): ReportColumn<Pick<VisitRow, 'visitorName' | 'text'>> {
  return {
    label: t('reports.visitor'),
    kind: 'text',
    flex: 3.5,
    getText: (row) => row.visitorName ?? NO_VALUE,
    getDetail: (row) => row.text,
  };
}

export function createCheckOutColumn(localiser: Localiser): ReportColumn<Pick<VisitRow, 'checkedOutAt' | 'timezone'>> {
  const { t, formatDay, formatTime } = localiser;
  return {
    label: t('reports.checkedOut'),
    kind: 'text',
    flex: 2,
    getText: (row) => (row.checkedOutAt ? formatDay(row.checkedOutAt, row.timezone) : t('reports.notCheckedOut')),
    getDetail: (row) => (row.checkedOutAt ? formatTime(row.checkedOutAt, row.timezone) : undefined),
    getTone: (row) => (row.checkedOutAt ? undefined : 'warning'),
  };
}

function createVisitTable(localiser: Localiser, report: VisitorReport): ReportTable {
  const { t } = localiser;
  return createTable(report.rows, {
    title: t('reports.visits'),
    ...getRowTruncation(localiser, report),
    collection: 'events',
    columns: [
      createVisitorColumn(localiser),
      ...createSiteColumns(localiser, report),
      ...createGuardColumns(localiser, report, 'reports.reportedBy'),
      createTimeColumn(localiser, t('reports.checkedIn')),
      createCheckOutColumn(localiser),
      {
        label: t('reports.duration'),
        kind: 'number',
        flex: 1.8,
        getText: (row) => describeMinutes(localiser, row.durationMinutes),
      },
    ],
  });
}

export function createVisitorView(localiser: Localiser, report: VisitorReport): ReportView {
  const { t } = localiser;
  const { visitCount, activeCount, averageDurationMinutes } = report.totals;
  return {
    metrics: [
      createCountMetric(localiser, 'reports.visits', visitCount),
      createCountMetric(localiser, 'reports.notCheckedOut', activeCount, 'warning'),
      {
        label: t('reports.duration'),
        value: describeMinutes(localiser, averageDurationMinutes),
        hint: t('reports.average'),
      },
    ],
    notes: [t('reports.definition.visitors')],
    chart: createCountChart(localiser, report, t('reports.chart.visitors'), [
      { key: 'visits', label: t('reports.visits'), tone: 'info' },
    ]),
    tables: [createVisitTable(localiser, report)],
  };
}
