import { expect, test, vi } from "vitest";
import { createCustomerClient } from "./customer-client.ts";
import { ApiError, NetworkError } from "./errors.ts";

const UNAUTHORIZED = new ApiError(401, { code: "unauthorized" });
const OLD_EXPIRY_MS = 900_000;
const OLD_TOKENS = { accessToken: createAccessToken(OLD_EXPIRY_MS), refreshToken: "old-refresh" };
const NEW_TOKENS = { accessToken: createAccessToken(2 * OLD_EXPIRY_MS), refreshToken: "new-refresh" };

function createAccessToken(expiryMs) {
  return `header.${Buffer.from(JSON.stringify({ exp: expiryMs / 1000 })).toString("base64url")}.signature`;
}

/** A client whose access token the server rejects. By default, its clock is too far behind to know that. */
function createExpiredClient(refreshError?, serverTime = 0) {
  const refresh = vi.fn(() => (refreshError ? Promise.reject(refreshError) : Promise.resolve(NEW_TOKENS)));
  const saveTokens = vi.fn();
  const onRefreshRefused = vi.fn();
  const transport = vi.fn(async (route, _input, accessToken) => {
    if (route === "POST /auth/refresh") return refresh();
    if (accessToken !== NEW_TOKENS.accessToken) throw UNAUTHORIZED;
    return "response";
  });
  const client = createCustomerClient({
    transport,
    initialTokens: OLD_TOKENS,
    saveTokens,
    getServerTime: () => serverTime,
    onRefreshRefused,
  });
  return { client, transport, refresh, saveTokens, onRefreshRefused };
}

test("six requests that get 401 together refresh once, and all succeed", async () => {
  const { client, refresh } = createExpiredClient();
  const responses = await Promise.all(Array.from({ length: 6 }, () => client.sendRequest("GET /home", {})));
  expect(responses).toEqual(Array(6).fill("response"));
  expect(refresh).toHaveBeenCalledOnce();
});

test("a 401 that arrives after the refresh does not refresh again", async () => {
  const { client, refresh } = createExpiredClient();
  await client.sendRequest("GET /home", {});
  await client.refreshTokens(OLD_TOKENS.accessToken);
  expect(refresh).toHaveBeenCalledOnce();
});

test("a token that is known to have expired is refreshed before any request", async () => {
  const { client, transport } = createExpiredClient(undefined, OLD_EXPIRY_MS);
  await Promise.all([client.sendRequest("GET /home", {}), client.sendRequest("GET /me", {})]);
  expect(transport.mock.calls.map(([route]) => route)).toEqual([
    "POST /auth/refresh",
    "GET /home",
    "GET /me",
  ]);
});

test("rotated tokens are saved", async () => {
  const { client, saveTokens } = createExpiredClient();
  await client.sendRequest("GET /home", {});
  expect(saveTokens).toHaveBeenCalledWith(NEW_TOKENS);
});

test("a refused refresh signs out", async () => {
  const { client, onRefreshRefused } = createExpiredClient(UNAUTHORIZED);
  await expect(client.sendRequest("GET /home", {})).rejects.toBe(UNAUTHORIZED);
  expect(onRefreshRefused).toHaveBeenCalledOnce();
});

test.each([
  new NetworkError("No answer"),
  new ApiError(500, { code: "internal_error" }),
  new ApiError(429, { code: "rate_limited", retryAfterSeconds: 5 }),
  new ApiError(426, { code: "app_update_required", minVersion: "2.0.0" }),
])("a refresh that fails with %s does not sign out", async (error) => {
  const { client, onRefreshRefused } = createExpiredClient(error);
  await expect(client.sendRequest("GET /home", {})).rejects.toBe(error);
  expect(onRefreshRefused).not.toHaveBeenCalled();
});
