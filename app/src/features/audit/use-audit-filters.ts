import { useUrlFilters } from '../../ui/use-url-filters.ts';

export const AUDIT_FILTER_NAMES = ['userId', 'action', 'entity', 'entityId', 'from', 'to'] as const;

export function useAuditFilters() {
  return useUrlFilters(...AUDIT_FILTER_NAMES);
}
