import { setImmediate } from 'node:timers/promises';
import { toInstant } from '@patrol/domain/rules/time';
import type { TestServer } from '../../server/test/support/test-server.ts';

export type VirtualTime = ReturnType<typeof createVirtualTime>;

/** Timers on the server's fake clock. Time stands still while the real server works on a request. */
export function createVirtualTime(serverClock: TestServer['clock']) {
  const timers = new Set<{ dueMs: number; callback(): void }>();
  const runningRequests = new Set<Promise<unknown>>();
  const getNowMs = () => Date.parse(serverClock.getNow());

  /** Resolves when only a timer can make a phone continue. */
  async function waitUntilIdle() {
    do {
      await Promise.all(runningRequests);
      await setImmediate();
    } while (runningRequests.size > 0);
  }

  function findNextTimer(endMs: number) {
    return [...timers].filter(({ dueMs }) => dueMs <= endMs).sort((first, second) => first.dueMs - second.dueMs)[0];
  }

  return {
    getNow: serverClock.getNow,
    waitUntilIdle,
    startTimer(callback: () => void, delayMs: number) {
      const timer = { dueMs: getNowMs() + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    trackRequest<Result>(request: Promise<Result>) {
      runningRequests.add(request);
      return request.finally(() => runningRequests.delete(request));
    },
    async advanceSeconds(seconds: number) {
      const endMs = getNowMs() + seconds * 1000;
      await waitUntilIdle();
      for (let timer = findNextTimer(endMs); timer !== undefined; timer = findNextTimer(endMs)) {
        timers.delete(timer);
        serverClock.setTime(toInstant(timer.dueMs));
        timer.callback();
        await waitUntilIdle();
      }
      serverClock.setTime(toInstant(endMs));
    },
  };
}
