import type { Formatter } from '@patrol/domain/locales/format';
import type { ThreadShift } from '@patrol/domain/schemas/messages';

export function formatShiftTimes({ formatDay, formatTimeRange }: Formatter, shift: ThreadShift): string {
  const { plannedStart, plannedEnd, timezone } = shift;
  return `${formatDay(plannedStart, timezone)} · ${formatTimeRange(plannedStart, plannedEnd, timezone)}`;
}
