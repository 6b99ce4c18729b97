import * as Network from 'expo-network';

import type { NetworkService } from '../types';

export const network: NetworkService = {
  subscribe(listener) {
    let needsInitialState = true;

    // `isInternetReachable` is ignored: on iOS it only repeats `isConnected`.
    function reportState({ isConnected }: Network.NetworkState): void {
      needsInitialState = false;
      listener(isConnected !== false);
    }

    const subscription = Network.addNetworkStateListener(reportState);
    // The listener can miss the initial state. If this read fails, the app assumes a network.
    Network.getNetworkStateAsync().then(
      (state) => needsInitialState && reportState(state),
      () => {},
    );
    return () => subscription.remove();
  },
};
