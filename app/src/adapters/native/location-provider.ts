import { toInstant } from '@patrol/domain/rules/time';
import {
  Accuracy,
  getForegroundPermissionsAsync,
  type LocationObject,
  type LocationPermissionResponse,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import type { LocationFix, LocationProvider } from '../location-provider.ts';
import { type PermissionStatus, toPermissionStatus } from '../permission.ts';

/** An approximate location is kilometres off and would flag every pass as off_location, so it counts as denied. */
function toPreciseStatus(response: LocationPermissionResponse): PermissionStatus {
  const isApproximate = response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  return response.granted && isApproximate ? 'denied' : toPermissionStatus(response);
}

function toLocationFix({ coords, timestamp, mocked = false }: LocationObject): LocationFix {
  // iOS reports an unknown accuracy as a negative number.
  const accuracyM = coords.accuracy !== null && coords.accuracy >= 0 ? coords.accuracy : null;
  return { lat: coords.latitude, lng: coords.longitude, accuracyM, mocked, measuredAt: toInstant(timestamp) };
}

export const locationProvider: LocationProvider = {
  permission: {
    getStatus: () => getForegroundPermissionsAsync().then(toPreciseStatus),
    requestPermission: () => requestForegroundPermissionsAsync().then(toPreciseStatus),
  },
  watchLocation(onFix) {
    const options = { accuracy: Accuracy.High, timeInterval: 2000, distanceInterval: 0 };
    // It rejects when location services are off. Records are then stored without a location.
    const subscribing = watchPositionAsync(options, (location) => onFix(toLocationFix(location))).catch(() => null);
    return () => void subscribing.then((subscription) => subscription?.remove());
  },
};
