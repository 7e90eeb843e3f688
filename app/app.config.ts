import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Patrol',
  slug: 'patrol',
  scheme: 'patrol',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
  plugins: [['expo-router', { root: './src/routes' }]],
};

export default config;
