import NetInfo from '@react-native-community/netinfo';
import type {NetworkStatus} from '../types/dependencies';

/** Reports the network link, not internet access: the server may be on the salon's LAN. */
export function createNetworkStatus(): NetworkStatus {
  // By default NetInfo polls a Google address to test internet access.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    onChange: listener =>
      NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected !== false),
      ),
  };
}
