import { Temporal } from 'temporal-polyfill';
import { type Instant, toInstant } from './time.ts';

/** A wall-clock reading: `date` is YYYY-MM-DD and `time` is HH:MM. */
export interface LocalDateTime {
  date: string;
  time: string;
}

export function isTimeZone(timezone: string): boolean {
  try {
    Temporal.Now.zonedDateTimeISO(timezone);
    // Temporal also accepts offsets and whole timestamps, which have no daylight saving rules, and abbreviations
    // such as CET, which have none in PostgreSQL.
    return /^(UTC$|GMT$|[A-Z]+\/)/i.test(timezone);
  } catch {
    return false;
  }
}

export function toLocalDateTime(instant: Instant, timezone: string): LocalDateTime {
  const zoned = Temporal.Instant.from(instant).toZonedDateTimeISO(timezone);
  return { date: zoned.toPlainDate().toString(), time: zoned.toPlainTime().toString({ smallestUnit: 'minute' }) };
}

/** A time in the spring gap moves forward by the gap; a repeated autumn time is its first occurrence. */
export function fromLocalDateTime({ date, time }: LocalDateTime, timezone: string): Instant {
  return toInstant(Temporal.PlainDateTime.from(`${date}T${time}`).toZonedDateTime(timezone).epochMilliseconds);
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
