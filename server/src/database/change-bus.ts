import { setTimeout as sleep } from 'node:timers/promises';
import type { StreamTopic } from '@patrol/domain/schemas/stream';
import pg from 'pg';
import type { Logger } from 'pino';
import { splitIntoChunks } from '../chunks.ts';

export interface Change {
  orgId: string;
  /** `access` means that the rights of the user `id` changed. It closes that user's streams. */
  topic: StreamTopic | 'access';
  id: string;
  /** The site whose supervisors may see the change. */
  siteId: string | null;
  /** The guard who may see the change. */
  guardId: string | null;
}

interface ChangeSubscriber {
  onChanges(changes: Change[]): void;
  /** Changes may have been missed. The subscription is over, and the subscriber has to refetch. */
  onInterrupt(): void;
}

export type ChangeBus = Awaited<ReturnType<typeof openChangeBus>>;

const CHANNEL = 'changes';
const COALESCE_MS = 50;
const RECONNECT_DELAY_MS = 500;
// After a failover nothing closes the old connection, and by default TCP probes it only after 2 h of silence.
const CONNECTION_OPTIONS = { keepAlive: true, keepAliveInitialDelayMillis: 10_000, connectionTimeoutMillis: 10_000 };
// A NOTIFY payload is limited to 8,000 bytes, and a change takes less than 320.
const CHANGES_PER_NOTIFICATION = 25;

/** Carries committed changes to the subscribers of every server instance, through LISTEN and NOTIFY. */
export async function openChangeBus(databaseUrl: string, logger: Logger) {
  const subscribers = new Set<ChangeSubscriber>();
  const pendingChanges = new Set<string>();
  let client: pg.Client | null = null;
  let flushTimer: NodeJS.Timeout | null = null;
  let isClosed = false;

  async function connectClient(): Promise<void> {
    const candidate = new pg.Client({ connectionString: databaseUrl, ...CONNECTION_OPTIONS });
    candidate.on('error', (error) => logger.warn(`change bus connection lost: ${error.message}`));
    candidate.on('notification', ({ payload = '[]' }) => {
      const changes: Change[] = JSON.parse(payload);
      for (const subscriber of subscribers) subscriber.onChanges(changes);
    });
    try {
      await candidate.connect();
      await candidate.query(`listen ${CHANNEL}`);
    } catch (error) {
      await candidate.end();
      throw error;
    }
    if (isClosed) return candidate.end();
    candidate.once('end', () => void reconnectClient());
    client = candidate;
  }

  async function reconnectClient(): Promise<void> {
    client = null;
    while (client === null && !isClosed) {
      await connectClient().catch(() => sleep(RECONNECT_DELAY_MS));
    }
    interruptSubscribers();
    await flushChanges();
  }

  function interruptSubscribers(): void {
    for (const subscriber of subscribers) subscriber.onInterrupt();
    subscribers.clear();
  }

  async function flushChanges(): Promise<void> {
    flushTimer = null;
    if (client === null || pendingChanges.size === 0) return;
    const changes = [...pendingChanges];
    pendingChanges.clear();
    const payloads = splitIntoChunks(changes, CHANGES_PER_NOTIFICATION).map((chunk) => `[${chunk.join(',')}]`);
    try {
      await client.query('select pg_notify($1, unnest($2::text[]))', [CHANNEL, payloads]);
    } catch {
      // The connection is lost. reconnectClient flushes again.
      for (const change of changes) pendingChanges.add(change);
    }
  }

  await connectClient();

  return {
    /** NOTIFY inside every transaction would serialise commits, so changes are sent together after commit. */
    publishChange(change: Change): void {
      pendingChanges.add(JSON.stringify(change));
      flushTimer ??= setTimeout(() => void flushChanges(), COALESCE_MS);
    },
    subscribe(subscriber: ChangeSubscriber): () => void {
      subscribers.add(subscriber);
      return () => subscribers.delete(subscriber);
    },
    interruptSubscribers,
    async close(): Promise<void> {
      await flushChanges();
      isClosed = true;
      await client?.end();
    },
  };
}
