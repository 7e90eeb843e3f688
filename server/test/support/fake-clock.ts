import { type Instant, toInstant } from '@patrol/domain/rules/time';

/** A clock that runs with the system clock until `setTime` stops it at a given instant. */
export function createFakeClock() {
  let fixedTimeMs: number | null = null;
  let offsetMs = 0;
  return {
    getNow: (): Instant => toInstant((fixedTimeMs ?? Date.now()) + offsetMs),
    setTime(instant: string) {
      fixedTimeMs = Date.parse(instant);
      offsetMs = 0;
    },
    advanceMinutes(minutes: number) {
      offsetMs += minutes * 60_000;
    },
    resetTime() {
      fixedTimeMs = null;
      offsetMs = 0;
    },
  };
}
