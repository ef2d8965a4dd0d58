import { expect, test, vi } from "vitest";
import { createQueryClient, setCachedResponse } from "../../api/query-client.ts";
import { prefetchDetails } from "./prefetch-details.ts";

const LOAN_ACCOUNT = { id: "loan", card: { product: "product", status: "active" }, balance: 1_272_000 };
const LINE_ACCOUNT = {
  id: "line",
  card: { product: "credit", status: "active", limit: 2_000_000 },
  balance: 990_000,
  nextDue: { dueDate: "2027-09-15" },
};

function createSession() {
  const queryClient = createQueryClient(() => {});
  const sendRequest = vi.fn().mockResolvedValue({ items: [], nextCursor: null });
  return {
    cacheResponse: (route, input, response) => setCachedResponse(queryClient, route, input, response),
    listPrefetchedRoutes: async (home) => {
      // Every restored response is invalidated at a cold start.
      await queryClient.invalidateQueries();
      prefetchDetails({ queryClient, client: { sendRequest } }, { applications: [], accounts: [], ...home });
      await vi.waitUntil(() => queryClient.isFetching() === 0);
      return sendRequest.mock.calls.map(([route]) => route);
    },
  };
}

test("uncached loans are read, and Activity once", async () => {
  const { listPrefetchedRoutes } = createSession();
  const routes = await listPrefetchedRoutes({ accounts: [LOAN_ACCOUNT, { ...LOAN_ACCOUNT, id: "other" }] });
  expect(routes).toEqual(["GET /loans/:id", "GET /activity", "GET /loans/:id"]);
});

test("a cached loan that agrees with Home costs no request", async () => {
  const { cacheResponse, listPrefetchedRoutes } = createSession();
  cacheResponse("GET /loans/:id", { params: { id: "loan" } }, { status: "active", outstanding: 1_272_000 });
  expect(await listPrefetchedRoutes({ accounts: [LOAN_ACCOUNT] })).toEqual([]);
});

test("a cached loan with another balance is read again", async () => {
  const { cacheResponse, listPrefetchedRoutes } = createSession();
  cacheResponse("GET /loans/:id", { params: { id: "loan" } }, { status: "active", outstanding: 1_484_000 });
  expect(await listPrefetchedRoutes({ accounts: [LOAN_ACCOUNT] })).toContain("GET /loans/:id");
});

test("a line is read again after a statement, though its balance is the same", async () => {
  const { cacheResponse, listPrefetchedRoutes } = createSession();
  const line = { status: "active", limit: 2_000_000, used: 990_000, dues: [] };
  cacheResponse("GET /credit-line", { query: { creditLineId: "line" } }, line);
  expect(await listPrefetchedRoutes({ accounts: [LINE_ACCOUNT] })).toContain("GET /credit-line");
});

test("an application is read again for its code once it is approved", async () => {
  const { cacheResponse, listPrefetchedRoutes } = createSession();
  cacheResponse("GET /applications/:id", { params: { id: "application" } }, { status: "submitted" });
  const routes = await listPrefetchedRoutes({ applications: [{ id: "application", status: "approved" }] });
  expect(routes).toEqual(["GET /applications/:id"]);
});
