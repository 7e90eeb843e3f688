import { expect, test } from 'vitest';
import { getPresetPeriod } from '../src/rules/report-periods.ts';

test.each([
  ['today', '2028-03-01', '2028-03-01'],
  ['yesterday', '2028-02-29', '2028-02-29'],
  ['last7Days', '2028-02-24', '2028-03-01'],
  ['last30Days', '2028-02-01', '2028-03-01'],
  ['thisMonth', '2028-03-01', '2028-03-01'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['thisYear', '2028-01-01', '2028-03-01'],
])('on 2028-03-01 the preset %s runs from %s to %s', (preset, from, to) => {
  expect(getPresetPeriod(preset, '2028-03-01')).toEqual({ from, to });
});
