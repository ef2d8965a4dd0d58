import NetInfo from "@react-native-community/netinfo";
import type { Unsubscribe } from "../device.ts";

/** Call this before subscribing: `NetInfo.configure` removes every existing listener. */
export function configureConnectivity(apiUrl: string): void {
  // On iOS, NetInfo polls a Google URL by default. Any response from our server proves a connection.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityTest: async () => true });
}

export function subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
  // Either field is null while it is unknown, which counts as online.
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    listener(isConnected !== false && isInternetReachable !== false),
  );
}
