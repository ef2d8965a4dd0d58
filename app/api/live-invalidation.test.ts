import { HOUR_MS } from "@lending/core/day.ts";
import { focusManager, InfiniteQueryObserver, QueryObserver } from "@tanstack/react-query";
import { beforeEach, expect, onTestFinished, test, vi } from "vitest";
import {
  createEventHandler,
  invalidateAfterHandshake,
  invalidateMissedChanges,
} from "./live-invalidation.ts";
import { createQueryClient, getQueryKey, resetLongLists } from "./query-client.ts";

let queryClient;

/** Subscribes to a cached route as a focused screen does. Returns its fetch function. */
function observeRoute(route) {
  const queryFn = vi.fn().mockResolvedValue({});
  new QueryObserver(queryClient, { queryKey: getQueryKey(route, {}), queryFn, initialData: {} }).subscribe(
    () => {},
  );
  return queryFn;
}

/** Subscribes to an Activity list of `pageCount` cached pages. */
function observeActivity(pageCount) {
  const page = { items: [], nextCursor: "next" };
  const pages = Array.from({ length: pageCount }, () => page);
  const fetchPage = vi.fn().mockResolvedValue(page);
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey: getQueryKey("GET /activity", {}),
    queryFn: fetchPage,
    initialPageParam: "",
    getNextPageParam: ({ nextCursor }) => nextCursor,
    initialData: { pages, pageParams: pages.map(() => "") },
  });
  return { observer, fetchPage, unsubscribe: observer.subscribe(() => {}) };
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

test("catching up at launch does not restart the first read of Home", async () => {
  const queryFn = vi.fn().mockResolvedValue({});
  new QueryObserver(queryClient, { queryKey: getQueryKey("GET /home", {}), queryFn }).subscribe(() => {});
  await invalidateMissedChanges(queryClient, Date.now());
  expect(queryFn).toHaveBeenCalledOnce();
});

test("reconnecting reads again what was read before the gap ended", async () => {
  const fetchDues = observeRoute("GET /dues");
  await invalidateAfterHandshake(queryClient, Date.now() + 1);
  expect(fetchDues).toHaveBeenCalledOnce();
});

test("a loan read during the socket's handshake is not read twice", async () => {
  const fetchLoan = observeRoute("GET /loans/:id");
  await invalidateAfterHandshake(queryClient, Date.now() - 1);
  expect(fetchLoan).not.toHaveBeenCalled();
});

test.each(["GET /home", "GET /repayments/:id"])(
  "%s read during the socket's handshake is read again",
  async (route) => {
    const fetchRoute = observeRoute(route);
    await invalidateAfterHandshake(queryClient, Date.now() - 1);
    expect(fetchRoute).toHaveBeenCalledOnce();
  },
);

test("a fetch that starts while missed changes are being invalidated is not repeated", async () => {
  const { observer, fetchPage } = observeActivity(1);
  fetchPage.mockReturnValueOnce(new Promise(() => {}));

  void invalidateMissedChanges(queryClient, Date.now() + 1);
  void observer.refetch();
  await vi.advanceTimersByTimeAsync(1000);

  expect(fetchPage).toHaveBeenCalledTimes(1);
});

test("an event refetches a short list", async () => {
  const { fetchPage } = observeActivity(2);
  await receiveEvents("account");
  expect(fetchPage).toHaveBeenCalledTimes(2);
});

test("an event does not refetch a long list that is on screen", async () => {
  const { fetchPage } = observeActivity(10);
  await receiveEvents("account");
  expect(fetchPage).not.toHaveBeenCalled();
});

test("resetting a long list refetches only its first two pages", async () => {
  const { fetchPage } = observeActivity(10);
  await resetLongLists(queryClient);
  expect(fetchPage).toHaveBeenCalledTimes(2);
});

test("a refresh after a reset reads two pages, though a later page was loading during the reset", async () => {
  const { observer, fetchPage } = observeActivity(10);
  fetchPage.mockReturnValueOnce(new Promise(() => {}));
  void observer.fetchNextPage();
  await resetLongLists(queryClient);
  fetchPage.mockClear();

  await observer.refetch();

  expect(fetchPage).toHaveBeenCalledTimes(2);
});

test("an event invalidates a long list that was left while a later page was loading", async () => {
  const { observer, fetchPage, unsubscribe } = observeActivity(10);
  fetchPage.mockReturnValueOnce(new Promise(() => {}));
  void observer.fetchNextPage();
  unsubscribe();
  await receiveEvents("account");
  fetchPage.mockClear();

  observer.subscribe(() => {});
  await vi.advanceTimersByTimeAsync(1000);

  expect(fetchPage).toHaveBeenCalledTimes(2);
});

test("returning to a long list after an hour does not refetch it", async () => {
  const { observer, fetchPage, unsubscribe } = observeActivity(10);
  unsubscribe();
  await vi.advanceTimersByTimeAsync(HOUR_MS);

  observer.subscribe(() => {});
  await vi.advanceTimersByTimeAsync(1000);

  expect(fetchPage).not.toHaveBeenCalled();
});

test.each([
  { pageCount: 2, expectedRequestCount: 2 },
  { pageCount: 10, expectedRequestCount: 0 },
])(
  "resuming the app after an hour sends $expectedRequestCount requests for a list of $pageCount pages",
  async ({ pageCount, expectedRequestCount }) => {
    const { fetchPage } = observeActivity(pageCount);
    queryClient.mount();
    onTestFinished(() => queryClient.unmount());
    focusManager.setFocused(false);
    await vi.advanceTimersByTimeAsync(HOUR_MS);

    focusManager.setFocused(true);
    await vi.advanceTimersByTimeAsync(1000);

    expect(fetchPage).toHaveBeenCalledTimes(expectedRequestCount);
  },
);
