import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";
import { createStore } from "zustand";

import type { Network } from "@/services";

export function createNetwork(): Network {
  const store = createStore<boolean>(() => true);
  const applyState = (state: NetworkState): void => store.setState(state.isConnected !== false);
  const refreshState = (): void => void getNetworkStateAsync().then(applyState, console.warn);

  addNetworkStateListener(applyState);
  // A suspended app receives no network events.
  AppState.addEventListener("change", refreshState);
  refreshState();
  return { isOnline: store.getState, subscribe: store.subscribe };
}
