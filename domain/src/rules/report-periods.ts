import { Temporal } from 'temporal-polyfill';
import { MAX_REPORT_DAYS } from '../limits.ts';
import type { ErrorCode } from '../schemas/errors.ts';
import { countDaysBetween } from './time.ts';

/** Two YYYY-MM-DD dates, both included. */
export interface Period {
  from: string;
  to: string;
}

export const PERIOD_PRESETS = [
  'today',
  'yesterday',
  'last7Days',
  'last30Days',
  'thisMonth',
  'lastMonth',
  'thisYear',
] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

export function countDays({ from, to }: Period): number {
  return countDaysBetween(from, to) + 1;
}

export function findPeriodError(period: Period): ErrorCode | null {
  if (period.to < period.from) return 'report_period_reversed';
  return countDays(period) > MAX_REPORT_DAYS ? 'report_period_too_long' : null;
}

function toPeriod(from: Temporal.PlainDate, to: Temporal.PlainDate): Period {
  return { from: from.toString(), to: to.toString() };
}

export function getPresetPeriod(preset: PeriodPreset, todayDate: string): Period {
  const today = Temporal.PlainDate.from(todayDate);
  const monthStart = today.with({ day: 1 });
  switch (preset) {
    case 'today':
      return toPeriod(today, today);
    case 'yesterday':
      return toPeriod(today.subtract({ days: 1 }), today.subtract({ days: 1 }));
    case 'last7Days':
      return toPeriod(today.subtract({ days: 6 }), today);
    case 'last30Days':
      return toPeriod(today.subtract({ days: 29 }), today);
    case 'thisMonth':
      return toPeriod(monthStart, today);
    case 'lastMonth':
      return toPeriod(monthStart.subtract({ months: 1 }), monthStart.subtract({ days: 1 }));
    case 'thisYear':
      return toPeriod(monthStart.with({ month: 1 }), today);
  }
}
