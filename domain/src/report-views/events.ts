import { describeEventCategory } from '../locales/describe.ts';
import { NO_VALUE } from '../locales/format.ts';
import type { IncidentReport, ReportRow, VisitorReport } from '../schemas/reports.ts';
import { createCountChart } from './chart.ts';
import { createGuardColumns, createSiteColumns, createTable } from './columns.ts';
import { describeMinutes, getRowTruncation } from './describe.ts';
import type { Localiser, ReportColumn, ReportTable, ReportView } from './view.ts';

type IncidentRow = ReportRow<'incidents'>;
type VisitRow = ReportRow<'visitors'>;

const SEVERITY_TONES = { 1: 'info', 2: 'warning', 3: 'danger' } as const;
const EVENT_STATUS_TONES = { open: 'danger', acknowledged: 'warning', closed: 'success' } as const;

export function describeEventTitle({ t }: Localiser, event: Pick<IncidentRow, 'type' | 'number'>): string {
  return t('reports.eventTitle', { type: t(`common.eventType.${event.type}`), number: event.number });
}

export function createEventColumn(
  localiser: Localiser,
): ReportColumn<Pick<IncidentRow, 'type' | 'number' | 'category'>> {
  return {
    label: localiser.t('reports.event'),
    kind: 'text',
    flex: 2.2,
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

export function createTimeColumn(
  { formatDay, formatTime }: Localiser,
  label: string,
): ReportColumn<Pick<IncidentRow, 'createdAt' | 'timezone'>> {
  return {
    label,
    kind: 'text',
    flex: 1.7,
    getText: (row) => formatDay(row.createdAt, row.timezone),
    getDetail: (row) => formatTime(row.createdAt, row.timezone),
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
      ...createGuardColumns(localiser, report),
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
  const { t, formatNumber } = localiser;
  const { eventCount, urgentCount, unclosedCount, averageMinutesToAcknowledge, averageMinutesToClose } = report.totals;
  const series = ([1, 2, 3] as const).map((severity) => ({
    key: `severity${severity}`,
    label: t(`common.severity.${severity}`),
    tone: SEVERITY_TONES[severity],
  }));
  const hint = t('reports.average');
  return {
    metrics: [
      { label: t('reports.events'), value: formatNumber(eventCount) },
      {
        label: t('reports.urgent'),
        value: formatNumber(urgentCount),
        hint: t('reports.urgentHint'),
        tone: urgentCount > 0 ? 'danger' : undefined,
      },
      {
        label: t('reports.unclosed'),
        value: formatNumber(unclosedCount),
        tone: unclosedCount > 0 ? 'warning' : undefined,
      },
      { label: t('reports.toAcknowledge'), value: describeMinutes(localiser, averageMinutesToAcknowledge), hint },
      { label: t('reports.toClose'), value: describeMinutes(localiser, averageMinutesToClose), hint },
    ],
    notes: [t('reports.definition.incidents')],
    chart: createCountChart(localiser, report, t('reports.chart.incidents'), series),
    tables: [createIncidentTable(localiser, report)],
  };
}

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
      ...createGuardColumns(localiser, report),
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
  const { t, formatNumber } = localiser;
  const { visitCount, activeCount, averageDurationMinutes } = report.totals;
  return {
    metrics: [
      { label: t('reports.visits'), value: formatNumber(visitCount) },
      {
        label: t('reports.notCheckedOut'),
        value: formatNumber(activeCount),
        tone: activeCount > 0 ? 'warning' : undefined,
      },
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
