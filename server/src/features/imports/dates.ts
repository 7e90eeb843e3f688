import type { PlannedTimes } from '@patrol/domain/rules/roster';
import { addCalendarDays, fromLocalDateTime } from '@patrol/domain/rules/site-time';
import { addSeconds, type Instant, toInstant } from '@patrol/domain/rules/time';
import { DateSchema, TimeSchema } from '@patrol/domain/schemas/primitives';
import * as v from 'valibot';
import { type ImportRow, rejectCell } from './cells.ts';

const DATE_FIELDS = ['date', 'plannedStart', 'plannedEnd'] as const;

type DateField = (typeof DATE_FIELDS)[number];
type DateOrder = 'dayFirst' | 'monthFirst' | 'unknown';

interface CellTime {
  time: string;
  seconds: number;
  offset: string | undefined;
}

const DATE = /^(\d{4}|\d\d?)([-./])(\d\d?)\2(\d{4}|\d\d?)(?:T|,?\s+|$)/;
const TIME = /^(\d\d?)(?::(\d\d)(?::([0-5]\d(?:\.\d+)?))?|(?=\s?[AP]M))\s?([AP]M)?\s?(Z|[+-][01]\d(?::?[0-5]\d)?)?$/i;

/** The order that a date proves by itself, such as 31/01/2027. No country puts the month first with dots. */
function getProvenOrder(text = ''): DateOrder {
  const [, first = '', separator, second] = DATE.exec(text) ?? [];
  if (first.length === 4) return 'unknown';
  if (separator === '.' || Number(first) > 12) return 'dayFirst';
  return Number(second) > 12 ? 'monthFirst' : 'unknown';
}

/** One date such as 31/01/2027 determines the order of the file's other dates, unless another one contradicts it. */
export function findDateOrder(rows: ImportRow[]): DateOrder {
  const orders = new Set(rows.flatMap(({ cells }) => DATE_FIELDS.map((field) => getProvenOrder(cells[field]))));
  if (orders.has('dayFirst') === orders.has('monthFirst')) return 'unknown';
  return orders.has('dayFirst') ? 'dayFirst' : 'monthFirst';
}

/** The date at the start of the cell, as YYYY-MM-DD. */
function readDate(row: ImportRow, field: DateField, fileOrder: DateOrder): string | undefined {
  const [dateText, first = '', , second = '', third = ''] = DATE.exec(row.cells[field] ?? '') ?? [];
  if (dateText === undefined) return undefined;
  let parts = [first, second, third];
  if (first.length < 4) {
    const provenOrder = getProvenOrder(dateText);
    const order = provenOrder === 'unknown' ? fileOrder : provenOrder;
    if (order === 'unknown' && Number(first) !== Number(second)) return rejectCell(row, field, 'ambiguous_date');
    const year = third.length === 2 ? `20${third}` : third;
    parts = order === 'monthFirst' ? [year, first, second] : [year, second, first];
  }
  const date = parts.map((part) => part.padStart(2, '0')).join('-');
  return v.is(DateSchema, date) ? date : rejectCell(row, field, 'unreadable_date');
}

/** The time of day that follows the cell's date, if any. */
function readTime(row: ImportRow, field: DateField): CellTime | undefined {
  const text = row.cells[field];
  if (text === undefined) return undefined;
  const [, hourText, minutes = '00', seconds = '0', period, offset] = TIME.exec(text.replace(DATE, '')) ?? [];
  if (period !== undefined && Number(hourText) > 12) return rejectCell(row, field, 'unreadable_time');
  const periodHours = period?.toUpperCase() === 'PM' ? 12 : 0;
  const hours = period === undefined ? Number(hourText) : (Number(hourText) % 12) + periodHours;
  const time = `${String(hours).padStart(2, '0')}:${minutes}`;
  if (time !== '24:00' && !v.is(TimeSchema, time)) return rejectCell(row, field, 'unreadable_time');
  return { time, seconds: Number(seconds), offset: offset?.replace(/^([+-]\d\d)$/, '$1:00') };
}

function resolveInstant(date: string, cellTime: CellTime, timezone: string): Instant {
  const { time, seconds, offset } = cellTime;
  if (time === '24:00') return resolveInstant(addCalendarDays(date, 1), { ...cellTime, time: '00:00' }, timezone);
  const instant = offset ? toInstant(`${date}T${time}${offset}`) : fromLocalDateTime({ date, time }, timezone);
  return addSeconds(instant, seconds);
}

/**
 * Reads times in `timezone` unless they carry an offset. A start without a date is on the row's date.
 * An end without a date is on the start's date, or on the next day if that would not be after the start.
 */
export function readPlannedTimes(row: ImportRow, timezone: string, fileOrder: DateOrder): Partial<PlannedTimes> {
  const rowDate = readDate(row, 'date', fileOrder);
  if (row.cells.date !== undefined && rowDate === undefined) rejectCell(row, 'date', 'unreadable_date');
  const startDate = readDate(row, 'plannedStart', fileOrder) ?? rowDate;
  const endDate = readDate(row, 'plannedEnd', fileOrder);
  const startTime = readTime(row, 'plannedStart') ?? rejectCell(row, 'plannedStart', 'required');
  const endTime = readTime(row, 'plannedEnd');
  if (startDate === undefined && row.errors.plannedStart === undefined) rejectCell(row, 'date', 'required');
  if (startDate === undefined || startTime === undefined) return {};

  const plannedStart = resolveInstant(startDate, startTime, timezone);
  if (endTime === undefined) return { plannedStart };
  const plannedEnd = resolveInstant(endDate ?? startDate, endTime, timezone);
  if (endDate !== undefined || plannedEnd > plannedStart) return { plannedStart, plannedEnd };
  return { plannedStart, plannedEnd: resolveInstant(addCalendarDays(startDate, 1), endTime, timezone) };
}
