import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from './theme.ts';

const MIN_LARGE_FONT_SCALE = 1.5;

/** The factor by which text is enlarged, for a width that has to grow with it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** True if the system's font size leaves no room for two texts side by side on a phone. */
export function useHasLargeText(): boolean {
  return useFontScale() >= MIN_LARGE_FONT_SCALE;
}
