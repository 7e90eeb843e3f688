import type { AttentionReason, CurrentRound } from '../schemas/dashboard.ts';
import { getCheckpointStates, getShiftRounds, type PatrolShift, type ShiftProgress } from './progress.ts';
import { getRoundIndex } from './rounds.ts';
import type { Instant } from './time.ts';

/** Returns null for a shift without a route. */
export function getCurrentRound(shift: PatrolShift & ShiftProgress, now: Instant): CurrentRound | null {
  const rounds = getShiftRounds(shift);
  const roundIndex = getRoundIndex(rounds, now);
  // With this status every unscanned checkpoint is `missed`, and the rounds are not computed a second time.
  const states = getCheckpointStates({ ...shift, status: 'ended' }, now);
  const [round, roundStates, previousStates = []] = [rounds[roundIndex], states[roundIndex], states[roundIndex - 1]];
  if (round === undefined || roundStates === undefined) return null;
  return {
    number: roundIndex + 1,
    roundCount: rounds.length,
    dueAt: round.dueAt,
    scannedCount: roundStates.filter((state) => state !== 'missed').length,
    checkpointCount: roundStates.length,
    previousMissedCount: previousStates.filter((state) => state === 'missed').length,
  };
}

/** A complete round clears the reason, so that an earlier miss does not hold a shift at the top of the Dashboard. */
export function getDelayReason(round: CurrentRound | null, now: Instant): AttentionReason | null {
  if (round === null || round.scannedCount === round.checkpointCount) return null;
  if (now > round.dueAt) return 'round_overdue';
  return round.previousMissedCount > 0 ? 'checkpoints_missed' : null;
}
