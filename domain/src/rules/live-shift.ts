import type { AttentionReason, CurrentRound } from '../schemas/dashboard.ts';
import { getRoundStates, isScanned, type PatrolShift, type ShiftProgress } from './progress.ts';
import { countRounds, getRound, getRoundIndex } from './rounds.ts';
import type { Instant } from './time.ts';

/** Returns null for a shift without a route. */
export function getCurrentRound(shift: PatrolShift & ShiftProgress, now: Instant): CurrentRound | null {
  const { routePlan } = shift;
  if (routePlan === null) return null;
  const roundIndex = getRoundIndex(shift, routePlan, now);
  const states = getRoundStates(shift, roundIndex, false);
  const previousStates = roundIndex === 0 ? [] : getRoundStates(shift, roundIndex - 1, true);
  return {
    number: roundIndex + 1,
    roundCount: countRounds(shift, routePlan),
    dueAt: getRound(shift, routePlan, roundIndex).dueAt,
    scannedCount: states.filter(isScanned).length,
    checkpointCount: states.length,
    previousMissedCount: previousStates.filter((state) => state === 'missed').length,
  };
}

/** A complete round clears the reason, so that an earlier miss does not hold a shift at the top of the Dashboard. */
export function getDelayReason(round: CurrentRound | null, now: Instant): AttentionReason | null {
  if (round === null || round.scannedCount === round.checkpointCount) return null;
  if (now > round.dueAt) return 'round_overdue';
  return round.previousMissedCount > 0 ? 'checkpoints_missed' : null;
}
