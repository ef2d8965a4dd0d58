import assert from "node:assert/strict";
import type { Simulation } from "./simulation.ts";

type Method = "GET" | "POST" | "PUT" | "DELETE";
export type Client = ReturnType<typeof createClient>;
export type Response = Awaited<ReturnType<Client["send"]>>;

/** Injects requests, with no socket. `send` fails on a 5xx, and the other methods on anything but a 2xx. */
export function createClient(simulation: Simulation, getCredential?: () => string | Promise<string>) {
  async function send(method: Method, url: string, body?: object, headers: Record<string, string> = {}) {
    const authorization = getCredential && { authorization: `Bearer ${await getCredential()}` };
    const { http } = simulation.host.getServer();
    const reply = await http.inject({ method, url, body, headers: { ...authorization, ...headers } });
    const description = `${method} ${url} answered ${reply.statusCode}: ${reply.body}`;
    simulation.countEvent("requests");
    simulation.host.assertNoErrorLogged();
    assert(reply.statusCode < 500, description);
    return { isSuccess: reply.statusCode < 300, body: reply.body && reply.json(), description };
  }

  function createMethod(method: Method) {
    return async (url: string, body?: object, headers?: Record<string, string>) =>
      assertSuccess(await send(method, url, body, headers));
  }

  return { send, get: createMethod("GET"), post: createMethod("POST"), put: createMethod("PUT") };
}

/** Returns the body. */
export function assertSuccess(response: Response) {
  assert(response.isSuccess, response.description);
  return response.body;
}

export function assertRefusal(response: Response, ...expectedCodes: string[]) {
  assert(
    !response.isSuccess && expectedCodes.includes(response.body.code),
    `Expected the refusal ${expectedCodes.join(" or ")}, but ${response.description}`,
  );
}

/**
 * Sends a request that can succeed only once. One time in five it races a copy, which must not succeed too.
 * Returns the successful response, if there is one.
 */
export async function sendOnceOnlyRequest(simulation: Simulation, sendRequest: () => Promise<Response>) {
  if (!simulation.random.drawBoolean(0.2)) return sendRequest();
  const [first, second] = await Promise.all([sendRequest(), sendRequest()]);
  assert(!(first.isSuccess && second.isSuccess), `Both copies of a request succeeded: ${first.description}`);
  simulation.countEvent("requests raced against a copy");
  return first.isSuccess ? first : second;
}
