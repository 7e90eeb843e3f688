import { describeEventCategory } from '../locales/describe.ts';
import type { IncidentReport, ReportRow } from '../schemas/reports.ts';
import { createCountChart } from './chart.ts';
import { createGuardColumns, createSiteColumns, createTable, createTimeColumn } from './columns.ts';
import { describeMinutes, getRowTruncation } from './describe.ts';
import { createCountMetric } from './metrics.ts';
import type { Localiser, ReportColumn, ReportTable, ReportView } from './view.ts';

type IncidentRow = ReportRow<'incidents'>;

const SEVERITY_TONES = { 1: 'info', 2: 'warning', 3: 'danger' } as const;
const EVENT_STATUS_TONES = { open: 'warning', acknowledged: 'info', closed: 'success' } as const;

export function describeEventTitle({ t }: Localiser, event: Pick<IncidentRow, 'type' | 'number'>): string {
  return t('reports.eventTitle', { type: t(`common.eventType.${event.type}`), number: event.number });
}

export function createEventColumn(
  localiser: Localiser,
): ReportColumn<Pick<IncidentRow, 'type' | 'number' | 'category'>> {
  return {
    label: localiser.t('reports.event'),
    kind: 'text',
    flex: 2.5,
    getText: (row) => describeEventTitle(localiser, row),
    getDetail: (row) => describeEventCategory(localiser.t, row.category),
  };
}

export function createSeverityColumn({ t }: Localiser): ReportColumn<Pick<IncidentRow, 'severity'>> {
  return {
    label: t('reports.severity'),
    kind: 'text',
    flex: 1.6,
    getText: (row) => t(`common.severity.${row.severity}`),
    getTone: (row) => SEVERITY_TONES[row.severity],
  };
}

export function createEventStatusColumn({ t }: Localiser): ReportColumn<Pick<IncidentRow, 'status'>> {
  return {
    label: t('common.status'),
    kind: 'status',
    flex: 2.2,
    getText: (row) => t(`common.eventStatus.${row.status}`),
    getTone: (row) => EVENT_STATUS_TONES[row.status],
  };
}

function createIncidentTable(localiser: Localiser, report: IncidentReport): ReportTable {
  const { t } = localiser;
  return createTable(report.rows, {
    title: t('reports.events'),
    ...getRowTruncation(localiser, report),
    collection: 'events',
    columns: [
      createEventColumn(localiser),
      createTimeColumn(localiser, t('reports.reported')),
      ...createSiteColumns(localiser, report),
      ...createGuardColumns(localiser, report, 'reports.reportedBy'),
      createSeverityColumn(localiser),
      {
        label: t('reports.toAcknowledge'),
        kind: 'number',
        flex: 1.9,
        getText: (row) => describeMinutes(localiser, row.minutesToAcknowledge),
      },
      {
        label: t('reports.toClose'),
        kind: 'number',
        flex: 1.9,
        getText: (row) => describeMinutes(localiser, row.minutesToClose),
      },
      createEventStatusColumn(localiser),
    ],
    getDescription: (row) => row.text,
  });
}

export function createIncidentView(localiser: Localiser, report: IncidentReport): ReportView {
  const { t } = localiser;
  const { eventCount, urgentCount, unclosedCount, averageMinutesToAcknowledge, averageMinutesToClose } = report.totals;
  const series = ([1, 2, 3] as const).map((severity) => ({
    key: `severity${severity}`,
    label: t(`common.severity.${severity}`),
    tone: SEVERITY_TONES[severity],
  }));
  const hint = t('reports.average');
  return {
    metrics: [
      createCountMetric(localiser, 'reports.events', eventCount),
      { ...createCountMetric(localiser, 'reports.urgent', urgentCount, 'danger'), hint: t('reports.urgentHint') },
      createCountMetric(localiser, 'reports.unclosed', unclosedCount, 'warning'),
      { label: t('reports.toAcknowledge'), value: describeMinutes(localiser, averageMinutesToAcknowledge), hint },
      { label: t('reports.toClose'), value: describeMinutes(localiser, averageMinutesToClose), hint },
    ],
    notes: [t('reports.definition.incidents')],
    chart: createCountChart(localiser, report, t('reports.chart.incidents'), series),
    tables: [createIncidentTable(localiser, report)],
  };
}
