import { once } from "node:events";
import { type ClientOptions, WebSocket } from "ws";

const MESSAGE_TIMEOUT_MS = 20_000;

/** Opens `/live` without authenticating. `closed` resolves to the close code. */
export async function openSocket({ url }: { url: string }, options?: ClientOptions) {
  const socket = new WebSocket(`${url}/live`, options);
  const messages: Record<string, string>[] = [];
  socket.on("message", (message: Buffer) => messages.push(JSON.parse(message.toString())));
  const closed = new Promise<number>((resolve) => socket.once("close", resolve));
  await once(socket, "open");

  /** The first message, past or future, that has all of `expectedFields`. */
  async function waitForMessage(expectedFields: Record<string, string>) {
    const signal = AbortSignal.timeout(MESSAGE_TIMEOUT_MS);
    const isMatch = (message: Record<string, string>) =>
      Object.entries(expectedFields).every(([key, value]) => message[key] === value);
    while (!messages.some(isMatch)) await once(socket, "message", { signal });
    return messages.find(isMatch)!;
  }

  return { socket, messages, closed, waitForMessage };
}

/** Resolves once the server has answered `ready`. The socket closes with the server. */
export async function connectLive(
  server: { url: string },
  customer: { getAccessToken: () => string },
  options?: ClientOptions,
) {
  const live = await openSocket(server, options);
  live.socket.send(JSON.stringify({ token: customer.getAccessToken() }));
  await live.waitForMessage({ type: "ready" });
  return live;
}
