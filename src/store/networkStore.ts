import { createStore, type StoreApi } from 'zustand/vanilla';

export interface NetworkState {
  isConnected: boolean;
}

/** Assumes a connection until the monitor reports, so that no offline banner flashes at start-up. */
export function createNetworkStore(): StoreApi<NetworkState> {
  return createStore<NetworkState>()(() => ({ isConnected: true }));
}
