import { getCheckpointStates, getShiftSummary } from '@patrol/domain/rules/progress';
import { isCountedForCompliance, isTargetMet, sumSummaries } from '@patrol/domain/rules/report-totals';
import type { ComplianceReport } from '@patrol/domain/schemas/reports';
import { sql } from 'kysely';
import { takeWithinBudget } from '../../budget.ts';
import { matchAny } from '../../database/lists.ts';
import { selectAccessiblePasses } from '../passes/queries.ts';
import { getNamesById } from '../records/names.ts';
import { countCancelledShifts, getRowFields, type ReportSource, selectReportShifts } from './queries.ts';

type ReportShift = Awaited<ReturnType<typeof listShifts>>[number];
type ComplianceRow = ComplianceReport['rows'][number];
type CheckpointTotals = Omit<ComplianceReport['mostMissedCheckpoints'][number], 'name'>;

const MAX_MOST_MISSED_COUNT = 10;
// An explanation needs the shift's passes, of which a year has millions. A site's month stays within both limits.
const MAX_EXPLAINED_SHIFT_COUNT = 300;
const MAX_EXPLAINED_PASS_COUNT = 3000;

/** Each route plan is read once and shared by its shifts, because it is larger than the rest of a shift's row. */
async function listShifts(source: ReportSource) {
  const shifts = await selectReportShifts(source)
    .select(['routeName', 'passGrid', sql<string | null>`route_id || ' ' || (route_plan ->> 'version')`.as('planKey')])
    .execute();
  const planKey = sql<string | null>`route_id || ' ' || version`;
  const routeVersions = await source.database
    .selectFrom('routeVersions')
    .select(['plan', planKey.as('planKey')])
    .where('orgId', '=', source.caller.orgId)
    .where(sql<boolean>`${planKey} = any(${[...new Set(shifts.map((shift) => shift.planKey))]})`)
    .execute();
  const plansByKey = new Map(routeVersions.map((version) => [version.planKey, version.plan]));
  return shifts.map((shift) => Object.assign(shift, { routePlan: plansByKey.get(shift.planKey) ?? null }));
}

function createRow(source: ReportSource, shift: ReportShift): ComplianceRow {
  return {
    ...getRowFields(source, shift, shift.plannedStart),
    plannedStart: shift.plannedStart,
    plannedEnd: shift.plannedEnd,
    status: shift.status,
    isCounted: isCountedForCompliance(shift),
    routeName: shift.routeName,
    ...getShiftSummary(shift, source.header.generatedAt),
  };
}

/** In route order. */
function sumByCheckpoint({ header }: ReportSource, shifts: ReportShift[]): CheckpointTotals[] {
  const totalsById = new Map<string, CheckpointTotals>();
  for (const shift of shifts) {
    const statesByRound = getCheckpointStates(shift, header.generatedAt);
    shift.routePlan?.checkpointIds.forEach((id, checkpointIndex) => {
      const totals = totalsById.get(id) ?? {
        id,
        siteName: shift.siteName,
        expectedCount: 0,
        lateCount: 0,
        missedCount: 0,
      };
      totalsById.set(id, totals);
      for (const states of statesByRound) {
        totals.expectedCount += 1;
        if (states[checkpointIndex] === 'late') totals.lateCount += 1;
        if (states[checkpointIndex] === 'missed') totals.missedCount += 1;
      }
    });
  }
  return [...totalsById.values()];
}

/** The passes that `flaggedCount` counts, by shift id. */
async function getFlaggedPasses({ database, caller }: ReportSource, rows: ComplianceRow[]) {
  const shiftIds = rows.filter((row) => row.flaggedCount > 0).map((row) => row.id);
  const passes = await selectAccessiblePasses(database, caller)
    .where(matchAny('passes.shiftId', shiftIds))
    .where(sql`cardinality(passes.flags)`, '>', 0)
    .where('passes.state', 'is not', null)
    .orderBy('passes.scannedAt')
    .execute();
  return Map.groupBy(passes, (pass) => pass.shiftId);
}

function sumBySite({ sites }: ReportSource, countedRows: ComplianceRow[]): ComplianceReport['siteTotals'] {
  const rowsBySiteId = Map.groupBy(countedRows, (row) => row.siteId);
  return sites
    .filter((site) => !site.archived || rowsBySiteId.has(site.id))
    .map(({ id, name, contractTargetPercent }) => {
      const summary = sumSummaries(rowsBySiteId.get(id) ?? []);
      return {
        id,
        name,
        ...summary,
        contractTargetPercent,
        isTargetMet: isTargetMet(summary.compliancePercent, contractTargetPercent),
      };
    });
}

export async function computeComplianceReport(source: ReportSource): Promise<ComplianceReport> {
  const shifts = await listShifts(source);
  const rows = shifts.map((shift) => createRow(source, shift));
  const countedRows = rows.filter((row) => row.isCounted);
  const exceptionRows = rows.filter((row) => row.missedCount + row.lateCount + row.flaggedCount > 0);
  const explainedRows = takeWithinBudget(
    exceptionRows.slice(0, MAX_EXPLAINED_SHIFT_COUNT),
    MAX_EXPLAINED_PASS_COUNT,
    (row) => row.flaggedCount,
  );
  const flaggedPasses = await getFlaggedPasses(source, explainedRows);

  const mostMissed = sumByCheckpoint(source, shifts.filter(isCountedForCompliance))
    .filter((checkpoint) => checkpoint.missedCount > 0)
    .sort((first, second) => second.missedCount - first.missedCount)
    .slice(0, MAX_MOST_MISSED_COUNT);
  const shiftsById = Map.groupBy(shifts, (shift) => shift.id);
  const exceptions = explainedRows.map((row) => ({
    ...row,
    checkpoints: sumByCheckpoint(source, shiftsById.get(row.id) ?? []).filter(
      ({ missedCount, lateCount }) => missedCount + lateCount > 0,
    ),
    flaggedPasses: flaggedPasses.get(row.id) ?? [],
  }));

  const checkpointIds = [...mostMissed, ...exceptions.flatMap(({ checkpoints }) => checkpoints)].map(({ id }) => id);
  const checkpointNames = await getNamesById(source.database, source.caller, 'checkpoints', checkpointIds);
  const addName = (totals: CheckpointTotals) => ({ ...totals, name: checkpointNames.get(totals.id) ?? '' });
  return {
    type: 'compliance',
    ...source.header,
    rows,
    totals: {
      ...sumSummaries(countedRows),
      countedShiftCount: countedRows.length,
      cancelledCount: await countCancelledShifts(source),
      exceptionCount: exceptionRows.length,
    },
    siteTotals: sumBySite(source, countedRows),
    mostMissedCheckpoints: mostMissed.map(addName),
    exceptions: exceptions.map((exception) => ({ ...exception, checkpoints: exception.checkpoints.map(addName) })),
  };
}
