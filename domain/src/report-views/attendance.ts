import { NO_VALUE } from '../locales/format.ts';
import type { AttendanceReport, ReportRow } from '../schemas/reports.ts';
import type { Shift } from '../schemas/shifts.ts';
import { createCountChart, createPunctualitySeries } from './chart.ts';
import {
  createExplanationColumn,
  createNumberColumn,
  createPercentColumn,
  createShiftColumns,
  createTable,
} from './columns.ts';
import { describeMinutes, describeShiftCounts, getExceptionTruncation, getRowTruncation } from './describe.ts';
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

function createMetrics({ t, formatNumber, formatPercent }: Localiser, { totals }: AttendanceReport): Metric[] {
  const { lateCount, missedCount, unconfirmedHours } = totals;
  return [
    { label: t('reports.attendance'), value: formatPercent(totals.attendancePercent) },
    {
      label: t('reports.hoursWorked'),
      value: formatNumber(totals.workedHours),
      hint: unconfirmedHours > 0 ? t('reports.unconfirmedPart', { hours: formatNumber(unconfirmedHours) }) : undefined,
    },
    {
      label: t('reports.onTime'),
      value: formatNumber(totals.onTimeCount),
      hint: t('reports.ofShifts', { count: totals.countedShiftCount }),
    },
    { label: t('reports.late'), value: formatNumber(lateCount), tone: lateCount > 0 ? 'warning' : undefined },
    { label: t('reports.missed'), value: formatNumber(missedCount), tone: missedCount > 0 ? 'danger' : undefined },
    { label: t('reports.flaggedScans'), value: formatNumber(totals.flaggedCount), hint: t('reports.flaggedHint') },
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
      createNumberColumn(localiser, 'reports.hours', 'workedHours'),
      createNumberColumn(localiser, 'reports.unconfirmed', 'unconfirmedHours', 'warning'),
    ],
  });
}

function createShiftTable(localiser: Localiser, report: AttendanceReport): ReportTable {
  const { t, formatNumber } = localiser;
  return createTable(report.rows, {
    title: t('reports.shifts'),
    ...getRowTruncation(localiser, report),
    collection: 'shifts',
    columns: [
      ...createShiftColumns(localiser, report),
      { label: t('reports.worked'), kind: 'text', flex: 1.6, getText: (row) => describeActualTimes(localiser, row) },
      { ...createNumberColumn(localiser, 'reports.delayMinutes', 'delayMinutes'), flex: 1.8 },
      {
        label: t('reports.hours'),
        kind: 'number',
        flex: 1.4,
        getText: (row) => formatNumber(row.workedHours),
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
    notes: [t('reports.definition.attendance'), describeShiftCounts(localiser, report)],
    chart: createCountChart(localiser, report, t('reports.chart.attendance'), createPunctualitySeries(localiser)),
    tables: [createGuardTable(localiser, report), exceptionTable, createShiftTable(localiser, report)],
  };
}
