import { beforeEach, expect, test, vi } from "vitest";
import { createConnectivityMonitor } from "./connectivity.ts";

/** A monitor whose last request got no answer. */
function createUnreachableMonitor() {
  const server = { isUp: false };
  const onChange = vi.fn();
  const probeServer = vi.fn(() => monitor.setIsReachable(server.isUp));
  const monitor = createConnectivityMonitor({ probeServer, onChange });
  monitor.setIsReachable(false);
  return { monitor, server, onChange, probeServer };
}

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

test("an unreachable server counts as offline", () => {
  expect(createUnreachableMonitor().onChange).toHaveBeenLastCalledWith(false);
});

test("the app is online within 30 seconds of the server's return, however long it was away", () => {
  const { server, onChange } = createUnreachableMonitor();
  vi.advanceTimersByTime(3_600_000);
  server.isUp = true;
  vi.advanceTimersByTime(30_000);
  expect(onChange).toHaveBeenLastCalledWith(true);
});

test("nothing is probed while the phone has no network", () => {
  const { monitor, probeServer } = createUnreachableMonitor();
  monitor.setIsConnected(false);
  vi.advanceTimersByTime(60_000);
  expect(probeServer).not.toHaveBeenCalled();
});

test("regaining a network probes at once", () => {
  const { monitor, probeServer } = createUnreachableMonitor();
  monitor.setIsConnected(false);
  monitor.setIsConnected(true);
  expect(probeServer).toHaveBeenCalledOnce();
});
