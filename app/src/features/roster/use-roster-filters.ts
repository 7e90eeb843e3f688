import { useUrlFilters } from '../../ui/use-url-filters.ts';
import type { RosterView } from './roster-rows.ts';

export const ROSTER_FILTER_NAMES = ['siteId', 'guardId', 'unassigned'] as const;

export function useRosterFilters() {
  const { filters, setFilters } = useUrlFilters('date', 'view', ...ROSTER_FILTER_NAMES);
  const view: RosterView = filters.view === 'guard' ? 'guard' : 'site';
  return { ...filters, view, isUnassignedOnly: filters.unassigned === 'true', setFilters };
}
