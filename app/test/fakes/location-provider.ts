import type { GetNow } from '@patrol/domain/rules/time';
import type { LocationFix } from '../../src/adapters/location-provider.ts';
import { createFakePermission } from './permission.ts';

/** Reports nothing until `setLocation` is called, like a receiver without satellites. */
export function createFakeLocationProvider(getNow: GetNow) {
  const listeners = new Set<(fix: LocationFix) => void>();
  let location = null;
  const buildFix = () => ({ accuracyM: 8, mocked: false, measuredAt: getNow(), ...location });
  return {
    permission: createFakePermission(),
    watchLocation(onFix: (fix: LocationFix) => void) {
      listeners.add(onFix);
      if (location !== null) onFix(buildFix());
      return () => void listeners.delete(onFix);
    },
    /** Null stops the fixes. */
    setLocation(values: Partial<LocationFix> | null) {
      location = values;
      if (location !== null) for (const listener of listeners) listener(buildFix());
    },
    isWatched: () => listeners.size > 0,
  };
}
