import { IMPORT_COLLECTIONS, IMPORT_FIELDS } from '@patrol/domain/schemas/imports';
import { useUrlFilters } from '../../ui/use-url-filters.ts';

/** The collection to import and the default site of its rows, which are kept in the URL. */
export function useImportTarget() {
  const { filters, setFilters } = useUrlFilters('collection', 'siteId');
  const collection = IMPORT_COLLECTIONS.find((candidate) => candidate === filters.collection) ?? 'sites';
  const hasSiteColumn = IMPORT_FIELDS[collection].some((field) => field === 'siteId');
  return { collection, hasSiteColumn, siteId: hasSiteColumn ? filters.siteId : undefined, setTarget: setFilters };
}
