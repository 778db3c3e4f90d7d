import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

/** Reports whether the device has any network. An unknown state counts as connected. */
export function watchNetwork(onChange: (connected: boolean) => void) {
  const report = ({ isConnected }: NetworkState) => onChange(isConnected !== false);
  void getNetworkStateAsync().then(report);
  const subscription = addNetworkStateListener(report);
  return () => subscription.remove();
}
