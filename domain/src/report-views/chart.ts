import { countDays } from '../rules/report-periods.ts';
import { addDays } from '../rules/time.ts';
import type { Report } from '../schemas/reports.ts';
import type { BarChartData, Localiser } from './view.ts';

/** `key` names the series in a report's `dailyCounts`. */
type Series = BarChartData['series'][number] & { key: string };

const MAX_DAILY_BAR_COUNT = 62;
const TICK_INTERVAL_COUNT = 4;

/** `keyLength` is the length of the prefix of YYYY-MM-DD that the dates of one bar share. */
const BAR_UNITS = {
  day: { keyLength: 10, labelStyle: { day: 'numeric', month: 'short' } },
  month: { keyLength: 7, labelStyle: { month: 'short', year: 'numeric' } },
} as const;

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function createPunctualitySeries({ t }: Localiser): Series[] {
  return [
    { key: 'onTime', label: t('reports.onTime'), tone: 'success' },
    { key: 'late', label: t('reports.late'), tone: 'warning' },
    { key: 'missed', label: t('reports.missed'), tone: 'danger' },
  ];
}

/** One bar of counts for each day of the period, or for each month of a long one. */
export function createBars({ t }: Localiser, report: Report, series: Series[]): BarChartData['bars'] {
  const dayCount = countDays(report);
  const { keyLength, labelStyle } = BAR_UNITS[dayCount <= MAX_DAILY_BAR_COUNT ? 'day' : 'month'];
  const labelFormat = new Intl.DateTimeFormat(t('locale'), { ...labelStyle, timeZone: 'UTC' });
  const allDates = Array.from({ length: dayCount }, (_, dayIndex) => addDays(report.from, dayIndex).slice(0, 10));
  const barKeys = new Set(allDates.map((date) => date.slice(0, keyLength)));
  return [...barKeys].map((barKey) => {
    const dates = allDates.filter((date) => date.startsWith(barKey));
    return {
      label: labelFormat.format(Date.parse(barKey)),
      values: series.map(({ key }) => sumValues(dates.map((date) => report.dailyCounts[date]?.[key] ?? 0))),
    };
  });
}

/** Evenly spaced whole numbers from 0 to at least `maxValue`. */
export function createTicks(maxValue: number, formatValue: (value: number) => string): BarChartData['ticks'] {
  const step = Math.max(1, Math.ceil(maxValue / TICK_INTERVAL_COUNT));
  return Array.from({ length: TICK_INTERVAL_COUNT + 1 }, (_, index) => ({
    value: index * step,
    label: formatValue(index * step),
  }));
}

export function createCountChart(localiser: Localiser, report: Report, title: string, series: Series[]): BarChartData {
  const bars = createBars(localiser, report, series);
  const maxCount = Math.max(...bars.map(({ values }) => sumValues(values)));
  return { title, series, bars, ticks: createTicks(maxCount, localiser.formatNumber) };
}
