import { once } from "node:events";
import { request as startRequest } from "node:http";
import { json } from "node:stream/consumers";

/**
 * Sends only the headers of a request whose body has `byteCount` bytes, and returns the JSON response.
 * Sending an oversized body would race with the server, which closes the connection after refusing it.
 */
export async function announceBody(url: string, method: string, credential: string, byteCount: number) {
  const request = startRequest(url, {
    method,
    headers: {
      authorization: `Bearer ${credential}`,
      "content-type": "application/json",
      "content-length": byteCount,
    },
  });
  request.flushHeaders();
  const [response] = await once(request, "response");
  return json(response).finally(() => request.destroy());
}
