import type { Haptics } from '../haptics.ts';
import { VIBRATION_PATTERNS_MS } from '../shared/vibration-patterns.ts';

export const haptics: Haptics = {
  playPattern(pattern) {
    // Safari has no Vibration API.
    navigator.vibrate?.(VIBRATION_PATTERNS_MS[pattern]);
  },
};
