import { Redirect, usePathname } from 'expo-router';
import { type PropsWithChildren, useState } from 'react';
import { UserSessionContext, useSessionState } from '../features/auth/use-session.ts';
import { PushListener } from '../features/push/PushListener.tsx';
import { QueryProvider } from '../queries/QueryProvider.tsx';

/** Renders its children for a signed-in user. A link that was opened without a session continues after sign-in. */
export function SessionGate({ children }: PropsWithChildren) {
  const state = useSessionState();
  const pathname = usePathname();
  const [linkedPath] = useState(state.type === 'signedIn' ? undefined : pathname);
  if (state.type !== 'signedIn') return <Redirect href={{ pathname: '/sign-in', params: { next: linkedPath } }} />;
  return (
    <UserSessionContext value={state.session}>
      <QueryProvider>
        <PushListener />
        {children}
      </QueryProvider>
    </UserSessionContext>
  );
}
