import { afterAll, afterEach } from 'vitest';
import type { ServerDependencies } from '../../src/context.ts';
import { startTestServer } from './test-server.ts';

/** Starts one server for the calling Vitest file. Tests stay independent by each creating an agency. */
export async function setUpServer(overrides: Partial<ServerDependencies> = {}) {
  const server = await startTestServer(overrides);
  afterEach(() => server.clock.resetTime());
  afterAll(() => server.close());
  return server;
}
