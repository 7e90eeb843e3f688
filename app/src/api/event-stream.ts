import { STREAM_HEARTBEAT_MS, type StreamTopic } from '@patrol/domain/schemas/stream';
import { createParser } from 'eventsource-parser';
import type { Clock } from '../adapters/clock.ts';
import type { ApiClient } from './api-client.ts';

interface StreamListener {
  /** Changes may have been missed before this call, so the listener refetches. */
  onConnect(): void;
  onChange(topic: StreamTopic): void;
  onDisconnect?(): void;
}

const IDLE_TIMEOUT_MS = 2.5 * STREAM_HEARTBEAT_MS;
// The server ends a stream when its access token expires, which is sooner.
const MAX_CONNECTION_MS = 20 * 60_000;
const FIRST_RECONNECT_DELAY_MS = 250;
const MAX_RECONNECT_DELAY_MS = 15_000;

async function readStream(api: ApiClient, clock: Clock, connection: AbortController, onEvent: (name: string) => void) {
  const startIdleTimer = () => clock.startTimer(() => connection.abort(), IDLE_TIMEOUT_MS);
  let cancelIdleTimer = startIdleTimer();

  async function readEvents({ body }: Response): Promise<void> {
    if (body === null) return;
    const reader = body.getReader();
    const decoder = new TextDecoder();
    const parser = createParser({ onEvent: ({ event }) => event && onEvent(event) });
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      cancelIdleTimer();
      cancelIdleTimer = startIdleTimer();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  }

  const request = { method: 'GET', path: '/stream', signal: connection.signal, timeoutMs: MAX_CONNECTION_MS } as const;
  await api.sendRequest(request, readEvents).finally(() => cancelIdleTimer());
}

/** Keeps the event stream open, reconnecting without limit. Returns a function that closes it. */
export function followEventStream(api: ApiClient, clock: Clock, listener: StreamListener): () => void {
  let connection: AbortController;
  let cancelReconnect: (() => void) | undefined;
  let failureCount = 0;
  let isClosed = false;

  function handleEvent(name: string): void {
    failureCount = 0;
    if (name === 'ready') listener.onConnect();
    else listener.onChange(name as StreamTopic);
  }

  function scheduleReconnect(): void {
    if (isClosed) return;
    // The first end is routine, so only a failed reconnection is reported.
    if (failureCount > 0) listener.onDisconnect?.();
    const delayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    cancelReconnect = clock.startTimer(openConnection, delayMs);
    failureCount += 1;
  }

  function openConnection(): void {
    connection = new AbortController();
    readStream(api, clock, connection, handleEvent).then(scheduleReconnect, scheduleReconnect);
  }

  openConnection();
  return () => {
    isClosed = true;
    cancelReconnect?.();
    connection.abort();
  };
}
