import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Connectivity } from '../connectivity.ts';

export function createConnectivity(serverUrl: string): Connectivity {
  // By default iOS probes a Google URL every minute. A sync attempt is the only reachability test that matters.
  configure({
    reachabilityUrl: `${serverUrl}/api/health`,
    useNativeReachability: false,
    reachabilityShouldRun: () => false,
  });
  return {
    onReconnect: (listener) =>
      addEventListener(({ isConnected }) => {
        if (isConnected) listener();
      }),
  };
}
