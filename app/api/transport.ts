import type { RouteKey } from "@lending/core/api/routes.ts";
import { SECOND_MS } from "@lending/core/day.ts";
import { ApiError, NetworkError } from "./errors.ts";
import type { Bytes, RequestInput, RequestParts, ResponseBody } from "./route-types.ts";
import type { ClockSample } from "./server-clock.ts";

const TIMEOUT_MS = 20 * SECOND_MS;
const FILE_TIMEOUT_MS = 90 * SECOND_MS;

export type Transport = <Key extends RouteKey>(
  route: Key,
  input: RequestInput<Key>,
  accessToken?: string,
) => Promise<ResponseBody<Key>>;

interface TransportOptions {
  apiUrl: string;
  appVersion: string;
  /** Called for every answer of the server, including a refusal. */
  onResponse: (sample: ClockSample) => void;
  onError: (error: ApiError | NetworkError) => void;
}

/** Sends one request. It rejects with an `ApiError` or a `NetworkError`, and never retries. */
export function createTransport({ apiUrl, appVersion, onResponse, onError }: TransportOptions): Transport {
  return async (route, input, accessToken) => {
    const [method, pathPattern = ""] = route.split(" ");
    const isFileTransfer = isBytes(input.body) || pathPattern.endsWith(".pdf");
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), isFileTransfer ? FILE_TIMEOUT_MS : TIMEOUT_MS);
    const sentAt = Date.now();
    try {
      const response = await fetch(apiUrl + buildPath(pathPattern, input), {
        method,
        headers: buildHeaders(input, appVersion, accessToken),
        body: isBytes(input.body) ? input.body : JSON.stringify(input.body),
        signal: abortController.signal,
      });
      const serverTime = response.headers.get("x-server-time");
      if (serverTime === null) throw new Error("Missing x-server-time: a proxy or captive portal answered");
      onResponse({ serverTime: Date.parse(serverTime), sentAt, receivedAt: Date.now() });
      if (!response.ok) throw new ApiError(response.status, await response.json());
      if (response.status === 204) return undefined;
      return pathPattern.endsWith(".pdf")
        ? new Uint8Array(await response.arrayBuffer())
        : await response.json();
    } catch (cause) {
      const error = cause instanceof ApiError ? cause : new NetworkError(`${route} got no answer`, { cause });
      onError(error);
      throw error;
    } finally {
      clearTimeout(timer);
    }
  };
}

function isBytes(body: unknown): body is Bytes {
  return body instanceof Uint8Array;
}

function buildPath(pathPattern: string, { params = {}, query = {} }: RequestParts): string {
  let path = pathPattern;
  for (const [name, value] of Object.entries(params))
    path = path.replace(`:${name}`, encodeURIComponent(value));
  const search = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join("&");
  return search ? `${path}?${search}` : path;
}

function buildHeaders(
  { body, idempotencyKey }: RequestParts,
  appVersion: string,
  accessToken: string | undefined,
): Record<string, string> {
  return {
    "x-app-version": appVersion,
    ...(body !== undefined && { "content-type": isBytes(body) ? "image/jpeg" : "application/json" }),
    ...(idempotencyKey && { "idempotency-key": idempotencyKey }),
    ...(accessToken && { authorization: `Bearer ${accessToken}` }),
  };
}
