import Constants from 'expo-constants';
import { getConfiguredServerUrl } from '../../src/adapters/native/server-url.ts';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

test('an https URL from the configuration is used', () => {
  Constants.expoConfig.extra.serverUrl = 'https://patrol.example.com';

  expect(getConfiguredServerUrl()).toBe('https://patrol.example.com');
});

test.each(['http://patrol.example.com', undefined])('the server URL %s is rejected', (serverUrl) => {
  Constants.expoConfig.extra.serverUrl = serverUrl;

  expect(getConfiguredServerUrl).toThrow('SERVER_URL must be an https URL');
});
