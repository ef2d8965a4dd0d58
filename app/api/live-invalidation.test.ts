import { QueryObserver } from "@tanstack/react-query";
import { beforeEach, expect, test, vi } from "vitest";
import { createEventHandler, invalidateMissedChanges } from "./live-invalidation.ts";
import { createQueryClient, getQueryKey } from "./query-client.ts";

let queryClient;

/** Subscribes to a cached route as a focused screen does. Returns its fetch function. */
function observeRoute(route) {
  const queryFn = vi.fn().mockResolvedValue({});
  new QueryObserver(queryClient, { queryKey: getQueryKey(route, {}), queryFn, initialData: {} }).subscribe(
    () => {},
  );
  return queryFn;
}

async function receiveEvents(...types) {
  const handleEvent = createEventHandler(queryClient);
  for (const type of types) handleEvent({ type, id: "1", status: "changed" });
  await vi.advanceTimersByTimeAsync(1000);
}

beforeEach(() => {
  queryClient = createQueryClient(() => {});
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

test("the events of one payment cost one refetch", async () => {
  const fetchHome = observeRoute("GET /home");
  await receiveEvents("repayment", "account", "notification");
  expect(fetchHome).toHaveBeenCalledOnce();
});

test("an event leaves unrelated routes alone", async () => {
  const fetchOffers = observeRoute("GET /offers");
  await receiveEvents("repayment");
  expect(fetchOffers).not.toHaveBeenCalled();
});

test("an event restarts a first fetch, whose response may predate it", async () => {
  const queryFn = vi.fn(() => new Promise(() => {}));
  new QueryObserver(queryClient, { queryKey: getQueryKey("GET /home", {}), queryFn }).subscribe(() => {});
  await receiveEvents("account");
  expect(queryFn).toHaveBeenCalledTimes(2);
});

test("reconnecting reads again what was read before the gap ended", async () => {
  const fetchHome = observeRoute("GET /home");
  await invalidateMissedChanges(queryClient, Date.now() + 1);
  expect(fetchHome).toHaveBeenCalledOnce();
});

test("Home read during the socket's handshake is not read twice", async () => {
  const fetchHome = observeRoute("GET /home");
  await invalidateMissedChanges(queryClient, Date.now() - 1);
  expect(fetchHome).not.toHaveBeenCalled();
});

test("a repayment read during the socket's handshake is read again", async () => {
  const fetchRepayment = observeRoute("GET /repayments/:id");
  await invalidateMissedChanges(queryClient, Date.now() - 1);
  expect(fetchRepayment).toHaveBeenCalledOnce();
});
