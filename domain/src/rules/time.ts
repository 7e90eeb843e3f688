/** An ISO 8601 timestamp in UTC with milliseconds. In this form, string order equals time order. */
export type Instant = string;

export type GetNow = () => Instant;

const MS_PER_MINUTE = 60_000;

export function toInstant(time: number | string | Date): Instant {
  return new Date(time).toISOString();
}

export function getSystemTime(): Instant {
  return toInstant(Date.now());
}

export function addSeconds(instant: Instant, seconds: number): Instant {
  return toInstant(Date.parse(instant) + seconds * 1000);
}

export function addMinutes(instant: Instant, minutes: number): Instant {
  return addSeconds(instant, minutes * 60);
}

/** Adds periods of 24 hours. For calendar days in a time zone, see site-time.ts. */
export function addDays(instant: Instant, days: number): Instant {
  return addMinutes(instant, days * 24 * 60);
}

export function getMinutesBetween(start: Instant, end: Instant): number {
  return (Date.parse(end) - Date.parse(start)) / MS_PER_MINUTE;
}

/** Both dates are YYYY-MM-DD. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return getMinutesBetween(startDate, endDate) / (24 * 60);
}

export function getEarlier(first: Instant, second: Instant | null): Instant {
  return second !== null && second < first ? second : first;
}

export function getLater(first: Instant, second: Instant | null): Instant {
  return second !== null && second > first ? second : first;
}
