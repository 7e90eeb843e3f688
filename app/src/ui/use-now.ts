import type { Instant } from '@patrol/domain/rules/time';
import { useEffect, useReducer } from 'react';
import { useAdapters } from '../adapters/adapters.ts';
import { useIsForeground } from './use-is-foreground.ts';

const TICK_MS = 10_000;

/** The current time. The component renders again every 10 s, and when the app returns to the foreground. */
export function useNow(): Instant {
  const { clock } = useAdapters();
  const isForeground = useIsForeground();
  const [tickCount, countTick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => clock.startTimer(countTick, TICK_MS), [clock, tickCount, isForeground]);
  return clock.getNow();
}
