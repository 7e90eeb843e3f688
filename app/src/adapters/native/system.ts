import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';
import type { System } from '../system.ts';

export const system: System = {
  languageCodes: getLocales().flatMap(({ languageCode }) => languageCode ?? []),
  openUrl: (url) => Linking.openURL(url),
  openAppSettings: () => void Linking.openSettings(),
};
