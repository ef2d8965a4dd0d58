import type { Tokens } from "@lending/core/api/auth.ts";
import { SECOND_MS } from "@lending/core/day.ts";
import { jwtDecode } from "jwt-decode";
import { findRefusal } from "./errors.ts";
import type { SendRequest } from "./route-types.ts";
import type { Transport } from "./transport.ts";

export interface CustomerClient {
  sendRequest: SendRequest;
  getTokens: () => Tokens;
  /** Refreshes an expired token first, which spares each request of a launch its 401. */
  getAccessToken: () => Promise<string>;
  /** Does nothing if `rejectedAccessToken` has been replaced already. Concurrent calls share one request. */
  refreshTokens: (rejectedAccessToken: string) => Promise<void>;
}

interface CustomerClientOptions {
  transport: Transport;
  initialTokens: Tokens;
  saveTokens: (tokens: Tokens) => Promise<void>;
  /** In epoch milliseconds. */
  getServerTime: () => number;
  /** The server has ended this sign-in. A refresh that fails in any other way does not call this. */
  onRefreshRefused: () => void;
}

/** Sends one customer's requests. Each sign-in has its own client, so a late retry cannot act as the next customer. */
export function createCustomerClient({
  transport,
  initialTokens,
  saveTokens,
  getServerTime,
  onRefreshRefused,
}: CustomerClientOptions): CustomerClient {
  let tokens = initialTokens;
  let pendingRefresh: Promise<void> | undefined;

  async function rotateTokens(): Promise<void> {
    try {
      const newTokens = await transport("POST /auth/refresh", {
        body: { refreshToken: tokens.refreshToken },
      });
      // Saved before use: after a restart, a refresh token whose successor was used would end the sign-in.
      await saveTokens(newTokens);
      tokens = newTokens;
    } catch (error) {
      if (findRefusal(error, "unauthorized")) onRefreshRefused();
      throw error;
    } finally {
      pendingRefresh = undefined;
    }
  }

  async function refreshTokens(rejectedAccessToken: string): Promise<void> {
    if (rejectedAccessToken !== tokens.accessToken) return;
    pendingRefresh ??= rotateTokens();
    await pendingRefresh;
  }

  async function getAccessToken(): Promise<string> {
    const expiresAt = jwtDecode<{ exp: number }>(tokens.accessToken).exp * SECOND_MS;
    if (getServerTime() >= expiresAt) await refreshTokens(tokens.accessToken);
    return tokens.accessToken;
  }

  const sendRequest: SendRequest = async (route, input) => {
    const accessToken = await getAccessToken();
    try {
      return await transport(route, input, accessToken);
    } catch (error) {
      if (!findRefusal(error, "unauthorized")) throw error;
      await refreshTokens(accessToken);
      return transport(route, input, tokens.accessToken);
    }
  };

  return { sendRequest, getTokens: () => tokens, getAccessToken, refreshTokens };
}
