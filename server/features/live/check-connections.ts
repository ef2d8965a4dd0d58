import type { Context } from "../../context.ts";
import { hasSession } from "../auth/session-lookup.ts";
import { CLOSE_CODES, type Connection, sendMessage } from "./connections.ts";

/** Terminates each socket that has not answered the previous ping, and pings the others. */
export function sendHeartbeats(connections: Connection[]): void {
  for (const connection of connections) {
    if (connection.isAwaitingPong) connection.socket.terminate();
    else connection.socket.ping();
    connection.isAwaitingPong = true;
  }
}

/** Covers a `session` event that never reached this server. After a failure, the next heartbeat checks again. */
export async function closeEndedSessions({ db, logger }: Context, connections: Connection[]): Promise<void> {
  const checks = connections.map(async ({ socket, sessionId }) => {
    if (!(await hasSession(db, sessionId))) socket.close(CLOSE_CODES.unauthorized);
  });
  try {
    await Promise.all(checks);
  } catch (error) {
    logger.warn({ err: error }, "Failed to check the sessions of open sockets");
  }
}

/** Recovers from the loss of events while LISTEN was disconnected. */
export async function resynchronizeConnections(context: Context, connections: Connection[]): Promise<void> {
  await closeEndedSessions(context, connections);
  for (const { socket } of connections) sendMessage(socket, { type: "ready" });
}
