import type { PlannedTimes } from '../rules/roster.ts';
import type { OverlappingShift } from '../schemas/roster.ts';
import type { Formatter } from './format.ts';
import type { Translate } from './translate.ts';

export function describeShiftTimes(formatter: Formatter, shift: PlannedTimes & { timezone: string }): string {
  const { plannedStart, plannedEnd, timezone } = shift;
  return `${formatter.formatDay(plannedStart, timezone)}, ${formatter.formatTimeRange(plannedStart, plannedEnd, timezone)}`;
}

export function describeOverlap(t: Translate, formatter: Formatter, otherShift: OverlappingShift): string {
  const times = describeShiftTimes(formatter, otherShift);
  return otherShift.siteName === null
    ? t('roster.overlapElsewhere', { times })
    : t('roster.overlapAtSite', { times, site: otherShift.siteName });
}
