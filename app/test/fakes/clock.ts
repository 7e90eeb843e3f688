import { addSeconds, type GetNow } from '@patrol/domain/rules/time';

/** A pause elapses by itself. A timeout or a long press must not, or a slow machine would trigger it. */
const MAX_REAL_TIME_DELAY_MS = 500;

/** A device clock that follows `getServerTime`. A timer of more than 500 ms fires only through `fireTimers`. */
export function createFakeDeviceClock(getServerTime: GetNow) {
  const timers = new Set<{ delayMs: number; fireTimer(): void; cancelTimer(): void }>();
  let skewMinutes = 0;
  let maxRealTimeDelayMs = MAX_REAL_TIME_DELAY_MS;
  return {
    getNow: () => addSeconds(getServerTime(), skewMinutes * 60),
    startTimer(callback: () => void, delayMs: number) {
      const timer = {
        delayMs,
        cancelTimer() {
          clearTimeout(timeout);
          timers.delete(timer);
        },
        fireTimer() {
          timer.cancelTimer();
          callback();
        },
      };
      const timeout = delayMs <= maxRealTimeDelayMs ? setTimeout(timer.fireTimer, delayMs).unref() : undefined;
      timers.add(timer);
      return timer.cancelTimer;
    },
    setSkewMinutes(minutes: number) {
      skewMinutes = minutes;
    },
    /** Short timers that start afterwards also fire only through `fireTimers`. */
    disableRealTimers() {
      maxRealTimeDelayMs = 0;
    },
    getPendingDelaysMs: () => [...timers].map(({ delayMs }) => delayMs),
    /** Fires the pending timers that were started with exactly `delayMs`. */
    fireTimers(delayMs: number) {
      for (const timer of [...timers]) if (timer.delayMs === delayMs) timer.fireTimer();
    },
    cancelTimers() {
      for (const timer of timers) timer.cancelTimer();
    },
  };
}
