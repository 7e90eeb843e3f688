import {
  computeProgress,
  getCheckpointStates,
  getShiftRounds,
  type ShiftProgress,
} from '@patrol/domain/rules/progress';
import { getRoundIndex, type Round } from '@patrol/domain/rules/rounds';
import { getEndChange, getStartChange, getStartTiming } from '@patrol/domain/rules/shift-status';
import type { Instant } from '@patrol/domain/rules/time';
import type { Checkpoint } from '@patrol/domain/schemas/checkpoints';
import type { CachedPass } from '@patrol/domain/schemas/passes';
import type { CheckpointState, Shift } from '@patrol/domain/schemas/shifts';
import { type OutboxEntry, selectOperations } from '../../sync/outbox.ts';

// The guard's view is the cached server state with the outbox applied on top, by the rules that the server uses.

export type LocalShift = Shift & ShiftProgress;

export interface CurrentRound extends Round {
  number: number;
  roundCount: number;
  nextRound: Round | undefined;
  checkpoints: (Checkpoint & { state: CheckpointState })[];
}

export function getLocalShifts(cachedShifts: Shift[], entries: OutboxEntry[]): Shift[] {
  const starts = selectOperations(entries, 'startShift');
  const ends = selectOperations(entries, 'endShift');
  return cachedShifts.map((cachedShift) => {
    let shift = cachedShift;
    for (const { payload } of starts) {
      if (payload.shiftId === shift.id) shift = { ...shift, ...getStartChange(shift, payload) };
    }
    for (const { payload } of ends) {
      if (payload.shiftId === shift.id) shift = { ...shift, ...getEndChange(shift, payload.occurredAt) };
    }
    return shift;
  });
}

export function canStartShift(shift: Shift, now: Instant): boolean {
  const timing = getStartTiming(shift, now);
  return timing === 'allowed' || timing === 'needsReason';
}

export function addLocalProgress(shift: Shift, cachedPasses: CachedPass[], entries: OutboxEntry[]): LocalShift {
  const queuedPasses = selectOperations(entries, 'createPass')
    .filter(({ payload }) => payload.shiftId === shift.id)
    .map(({ payload }) => ({ ...payload, flags: [] }));
  const passes = [...cachedPasses.filter(({ shiftId }) => shiftId === shift.id), ...queuedPasses];
  return { ...shift, ...computeProgress(shift, passes) };
}

export function getRouteCheckpoints(shift: Shift, checkpoints: Checkpoint[]): Checkpoint[] {
  return (shift.routePlan?.checkpointIds ?? []).flatMap(
    (id) => checkpoints.find((checkpoint) => checkpoint.id === id) ?? [],
  );
}

export function getNextCheckpoint(round: CurrentRound): Checkpoint | undefined {
  return round.checkpoints.find(({ state }) => state === 'pending');
}

/** Null for a shift without a route. */
export function getCurrentRound(shift: LocalShift, checkpoints: Checkpoint[], now: Instant): CurrentRound | null {
  if (shift.routePlan === null) return null;
  const rounds = getShiftRounds(shift);
  const roundIndex = getRoundIndex(shift, shift.routePlan, now);
  const round = rounds[roundIndex];
  if (round === undefined) return null;
  const states = getCheckpointStates(shift, now)[roundIndex] ?? [];
  return {
    ...round,
    number: roundIndex + 1,
    roundCount: rounds.length,
    nextRound: rounds[roundIndex + 1],
    checkpoints: getRouteCheckpoints(shift, checkpoints).map((checkpoint, index) => ({
      ...checkpoint,
      state: states[index] ?? 'pending',
    })),
  };
}
