import { useState } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';
import type { FreshLocation } from '../../sync/location-tracker.ts';
import { useGuardClient } from '../outbox/use-guard-client.ts';

type LocatorState =
  { type: 'idle' | 'locating' | 'denied' | 'unavailable' } | { type: 'located'; location: FreshLocation };

export type Locator = ReturnType<typeof useLocator>;

const LOCATION_TIMEOUT_MS = 10_000;

/** Measures the device's position on request, asking for the permission if necessary. */
export function useLocator() {
  const { locationProvider } = useAdapters();
  const { locationTracker } = useGuardClient();
  const [state, setState] = useState<LocatorState>({ type: 'idle' });

  async function measureLocation(): Promise<FreshLocation | null> {
    const status = await locationProvider.permission.requestPermission().catch(() => 'denied');
    if (status !== 'granted') {
      setState({ type: 'denied' });
      return null;
    }
    setState({ type: 'locating' });
    const location = await locationTracker.waitForLocation(LOCATION_TIMEOUT_MS);
    setState(location === null ? { type: 'unavailable' } : { type: 'located', location });
    return location;
  }

  return { state, measureLocation };
}
