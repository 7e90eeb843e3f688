import { useUrlFilters } from '../../ui/use-url-filters.ts';
import { useProfile } from '../auth/use-session.ts';

/** The site that the list is filtered by, or else a supervisor's only site. */
export function useDefaultSiteId(): string | undefined {
  const { siteIds } = useProfile().user;
  const { siteId } = useUrlFilters('siteId').filters;
  return siteId ?? (siteIds.length === 1 ? siteIds[0] : undefined);
}
