import { addNetworkStateListener, NetworkStateType } from 'expo-network';
import type { Network } from '@/services/network';

export const deviceNetwork: Network = {
  addInterfaceListener(listener) {
    // `isConnected` is false for an interface of unknown type, and `isInternetReachable` on a LAN.
    const subscription = addNetworkStateListener(({ type }) =>
      listener(type !== NetworkStateType.NONE),
    );
    return () => subscription.remove();
  },
};
