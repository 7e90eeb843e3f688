import { sql } from 'kysely';
import type { Write } from './write.ts';

/** Serialises the writes that use the same `key`, on all instances. The lock lasts until the transaction ends. */
export async function acquireAdvisoryLock({ transaction }: Write, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
}
