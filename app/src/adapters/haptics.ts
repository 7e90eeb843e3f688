export type HapticPattern = 'success' | 'warning' | 'error';

export interface Haptics {
  playPattern(pattern: HapticPattern): void;
}
