import { Piscina } from 'piscina';

interface WorkerPoolOptions {
  workerUrl: URL;
  idleTimeoutMs: number;
  maxHeapMb: number;
}

/** Runs tasks one at a time in a thread that starts on demand, which bounds the server's memory. */
export function createWorkerPool<Task, Result>({ workerUrl, idleTimeoutMs, maxHeapMb }: WorkerPoolOptions) {
  return new Piscina<Task, Result>({
    filename: workerUrl.href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: idleTimeoutMs,
    resourceLimits: { maxOldGenerationSizeMb: maxHeapMb, maxYoungGenerationSizeMb: 16 },
  });
}
