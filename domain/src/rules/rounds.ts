import type { RoutePlan } from '../schemas/routes.ts';
import type { Shift } from '../schemas/shifts.ts';
import { addMinutes, getLater, getMinutesBetween, type Instant } from './time.ts';

export interface Round {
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

export function getRound(
  shift: ShiftTimes,
  { maxMinutes, repeatEveryMinutes }: RouteTiming,
  roundIndex: number,
): Round {
  const plannedAt =
    repeatEveryMinutes === null
      ? (shift.actualStart ?? shift.plannedStart)
      : addMinutes(shift.plannedStart, roundIndex * repeatEveryMinutes);
  return { plannedAt, dueAt: addMinutes(getLater(plannedAt, shift.actualStart), maxMinutes) };
}

export function getRounds(shift: ShiftTimes, timing: RouteTiming): Round[] {
  return Array.from({ length: countRounds(shift, timing) }, (_round, roundIndex) =>
    getRound(shift, timing, roundIndex),
  );
}

/** The index of the round that is open at `instant`. A round opens a little early, for a guard who sets out early. */
export function getRoundIndex(shift: ShiftTimes, timing: RouteTiming, instant: Instant): number {
  const { maxMinutes, repeatEveryMinutes } = timing;
  if (repeatEveryMinutes === null) return 0;
  const earlyMinutes = Math.min(MAX_EARLY_MINUTES, repeatEveryMinutes - maxMinutes);
  const roundIndex = Math.floor((getMinutesBetween(shift.plannedStart, instant) + earlyMinutes) / repeatEveryMinutes);
  return Math.min(Math.max(roundIndex, 0), countRounds(shift, timing) - 1);
}
