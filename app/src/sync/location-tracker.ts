import { getMinutesBetween } from '@patrol/domain/rules/time';
import type { Clock } from '../adapters/clock.ts';
import type { LocationFix, LocationProvider } from '../adapters/location-provider.ts';
import { createObservable } from '../store/observable.ts';

export type FreshLocation = Omit<LocationFix, 'measuredAt'>;

const MAX_FIX_AGE_MINUTES = 0.5;

/** Keeps the latest location fix, in memory only, while at least one caller is watching. */
export function createLocationTracker(provider: LocationProvider, clock: Clock) {
  const latestFix = createObservable<LocationFix | null>(null);
  let watcherCount = 0;
  let stopProvider: (() => void) | null = null;

  async function startProvider(): Promise<boolean> {
    const isGranted = (await provider.permission.getStatus().catch(() => 'denied')) === 'granted';
    if (isGranted && watcherCount > 0) stopProvider ??= provider.watchLocation(latestFix.setValue);
    return isGranted;
  }

  function removeWatcher(): void {
    watcherCount -= 1;
    if (watcherCount > 0) return;
    stopProvider?.();
    stopProvider = null;
  }

  function getFreshLocation(): FreshLocation | null {
    const fix = latestFix.getValue();
    if (fix === null) return null;
    const { measuredAt, ...location } = fix;
    return Math.abs(getMinutesBetween(measuredAt, clock.getNow())) <= MAX_FIX_AGE_MINUTES ? location : null;
  }

  /** Resolves to null after `timeoutMs` or when `signal` aborts, and at once without the permission. */
  async function waitForLocation(timeoutMs: number, signal?: AbortSignal): Promise<FreshLocation | null> {
    const cleanups = [removeWatcher];
    watcherCount += 1;
    await new Promise<void>((resolve) => {
      function resolveIfFresh(): void {
        if (getFreshLocation() !== null) resolve();
      }
      const endWait = () => resolve();
      signal?.addEventListener('abort', endWait);
      cleanups.push(() => signal?.removeEventListener('abort', endWait));
      cleanups.push(clock.startTimer(resolve, timeoutMs), latestFix.subscribe(resolveIfFresh));
      void startProvider().then((isGranted) => (isGranted ? resolveIfFresh() : resolve()));
    });
    for (const cleanUp of cleanups) cleanUp();
    return getFreshLocation();
  }

  return {
    getFreshLocation,
    waitForLocation,
    /** Returns a function that ends this caller's watch. */
    startWatching(): () => void {
      watcherCount += 1;
      void startProvider();
      return removeWatcher;
    },
  };
}
