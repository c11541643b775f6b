import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { DeviceNetwork } from './types';

/** An unknown state counts as connected: the server's silence will say otherwise. */
const isUsable = (state: NetworkState) => state.isConnected !== false && state.isInternetReachable !== false;

export const network: DeviceNetwork = {
  subscribe(listener) {
    let awaitingFirst = true;
    const subscription = addNetworkStateListener((state) => {
      awaitingFirst = false;
      listener(isUsable(state));
    });
    getNetworkStateAsync().then((state) => {
      if (awaitingFirst) listener(isUsable(state));
    }, console.warn);
    return () => {
      awaitingFirst = false;
      subscription.remove();
    };
  },
};
