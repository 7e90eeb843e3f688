import { getWeekStart } from '@patrol/domain/rules/roster';
import { RosterPageSchema, type RosterSummary } from '@patrol/domain/schemas/roster';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useTranslate } from '../../i18n/use-translate.ts';
import { type PagedQuery, useApi } from '../../queries/use-queries.ts';
import { type RosterRow, selectUnassignedDays } from './roster-rows.ts';
import { useRosterFilters } from './use-roster-filters.ts';

export interface Roster extends PagedQuery<RosterRow> {
  summary: RosterSummary | null;
}

const ROWS_PER_PAGE = 20;

/** The week that the URL's filters select. With `date`, only the rows that have a shift on that date. */
export function useRoster(date?: string): Roster {
  const t = useTranslate();
  const api = useApi();
  const { view, siteId, guardId, unassigned, date: selectedDate } = useRosterFilters();
  const parameters = {
    week: getWeekStart(selectedDate),
    date,
    view,
    siteId,
    guardId,
    unassigned,
    limit: ROWS_PER_PAGE,
  };
  const { data, error, isPlaceholderData, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['roster', parameters],
    queryFn: ({ pageParam }) => api.get('/roster', RosterPageSchema, { ...parameters, cursor: pageParam }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    // Keeps the summary on screen while other rows load.
    placeholderData: keepPreviousData,
  });

  const summary = data?.pages[0]?.summary ?? null;
  const unassignedShifts = selectUnassignedDays(summary, date).flatMap(({ shifts }) => shifts);
  const unassignedRow = { id: null, name: t('roster.unassigned'), shifts: unassignedShifts };
  const leadingRows = view === 'guard' && unassignedShifts.length > 0 ? [unassignedRow] : [];
  return {
    data: data && !isPlaceholderData ? [...leadingRows, ...data.pages.flatMap(({ items }) => items)] : undefined,
    summary,
    error,
    refetch,
    hasMore: hasNextPage,
    loadMore() {
      if (hasNextPage && !isFetching) void fetchNextPage();
    },
  };
}
