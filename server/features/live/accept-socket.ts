import type { WebSocket } from "@fastify/websocket";
import { z } from "zod";
import type { Context } from "../../context.ts";
import { authenticateCustomer } from "../auth/authenticate-customer.ts";
import { closeEndedSessions } from "./check-connections.ts";
import {
  addConnection,
  CLOSE_CODES,
  type ConnectionRegistry,
  enforceBufferLimit,
  sendMessage,
} from "./connections.ts";

const AUTHENTICATION_TIMEOUT_MS = 10_000;

const firstMessageSchema = z.object({ token: z.string() });

/** A client sends exactly one message, `{token}`. The token is not in the URL, which proxies log. */
export function acceptSocket(context: Context, registry: ConnectionRegistry, socket: WebSocket): void {
  const authenticationTimer = setTimeout(() => socket.close(CLOSE_CODES.timeout), AUTHENTICATION_TIMEOUT_MS);
  socket.once("close", () => clearTimeout(authenticationTimer));
  // Each ping queues a pong.
  socket.on("ping", () => enforceBufferLimit(socket));
  socket.once("message", (message: Buffer) => {
    clearTimeout(authenticationTimer);
    socket.once("message", () => socket.close(CLOSE_CODES.badRequest));
    authenticateSocket(context, registry, socket, message).catch((error: unknown) => {
      context.logger.warn({ err: error }, "Failed to authenticate a socket");
      socket.terminate();
    });
  });
}

async function authenticateSocket(
  context: Context,
  registry: ConnectionRegistry,
  socket: WebSocket,
  message: Buffer,
): Promise<void> {
  const token = parseToken(message);
  if (token === undefined) return socket.close(CLOSE_CODES.badRequest);
  const principal = await authenticateCustomer(context, token);
  if (!principal) return socket.close(CLOSE_CODES.unauthorized);
  if (socket.readyState !== socket.OPEN) return;

  const connection = { ...principal, socket, isAwaitingPong: false };
  socket.on("pong", () => (connection.isAwaitingPong = false));
  addConnection(registry, connection);
  sendMessage(socket, { type: "ready" });
  // A sign-out during authentication was announced before this socket was registered.
  await closeEndedSessions(context, [connection]);
}

function parseToken(message: Buffer): string | undefined {
  try {
    return firstMessageSchema.parse(JSON.parse(message.toString())).token;
  } catch {
    return undefined;
  }
}
