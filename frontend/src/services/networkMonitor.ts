import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkMonitor } from './types';

export const netInfoMonitor: NetworkMonitor = {
  addReconnectListener(listener) {
    // The default reachability test polls a third-party address.
    configure({ reachabilityShouldRun: () => false });
    let wasConnected = true;
    return addEventListener(({ isConnected }) => {
      if (isConnected && !wasConnected) listener();
      wasConnected = isConnected === true;
    });
  },
};
