import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useState } from 'react';

function createQueryClient(): QueryClient {
  // Without a cache of unused queries, a form always opens on the stored record and its current version.
  return new QueryClient({ defaultOptions: { queries: { gcTime: 0, retry: false, networkMode: 'always' } } });
}

/** Mounted once per session, so that no user sees another's cached responses. */
export function QueryProvider({ children }: PropsWithChildren) {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
