import type { Unsubscribe } from "@lending/app/device.ts";
import { getState, subscribeToState } from "./phone-state.ts";

function isOnline(): boolean {
  return navigator.onLine && !getState().settings.offline;
}

export function subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
  let wasOnline: boolean | undefined;
  function reportChange(): void {
    if (isOnline() === wasOnline) return;
    wasOnline = isOnline();
    listener(wasOnline);
  }

  reportChange();
  addEventListener("online", reportChange);
  addEventListener("offline", reportChange);
  const unsubscribeFromState = subscribeToState(reportChange);
  return () => {
    removeEventListener("online", reportChange);
    removeEventListener("offline", reportChange);
    unsubscribeFromState();
  };
}

/** Makes requests to the API fail while the `offline` setting is on, as they do in airplane mode. */
export function blockRequestsWhileOffline(apiUrl: string): void {
  const browserFetch = window.fetch;
  window.fetch = (input, init) => {
    const url = input instanceof Request ? input.url : input.toString();
    const isBlocked = getState().settings.offline && url.startsWith(apiUrl);
    return isBlocked ? Promise.reject(new TypeError("Network request failed")) : browserFetch(input, init);
  };
}
