import { DateSchema } from '@patrol/domain/schemas/primitives';
import type { RosterView } from '@patrol/domain/schemas/roster';
import * as v from 'valibot';
import { useToday } from '../../ui/use-today.ts';
import { useUrlFilters } from '../../ui/use-url-filters.ts';

export const ROSTER_FILTER_NAMES = ['siteId', 'guardId', 'unassigned'] as const;

export function useRosterFilters() {
  const today = useToday();
  const { filters, setFilters } = useUrlFilters('date', 'view', ...ROSTER_FILTER_NAMES);
  const unassigned = filters.unassigned === 'true';
  // Unassigned shifts have no guard to be listed by.
  const view: RosterView = filters.view === 'guard' && !unassigned ? 'guard' : 'site';
  return {
    siteId: filters.siteId,
    guardId: filters.guardId,
    date: v.is(DateSchema, filters.date) ? filters.date : today,
    view,
    unassigned,
    isFiltered: ROSTER_FILTER_NAMES.some((name) => filters[name] !== undefined),
    setFilters,
  };
}
