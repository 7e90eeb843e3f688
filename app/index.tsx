import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createNativeAdapters } from './src/adapters/native/adapters.ts';
import { App } from './src/App.tsx';
import { createSessionManager } from './src/session/session-manager.ts';

const adapters = createNativeAdapters(Constants.expoConfig?.extra?.serverUrl);
const sessionManager = createSessionManager(adapters);

registerRootComponent(() => <App adapters={adapters} sessionManager={sessionManager} />);
