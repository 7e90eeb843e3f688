import type { StreamTopic } from '@patrol/domain/schemas/stream';
import type { Clock } from '../adapters/clock.ts';
import { createRetryLoop } from '../sync/retry-loop.ts';
import type { ApiClient } from './api-client.ts';
import { followEventStream } from './event-stream.ts';

interface CollectionListener {
  refetchCollection(collection: string): Promise<unknown>;
  onConnectionChange(isConnected: boolean): void;
}

/** The collections whose responses a change can outdate. */
const COLLECTIONS_BY_TOPIC: Record<StreamTopic, string[]> = {
  shifts: ['shifts', 'passes', 'alerts', 'dashboard', 'roster', 'shift-activity'],
  passes: ['shifts', 'passes', 'dashboard'],
  events: ['events', 'dashboard', 'shift-activity', 'urgent-records'],
  tasks: ['tasks', 'shift-activity'],
  messages: ['messages', 'message-threads', 'shift-activity'],
  alerts: ['alerts', 'dashboard', 'shift-activity', 'urgent-records'],
  sites: ['sites'],
  users: ['users'],
  'rejected-operations': ['rejected-operations', 'dashboard'],
};

/** Limits a busy control room to two refetches a second. */
const THROTTLE_MS = 500;

/** Refetches the collections that the event stream reports as changed. Returns a function that stops. */
export function followOutdatedCollections(api: ApiClient, clock: Clock, listener: CollectionListener): () => void {
  const abortController = new AbortController();
  const outdatedCollections = new Set<string>();
  const refetchLoop = createRetryLoop({ clock, signal: abortController.signal }, async () => {
    const refetches = [...outdatedCollections].map(listener.refetchCollection);
    outdatedCollections.clear();
    await Promise.all([...refetches, new Promise<void>((resolve) => clock.startTimer(resolve, THROTTLE_MS))]);
  });

  function markOutdated(collections: string[] = []): void {
    for (const collection of collections) outdatedCollections.add(collection);
    void refetchLoop.runNow();
  }

  const closeStream = followEventStream(api, clock, {
    onConnect() {
      listener.onConnectionChange(true);
      markOutdated(Object.values(COLLECTIONS_BY_TOPIC).flat());
    },
    onChange: (topic) => markOutdated(COLLECTIONS_BY_TOPIC[topic]),
    onDisconnect: () => listener.onConnectionChange(false),
  });
  return () => {
    closeStream();
    abortController.abort();
  };
}
