import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Connectivity } from '../connectivity.ts';

// By default iOS probes a Google URL every minute. A sync attempt is the only reachability test that matters.
configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  onReconnect: (listener) =>
    addEventListener(({ isConnected }) => {
      if (isConnected) listener();
    }),
};
