import type { HapticPattern } from '../haptics.ts';

/** Alternating vibrations and pauses, long enough to tell apart through gloves. */
export const VIBRATION_PATTERNS_MS: Record<HapticPattern, number[]> = {
  success: [250],
  warning: [80, 100, 80],
  error: [400, 120, 400, 120, 400],
};
