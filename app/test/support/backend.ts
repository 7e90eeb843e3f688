import type * as agencySupport from '../../../server/test/support/agency.ts';
import type { TestServer } from '../../../server/test/support/test-server.ts';

export type Backend = { server: TestServer } & typeof agencySupport;

/** Starts one real server for the calling Jest file. The object is filled before the first test. */
export function setUpBackend() {
  const backend = {} as Backend;
  beforeAll(async () => {
    const { importServerSupport } = globalThis.nodeRealm;
    const { startTestServer } = await importServerSupport('test-server.ts');
    Object.assign(backend, await importServerSupport('agency.ts'), { server: await startTestServer() });
  });
  // Jest runs these also if the server could not start.
  afterEach(() => backend.server?.clock.resetTime());
  afterAll(() => backend.server?.close());
  return backend;
}
