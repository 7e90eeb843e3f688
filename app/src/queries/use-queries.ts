import { MAX_PAGE_SIZE } from '@patrol/domain/limits';
import { createPageSchema } from '@patrol/domain/schemas/lists';
import { keepPreviousData, useInfiniteQuery, useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import * as v from 'valibot';
import { type ApiClient, createApiClient } from '../api/api-client.ts';
import type { QueryParameters } from '../api/http-client.ts';
import { useUserSession } from '../features/auth/use-session.ts';

export interface PagedQuery<Item> {
  data: Item[] | undefined;
  error: unknown;
  hasMore: boolean;
  loadMore(): void;
  refetch(): unknown;
}

/** A key starts with the path's collection, which is how the event stream finds the queries to refetch. */
function getQueryKey(kind: 'single' | 'paged' | 'all' | 'byId', path: string, parameters: QueryParameters = {}) {
  return [path.split('/')[1], kind, path, parameters];
}

/** The portal's API client. Every write that succeeds refetches the queries on screen. */
export function useApi(): ApiClient {
  const { api } = useUserSession();
  const queryClient = useQueryClient();
  return useMemo(
    () =>
      createApiClient(async (request, readResponse) => {
        const result = await api.sendRequest(request, readResponse);
        if (request.method !== 'GET') void queryClient.invalidateQueries();
        return result;
      }),
    [api, queryClient],
  );
}

/** A null `path` disables the query. */
export function useApiQuery<Schema extends v.GenericSchema>(
  path: string | null,
  schema: Schema,
  parameters?: QueryParameters,
) {
  const api = useApi();
  return useQuery<v.InferOutput<Schema>>({
    queryKey: getQueryKey('single', path ?? '', parameters),
    queryFn: () => api.get(path ?? '', schema, parameters),
    enabled: path !== null,
  });
}

export function usePagedQuery<ItemSchema extends v.GenericSchema>(
  path: string,
  itemSchema: ItemSchema,
  parameters?: QueryParameters,
): PagedQuery<v.InferOutput<ItemSchema>> {
  const api = useApi();
  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: getQueryKey('paged', path, parameters),
    queryFn: ({ pageParam }) => api.get(path, createPageSchema(itemSchema), { ...parameters, cursor: pageParam }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
  return {
    data: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    error,
    refetch,
    hasMore: hasNextPage,
    loadMore() {
      if (hasNextPage && !isFetching) void fetchNextPage();
    },
  };
}

/** Every page of a list, for pickers and for views that need all rows at once. A null `path` disables the query. */
export function useAllItems<ItemSchema extends v.GenericSchema>(
  path: string | null,
  itemSchema: ItemSchema,
  parameters?: QueryParameters,
) {
  const api = useApi();
  return useQuery({
    queryKey: getQueryKey('all', path ?? '', parameters),
    enabled: path !== null,
    async queryFn() {
      const items: unknown[] = [];
      let cursor: string | null = '';
      while (cursor !== null) {
        const query: QueryParameters = { ...parameters, cursor, limit: MAX_PAGE_SIZE };
        const page = await api.get(path ?? '', createPageSchema(v.unknown()), query);
        items.push(...page.items);
        cursor = page.nextCursor;
      }
      return items;
    },
    // Callers with different schemas share the cached rows, so each parses them for itself.
    select: useCallback((items: unknown[]) => v.parse(v.array(itemSchema), items), [itemSchema]),
  });
}

/** The records of a collection with these ids, as far as they have loaded. */
export function useRecordsById<Schema extends v.GenericSchema>(
  path: string,
  schema: Schema,
  ids: string[],
): v.InferOutput<Schema>[] {
  const api = useApi();
  const queries = ids.map((id) => ({
    queryKey: getQueryKey('byId', path, { id }),
    queryFn: () => api.get(`${path}/${id}`, schema),
  }));
  return useQueries({ queries }).flatMap(({ data }) => data ?? []);
}
