import NetInfo from '@react-native-community/netinfo';

import type { NetworkAdapter } from '../adapters';

// By default NetInfo probes a third-party address.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkAdapter = {
  // An unknown state (null) counts as connected, so that it never blocks a booking.
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
