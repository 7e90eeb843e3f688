import { Temporal } from 'temporal-polyfill';
import { addDays, addMinutes, getMinutesBetween, type Instant } from './time.ts';

/** A wall-clock reading: `date` is YYYY-MM-DD and `time` is HH:MM. */
export interface LocalDateTime {
  date: string;
  time: string;
}

const WALL_CLOCK_STYLE: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
};

const wallClockFormats = new Map<string, Intl.DateTimeFormat>();

/** Throws a RangeError for an unknown time zone. */
function getWallClockFormat(timeZone: string): Intl.DateTimeFormat {
  const cacheKey = timeZone.toLowerCase();
  const format = wallClockFormats.get(cacheKey) ?? new Intl.DateTimeFormat('en-US', { ...WALL_CLOCK_STYLE, timeZone });
  wallClockFormats.set(cacheKey, format);
  return format;
}

export function isTimeZone(timezone: string): boolean {
  try {
    getWallClockFormat(timezone);
    // Intl also accepts offsets, which have no daylight saving rules, and abbreviations such as CET, which have none
    // in PostgreSQL.
    return /^(UTC|GMT|[A-Z]+\/[\w/+-]+)$/i.test(timezone);
  } catch {
    return false;
  }
}

// Temporal is not used for time zones. Its polyfill reads them through formatToParts with the ISO calendar's era, and
// Hermes on iOS labels those parts by position, which fails where the system has no name for that era.
export function toLocalDateTime(instant: Instant, timezone: string): LocalDateTime {
  const text = getWallClockFormat(timezone).format(Date.parse(instant));
  const [month, day, year = '', hour, minute] = text.split(/\D+/).map((digits) => digits.padStart(2, '0'));
  return { date: `${year.padStart(4, '0')}-${month}-${day}`, time: `${hour}:${minute}` };
}

function readAsUtc({ date, time }: LocalDateTime): Instant {
  return `${date}T${time}:00.000Z`;
}

/** The zone's offset from UTC at `instant`, which has to be a whole minute. */
export function getOffsetMinutes(instant: Instant, timezone: string): number {
  return getMinutesBetween(instant, readAsUtc(toLocalDateTime(instant, timezone)));
}

/** A time in the spring gap moves forward by the gap; a repeated autumn time is its first occurrence. */
export function fromLocalDateTime(localDateTime: LocalDateTime, timezone: string): Instant {
  const wallClock = readAsUtc(localDateTime);
  const offsetBefore = getOffsetMinutes(addDays(wallClock, -1), timezone);
  const offsetAfter = getOffsetMinutes(addDays(wallClock, 1), timezone);
  const isInEffect = (offset: number) => getOffsetMinutes(addMinutes(wallClock, -offset), timezone) === offset;
  return addMinutes(wallClock, -([offsetBefore, offsetAfter].find(isInEffect) ?? offsetBefore));
}

export function addCalendarDays(date: string, days: number): string {
  return Temporal.PlainDate.from(date).add({ days }).toString();
}

/** The half-open interval [start, end) that covers both dates in the time zone. */
export function getDateRangeBounds(from: string, to: string, timezone: string): { start: Instant; end: Instant } {
  return {
    start: fromLocalDateTime({ date: from, time: '00:00' }, timezone),
    end: fromLocalDateTime({ date: addCalendarDays(to, 1), time: '00:00' }, timezone),
  };
}
