import { getOffsetMinutes, type LocalDateTime, toLocalDateTime } from '@patrol/domain/rules/site-time';
import { type Instant, toInstant } from '@patrol/domain/rules/time';
import { memoiseByKey } from './memoise.ts';

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

const getZoneOffsets = memoiseByKey((timezone: string) =>
  memoiseByKey(
    (utcDayIndex: number) => getOffsetMinutes(toInstant(utcDayIndex * MS_PER_DAY), timezone) * MS_PER_MINUTE,
  ),
);
const formatDate = memoiseByKey((dayIndex: number) => toInstant(dayIndex * MS_PER_DAY).slice(0, 10));
const formatTime = memoiseByKey((minuteOfDay: number) => toInstant(minuteOfDay * MS_PER_MINUTE).slice(11, 16));

/** The zone's offset from UTC, or null if it changes on the UTC day of `timeMs` or on the day before. */
export function getConstantOffsetMs(timeMs: number, timezone: string): number | null {
  const getOffsetMs = getZoneOffsets(timezone);
  const utcDayIndex = Math.floor(timeMs / MS_PER_DAY);
  const offsetMs = getOffsetMs(utcDayIndex - 1);
  return offsetMs === getOffsetMs(utcDayIndex + 1) ? offsetMs : null;
}

/** `toLocalDateTime` for the rows of a report or an export. Intl is too slow to call for each row of a year. */
export function readWallClock(instant: Instant, timezone: string): LocalDateTime {
  const timeMs = Date.parse(instant);
  const offsetMs = getConstantOffsetMs(timeMs, timezone);
  if (offsetMs === null) return toLocalDateTime(instant, timezone);
  const localMs = timeMs + offsetMs;
  return {
    date: formatDate(Math.floor(localMs / MS_PER_DAY)),
    time: formatTime(Math.floor((localMs % MS_PER_DAY) / MS_PER_MINUTE)),
  };
}
