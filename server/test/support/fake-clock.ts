import { addMinutes, type GetNow, type Instant, toInstant } from '@patrol/domain/rules/time';

/** Noon on a Wednesday at the site, far from midnight, a month end and a daylight saving change. */
const START_TIME = '2027-01-06T12:00:00+01:00';

/** Advances 1 ms at each reading, so records keep their order and no test depends on the date or the machine's speed. */
function createSteppingTime(): GetNow {
  let timeMs = Date.parse(START_TIME);
  return () => toInstant(timeMs++);
}

/** A clock that follows `getBaseTime` until `setTime` stops it at a given instant. */
export function createFakeClock(getBaseTime = createSteppingTime()) {
  let fixedTime: string | null = null;
  let offsetMinutes = 0;
  return {
    getNow: (): Instant => addMinutes(fixedTime ?? getBaseTime(), offsetMinutes),
    setTime(instant: string) {
      fixedTime = instant;
      offsetMinutes = 0;
    },
    advanceMinutes(minutes: number) {
      offsetMinutes += minutes;
    },
    resetTime() {
      fixedTime = null;
      offsetMinutes = 0;
    },
  };
}
