import { getBackoffDelay } from "./backoff.ts";

interface ConnectivityOptions {
  /** Sends a cheap request, whose outcome comes back through `setIsReachable`. */
  probeServer: () => void;
  onChange: (isOnline: boolean) => void;
}

interface ConnectivityMonitor {
  /** Whether the phone has a network. */
  setIsConnected: (isConnected: boolean) => void;
  /** Whether the server answered the latest request. */
  setIsReachable: (isReachable: boolean) => void;
  /** Probes an unreachable server without waiting for the back-off. */
  probeNow: () => void;
}

/** A signal with no data allowance left is common, so the app is online only while the server answers. */
export function createConnectivityMonitor({
  probeServer,
  onChange,
}: ConnectivityOptions): ConnectivityMonitor {
  const state = { isConnected: true, isReachable: true };
  let failureCount = 0;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function probeNow(): void {
    clearTimeout(probeTimer);
    probeTimer = undefined;
    if (state.isConnected && !state.isReachable) probeServer();
  }

  function setIsConnected(isConnected: boolean): void {
    state.isConnected = isConnected;
    onChange(state.isConnected && state.isReachable);
    probeNow();
  }

  function setIsReachable(isReachable: boolean): void {
    state.isReachable = isReachable;
    onChange(state.isConnected && state.isReachable);
    if (isReachable) {
      failureCount = 0;
    } else if (probeTimer === undefined) {
      probeTimer = setTimeout(probeNow, getBackoffDelay(failureCount));
      failureCount += 1;
    }
  }

  return { setIsConnected, setIsReachable, probeNow };
}
