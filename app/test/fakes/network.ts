type Fetch = (url: string, options: RequestInit) => Promise<Response>;
type Interceptor = (request: {
  url: string;
  options: RequestInit;
  forwardRequest(): Promise<Response>;
}) => Promise<Response>;

/** An interceptor: the server handles the request, and its response never arrives. */
export async function dropResponse({ forwardRequest }: { forwardRequest(): Promise<Response> }): Promise<Response> {
  await forwardRequest();
  throw new TypeError('Network request failed');
}

/** A fetch that reaches the real server unless a fault is injected, with its connectivity events. */
export function createFakeNetwork(realFetch: Fetch) {
  const reconnectListeners = new Set<() => void>();
  let interceptor: Interceptor | null = null;
  let isOffline = false;

  return {
    async fetch(url: string, options: RequestInit) {
      if (isOffline) throw new TypeError('Network request failed');
      const forwardRequest = () => realFetch(url, options);
      return interceptor ? interceptor({ url, options, forwardRequest }) : forwardRequest();
    },
    connectivity: {
      onReconnect(listener: () => void) {
        reconnectListeners.add(listener);
        return () => void reconnectListeners.delete(listener);
      },
    },
    goOffline() {
      isOffline = true;
    },
    goOnline({ firesEvent = true } = {}) {
      isOffline = false;
      if (firesEvent) for (const listener of reconnectListeners) listener();
    },
    /** Every request goes through `nextInterceptor` until it is replaced or set to null. */
    interceptRequests(nextInterceptor: Interceptor | null) {
      interceptor = nextInterceptor;
    },
  };
}
