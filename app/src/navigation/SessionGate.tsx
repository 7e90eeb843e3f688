import { Redirect, useGlobalSearchParams, usePathname, useSegments } from 'expo-router';
import { type PropsWithChildren, useState } from 'react';
import { UserSessionContext, useSessionState } from '../features/auth/use-session.ts';
import { PushListener } from '../features/push/PushListener.tsx';
import { QueryProvider } from '../queries/QueryProvider.tsx';

/** The current path with its query, which holds a list's filters and its selected record. */
function useCurrentUrl(): string {
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const parameters = Object.entries(useGlobalSearchParams<Record<string, string>>());
  const query = new URLSearchParams(parameters.filter(([name]) => !segments.includes(`[${name}]`))).toString();
  return query === '' ? pathname : `${pathname}?${query}`;
}

/** Renders its children for a signed-in user. A link that was opened without a session continues after sign-in. */
export function SessionGate({ children }: PropsWithChildren) {
  const state = useSessionState();
  const currentUrl = useCurrentUrl();
  const [linkedUrl] = useState(state.type === 'signedIn' ? undefined : currentUrl);
  if (state.type !== 'signedIn') return <Redirect href={{ pathname: '/sign-in', params: { next: linkedUrl } }} />;
  return (
    <UserSessionContext value={state.session}>
      <QueryProvider>
        <PushListener />
        {children}
      </QueryProvider>
    </UserSessionContext>
  );
}
