import NetInfo from '@react-native-community/netinfo';
import { createStore, type StoreApi } from 'zustand';

export interface ConnectivityState {
  isOnline: boolean;
}

export type Connectivity = Omit<StoreApi<ConnectivityState>, 'setState'>;

/** Returns a store that starts online. Its creator reports changes with `setState`. */
export function createConnectivityStore(): StoreApi<ConnectivityState> {
  return createStore<ConnectivityState>(() => ({ isOnline: true }));
}

export function createPhoneConnectivity(): Connectivity {
  const store = createConnectivityStore();
  // The reachability check polls a third-party host on iOS. `configure` also drops existing
  // listeners, so it comes first.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // `isConnected` is null while the state is unknown, which must not disable place search.
  NetInfo.addEventListener(({ isConnected }) =>
    store.setState({ isOnline: isConnected !== false }),
  );
  return store;
}
