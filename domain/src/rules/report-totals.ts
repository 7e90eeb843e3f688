import type { AttendanceReport } from '../schemas/reports.ts';
import type { Shift, ShiftSummary } from '../schemas/shifts.ts';
import { getPercentRoundedDown, getPercentRoundedHalfUp } from './percent.ts';
import { getMinutesBetween, type Instant } from './time.ts';

type AttendanceRow = AttendanceReport['rows'][number];
type ShiftAttendance = Pick<AttendanceRow, 'attendance' | 'delayMinutes' | 'workedHours'>;

const MAX_ON_TIME_DELAY_MINUTES = 15;

function sumField<Field extends string>(rows: Record<Field, number | null>[], field: Field): number {
  return rows.reduce((sum, row) => sum + (row[field] ?? 0), 0);
}

function roundHours(hours: number): number {
  return Math.round(hours * 100) / 100;
}

export function getElapsedHours(start: Instant | null, end: Instant | null): number | null {
  return start === null || end === null ? null : roundHours(getMinutesBetween(start, end) / 60);
}

export function isCountedForCompliance({ status }: Pick<Shift, 'status'>): boolean {
  return status === 'ended' || status === 'missed';
}

export function sumSummaries(summaries: ShiftSummary[]): ShiftSummary {
  const expectedCount = sumField(summaries, 'expectedCount');
  const onTimeCount = sumField(summaries, 'onTimeCount');
  const lateCount = sumField(summaries, 'lateCount');
  return {
    expectedCount,
    onTimeCount,
    lateCount,
    missedCount: sumField(summaries, 'missedCount'),
    flaggedCount: sumField(summaries, 'flaggedCount'),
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

/** Adds the rounded hours of each row, so that a total equals the sum of its column in a spreadsheet. */
export function sumAttendance(rows: AttendanceRow[]): Omit<AttendanceReport['totals'], 'cancelledCount'> {
  const countRows = (attendance: AttendanceRow['attendance']) =>
    rows.filter((row) => row.attendance === attendance).length;
  const countedShiftCount = rows.length - countRows('planned');
  const autoEndedRows = rows.filter((row) => row.flags.includes('auto_ended'));
  return {
    countedShiftCount,
    onTimeCount: countRows('onTime'),
    lateCount: countRows('late'),
    missedCount: countRows('missed'),
    flaggedCount: sumField(rows, 'flaggedCount'),
    attendancePercent: getPercentRoundedHalfUp(countRows('onTime'), countedShiftCount),
    workedHours: roundHours(sumField(rows, 'workedHours')),
    unconfirmedHours: roundHours(sumField(autoEndedRows, 'workedHours')),
  };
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
