import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAdapters } from '../adapters/adapters.ts';

const REFETCH_INTERVAL_MS = 30_000;

/**
 * Refetches `query` on a timer, for what the event stream does not report: a round that becomes overdue, and a
 * change whose server instance was killed between the commit and the notification.
 */
export function usePolledQuery<Data>(query: UseQueryResult<Data>): UseQueryResult<Data> {
  const { clock } = useAdapters();
  const { refetch, dataUpdatedAt, errorUpdatedAt } = query;
  useEffect(
    () => clock.startTimer(() => void refetch(), REFETCH_INTERVAL_MS),
    [clock, refetch, dataUpdatedAt, errorUpdatedAt],
  );
  return query;
}
