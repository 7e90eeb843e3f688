import { useEffect } from 'react';
import type * as v from 'valibot';
import { useAdapters } from '../adapters/adapters.ts';
import { useApiQuery } from './use-queries.ts';

const REFETCH_INTERVAL_MS = 30_000;

/**
 * Also refetches on a timer, for what the event stream does not report: a round that becomes overdue, and a
 * change whose server instance was killed between the commit and the notification.
 */
export function usePolledQuery<Schema extends v.GenericSchema>(path: string, schema: Schema) {
  const { clock } = useAdapters();
  const query = useApiQuery(path, schema);
  const { refetch, dataUpdatedAt, errorUpdatedAt } = query;
  useEffect(
    () => clock.startTimer(() => void refetch(), REFETCH_INTERVAL_MS),
    [clock, refetch, dataUpdatedAt, errorUpdatedAt],
  );
  return query;
}
