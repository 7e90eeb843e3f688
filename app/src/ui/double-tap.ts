import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useAdapters } from '../adapters/adapters.ts';
import type { Clock } from '../adapters/clock.ts';

/** For this long, a tap may be the second of a double tap that was meant for the previous view. */
const DOUBLE_TAP_MS = 500;

export function waitForDoubleTapEnd(clock: Clock): Promise<void> {
  return new Promise((resolve) => clock.startTimer(resolve, DOUBLE_TAP_MS));
}

/** True until DOUBLE_TAP_MS after the caller has mounted, or after its screen has got the focus again. */
export function useIsInDoubleTapWindow(): boolean {
  const { clock } = useAdapters();
  const [isInWindow, setIsInWindow] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const cancelTimer = clock.startTimer(() => setIsInWindow(false), DOUBLE_TAP_MS);
      return () => {
        cancelTimer();
        setIsInWindow(true);
      };
    }, [clock]),
  );
  return isInWindow;
}
