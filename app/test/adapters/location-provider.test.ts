import {
  enableNetworkProviderAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  watchPositionAsync,
} from 'expo-location';
import { locationProvider } from '../../src/adapters/native/location-provider.ts';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  hasServicesEnabledAsync: jest.fn(),
  enableNetworkProviderAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

beforeEach(() => {
  hasServicesEnabledAsync.mockResolvedValue(true);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'denied'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'denied'],
])('the permission response %j is %s', async (response, expected) => {
  getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await locationProvider.permission.getStatus()).toBe(expected);
});

test('a request switches location services on', async () => {
  hasServicesEnabledAsync.mockResolvedValue(false);
  enableNetworkProviderAsync.mockImplementation(async () => void hasServicesEnabledAsync.mockResolvedValue(true));

  expect(await locationProvider.permission.requestPermission()).toBe('granted');
});

test('a user who leaves location services off can be asked again', async () => {
  hasServicesEnabledAsync.mockResolvedValue(false);
  enableNetworkProviderAsync.mockRejectedValue(new Error('unsatisfied device settings'));

  expect(await locationProvider.permission.requestPermission()).toBe('undetermined');
});

test('a fix keeps its timestamp and its mocked flag', () => {
  const onFix = jest.fn();
  watchPositionAsync.mockImplementation(async (_options, callback) =>
    callback({ coords: { latitude: 1, longitude: 2, accuracy: 9 }, timestamp: 0, mocked: true }),
  );

  locationProvider.watchLocation(onFix);

  expect(onFix).toHaveBeenCalledWith({
    lat: 1,
    lng: 2,
    accuracyM: 9,
    mocked: true,
    measuredAt: '1970-01-01T00:00:00.000Z',
  });
});

test('a watch that is stopped before it has started is removed once it starts', async () => {
  const subscription = { remove: jest.fn() };
  watchPositionAsync.mockResolvedValue(subscription);

  locationProvider.watchLocation(jest.fn())();
  await new Promise(setImmediate);

  expect(subscription.remove).toHaveBeenCalled();
});

test('with location services off, a watch reports no fix and no error', async () => {
  const onFix = jest.fn();
  watchPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  locationProvider.watchLocation(onFix)();
  await new Promise(setImmediate);

  expect(onFix).not.toHaveBeenCalled();
});
