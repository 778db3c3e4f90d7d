import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { watchResume } from "./foreground";

/** Reports whether the device has any network. An unknown state counts as connected. */
export function watchNetwork(onChange: (connected: boolean) => void) {
  const report = ({ isConnected }: NetworkState) => onChange(isConnected !== false);
  const ask = () => void getNetworkStateAsync().then(report);
  ask();
  // A suspended app may have missed a change.
  const stopAsking = watchResume(ask);
  const subscription = addNetworkStateListener(report);
  return () => {
    stopAsking();
    subscription.remove();
  };
}
