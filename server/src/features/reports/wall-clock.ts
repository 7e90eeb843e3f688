import type { Instant } from '@patrol/domain/rules/time';
import { LRUCache } from 'lru-cache';
import { Temporal } from 'temporal-polyfill';

const MS_PER_DAY = 24 * 60 * 60_000;

// Temporal is too slow to call for every row of a year, and a zone's offset is constant on all but two days of it.
const offsetsByUtcDay = new LRUCache<string, number>({ max: 20_000 });

function computeOffsetMs(timeMs: number, timezone: string): number {
  return Temporal.Instant.fromEpochMilliseconds(timeMs).toZonedDateTimeISO(timezone).offsetNanoseconds / 1e6;
}

function getOffsetMs(timeMs: number, timezone: string): number {
  const dayIndex = Math.floor(timeMs / MS_PER_DAY);
  const cacheKey = `${dayIndex} ${timezone}`;
  const cachedOffsetMs = offsetsByUtcDay.get(cacheKey);
  if (cachedOffsetMs !== undefined) return cachedOffsetMs;

  const offsetMs = computeOffsetMs(dayIndex * MS_PER_DAY, timezone);
  const isTransitionDay = offsetMs !== computeOffsetMs((dayIndex + 1) * MS_PER_DAY, timezone);
  if (isTransitionDay) return computeOffsetMs(timeMs, timezone);
  offsetsByUtcDay.set(cacheKey, offsetMs);
  return offsetMs;
}

/** `YYYY-MM-DD HH:MM` in the time zone, which a spreadsheet reads as a date in every language. */
export function formatWallClock(instant: Instant, timezone: string): string {
  const timeMs = Date.parse(instant);
  const text = new Date(timeMs + getOffsetMs(timeMs, timezone)).toISOString();
  return `${text.slice(0, 10)} ${text.slice(11, 16)}`;
}

export function getLocalDate(instant: Instant, timezone: string): string {
  return formatWallClock(instant, timezone).slice(0, 10);
}
