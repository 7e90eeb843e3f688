import type { ExpoConfig } from 'expo/config';
import englishTexts from './native-locales/en.json' with { type: 'json' };

const CHROME_COLOR = '#0B1422';
const ACCENT_COLOR = '#FFB224';

const identifier = process.env.APP_IDENTIFIER ?? 'com.example.patrol';
const permissionTexts = englishTexts.ios;

/** The portal and the development build need none: they find their server by themselves. */
function readServerUrl(): URL | undefined {
  const { SERVER_URL, EAS_BUILD_PROFILE } = process.env;
  if (SERVER_URL === undefined && EAS_BUILD_PROFILE !== 'production') return undefined;
  if (!SERVER_URL?.startsWith('https://')) throw new Error(`SERVER_URL must be an https URL, received ${SERVER_URL}`);
  return new URL(SERVER_URL);
}

const serverUrl = readServerUrl();

const config: ExpoConfig = {
  name: 'Patrol',
  slug: 'patrol',
  scheme: 'patrol',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './native-locales/en.json', de: './native-locales/de.json' },
  extra: { serverUrl: serverUrl?.origin, eas: { projectId: process.env.EAS_PROJECT_ID } },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: CHROME_COLOR },
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    associatedDomains: serverUrl && [`applinks:${serverUrl.host}`],
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { CFBundleAllowMixedLocalizations: true, ITSAppUsesNonExemptEncryption: false },
  },
  android: {
    package: identifier,
    adaptiveIcon: { foregroundImage: './assets/emblem.png', backgroundColor: CHROME_COLOR },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // A backup would copy personal data to the guard's own cloud account.
    allowBackup: false,
    permissions: ['SCHEDULE_EXACT_ALARM', 'VIBRATE'],
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
    intentFilters: serverUrl && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: serverUrl.hostname, pathPrefix: '/set-password' }],
      },
    ],
  },
  plugins: [
    ['expo-router', { root: './src/routes', sitemap: false }],
    ['expo-splash-screen', { image: './assets/emblem.png', imageWidth: 240, backgroundColor: CHROME_COLOR }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    '@maplibre/maplibre-react-native',
    'expo-background-task',
    [
      'expo-camera',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'react-native-nfc-manager',
      // The App Store rejects the NDEF entitlement. The identifier lets iOS read NTAG 424 tags.
      {
        nfcPermission: permissionTexts.NFCReaderUsageDescription,
        includeNdefEntitlement: false,
        selectIdentifiers: ['D2760000850101'],
      },
    ],
  ],
};

export default config;
