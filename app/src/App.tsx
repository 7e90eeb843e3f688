import { ExpoRoot } from 'expo-router';
import { type AppDependencies, AppProviders } from './AppProviders.tsx';

const routeContext = require.context('./routes');

export function App(dependencies: AppDependencies) {
  return (
    <AppProviders {...dependencies}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
