import { MAX_SHIFT_MINUTES } from '../limits.ts';
import type { ErrorCode } from '../schemas/errors.ts';
import { addCalendarDays, fromLocalDateTime, toLocalDateTime } from './site-time.ts';
import { countDaysBetween, getMinutesBetween, type Instant } from './time.ts';

export interface PlannedTimes {
  plannedStart: Instant;
  plannedEnd: Instant;
}

/** A shift's times as people enter them: `date` is YYYY-MM-DD and the times are HH:MM, all in site time. */
interface WallClockTimes {
  date: string;
  startTime: string;
  endTime: string;
}

interface WeeklyPattern extends WallClockTimes {
  weekdays: Weekday[];
  untilDate: string;
}

/** ISO 8601 weekday numbers: 1 is Monday and 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export function getWeekday(date: string): Weekday {
  return (new Date(date).getUTCDay() || 7) as Weekday;
}

export function getWeekStart(date: string): string {
  return addCalendarDays(date, 1 - getWeekday(date));
}

/** Monday to Sunday of the week that contains `date`. */
export function getWeekDates(date: string): string[] {
  return WEEKDAYS.map((weekday) => addCalendarDays(getWeekStart(date), weekday - 1));
}

export function isOvernight({ startTime, endTime }: Omit<WallClockTimes, 'date'>): boolean {
  return endTime <= startTime;
}

export function toPlannedTimes(times: WallClockTimes, timezone: string): PlannedTimes {
  const endDate = isOvernight(times) ? addCalendarDays(times.date, 1) : times.date;
  return {
    plannedStart: fromLocalDateTime({ date: times.date, time: times.startTime }, timezone),
    plannedEnd: fromLocalDateTime({ date: endDate, time: times.endTime }, timezone),
  };
}

export function toWallClockTimes({ plannedStart, plannedEnd }: PlannedTimes, timezone: string): WallClockTimes {
  const { date, time } = toLocalDateTime(plannedStart, timezone);
  return { date, startTime: time, endTime: toLocalDateTime(plannedEnd, timezone).time };
}

/** The dates from `date` up to and including `untilDate` that fall on one of `weekdays`. */
export function getPatternDates({ date, untilDate, weekdays }: Omit<WeeklyPattern, 'startTime' | 'endTime'>): string[] {
  const dayCount = countDaysBetween(date, untilDate) + 1;
  const dates = Array.from({ length: dayCount }, (_value, dayIndex) => addCalendarDays(date, dayIndex));
  return dates.filter((candidate) => weekdays.includes(getWeekday(candidate)));
}

/** Each occurrence is converted by itself, so it keeps its wall-clock times across daylight saving changes. */
export function expandWeeklyPattern(pattern: WeeklyPattern, timezone: string): PlannedTimes[] {
  return getPatternDates(pattern).map((date) => toPlannedTimes({ ...pattern, date }, timezone));
}

/** Gives `shift` the wall-clock times of `move.to`, and moves it by as many days as that edit did. */
export function applySeriesMove(
  shift: PlannedTimes,
  move: { from: WallClockTimes; to: WallClockTimes },
  timezone: string,
): PlannedTimes {
  const dayOffset = countDaysBetween(move.from.date, move.to.date);
  const date = addCalendarDays(toLocalDateTime(shift.plannedStart, timezone).date, dayOffset);
  return toPlannedTimes({ ...move.to, date }, timezone);
}

export function hasSameTimes(first: PlannedTimes, second: PlannedTimes): boolean {
  return first.plannedStart === second.plannedStart && first.plannedEnd === second.plannedEnd;
}

/** Elapsed time, which differs from wall-clock time in the night of a daylight saving change. */
export function getPlannedMinutes({ plannedStart, plannedEnd }: PlannedTimes): number {
  return getMinutesBetween(plannedStart, plannedEnd);
}

export function findLengthError(times: PlannedTimes): ErrorCode | null {
  const plannedMinutes = getPlannedMinutes(times);
  if (plannedMinutes <= 0) return 'shift_end_before_start';
  return plannedMinutes > MAX_SHIFT_MINUTES ? 'shift_too_long' : null;
}
