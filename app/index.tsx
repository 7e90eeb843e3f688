import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createNativeAdapters } from './src/adapters/native/adapters.ts';
import { registerBackgroundSync } from './src/adapters/native/background-sync.ts';
import { getConfiguredServerUrl } from './src/adapters/native/server-url.ts';
import { App } from './src/App.tsx';
import { createSessionManager } from './src/session/session-manager.ts';

const adapters = createNativeAdapters(getConfiguredServerUrl());
const sessionManager = createSessionManager(adapters);

void registerBackgroundSync(sessionManager.resumeSession);
registerRootComponent(() => <App adapters={adapters} sessionManager={sessionManager} />);
