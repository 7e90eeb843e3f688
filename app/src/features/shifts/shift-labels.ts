import type { Formatter } from '@patrol/domain/locales/format';
import type { Shift } from '@patrol/domain/schemas/shifts';

type ShiftSchedule = Pick<Shift, 'plannedStart' | 'plannedEnd' | 'timezone'>;

/** Such as "Mon 1 Mar · 18:00–02:00". */
export function formatShiftDayAndTimes({ formatDay, formatTimeRange }: Formatter, shift: ShiftSchedule): string {
  const { plannedStart, plannedEnd, timezone } = shift;
  return `${formatDay(plannedStart, timezone)} · ${formatTimeRange(plannedStart, plannedEnd, timezone)}`;
}

/** Such as "1 Mar 2027 · 18:00–02:00". */
export function formatShiftDateAndTimes({ formatDate, formatTimeRange }: Formatter, shift: ShiftSchedule): string {
  const { plannedStart, plannedEnd, timezone } = shift;
  return `${formatDate(plannedStart, timezone)} · ${formatTimeRange(plannedStart, plannedEnd, timezone)}`;
}
