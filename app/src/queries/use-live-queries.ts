import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAdapters } from '../adapters/adapters.ts';
import { followOutdatedCollections } from '../api/outdated-collections.ts';
import { useUserSession } from '../features/auth/use-session.ts';
import { useIsForeground } from '../ui/use-is-foreground.ts';

/** Refetches the queries on screen when the server reports a change. Returns false while the stream is down. */
export function useLiveQueries(): boolean {
  const { clock } = useAdapters();
  const { api, syncNow } = useUserSession();
  const queryClient = useQueryClient();
  const [isConnected, setIsConnected] = useState(true);
  // A phone drops its connections in the background, so the stream is reopened on every change of this value.
  const isForeground = useIsForeground();

  useEffect(
    () =>
      followOutdatedCollections(api, clock, {
        async refetchCollection(collection) {
          // A first fetch that is still running may have read the old data, and invalidation alone would keep it.
          await queryClient.cancelQueries({ queryKey: [collection] });
          await queryClient.invalidateQueries({ queryKey: [collection] });
        },
        onConnectionChange(isNowConnected) {
          setIsConnected(isNowConnected);
          // The server closes the stream when the user's rights change.
          if (isNowConnected) void syncNow();
        },
      }),
    [api, clock, queryClient, syncNow, isForeground],
  );

  return isConnected;
}
