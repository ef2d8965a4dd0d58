import websocket, { type WebSocket } from "@fastify/websocket";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import type { Context } from "../../context.ts";
import { subscribeToChannel } from "../../db/listen.ts";
import { type CustomerEvent, LIVE_CHANNEL } from "../../db/live-events.ts";
import { acceptSocket } from "./accept-socket.ts";
import { closeEndedSessions, resynchronizeConnections, sendHeartbeats } from "./check-connections.ts";
import { type ConnectionRegistry, deliverEvent, listConnections } from "./connections.ts";

/** Under the 60-second idle timeout that is usual for proxies. */
const HEARTBEAT_INTERVAL_MS = 30_000;

/** `closeTimeout` keeps a client that ignores the close handshake from delaying shutdown. */
const SOCKET_OPTIONS = { maxPayload: 1024, closeTimeout: 2000 };

export async function addLiveRoutes(server: FastifyInstance, context: Context): Promise<void> {
  const registry: ConnectionRegistry = new Map();

  await server.register(websocket, { options: SOCKET_OPTIONS });
  server.get("/live", { websocket: true, preHandler: detachResponse }, (socket) => {
    replaceErrorListener(socket);
    acceptSocket(context, registry, socket);
  });

  const subscription = await subscribeToChannel(context, LIVE_CHANNEL, {
    onPayload: (payload) => deliverPayload(context, registry, payload),
    onConnect: () => void resynchronizeConnections(context, listConnections(registry)),
  });
  const heartbeatTimer = setInterval(() => {
    const connections = listConnections(registry);
    sendHeartbeats(connections);
    void closeEndedSessions(context, connections);
  }, HEARTBEAT_INTERVAL_MS);

  server.addHook("onClose", async () => {
    clearInterval(heartbeatTimer);
    await subscription.close();
  });
}

/** An open socket would otherwise retain its upgrade request and response, which are most of its memory. */
async function detachResponse(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  if (request.ws) reply.raw.detachSocket(request.socket);
}

/** The plugin's listener also retains the request, and logs a client's protocol violation as a server error. */
function replaceErrorListener(socket: WebSocket): void {
  socket.removeAllListeners("error").on("error", () => socket.terminate());
}

/** Any database role can NOTIFY, so a malformed payload must not end the process. */
function deliverPayload({ logger }: Context, registry: ConnectionRegistry, payload: string): void {
  try {
    const events: CustomerEvent[] = JSON.parse(payload);
    for (const event of events) deliverEvent(registry, event);
  } catch {
    logger.warn({ channel: LIVE_CHANNEL }, "Ignored a malformed NOTIFY payload");
  }
}
