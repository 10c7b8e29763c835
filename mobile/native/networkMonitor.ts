import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../src/services';

export function createNetworkMonitor(): NetworkMonitor {
  // The default configuration polls a Google URL. Only Lintel's server decides reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown, which must not disable arming.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
