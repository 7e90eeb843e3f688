import type { StreamTopic } from '@patrol/domain/schemas/stream';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAdapters } from '../adapters/adapters.ts';
import { followEventStream } from '../api/event-stream.ts';
import { useUserSession } from '../features/auth/use-session.ts';
import { createRetryLoop } from '../sync/retry-loop.ts';
import { useIsForeground } from '../ui/use-is-foreground.ts';

/** The collections whose responses a change can outdate. */
const COLLECTIONS_BY_TOPIC: Record<StreamTopic, string[]> = {
  shifts: ['shifts', 'passes', 'alerts', 'dashboard', 'roster', 'shift-activity'],
  passes: ['shifts', 'passes', 'dashboard'],
  events: ['events', 'dashboard', 'shift-activity'],
  tasks: ['tasks', 'shift-activity'],
  messages: ['messages', 'message-threads', 'shift-activity'],
  alerts: ['alerts', 'dashboard', 'shift-activity'],
  sites: ['sites'],
  users: ['users'],
  'rejected-operations': ['rejected-operations', 'dashboard'],
};

/** Limits a busy control room to about two refetches a second. */
const REFETCH_PAUSE_MS = 400;

/** Refetches the queries on screen when the server reports a change. Returns false while the stream is down. */
export function useLiveQueries(): boolean {
  const { clock } = useAdapters();
  const { api, syncNow } = useUserSession();
  const queryClient = useQueryClient();
  const [isConnected, setIsConnected] = useState(true);
  // A phone drops its connections in the background, so the stream is reopened on every change of this value.
  const isForeground = useIsForeground();

  useEffect(() => {
    const abortController = new AbortController();
    const outdatedCollections = new Set<string>();
    const refetchLoop = createRetryLoop({ clock, sessionSignal: abortController.signal }, async () => {
      const refetches = [...outdatedCollections].map(async (collection) => {
        // A first fetch that is still running may have read the old data, and invalidation alone would keep it.
        await queryClient.cancelQueries({ queryKey: [collection] });
        await queryClient.invalidateQueries({ queryKey: [collection] });
      });
      outdatedCollections.clear();
      await Promise.all([...refetches, new Promise<void>((resolve) => clock.startTimer(resolve, REFETCH_PAUSE_MS))]);
    });

    function refetchCollections(collections: string[] = []): void {
      for (const collection of collections) outdatedCollections.add(collection);
      void refetchLoop.runNow();
    }

    const closeStream = followEventStream(api, clock, {
      onConnect() {
        setIsConnected(true);
        refetchCollections(Object.values(COLLECTIONS_BY_TOPIC).flat());
        // The server closes the stream when the user's rights change.
        void syncNow();
      },
      onChange: (topic) => refetchCollections(COLLECTIONS_BY_TOPIC[topic]),
      onDisconnect: () => setIsConnected(false),
    });
    return () => {
      closeStream();
      abortController.abort();
    };
  }, [api, clock, queryClient, syncNow, isForeground]);

  return isConnected;
}
