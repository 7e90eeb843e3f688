import type { ComplianceReport, ReportRow } from '@patrol/domain/schemas/reports';
import { sql } from 'kysely';
import { takeWithinBudget } from '../../budget.ts';
import { matchAny } from '../../database/conditions.ts';
import { selectAccessiblePasses } from '../passes/queries.ts';
import { getNamesById } from '../records/names.ts';
import type { ComplianceShift } from './compliance-shifts.ts';
import type { ReportSource } from './queries.ts';

export type CheckpointTotals = Omit<ComplianceReport['mostMissedCheckpoints'][number], 'name'>;

export interface ComplianceException {
  shift: ComplianceShift;
  row: ReportRow<'compliance'>;
}

const MAX_MOST_MISSED_COUNT = 10;
// An explanation needs the shift's passes, of which a year has millions. A site's month stays within this limit.
const MAX_EXPLAINED_PASS_COUNT = 3000;

/** New entries of `totalsById` are in route order. */
export function addToCheckpointTotals(
  totalsById: Map<string, CheckpointTotals>,
  { siteName, routePlan, statesByRound }: ComplianceShift,
): void {
  routePlan?.checkpointIds.forEach((id, checkpointIndex) => {
    const totals = totalsById.get(id) ?? { id, siteName, expectedCount: 0, lateCount: 0, missedCount: 0 };
    totalsById.set(id, totals);
    for (const states of statesByRound) {
      totals.expectedCount += 1;
      if (states[checkpointIndex] === 'late') totals.lateCount += 1;
      if (states[checkpointIndex] === 'missed') totals.missedCount += 1;
    }
  });
}

function getCheckpointNames({ transaction, caller }: ReportSource, checkpoints: CheckpointTotals[]) {
  const ids = checkpoints.map(({ id }) => id);
  return getNamesById(transaction, caller, 'checkpoints', ids);
}

function addNames(checkpoints: CheckpointTotals[], namesById: Map<string, string>) {
  return checkpoints.map((checkpoint) => ({ ...checkpoint, name: namesById.get(checkpoint.id) ?? '' }));
}

export async function listMostMissed(
  source: ReportSource,
  checkpoints: CheckpointTotals[],
): Promise<ComplianceReport['mostMissedCheckpoints']> {
  const mostMissed = checkpoints
    .filter((checkpoint) => checkpoint.missedCount > 0)
    .sort((first, second) => second.missedCount - first.missedCount)
    .slice(0, MAX_MOST_MISSED_COUNT);
  return addNames(mostMissed, await getCheckpointNames(source, mostMissed));
}

function listLateOrMissed(shift: ComplianceShift): CheckpointTotals[] {
  const totalsById = new Map<string, CheckpointTotals>();
  addToCheckpointTotals(totalsById, shift);
  return [...totalsById.values()].filter(({ missedCount, lateCount }) => missedCount + lateCount > 0);
}

/** The passes that `flaggedCount` counts, by shift id. */
async function getFlaggedPasses({ transaction, caller }: ReportSource, exceptions: ComplianceException[]) {
  const shiftIds = exceptions.filter(({ row }) => row.flaggedCount > 0).map(({ row }) => row.id);
  const passes = await selectAccessiblePasses(transaction, caller)
    .where(matchAny('passes.shiftId', shiftIds))
    .where(sql`cardinality(passes.flags)`, '>', 0)
    .where('passes.state', 'is not', null)
    .orderBy('passes.scannedAt')
    .execute();
  return Map.groupBy(passes, (pass) => pass.shiftId);
}

export async function explainExceptions(
  source: ReportSource,
  exceptions: ComplianceException[],
): Promise<ComplianceReport['exceptions']> {
  const firstExceptions = takeWithinBudget(exceptions, MAX_EXPLAINED_PASS_COUNT, ({ row }) => row.flaggedCount);
  const flaggedPasses = await getFlaggedPasses(source, firstExceptions);
  const rows = firstExceptions.map(({ shift, row }) => ({
    ...row,
    checkpoints: listLateOrMissed(shift),
    flaggedPasses: flaggedPasses.get(row.id) ?? [],
  }));
  const checkpoints = rows.flatMap((row) => row.checkpoints);
  const namesById = await getCheckpointNames(source, checkpoints);
  return rows.map((row) => ({ ...row, checkpoints: addNames(row.checkpoints, namesById) }));
}
