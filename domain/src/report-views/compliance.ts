import { NO_VALUE } from '../locales/format.ts';
import type { ComplianceReport } from '../schemas/reports.ts';
import type { ShiftStatus, ShiftSummary } from '../schemas/shifts.ts';
import { createBars, createPunctualitySeries, createTicks, sumValues } from './chart.ts';
import {
  createExplanationColumn,
  createNumberColumn,
  createPercentColumn,
  createShiftColumns,
  createSiteColumns,
  createTable,
} from './columns.ts';
import {
  describeFlaggedPass,
  describeShiftCounts,
  getExceptionTruncation,
  getFlagNotes,
  getRowTruncation,
} from './describe.ts';
import { createCountMetric } from './metrics.ts';
import type { BarChartData, Localiser, Metric, ReportColumn, ReportTable, ReportTone, ReportView } from './view.ts';

const STATUS_TONES: Record<ShiftStatus, ReportTone> = {
  planned: 'muted',
  active: 'info',
  ended: 'success',
  missed: 'danger',
};

/** `verdict` is shown with the compliance. */
export function createSummaryMetrics(
  localiser: Localiser,
  summary: ShiftSummary,
  verdict: Pick<Metric, 'hint' | 'tone'> = {},
): Metric[] {
  const { t, formatPercent } = localiser;
  return [
    { label: t('reports.compliance'), value: formatPercent(summary.compliancePercent), ...verdict },
    { label: t('reports.progress'), value: formatPercent(summary.progressPercent), hint: t('reports.progressHint') },
    {
      ...createCountMetric(localiser, 'reports.onTime', summary.onTimeCount),
      hint: t('reports.ofExpected', { count: summary.expectedCount }),
    },
    createCountMetric(localiser, 'reports.late', summary.lateCount, 'warning'),
    createCountMetric(localiser, 'reports.missed', summary.missedCount, 'danger'),
    createCountMetric(localiser, 'reports.flaggedScans', summary.flaggedCount, 'warning'),
  ];
}

function getTargetTone(isMet: boolean): ReportTone {
  return isMet ? 'success' : 'danger';
}

function getTargetVerdict(
  { t, formatPercent }: Localiser,
  { siteTotals }: ComplianceReport,
): Pick<Metric, 'hint' | 'tone'> {
  const evaluatedSites = siteTotals.filter((site) => site.isTargetMet !== null);
  const [firstSite] = evaluatedSites;
  if (firstSite === undefined) return {};
  const metCount = evaluatedSites.filter((site) => site.isTargetMet).length;
  const isMet = metCount === evaluatedSites.length;
  const hint =
    siteTotals.length === 1
      ? t(isMet ? 'reports.targetMet' : 'reports.targetNotMet', {
          target: formatPercent(firstSite.contractTargetPercent),
        })
      : t('reports.targetsMet', { metCount, count: evaluatedSites.length });
  return { hint, tone: getTargetTone(isMet) };
}

function createChart(localiser: Localiser, report: ComplianceReport): BarChartData {
  const { t, formatPercent } = localiser;
  const [firstTarget = null, ...otherTargets] = new Set(report.siteTotals.map((site) => site.contractTargetPercent));
  const target = otherTargets.length === 0 ? firstTarget : null;
  const series = createPunctualitySeries(localiser);
  return {
    title: t('reports.chart.compliance'),
    series,
    bars: createBars(localiser, report, series).map(({ label, values }) => ({
      label,
      values: values.map((count) => (count === 0 ? 0 : (count * 100) / sumValues(values))),
    })),
    ticks: createTicks(100, formatPercent),
    target: target === null ? undefined : { value: target, label: `${t('reports.target')} ${formatPercent(target)}` },
  };
}

function createSummaryColumns(localiser: Localiser): ReportColumn<ShiftSummary>[] {
  return [
    createNumberColumn(localiser, 'reports.expected', 'expectedCount'),
    createNumberColumn(localiser, 'reports.onTime', 'onTimeCount'),
    createNumberColumn(localiser, 'reports.late', 'lateCount', 'warning'),
    createNumberColumn(localiser, 'reports.missed', 'missedCount', 'danger'),
    createNumberColumn(localiser, 'reports.flagged', 'flaggedCount', 'warning'),
    createPercentColumn(localiser, 'reports.progress', 'progressPercent'),
    createPercentColumn(localiser, 'reports.compliance', 'compliancePercent'),
  ];
}

function createSiteTable(localiser: Localiser, { siteTotals, rowCount }: ComplianceReport): ReportTable {
  const { t } = localiser;
  // The metrics already are the totals of a single site.
  return createTable(siteTotals.length > 1 && rowCount > 0 ? siteTotals : [], {
    title: t('reports.sites'),
    columns: [
      { label: t('common.site'), kind: 'text', flex: 3.2, getText: (site) => site.name },
      ...createSummaryColumns(localiser),
      createPercentColumn(localiser, 'reports.target', 'contractTargetPercent'),
      {
        label: t('reports.contract'),
        kind: 'status',
        flex: 2,
        getText: ({ isTargetMet }) =>
          isTargetMet === null ? NO_VALUE : t(isTargetMet ? 'reports.met' : 'reports.notMet'),
        getTone: ({ isTargetMet }) => (isTargetMet === null ? undefined : getTargetTone(isTargetMet)),
      },
    ],
  });
}

function createMostMissedTable(localiser: Localiser, report: ComplianceReport): ReportTable {
  const { t } = localiser;
  return createTable(report.mostMissedCheckpoints, {
    title: t('reports.mostMissed'),
    columns: [
      { label: t('common.checkpoint'), kind: 'text', flex: 4, getText: (checkpoint) => checkpoint.name },
      ...createSiteColumns(localiser, report),
      createNumberColumn(localiser, 'reports.expected', 'expectedCount'),
      createNumberColumn(localiser, 'reports.late', 'lateCount', 'warning'),
      createNumberColumn(localiser, 'reports.missed', 'missedCount', 'danger'),
    ],
  });
}

function describeException(localiser: Localiser, shift: ComplianceReport['exceptions'][number]): string[] {
  const { t, formatTime } = localiser;
  if (shift.status === 'missed') return [t('reports.shiftNotStarted')];

  function listCheckpoints(label: string, field: 'missedCount' | 'lateCount'): string[] {
    const names = shift.checkpoints
      .filter((checkpoint) => checkpoint[field] > 0)
      .map(({ name, [field]: count }) => (count > 1 ? `${name} (${count}×)` : name));
    return names.length === 0 ? [] : [`${label}: ${names.join(', ')}`];
  }

  const flagSentences = shift.flaggedPasses.flatMap((pass) =>
    describeFlaggedPass(localiser, pass).map(
      (sentence) => `${formatTime(pass.scannedAt, shift.timezone)} · ${sentence}`,
    ),
  );
  return [
    ...listCheckpoints(t('reports.missed'), 'missedCount'),
    ...listCheckpoints(t('reports.late'), 'lateCount'),
    ...flagSentences,
  ];
}

function createExceptionTable(localiser: Localiser, report: ComplianceReport): ReportTable {
  const { t } = localiser;
  return createTable(report.exceptions, {
    title: t('reports.exceptions'),
    ...getExceptionTruncation(localiser, report),
    collection: 'shifts',
    columns: [
      ...createShiftColumns(localiser, report),
      createExplanationColumn(localiser, (shift) => describeException(localiser, shift)),
    ],
  });
}

function createShiftTable(localiser: Localiser, report: ComplianceReport): ReportTable {
  const { t } = localiser;
  return createTable(report.rows, {
    title: t('reports.shifts'),
    ...getRowTruncation(localiser, report),
    collection: 'shifts',
    columns: [
      ...createShiftColumns(localiser, report),
      ...createSummaryColumns(localiser),
      {
        label: t('common.status'),
        kind: 'status',
        flex: 2,
        getText: (row) => t(`patrol.shiftStatus.${row.status}`),
        getDetail: (row) => (row.isCounted ? undefined : t('reports.notCounted')),
        getTone: (row) => STATUS_TONES[row.status],
      },
    ],
  });
}

export function createComplianceView(localiser: Localiser, report: ComplianceReport): ReportView {
  return {
    metrics: createSummaryMetrics(localiser, report.totals, getTargetVerdict(localiser, report)),
    notes: [
      localiser.t('reports.definition.compliance'),
      describeShiftCounts(localiser, report),
      ...getFlagNotes(localiser, report.totals),
    ],
    chart: createChart(localiser, report),
    tables: [
      createSiteTable(localiser, report),
      createMostMissedTable(localiser, report),
      createExceptionTable(localiser, report),
      createShiftTable(localiser, report),
    ],
  };
}
