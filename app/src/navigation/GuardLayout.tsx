import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { useAdapters } from '../adapters/adapters.ts';
import { followEventStream } from '../api/event-stream.ts';
import { useProfile, useUserSession } from '../features/auth/use-session.ts';
import { ReminderScheduler } from '../features/safety/ReminderScheduler.tsx';
import { SosButton } from '../features/safety/SosButton.tsx';
import { SosProvider } from '../features/safety/SosProvider.tsx';
import { ConfirmProvider } from '../ui/ConfirmProvider.tsx';
import { Column } from '../ui/Layout.tsx';
import { HeaderActionContext } from '../ui/ScreenModal.tsx';
import { useIsForeground } from '../ui/use-is-foreground.ts';
import { SessionGate } from './SessionGate.tsx';
import { UnavailableScreen } from './UnavailableScreen.tsx';
import { useHeaderOptions } from './use-header-options.ts';

/** Refreshes the cache when control changes something for this guard. */
function useLiveCache(): void {
  const { clock } = useAdapters();
  const { api, guardClient } = useUserSession();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isForeground) return;
    return followEventStream(api, clock, {
      onConnect: () => void guardClient.syncNow(),
      onChange: () => void guardClient.refreshCache(),
    });
  }, [api, clock, guardClient, isForeground]);
}

function useEndLocationWaitsInBackground(): void {
  const { guardClient } = useUserSession();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isForeground) guardClient.endLocationWaits();
  }, [guardClient, isForeground]);
}

function GuardStack() {
  const headerOptions = useHeaderOptions();
  useLiveCache();
  useEndLocationWaitsInBackground();
  return (
    <SosProvider>
      <HeaderActionContext value={<SosButton />}>
        <Column fill gap="none" role="main">
          <Stack
            screenOptions={{ ...headerOptions, headerRight: () => <SosButton /> }}
            // A confirmation belongs to its screen, so that it has the SOS button and the SOS screen hides it.
            screenLayout={({ children }) => <ConfirmProvider>{children}</ConfirmProvider>}
          >
            <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
          </Stack>
        </Column>
      </HeaderActionContext>
      <ReminderScheduler />
    </SosProvider>
  );
}

function GuardRoleGate() {
  return useProfile().user.role === 'guard' ? <GuardStack /> : <UnavailableScreen reason="noAccess" />;
}

export function GuardLayout() {
  return (
    <SessionGate>
      <GuardRoleGate />
    </SessionGate>
  );
}
