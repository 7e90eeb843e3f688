import type { RoutePlan } from '../schemas/routes.ts';
import type { Shift } from '../schemas/shifts.ts';
import { addMinutes, getLater, getMinutesBetween, type Instant } from './time.ts';

export interface Round {
  /** The time from which scans belong to this round. The first round also takes every earlier scan. */
  opensAt: Instant;
  plannedAt: Instant;
  dueAt: Instant;
}

type ShiftTimes = Pick<Shift, 'plannedStart' | 'plannedEnd' | 'actualStart'>;
type RouteTiming = Pick<RoutePlan, 'maxMinutes' | 'repeatEveryMinutes'>;

const MAX_EARLY_MINUTES = 10;

export function countRounds(shift: ShiftTimes, { maxMinutes, repeatEveryMinutes }: RouteTiming): number {
  if (repeatEveryMinutes === null) return 1;
  const shiftMinutes = getMinutesBetween(shift.plannedStart, shift.plannedEnd);
  return Math.max(1, Math.floor((shiftMinutes - maxMinutes) / repeatEveryMinutes) + 1);
}

export function getRounds(shift: ShiftTimes, timing: RouteTiming): Round[] {
  const { maxMinutes, repeatEveryMinutes } = timing;
  if (repeatEveryMinutes === null) {
    const plannedAt = shift.actualStart ?? shift.plannedStart;
    return [{ opensAt: plannedAt, plannedAt, dueAt: addMinutes(plannedAt, maxMinutes) }];
  }
  const earlyMinutes = Math.min(MAX_EARLY_MINUTES, repeatEveryMinutes - maxMinutes);
  return Array.from({ length: countRounds(shift, timing) }, (_, roundIndex) => {
    const plannedAt = addMinutes(shift.plannedStart, roundIndex * repeatEveryMinutes);
    return {
      opensAt: addMinutes(plannedAt, -earlyMinutes),
      plannedAt,
      dueAt: addMinutes(getLater(plannedAt, shift.actualStart), maxMinutes),
    };
  });
}

/** The index of the round that is open at `instant`. */
export function getRoundIndex(rounds: Round[], instant: Instant): number {
  const roundIndex = rounds.findLastIndex((round) => round.opensAt <= instant);
  return Math.max(0, roundIndex);
}
