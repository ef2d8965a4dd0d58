import NetInfo from "@react-native-community/netinfo";
import type { Unsubscribe } from "../device.ts";

/** Call this before subscribing: `NetInfo.configure` removes every existing listener. */
export function configureConnectivity(): void {
  // On iOS, NetInfo would poll a Google URL. The app's own requests show whether the server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
}

export function subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
  // `isConnected` is null while it is unknown, which counts as online.
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
