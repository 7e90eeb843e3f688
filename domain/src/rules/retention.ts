import { Temporal } from 'temporal-polyfill';
import { RETENTION_FIELDS, type RetentionPeriods } from '../schemas/privacy.ts';
import { type Instant, toInstant } from './time.ts';

export const SUGGESTED_RETENTION_PERIODS: RetentionPeriods = {
  coordinateMonths: 12,
  visitorNameMonths: 12,
  eventMonths: null,
};

/** Data from before the returned instant has outlived a period of `months` calendar months. */
export function getRetentionCutoff(now: Instant, months: number): Instant {
  return toInstant(Temporal.Instant.from(now).toZonedDateTimeISO('UTC').subtract({ months }).epochMilliseconds);
}

export function shortensRetention(current: RetentionPeriods, next: RetentionPeriods): boolean {
  return RETENTION_FIELDS.some((field) => (next[field] ?? Infinity) < (current[field] ?? Infinity));
}
