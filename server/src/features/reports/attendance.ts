import { MAX_EXPLAINED_SHIFT_COUNT } from '@patrol/domain/limits';
import { compareByName } from '@patrol/domain/rules/names';
import {
  addToAttendance,
  EMPTY_ATTENDANCE,
  getShiftAttendance,
  isAttendanceException,
} from '@patrol/domain/rules/report-totals';
import type { AttendanceReport, ReportRow } from '@patrol/domain/schemas/reports';
import type { InferResult } from 'kysely';
import { forEachBatch } from './cursor.ts';
import { countCancelledShifts, getRowFields, type ReportSource, selectReportShifts } from './queries.ts';
import type { RowCollector } from './row-collector.ts';

type AttendanceShift = InferResult<ReturnType<typeof selectShifts>>[number];
type AttendanceRow = ReportRow<'attendance'>;

function selectShifts(source: ReportSource) {
  return selectReportShifts(source).select(['guardId', 'lateStartReason']);
}

function createRow(source: ReportSource, shift: AttendanceShift): AttendanceRow {
  const { attendance, delayMinutes, workedHours } = getShiftAttendance(shift);
  return {
    ...getRowFields(source, shift, shift.plannedStart),
    plannedStart: shift.plannedStart,
    plannedEnd: shift.plannedEnd,
    actualStart: shift.actualStart,
    actualEnd: shift.actualEnd,
    status: shift.status,
    flags: shift.flags,
    lateStartReason: shift.lateStartReason,
    flaggedCount: shift.flaggedCount,
    isCounted: attendance !== 'planned',
    attendance,
    delayMinutes,
    workedHours,
  };
}

export async function computeAttendanceReport(
  source: ReportSource,
  collector: RowCollector<AttendanceRow>,
): Promise<AttendanceReport> {
  let totals = EMPTY_ATTENDANCE;
  const totalsByGuardId = new Map<string, AttendanceReport['guardTotals'][number]>();
  let exceptionCount = 0;
  const exceptions: AttendanceRow[] = [];

  function addShift(shift: AttendanceShift): AttendanceRow {
    const row = createRow(source, shift);
    totals = addToAttendance(totals, row);
    if (shift.guardId !== null && row.guardName) {
      const guardTotals = addToAttendance(totalsByGuardId.get(shift.guardId) ?? EMPTY_ATTENDANCE, row);
      totalsByGuardId.set(shift.guardId, { id: shift.guardId, name: row.guardName, ...guardTotals });
    }
    if (isAttendanceException(row)) {
      exceptionCount += 1;
      if (exceptions.length < MAX_EXPLAINED_SHIFT_COUNT) exceptions.push(row);
    }
    return row;
  }

  await forEachBatch(source.transaction, selectShifts(source), (shifts) => collector.addRows(shifts.map(addShift)));
  return {
    type: 'attendance',
    ...source.header,
    ...collector.fields,
    totals: { ...totals, cancelledCount: await countCancelledShifts(source), exceptionCount },
    guardTotals: [...totalsByGuardId.values()].sort(compareByName),
    exceptions,
  };
}
