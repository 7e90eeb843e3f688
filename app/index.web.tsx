import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createBrowserAdapters } from './src/adapters/browser/adapters.ts';
import { App } from './src/App.tsx';
import { createSessionManager } from './src/session/session-manager.ts';

const adapters = createBrowserAdapters();
const sessionManager = createSessionManager(adapters);

registerRootComponent(() => <App adapters={adapters} sessionManager={sessionManager} />);
