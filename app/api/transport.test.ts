import { afterEach, expect, test, vi } from "vitest";
import { NetworkError } from "./errors.ts";
import { createTransport } from "./transport.ts";

const headers = { "x-server-time": "2027-01-15T02:00:00.000Z" };

const transport = createTransport({
  apiUrl: "https://api.test",
  appVersion: "1.2.3",
  onResponse: () => {},
  onError: () => {},
});

function stubFetch(implementation) {
  return vi.spyOn(globalThis, "fetch").mockImplementation(implementation);
}

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

test("params and query values are encoded, and undefined values are left out", async () => {
  const fetchStub = stubFetch(async () => Response.json({}, { headers }));
  await transport("GET /loans/:id", { params: { id: "a/b" }, query: { q: "ñ & co", cursor: undefined } });
  expect(fetchStub.mock.calls[0][0]).toBe("https://api.test/loans/a%2Fb?q=%C3%B1%20%26%20co");
});

test("a request carries the app version, the access token and the idempotency key", async () => {
  const fetchStub = stubFetch(async () => new Response(null, { status: 204, headers }));
  await transport("POST /raffle/visits", { idempotencyKey: "key" }, "token");
  expect(fetchStub.mock.calls[0][1].headers).toEqual({
    "x-app-version": "1.2.3",
    authorization: "Bearer token",
    "idempotency-key": "key",
  });
});

test("problem JSON is rejected with its refusal", async () => {
  const refusal = { code: "over_available", available: 50_000 };
  stubFetch(async () => Response.json(refusal, { status: 422, headers }));
  await expect(transport("GET /home", {})).rejects.toMatchObject({ status: 422, refusal });
});

test("a captive portal's page counts as no answer", async () => {
  stubFetch(async () => new Response("<h1>Buy more data</h1>"));
  await expect(transport("GET /home", {})).rejects.toBeInstanceOf(NetworkError);
});

test("a request times out after 20 seconds", async () => {
  vi.useFakeTimers();
  stubFetch(
    (_url, { signal }) => new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
  );
  const response = transport("GET /home", {});
  vi.advanceTimersByTime(20_000);
  await expect(response).rejects.toBeInstanceOf(NetworkError);
});
