import { type GetNow, getSystemTime } from '@patrol/domain/rules/time';

export interface Clock {
  getNow: GetNow;
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export const systemClock: Clock = {
  getNow: getSystemTime,
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
