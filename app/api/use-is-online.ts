import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

/** False while the phone has no network, and while the server does not answer. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}

function subscribeToOnlineState(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}
