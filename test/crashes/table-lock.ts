import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

const SELECT_BLOCKED_WRITES = `
  select from pg_locks join pg_database on pg_database.oid = database
  where datname = current_database() and relation = $1::regclass and not granted`;

const TERMINATE_OTHER_CONNECTIONS = `
  select pg_terminate_backend(pid) from pg_stat_activity
  where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`;

/** Blocks writes to a table, which stops a request at a known statement of its transaction. */
export async function lockTable(databaseUrl: string, tableName: string) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; lock table ${pg.escapeIdentifier(tableName)} in share mode`);
  const countBlockedWrites = async () => (await client.query(SELECT_BLOCKED_WRITES, [tableName])).rowCount;
  return {
    waitForBlockedWrite: () => expect.poll(countBlockedWrites).toBeGreaterThan(0),
    /** Drops every connection to this database but the one that holds the lock. */
    terminateOtherConnections: () => client.query(TERMINATE_OTHER_CONNECTIONS),
    releaseLock: () => client.query('rollback'),
  };
}
