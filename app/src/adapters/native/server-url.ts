import Constants from 'expo-constants';

/** The SERVER_URL that the app was built with. */
export function getConfiguredServerUrl(): string {
  const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof serverUrl !== 'string' || !serverUrl.startsWith('https://')) {
    throw new Error(`SERVER_URL must be an https URL at build time, received ${JSON.stringify(serverUrl)}`);
  }
  return serverUrl;
}
