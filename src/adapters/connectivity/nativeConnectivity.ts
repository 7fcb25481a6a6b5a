import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';

import type { ConnectivityAdapter } from './connectivityAdapter';

export function createNativeConnectivity(): ConnectivityAdapter {
  // NetInfo's reachability check polls a Google address. Sync detects an unreachable server itself.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the state is unknown.
    watchOnline: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    sendRequest: axios.getAdapter('xhr'),
    openSocket: (url) => new WebSocket(url),
  };
}
