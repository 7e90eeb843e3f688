import { MAX_EXPLAINED_SHIFT_COUNT } from '@patrol/domain/limits';
import { summariseStates } from '@patrol/domain/rules/progress';
import { addSummaries, EMPTY_SUMMARY, isCountedForCompliance, isTargetMet } from '@patrol/domain/rules/report-totals';
import type { ComplianceReport, ReportRow } from '@patrol/domain/schemas/reports';
import type { ShiftSummary } from '@patrol/domain/schemas/shifts';
import {
  addToCheckpointTotals,
  type CheckpointTotals,
  type ComplianceException,
  explainExceptions,
  listMostMissed,
} from './compliance-details.ts';
import { type ComplianceShift, forEachShiftBatch } from './compliance-shifts.ts';
import { countCancelledShifts, getRowFields, type ReportSource } from './queries.ts';
import type { RowCollector } from './row-collector.ts';

type ComplianceRow = ReportRow<'compliance'>;

function createRow(source: ReportSource, shift: ComplianceShift): ComplianceRow {
  const isCounted = isCountedForCompliance(shift);
  const summary = summariseStates(shift.statesByRound, shift.flaggedCount);
  return {
    ...getRowFields(source, shift, shift.plannedStart),
    plannedStart: shift.plannedStart,
    plannedEnd: shift.plannedEnd,
    status: shift.status,
    isCounted,
    routeName: shift.routeName,
    ...summary,
    // Scans that are not due yet would read as a failure.
    compliancePercent: isCounted ? summary.compliancePercent : null,
  };
}

function listSiteTotals(
  { sites }: ReportSource,
  summariesBySiteId: Map<string, ShiftSummary>,
): ComplianceReport['siteTotals'] {
  return sites
    .filter((site) => !site.archived || summariesBySiteId.has(site.id))
    .map(({ id, name, contractTargetPercent }) => {
      const summary = summariesBySiteId.get(id) ?? EMPTY_SUMMARY;
      return {
        id,
        name,
        ...summary,
        contractTargetPercent,
        isTargetMet: isTargetMet(summary.compliancePercent, contractTargetPercent),
      };
    });
}

export async function computeComplianceReport(
  source: ReportSource,
  collector: RowCollector<ComplianceRow>,
): Promise<ComplianceReport> {
  let countedShiftCount = 0;
  const summariesBySiteId = new Map<string, ShiftSummary>();
  const totalsByCheckpointId = new Map<string, CheckpointTotals>();
  let exceptionCount = 0;
  const exceptions: ComplianceException[] = [];

  function addShift(shift: ComplianceShift): ComplianceRow {
    const row = createRow(source, shift);
    if (row.isCounted) {
      countedShiftCount += 1;
      summariesBySiteId.set(row.siteId, addSummaries(summariesBySiteId.get(row.siteId) ?? EMPTY_SUMMARY, row));
      addToCheckpointTotals(totalsByCheckpointId, shift);
    }
    if (row.missedCount + row.lateCount + row.flaggedCount > 0) {
      exceptionCount += 1;
      if (exceptions.length < MAX_EXPLAINED_SHIFT_COUNT) exceptions.push({ shift, row });
    }
    return row;
  }

  await forEachShiftBatch(source, (shifts) => collector.addRows(shifts.map(addShift)));
  return {
    type: 'compliance',
    ...source.header,
    ...collector.fields,
    totals: {
      ...[...summariesBySiteId.values()].reduce(addSummaries, EMPTY_SUMMARY),
      countedShiftCount,
      cancelledCount: await countCancelledShifts(source),
      exceptionCount,
    },
    siteTotals: listSiteTotals(source, summariesBySiteId),
    mostMissedCheckpoints: await listMostMissed(source, [...totalsByCheckpointId.values()]),
    exceptions: await explainExceptions(source, exceptions),
  };
}
