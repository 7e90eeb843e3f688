import { expect } from 'vitest';
import { authenticateCaller, type Caller } from '../../src/access/caller.ts';
import { runWrite, type Write } from '../../src/database/write.ts';
import type { ApiClient } from './api-client.ts';
import type { TestServer } from './test-server.ts';

async function countBlockedQueries({ context }: TestServer) {
  const { rowCount } = await context.pool.query(
    `select from pg_stat_activity
     where datname = current_database() and wait_event_type = 'Lock' and wait_event = 'transactionid'`,
  );
  return rowCount;
}

/** Commits `applyWrite` once the request waits for one of its row locks, and returns the request's response. */
export async function sendDuringWrite(
  server: TestServer,
  writer: ApiClient,
  applyWrite: (write: Write, caller: Caller) => Promise<unknown>,
  sendRequest: () => ReturnType<ApiClient['request']>,
) {
  const caller = await authenticateCaller(server.context, writer.tokens.accessToken);
  let response;
  await runWrite(server.context, caller, async (write) => {
    await applyWrite(write, caller);
    response = sendRequest();
    await expect.poll(() => countBlockedQueries(server)).toBeGreaterThan(0);
  });
  return response;
}
