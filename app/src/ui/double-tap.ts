import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useAdapters } from '../adapters/adapters.ts';

/** A guard's main buttons all have one position, so the second tap of a double tap would press the next one. */
export const DOUBLE_TAP_MS = 500;

/** False from DOUBLE_TAP_MS after the screen got the focus until it loses it. */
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
