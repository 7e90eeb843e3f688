import type * as v from 'valibot';
import { usePagedQuery } from '../../queries/use-queries.ts';
import { NEW_RECORD_ID, useRecordNavigation } from '../../ui/record-navigation.ts';
import { useUrlFilters } from '../../ui/use-url-filters.ts';
import { type Collection, getApiPath } from './collections.ts';

export const RECORD_FILTER_NAMES = ['siteId', 'archived', 'status'] as const;

export function useRecordFilters() {
  return useUrlFilters('search', ...RECORD_FILTER_NAMES);
}

/** `listProps` connect a RecordList to the collection, filtered as the URL says. */
export function useRecordList<Item extends { id: string }>(
  collection: Collection,
  itemSchema: v.GenericSchema<unknown, Item>,
) {
  const { selectedId, openRecord } = useRecordNavigation(collection.basePath);
  const { filters } = useRecordFilters();
  const query = usePagedQuery(getApiPath(collection), itemSchema, filters);
  return {
    addRecord: () => openRecord(NEW_RECORD_ID),
    listProps: {
      query,
      selectedId,
      // siteId is left out, so that a site without records offers to add its first one.
      isFiltered: Boolean(filters.search ?? filters.archived ?? filters.status),
      onPressItem: ({ id }: Item) => openRecord(id),
    },
  };
}
