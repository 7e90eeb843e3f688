import { getPresetPeriod, PERIOD_PRESETS, type PeriodPreset } from '@patrol/domain/rules/report-periods';
import { PeriodSchema, REPORT_TYPES } from '@patrol/domain/schemas/reports';
import * as v from 'valibot';
import { useToday } from '../../ui/use-today.ts';
import { useUrlFilters } from '../../ui/use-url-filters.ts';
import { useIsModuleEnabled } from '../auth/use-session.ts';

const DEFAULT_PRESET: PeriodPreset = 'last30Days';

/** The report that the URL selects. With `from` and `to` the period is fixed; a preset moves with the date. */
export function useReportFilters() {
  const today = useToday();
  const { filters, setFilters } = useUrlFilters('type', 'siteId', 'preset', 'from', 'to');
  const hasVisitors = useIsModuleEnabled('visitors');
  const availableTypes = REPORT_TYPES.filter((type) => type !== 'visitors' || hasVisitors);
  const preset = PERIOD_PRESETS.find((candidate) => candidate === filters.preset) ?? DEFAULT_PRESET;
  const customPeriod = v.is(PeriodSchema, filters) ? { from: filters.from, to: filters.to } : null;
  return {
    availableTypes,
    type: availableTypes.find((type) => type === filters.type) ?? 'compliance',
    siteId: filters.siteId,
    preset: customPeriod ? ('custom' as const) : preset,
    period: customPeriod ?? getPresetPeriod(preset, today),
    setFilters,
  };
}
