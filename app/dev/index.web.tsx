import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createBrowserAdapters } from '../src/adapters/browser/adapters.ts';
import { App } from '../src/App.tsx';
import { AppProviders } from '../src/AppProviders.tsx';
import { createSessionManager } from '../src/session/session-manager.ts';
import { Column } from '../src/ui/Layout.tsx';
import { createSimulator } from './simulator.tsx';
import { SimulatorPanel } from './SimulatorPanel.tsx';

// The development server proxies Expo, so that the portal and the API share an origin as they do in production.
const serverPort = process.env.EXPO_PUBLIC_SERVER_PORT;
if (serverPort && window.location.port !== serverPort) window.location.port = serverPort;

const simulator = createSimulator(createBrowserAdapters());
const dependencies = { adapters: simulator.adapters, sessionManager: createSessionManager(simulator.adapters) };

registerRootComponent(() => (
  <Column fill gap="none">
    <App {...dependencies} />
    <AppProviders {...dependencies}>
      <SimulatorPanel simulator={simulator} />
    </AppProviders>
  </Column>
));
