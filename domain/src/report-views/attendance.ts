import { NO_VALUE } from '../locales/format.ts';
import type { AttendanceReport, ReportRow } from '../schemas/reports.ts';
import type { Shift } from '../schemas/shifts.ts';
import { createCountChart, createPunctualitySeries } from './chart.ts';
import {
  createExplanationColumn,
  createHoursColumn,
  createNumberColumn,
  createPercentColumn,
  createShiftColumns,
  createTable,
} from './columns.ts';
import {
  describeMinutes,
  describeShiftCounts,
  getExceptionTruncation,
  getFlagNotes,
  getRowTruncation,
} from './describe.ts';
import { createCountMetric } from './metrics.ts';
import type { Localiser, Metric, ReportTable, ReportView } from './view.ts';

type AttendanceRow = ReportRow<'attendance'>;

const ATTENDANCE_TONES = { onTime: 'success', late: 'warning', missed: 'danger', planned: 'muted' } as const;

export function describeAttendance(
  localiser: Localiser,
  shift: Pick<AttendanceRow, 'attendance' | 'delayMinutes' | 'lateStartReason' | 'flags'>,
): string[] {
  const { t } = localiser;
  const sentences: string[] = [];
  if (shift.attendance === 'missed') sentences.push(t('reports.shiftNotStarted'));
  if (shift.attendance === 'late') {
    sentences.push(t('reports.startedLate', { delay: describeMinutes(localiser, shift.delayMinutes) }));
  }
  if (shift.lateStartReason) sentences.push(`${t('common.reason')}: ${shift.lateStartReason}`);
  // The exact delay says more than the flag late_start.
  const otherFlags = shift.flags.filter((flag) => flag !== 'late_start');
  return [...sentences, ...otherFlags.map((flag) => t(`patrol.shiftFlag.${flag}`))];
}

export function describeActualTimes(
  { t, formatTime, formatTimeRange }: Localiser,
  { actualStart, actualEnd, timezone }: Pick<Shift, 'actualStart' | 'actualEnd' | 'timezone'>,
): string {
  if (actualStart === null) return NO_VALUE;
  if (actualEnd === null) return t('reports.since', { time: formatTime(actualStart, timezone) });
  return formatTimeRange(actualStart, actualEnd, timezone);
}

function createMetrics(localiser: Localiser, { totals }: AttendanceReport): Metric[] {
  const { t, formatNumber, formatPercent } = localiser;
  const { unconfirmedHours } = totals;
  return [
    { label: t('reports.attendance'), value: formatPercent(totals.attendancePercent) },
    {
      label: t('reports.hoursWorked'),
      value: formatNumber(totals.workedHours),
      hint: unconfirmedHours > 0 ? t('reports.unconfirmedPart', { hours: formatNumber(unconfirmedHours) }) : undefined,
    },
    {
      ...createCountMetric(localiser, 'reports.onTime', totals.onTimeCount),
      hint: t('reports.ofShifts', { count: totals.countedShiftCount }),
    },
    createCountMetric(localiser, 'reports.late', totals.lateCount, 'warning'),
    createCountMetric(localiser, 'reports.missed', totals.missedCount, 'danger'),
    { ...createCountMetric(localiser, 'reports.flaggedScans', totals.flaggedCount), hint: t('reports.flaggedHint') },
  ];
}

function createGuardTable(localiser: Localiser, { guardTotals }: AttendanceReport): ReportTable {
  const { t } = localiser;
  return createTable(guardTotals, {
    title: t('reports.hoursPerGuard'),
    columns: [
      { label: t('common.guard'), kind: 'text', flex: 2.6, getText: (guard) => guard.name },
      createNumberColumn(localiser, 'reports.shifts', 'countedShiftCount'),
      createNumberColumn(localiser, 'reports.late', 'lateCount', 'warning'),
      createNumberColumn(localiser, 'reports.missed', 'missedCount', 'danger'),
      createPercentColumn(localiser, 'reports.attendance', 'attendancePercent'),
      createHoursColumn(localiser, 'reports.hours', 'workedHours'),
      createHoursColumn(localiser, 'reports.unconfirmed', 'unconfirmedHours', 'warning'),
    ],
  });
}

function createShiftTable(localiser: Localiser, report: AttendanceReport): ReportTable {
  const { t } = localiser;
  return createTable(report.rows, {
    title: t('reports.shifts'),
    ...getRowTruncation(localiser, report),
    collection: 'shifts',
    columns: [
      ...createShiftColumns(localiser, report),
      { label: t('reports.worked'), kind: 'text', flex: 1.6, getText: (row) => describeActualTimes(localiser, row) },
      { ...createNumberColumn(localiser, 'reports.delayMinutes', 'delayMinutes'), flex: 1.8 },
      {
        ...createHoursColumn(localiser, 'reports.hours', 'workedHours'),
        getDetail: (row) => (row.flags.includes('auto_ended') ? t('reports.unconfirmed') : undefined),
      },
      {
        label: t('common.status'),
        kind: 'status',
        flex: 2,
        getText: (row) => t(`reports.${row.attendance}`),
        getDetail: (row) => (row.isCounted ? undefined : t('reports.notCounted')),
        getTone: (row) => ATTENDANCE_TONES[row.attendance],
      },
    ],
  });
}

export function createAttendanceView(localiser: Localiser, report: AttendanceReport): ReportView {
  const { t } = localiser;
  const exceptionTable = createTable(report.exceptions, {
    title: t('reports.exceptions'),
    ...getExceptionTruncation(localiser, report),
    collection: 'shifts',
    columns: [
      ...createShiftColumns(localiser, report),
      createExplanationColumn(localiser, (row) => describeAttendance(localiser, row)),
    ],
  });
  return {
    metrics: createMetrics(localiser, report),
    notes: [
      t('reports.definition.attendance'),
      describeShiftCounts(localiser, report),
      ...(report.totals.unconfirmedHours > 0 ? [t('reports.definition.unconfirmed')] : []),
      ...getFlagNotes(localiser, report.totals),
    ],
    chart: createCountChart(localiser, report, t('reports.chart.attendance'), createPunctualitySeries(localiser)),
    tables: [createGuardTable(localiser, report), exceptionTable, createShiftTable(localiser, report)],
  };
}
