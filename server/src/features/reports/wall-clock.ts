import { type LocalDateTime, toLocalDateTime } from '@patrol/domain/rules/site-time';
import { type Instant, toInstant } from '@patrol/domain/rules/time';
import { Temporal } from 'temporal-polyfill';
import { memoiseByKey } from './memoise.ts';

export type ReadWallClock = typeof toLocalDateTime;

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

function createZoneClock(timezone: string): (instant: Instant) => LocalDateTime {
  const getOffsetMs = memoiseByKey(
    (utcDayIndex: number) =>
      Temporal.Instant.fromEpochMilliseconds(utcDayIndex * MS_PER_DAY).toZonedDateTimeISO(timezone).offsetNanoseconds /
      1e6,
  );
  const formatDate = memoiseByKey((dayIndex: number) => toInstant(dayIndex * MS_PER_DAY).slice(0, 10));
  const formatTime = memoiseByKey((minuteOfDay: number) => toInstant(minuteOfDay * MS_PER_MINUTE).slice(11, 16));
  return (instant) => {
    const timeMs = Date.parse(instant);
    const utcDayIndex = Math.floor(timeMs / MS_PER_DAY);
    const offsetMs = getOffsetMs(utcDayIndex);
    if (offsetMs !== getOffsetMs(utcDayIndex + 1)) return toLocalDateTime(instant, timezone);
    const localMs = timeMs + offsetMs;
    return {
      date: formatDate(Math.floor(localMs / MS_PER_DAY)),
      time: formatTime(Math.floor((localMs % MS_PER_DAY) / MS_PER_MINUTE)),
    };
  };
}

/**
 * A `toLocalDateTime` for the rows of one report. Temporal is too slow to call for each row of a year,
 * and a zone's offset is constant on all but two days of it.
 */
export function createWallClock(): ReadWallClock {
  const getZoneClock = memoiseByKey(createZoneClock);
  return (instant, timezone) => getZoneClock(timezone)(instant);
}
