import { countDays, type Period } from '../rules/report-periods.ts';
import { addDays } from '../rules/time.ts';
import type { BarChartData, Localiser } from './view.ts';

const MAX_DAILY_BAR_COUNT = 62;
const TICK_INTERVAL_COUNT = 4;

/** `keyLength` is the length of the prefix of YYYY-MM-DD that the dates of one bar share. */
const BAR_UNITS = {
  day: { keyLength: 10, labelStyle: { day: 'numeric', month: 'short' } },
  month: { keyLength: 7, labelStyle: { month: 'short', year: 'numeric' } },
} as const;

/** One bar for each day of the period, or for each month of a long one. */
export function createBars<Row extends { date: string }>(
  { t }: Localiser,
  report: Period & { rows: Row[] },
  getValues: (rows: Row[]) => number[],
): BarChartData['bars'] {
  const dayCount = countDays(report);
  const { keyLength, labelStyle } = BAR_UNITS[dayCount <= MAX_DAILY_BAR_COUNT ? 'day' : 'month'];
  const labelFormat = new Intl.DateTimeFormat(t('locale'), { ...labelStyle, timeZone: 'UTC' });
  const rowsByKey = new Map<string, Row[]>();
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    rowsByKey.set(addDays(report.from, dayIndex).slice(0, keyLength), []);
  }
  for (const row of report.rows) rowsByKey.get(row.date.slice(0, keyLength))?.push(row);
  return [...rowsByKey].map(([key, rows]) => ({ label: labelFormat.format(Date.parse(key)), values: getValues(rows) }));
}

/** Evenly spaced whole numbers from 0 to at least `maxValue`. */
export function createTicks(maxValue: number, formatValue: (value: number) => string): BarChartData['ticks'] {
  const step = Math.max(1, Math.ceil(maxValue / TICK_INTERVAL_COUNT));
  return Array.from({ length: TICK_INTERVAL_COUNT + 1 }, (_, index) => ({
    value: index * step,
    label: formatValue(index * step),
  }));
}

/** A chart of the number of rows that each series matches. */
export function createCountChart<Row extends { date: string }>(
  localiser: Localiser,
  report: Period & { rows: Row[] },
  title: string,
  series: (BarChartData['series'][number] & { matchRow(row: Row): boolean })[],
): BarChartData {
  const bars = createBars(localiser, report, (rows) => series.map(({ matchRow }) => rows.filter(matchRow).length));
  const maxCount = Math.max(...bars.map(({ values }) => values.reduce((sum, value) => sum + value)));
  return { title, series, bars, ticks: createTicks(maxCount, localiser.formatNumber) };
}
