import type { AttendanceReport, DailyCounts, ReportRow } from '../schemas/reports.ts';
import type { Shift, ShiftSummary } from '../schemas/shifts.ts';
import { getPercentRoundedDown, getPercentRoundedHalfUp } from './percent.ts';
import { getMinutesBetween, type Instant } from './time.ts';

type AttendanceRow = ReportRow<'attendance'>;
type AttendanceTotals = Omit<AttendanceReport['totals'], 'cancelledCount' | 'exceptionCount'>;
type ShiftAttendance = Pick<AttendanceRow, 'attendance' | 'delayMinutes' | 'workedHours'>;

const MAX_ON_TIME_DELAY_MINUTES = 15;

const ZERO_COUNTS = { onTimeCount: 0, lateCount: 0, missedCount: 0, flaggedCount: 0 };

export const EMPTY_SUMMARY: ShiftSummary = {
  expectedCount: 0,
  ...ZERO_COUNTS,
  progressPercent: null,
  compliancePercent: null,
};

export const EMPTY_ATTENDANCE: AttendanceTotals = {
  countedShiftCount: 0,
  ...ZERO_COUNTS,
  attendancePercent: null,
  workedHours: 0,
  unconfirmedHours: 0,
};

function roundHours(hours: number): number {
  return Math.round(hours * 100) / 100;
}

export function getElapsedHours(start: Instant | null, end: Instant | null): number | null {
  return start === null || end === null ? null : roundHours(getMinutesBetween(start, end) / 60);
}

export function isCountedForCompliance({ status }: Pick<Shift, 'status'>): boolean {
  return status === 'ended' || status === 'missed';
}

export function addSummaries(first: ShiftSummary, second: ShiftSummary): ShiftSummary {
  const expectedCount = first.expectedCount + second.expectedCount;
  const onTimeCount = first.onTimeCount + second.onTimeCount;
  const lateCount = first.lateCount + second.lateCount;
  return {
    expectedCount,
    onTimeCount,
    lateCount,
    missedCount: first.missedCount + second.missedCount,
    flaggedCount: first.flaggedCount + second.flaggedCount,
    progressPercent: getPercentRoundedDown(onTimeCount + lateCount, expectedCount),
    compliancePercent: getPercentRoundedHalfUp(onTimeCount, expectedCount),
  };
}

/** Compares the rounded percentage, so that a report never shows "95 %, target of 95 % not met". */
export function isTargetMet(compliancePercent: number | null, targetPercent: number | null): boolean | null {
  return compliancePercent === null || targetPercent === null ? null : compliancePercent >= targetPercent;
}

export function getShiftAttendance(
  shift: Pick<Shift, 'status' | 'plannedStart' | 'actualStart' | 'actualEnd'>,
): ShiftAttendance {
  const { status, plannedStart, actualStart, actualEnd } = shift;
  if (actualStart === null) {
    return { attendance: status === 'missed' ? 'missed' : 'planned', delayMinutes: null, workedHours: null };
  }
  // Rounded up, so that a start 1 s past the limit is late.
  const delayMinutes = Math.max(0, Math.ceil(getMinutesBetween(plannedStart, actualStart)));
  return {
    attendance: delayMinutes <= MAX_ON_TIME_DELAY_MINUTES ? 'onTime' : 'late',
    delayMinutes,
    workedHours: getElapsedHours(actualStart, actualEnd),
  };
}

export function isAttendanceException({ attendance, flags }: AttendanceRow): boolean {
  return attendance === 'late' || attendance === 'missed' || flags.length > 0;
}

/** Adds the row's rounded hours, so that a total equals the sum of its column in a spreadsheet. */
export function addToAttendance(totals: AttendanceTotals, row: AttendanceRow): AttendanceTotals {
  const countedShiftCount = totals.countedShiftCount + Number(row.isCounted);
  const onTimeCount = totals.onTimeCount + Number(row.attendance === 'onTime');
  const hours = row.workedHours ?? 0;
  return {
    countedShiftCount,
    onTimeCount,
    lateCount: totals.lateCount + Number(row.attendance === 'late'),
    missedCount: totals.missedCount + Number(row.attendance === 'missed'),
    flaggedCount: totals.flaggedCount + row.flaggedCount,
    attendancePercent: getPercentRoundedHalfUp(onTimeCount, countedShiftCount),
    workedHours: roundHours(totals.workedHours + hours),
    unconfirmedHours: roundHours(totals.unconfirmedHours + (row.flags.includes('auto_ended') ? hours : 0)),
  };
}

/** What the row adds to each series of its report's chart. */
function getSeriesCounts(row: ReportRow): DailyCounts[string] {
  if ('attendance' in row) return { [row.attendance]: 1 };
  if ('severity' in row) return { [`severity${row.severity}`]: 1 };
  if ('visitorName' in row) return { visits: 1 };
  return row.isCounted ? { onTime: row.onTimeCount, late: row.lateCount, missed: row.missedCount } : {};
}

export function addToDailyCounts(dailyCounts: DailyCounts, rows: ReportRow[]): void {
  for (const row of rows) {
    const counts = (dailyCounts[row.date] ??= {});
    for (const [key, count] of Object.entries(getSeriesCounts(row))) counts[key] = (counts[key] ?? 0) + count;
  }
}

/** Never negative, although `start` may come from a device clock that runs ahead. */
export function getElapsedMinutes(start: Instant, end: Instant | null): number | null {
  return end === null ? null : Math.max(0, Math.round(getMinutesBetween(start, end)));
}

/** The rounded mean of the values that are not null. */
export function getAverage(values: (number | null)[]): number | null {
  const numbers = values.filter((value) => value !== null);
  return numbers.length === 0 ? null : Math.round(numbers.reduce((sum, value) => sum + value) / numbers.length);
}
