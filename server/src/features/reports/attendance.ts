import { getShiftAttendance, sumAttendance } from '@patrol/domain/rules/report-totals';
import type { AttendanceReport } from '@patrol/domain/schemas/reports';
import { countCancelledShifts, getRowFields, type ReportSource, selectReportShifts } from './queries.ts';

type AttendanceRow = AttendanceReport['rows'][number];

function sumByGuard(rowsByGuardId: Map<string | null | undefined, AttendanceRow[]>): AttendanceReport['guardTotals'] {
  return [...rowsByGuardId]
    .flatMap(([id, rows]) => (id ? { id, name: rows[0]?.guardName ?? '', ...sumAttendance(rows) } : []))
    .sort((first, second) => first.name.localeCompare(second.name));
}

export async function computeAttendanceReport(source: ReportSource): Promise<AttendanceReport> {
  const shifts = await selectReportShifts(source).select(['guardId', 'lateStartReason']).execute();
  const rows = shifts.map((shift): AttendanceRow => {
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
  });
  const rowsByGuardId = Map.groupBy(rows, (_row, index) => shifts[index]?.guardId);
  return {
    type: 'attendance',
    ...source.header,
    rows,
    totals: { ...sumAttendance(rows), cancelledCount: await countCancelledShifts(source) },
    guardTotals: source.header.includeGuardNames ? sumByGuard(rowsByGuardId) : [],
  };
}
