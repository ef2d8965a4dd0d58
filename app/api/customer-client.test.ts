import { expect, test, vi } from "vitest";
import { createCustomerClient } from "./customer-client.ts";
import { ApiError, NetworkError } from "./errors.ts";

const UNAUTHORIZED = new ApiError(401, { code: "unauthorized" });
const NEW_TOKENS = { accessToken: "new-access", refreshToken: "new-refresh" };

/** A client whose access token has expired. */
function createExpiredClient(refreshError?) {
  const refresh = vi.fn(() => (refreshError ? Promise.reject(refreshError) : Promise.resolve(NEW_TOKENS)));
  const saveTokens = vi.fn();
  const onRefreshRefused = vi.fn();
  async function transport(route, _input, accessToken) {
    if (route === "POST /auth/refresh") return refresh();
    if (accessToken !== NEW_TOKENS.accessToken) throw UNAUTHORIZED;
    return "response";
  }
  const initialTokens = { accessToken: "old-access", refreshToken: "old-refresh" };
  const client = createCustomerClient({ transport, initialTokens, saveTokens, onRefreshRefused });
  return { client, refresh, saveTokens, onRefreshRefused };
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
  await client.refreshTokens("old-access");
  expect(refresh).toHaveBeenCalledOnce();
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
