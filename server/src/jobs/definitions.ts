import type { ServerContext } from '../context.ts';

/** Work that a write enqueues in its transaction. It is retried with backoff until `run` resolves. */
export interface QueueJob<Data extends object = object> {
  name: string;
  run(context: ServerContext, data: Data): Promise<void>;
}

/** Work that runs on one instance at each tick of `cron`. */
export interface ScheduledJob {
  name: string;
  cron: string;
  run(context: ServerContext): Promise<void>;
}

export const EVERY_MINUTE = '* * * * *';
export const EVERY_HOUR = '0 * * * *';
export const EVERY_DAY = '30 2 * * *';
