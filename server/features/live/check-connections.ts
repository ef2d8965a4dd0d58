import type { Context } from "../../context.ts";
import { isAnyOf } from "../../db/bulk.ts";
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
  if (connections.length === 0) return;
  const sessionIds = connections.map((connection) => connection.sessionId);
  try {
    const liveSessions = await db
      .selectFrom("sessions")
      .select("id")
      .where(isAnyOf("id", sessionIds))
      .execute();
    const liveSessionIds = new Set(liveSessions.map((session) => session.id));
    for (const { socket, sessionId } of connections) {
      if (!liveSessionIds.has(sessionId)) socket.close(CLOSE_CODES.unauthorized);
    }
  } catch (error) {
    logger.warn({ err: error }, "Failed to check the sessions of open sockets");
  }
}

/** Recovers from the loss of events while LISTEN was disconnected. */
export async function resynchronizeConnections(context: Context, connections: Connection[]): Promise<void> {
  await closeEndedSessions(context, connections);
  for (const { socket } of connections) sendMessage(socket, { type: "ready" });
}
