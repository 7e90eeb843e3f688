import { dropResponse } from '../../app/test/fakes/network.ts';

interface FaultContext {
  /** Sends the request to the real server. */
  forwardRequest(): Promise<Response>;
  waitSeconds(seconds: number): Promise<void>;
  restartApp(): void;
}

/** What can happen to one request. The app's timeout is 10 s, and its first retry follows 5 s later. */
export const REQUEST_FAULTS: Record<string, (context: FaultContext) => Promise<Response>> = {
  lostRequest: () => Promise.reject(new TypeError('Network request failed')),
  lostResponse: dropResponse,
  concurrentDuplicate: async ({ forwardRequest }) => (await Promise.all([forwardRequest(), forwardRequest()]))[1],
  captivePortal: async () => new Response('<html>Accept the terms</html>'),
  proxyLogin: async () => new Response('<html>Sign in to the proxy</html>', { status: 401 }),
  serverError: async () => Response.json({ code: 'internal_error', message: 'request failed' }, { status: 500 }),
  gatewayErrorAfterCommit: ({ forwardRequest }) => forwardRequest().then(() => new Response('', { status: 502 })),
  timeout: () => new Promise(() => undefined),
  stalledBody: ({ forwardRequest }) => forwardRequest().then(() => new Response(new ReadableStream())),
  arrivalAfterRetry: ({ forwardRequest, waitSeconds }) => waitSeconds(20).then(forwardRequest),
  slowResponse: ({ forwardRequest, waitSeconds }) => forwardRequest().finally(() => waitSeconds(8)),
  restartBeforeResponse: ({ forwardRequest, restartApp }) => forwardRequest().finally(restartApp),
};
