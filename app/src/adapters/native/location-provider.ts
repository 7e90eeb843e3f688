import { toInstant } from '@patrol/domain/rules/time';
import {
  Accuracy,
  enableNetworkProviderAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  type LocationObject,
  type LocationPermissionResponse,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import type { LocationFix, LocationProvider } from '../location-provider.ts';
import { type PermissionStatus, toPermissionStatus } from '../permission.ts';

async function toLocationStatus(response: LocationPermissionResponse): Promise<PermissionStatus> {
  if (!response.granted) return toPermissionStatus(response);
  // An approximate location is kilometres off and would flag every pass as off_location.
  if (response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse') return 'denied';
  // Android keeps the permission while location services are off.
  return (await hasServicesEnabledAsync()) ? 'granted' : 'undetermined';
}

async function requestPermission(): Promise<PermissionStatus> {
  const response = await requestForegroundPermissionsAsync();
  // Android's dialog for switching location services on. It rejects if the user declines.
  if (response.granted && !(await hasServicesEnabledAsync())) await enableNetworkProviderAsync().catch(() => undefined);
  return toLocationStatus(response);
}

function toLocationFix({ coords, timestamp, mocked = false }: LocationObject): LocationFix {
  // iOS reports an unknown accuracy as a negative number.
  const accuracyM = coords.accuracy !== null && coords.accuracy >= 0 ? coords.accuracy : null;
  return { lat: coords.latitude, lng: coords.longitude, accuracyM, mocked, measuredAt: toInstant(timestamp) };
}

export const locationProvider: LocationProvider = {
  permission: {
    getStatus: () => getForegroundPermissionsAsync().then(toLocationStatus),
    requestPermission,
  },
  watchLocation(onFix) {
    // The settings dialog pauses the app, which restarts the watch, so declining it would open it again without end.
    const options = {
      accuracy: Accuracy.High,
      timeInterval: 2000,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    };
    // It rejects when location services are off. Records are then stored without a location.
    const subscribing = watchPositionAsync(options, (location) => onFix(toLocationFix(location))).catch(() => null);
    return () => void subscribing.then((subscription) => subscription?.remove());
  },
};
