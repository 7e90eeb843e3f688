import type { Pass } from '../schemas/passes.ts';
import type { RoutePlan } from '../schemas/routes.ts';
import type { CheckpointState, Shift, ShiftSummary } from '../schemas/shifts.ts';
import { getPercentRoundedDown, getPercentRoundedHalfUp } from './percent.ts';
import { countRounds, getRound, getRoundIndex, getRounds, type Round } from './rounds.ts';
import type { Instant } from './time.ts';

/** What a shift stores about its passes, so that no summary has to read them. */
export interface ShiftProgress {
  /**
   * One character per expected pass, round after round, in route order: P on time, L late, - unscanned.
   * Trailing unscanned cells are omitted, so the grid of a shift without passes is empty.
   */
  passGrid: string;
  /** The number of flagged passes within the shift's hours. */
  flaggedCount: number;
}

export type PatrolShift = Pick<
  Shift,
  'status' | 'plannedStart' | 'plannedEnd' | 'actualStart' | 'actualEnd' | 'flags'
> & { routePlan: RoutePlan | null };

type ScannedPass = Pick<Pass, 'checkpointId' | 'scannedAt' | 'flags'>;
type PassEvaluation = Pick<Pass, 'roundIndex' | 'state' | 'flags'>;

export const EMPTY_PROGRESS: ShiftProgress = { passGrid: '', flaggedCount: 0 };

const CELLS = { passed: 'P', late: 'L', unscanned: '-' };

export function isScanned(state: CheckpointState): boolean {
  return state === 'passed' || state === 'late';
}

export function getShiftRounds(shift: PatrolShift): Round[] {
  return shift.routePlan === null ? [] : getRounds(shift, shift.routePlan);
}

function isOutsideShift(shift: PatrolShift, scannedAt: Instant): boolean {
  if (shift.actualStart === null || scannedAt < shift.actualStart) return true;
  // An automatic end is an estimate, so it does not exclude passes that arrive later.
  return shift.actualEnd !== null && !shift.flags.includes('auto_ended') && scannedAt > shift.actualEnd;
}

/** Sets the values of each pass that depend on the shift's times: its round, its state and `outside_shift`. */
export function evaluatePasses<Input extends ScannedPass>(
  shift: PatrolShift,
  passes: Input[],
): (Input & PassEvaluation)[] {
  const { routePlan } = shift;
  const rounds: Round[] = [];
  return passes.map((pass) => {
    const flags = pass.flags.filter((flag) => flag !== 'outside_shift');
    if (routePlan === null || isOutsideShift(shift, pass.scannedAt)) {
      return { ...pass, roundIndex: null, state: null, flags: [...flags, 'outside_shift'] };
    }
    const roundIndex = getRoundIndex(shift, routePlan, pass.scannedAt);
    rounds[roundIndex] ??= getRound(shift, routePlan, roundIndex);
    return { ...pass, roundIndex, state: pass.scannedAt <= rounds[roundIndex].dueAt ? 'passed' : 'late', flags };
  });
}

/** The result does not depend on the order in which passes are added. */
export function addPassesToProgress(
  shift: PatrolShift,
  progress: ShiftProgress,
  passes: (ScannedPass & PassEvaluation)[],
): ShiftProgress {
  const checkpointIds = shift.routePlan?.checkpointIds ?? [];
  const cells: (string | undefined)[] = [...progress.passGrid];
  let { flaggedCount } = progress;
  for (const { checkpointId, roundIndex, state, flags } of passes) {
    const checkpointIndex = checkpointIds.indexOf(checkpointId);
    if (roundIndex === null || state === null || checkpointIndex === -1) continue;
    const cellIndex = roundIndex * checkpointIds.length + checkpointIndex;
    // The earliest pass of a round counts, and an on-time pass is always earlier than a late one.
    if (cells[cellIndex] !== CELLS.passed) cells[cellIndex] = CELLS[state];
    if (flags.length > 0) flaggedCount += 1;
  }
  return { passGrid: Array.from(cells, (cell) => cell ?? CELLS.unscanned).join(''), flaggedCount };
}

export function computeProgress(shift: PatrolShift, passes: ScannedPass[]): ShiftProgress {
  return addPassesToProgress(shift, EMPTY_PROGRESS, evaluatePasses(shift, passes));
}

/** The states of one round's expected passes, in route order. In a closed round, what is unscanned is missed. */
export function getRoundStates(
  shift: PatrolShift & ShiftProgress,
  roundIndex: number,
  isClosed: boolean,
): CheckpointState[] {
  const checkpointIds = shift.routePlan?.checkpointIds ?? [];
  return checkpointIds.map((_checkpointId, checkpointIndex) => {
    const cell = shift.passGrid[roundIndex * checkpointIds.length + checkpointIndex];
    if (cell === CELLS.passed) return 'passed';
    if (cell === CELLS.late) return 'late';
    return isClosed ? 'missed' : 'pending';
  });
}

function countClosedRounds(shift: PatrolShift, routePlan: RoutePlan, now: Instant): number {
  switch (shift.status) {
    case 'planned':
      return 0;
    case 'active':
      return getRoundIndex(shift, routePlan, now);
    case 'ended':
    case 'missed':
      return countRounds(shift, routePlan);
  }
}

/** The state of every expected pass, indexed by round and then by position in the route. */
export function getCheckpointStates(shift: PatrolShift & ShiftProgress, now: Instant): CheckpointState[][] {
  if (shift.routePlan === null) return [];
  const closedRoundCount = countClosedRounds(shift, shift.routePlan, now);
  return Array.from({ length: countRounds(shift, shift.routePlan) }, (_round, roundIndex) =>
    getRoundStates(shift, roundIndex, roundIndex < closedRoundCount),
  );
}

export function summariseStates(statesByRound: CheckpointState[][], flaggedCount: number): ShiftSummary {
  const counts = { passed: 0, late: 0, missed: 0, pending: 0 };
  for (const roundStates of statesByRound) {
    for (const state of roundStates) counts[state] += 1;
  }
  const expectedCount = counts.passed + counts.late + counts.missed + counts.pending;
  return {
    expectedCount,
    onTimeCount: counts.passed,
    lateCount: counts.late,
    missedCount: counts.missed,
    flaggedCount,
    progressPercent: getPercentRoundedDown(counts.passed + counts.late, expectedCount),
    compliancePercent: getPercentRoundedHalfUp(counts.passed, expectedCount),
  };
}

/** False for a planned or cancelled shift, whose 0 % would read as a failure. */
export function hasPatrolResult({ status, cancelledAt }: Pick<Shift, 'status' | 'cancelledAt'>): boolean {
  return status !== 'planned' && cancelledAt === null;
}

export function getShiftSummary(shift: PatrolShift & ShiftProgress, now: Instant): ShiftSummary {
  return summariseStates(getCheckpointStates(shift, now), shift.flaggedCount);
}
