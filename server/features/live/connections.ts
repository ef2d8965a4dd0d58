import type { WebSocket } from "@fastify/websocket";
import type { LiveMessage } from "@lending/core/api/live.ts";
import type { CustomerEvent } from "../../db/live-events.ts";
import type { CustomerPrincipal } from "../../http/authentication.ts";

export interface Connection extends CustomerPrincipal {
  socket: WebSocket;
  isAwaitingPong: boolean;
}

/** This server's authenticated sockets by user id, oldest first. */
export type ConnectionRegistry = Map<string, Set<Connection>>;

/** 4000 plus the equivalent HTTP status. */
export const CLOSE_CODES = {
  badRequest: 4400,
  unauthorized: 4401,
  timeout: 4408,
  tooManySockets: 4429,
} as const;

const MAX_SOCKETS_PER_CUSTOMER = 10;
const MAX_BUFFERED_BYTES = 16 * 1024;

/** At the limit the oldest socket is closed, because a phone that lost its signal leaves a dead one behind. */
export function addConnection(registry: ConnectionRegistry, connection: Connection): void {
  const connections = registry.get(connection.userId) ?? new Set();
  registry.set(connection.userId, connections.add(connection));
  connection.socket.once("close", () => removeConnection(registry, connection));
  const [oldestConnection] = connections;
  if (oldestConnection && connections.size > MAX_SOCKETS_PER_CUSTOMER) {
    removeConnection(registry, oldestConnection);
    oldestConnection.socket.close(CLOSE_CODES.tooManySockets);
  }
}

export function listConnections(registry: ConnectionRegistry): Connection[] {
  return [...registry.values()].flatMap((connections) => [...connections]);
}

export function deliverEvent(
  registry: ConnectionRegistry,
  { userId, type, id, status }: CustomerEvent,
): void {
  for (const { socket, sessionId } of registry.get(userId) ?? []) {
    if (type !== "session") sendMessage(socket, { type, id, status });
    else if (id === sessionId) socket.close(CLOSE_CODES.unauthorized);
  }
}

export function sendMessage(socket: WebSocket, message: LiveMessage): void {
  socket.send(JSON.stringify(message));
  enforceBufferLimit(socket);
}

/** Terminates a client that does not read. It loses nothing, because the app reads again on reconnecting. */
export function enforceBufferLimit(socket: WebSocket): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
}

function removeConnection(registry: ConnectionRegistry, connection: Connection): void {
  const connections = registry.get(connection.userId);
  connections?.delete(connection);
  if (connections?.size === 0) registry.delete(connection.userId);
}
