import type { Shift } from '@patrol/domain/schemas/shifts';
import type { Site } from '@patrol/domain/schemas/sites';
import { useMemo } from 'react';
import { outboxTable } from '../../sync/outbox.ts';
import { useNow } from '../../ui/use-now.ts';
import { useCacheSection, useLocalRows } from '../outbox/use-guard-client.ts';
import {
  addLocalProgress,
  type CurrentRound,
  getCurrentRound,
  getLocalShifts,
  type LocalShift,
} from './local-shifts.ts';

/** The guard's shifts in order of planned start. */
export function useLocalShifts(): Shift[] {
  const cachedShifts = useCacheSection('shifts');
  const entries = useLocalRows(outboxTable);
  return useMemo(() => getLocalShifts(cachedShifts, entries), [cachedShifts, entries]);
}

export function useActiveShift(): Shift | undefined {
  return useLocalShifts().find(({ status }) => status === 'active');
}

export function useShiftSite(shift: Shift | undefined): Site | undefined {
  return useCacheSection('sites').find(({ id }) => id === shift?.siteId);
}

export function useShiftProgress(shift: Shift): LocalShift {
  const cachedPasses = useCacheSection('passes');
  const entries = useLocalRows(outboxTable);
  return useMemo(() => addLocalProgress(shift, cachedPasses, entries), [shift, cachedPasses, entries]);
}

export function useCurrentRound(shift: Shift): CurrentRound | null {
  return getCurrentRound(useShiftProgress(shift), useCacheSection('checkpoints'), useNow());
}
