import { randomUUID } from "node:crypto";

export type ApiClient = ReturnType<typeof createApiClient>;

/**
 * `get`, `post`, `put`, `patch` and `delete` return the body, and throw unless the status is 2xx.
 * `send` returns the status, headers and body of any response.
 */
export function createApiClient(baseUrl: string, getCredential?: () => string | Promise<string>) {
  async function send(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const isBinary = body instanceof Uint8Array;
    const response = await fetch(baseUrl + path, {
      method,
      body: isBinary ? body : JSON.stringify(body),
      headers: {
        ...(body !== undefined && { "content-type": isBinary ? "image/jpeg" : "application/json" }),
        ...(method === "POST" && { "idempotency-key": randomUUID() }),
        ...(getCredential && { authorization: `Bearer ${await getCredential()}` }),
        ...headers,
      },
    });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  }

  function createMethod(method: string) {
    return async (path: string, body?: unknown, headers?: Record<string, string>) => {
      const response = await send(method, path, body, headers);
      if (response.status >= 300) {
        throw new Error(`${method} ${path} answered ${response.status}: ${JSON.stringify(response.body)}`);
      }
      return response.body;
    };
  }

  return {
    send,
    get: createMethod("GET"),
    post: createMethod("POST"),
    put: createMethod("PUT"),
    patch: createMethod("PATCH"),
    delete: createMethod("DELETE"),
  };
}

async function readBody(response: Response) {
  const contentType = response.headers.get("content-type") ?? "";
  if (contentType.includes("pdf")) return Buffer.from(await response.arrayBuffer());
  const text = await response.text();
  return contentType.includes("json") ? JSON.parse(text) : text;
}
