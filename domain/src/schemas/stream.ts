/** The event names of GET /stream. Each is the collection that changed; `passes` carries the ids of shifts. */
export type StreamTopic =
  'shifts' | 'passes' | 'events' | 'tasks' | 'messages' | 'alerts' | 'sites' | 'users' | 'rejected-operations';

export const STREAM_HEARTBEAT_MS = 15_000;
