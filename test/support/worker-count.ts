import { availableParallelism } from 'node:os';

/** Each worker's server opens up to 20 database connections, and PostgreSQL allows 100 by default. */
const MAX_WORKER_COUNT = 4;

/** One core is left to PostgreSQL. */
export const WORKER_COUNT = Math.min(MAX_WORKER_COUNT, Math.max(1, availableParallelism() - 1));
