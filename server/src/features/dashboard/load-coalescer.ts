import { setTimeout as sleep } from 'node:timers/promises';

/** Lets further requests join a queued load, and leaves the event loop free for ingest between two loads. */
const QUEUE_DELAY_MS = 100;

/**
 * Lets concurrent requests with the same `key` share one load. A request never joins a load that is already
 * running, because that load may have read the database before the change that caused the request.
 */
export function createLoadCoalescer<Result>() {
  const runningLoads = new Map<string, Promise<Result>>();
  const queuedLoads = new Map<string, Promise<Result>>();

  function startLoad(key: string, loadResult: () => Promise<Result>): Promise<Result> {
    const load = loadResult().finally(() => runningLoads.delete(key));
    queuedLoads.delete(key);
    runningLoads.set(key, load);
    return load;
  }

  return function coalesceLoad(key: string, loadResult: () => Promise<Result>): Promise<Result> {
    const queuedLoad = queuedLoads.get(key);
    if (queuedLoad !== undefined) return queuedLoad;
    const runningLoad = runningLoads.get(key);
    if (runningLoad === undefined) return startLoad(key, loadResult);
    const nextLoad = Promise.allSettled([runningLoad])
      .then(() => sleep(QUEUE_DELAY_MS))
      .then(() => startLoad(key, loadResult));
    queuedLoads.set(key, nextLoad);
    return nextLoad;
  };
}
