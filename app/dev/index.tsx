import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createNativeAdapters } from '../src/adapters/native/adapters.ts';
import { registerBackgroundSync } from '../src/adapters/native/background-sync.ts';
import { App } from '../src/App.tsx';
import { createSessionManager } from '../src/session/session-manager.ts';

// The server runs on the computer that this bundle was loaded from.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const adapters = createNativeAdapters(`http://${hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT}`);
const sessionManager = createSessionManager(adapters);

void registerBackgroundSync(sessionManager.resumeSession);
registerRootComponent(() => <App adapters={adapters} sessionManager={sessionManager} />);
