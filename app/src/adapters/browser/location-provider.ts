import { toInstant } from '@patrol/domain/rules/time';
import type { LocationProvider } from '../location-provider.ts';
import { createBrowserPermission } from './permission.ts';

export const locationProvider: LocationProvider = {
  permission: createBrowserPermission(
    'geolocation',
    () =>
      new Promise((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject, { timeout: 1000 })),
  ),
  watchLocation(onFix) {
    const watchId = navigator.geolocation.watchPosition(
      ({ coords, timestamp }) =>
        onFix({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          mocked: false,
          measuredAt: toInstant(timestamp),
        }),
      null,
      { enableHighAccuracy: true, maximumAge: 0 },
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
