import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";
import { findFreePort } from "./server-process.ts";

/** A TCP proxy to PostgreSQL. A server that connects through it can lose its database without affecting others. */
export async function startDatabaseProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const port = await findFreePort();
  const sockets = new Set<Socket>();
  const listener = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(Number(target.port || 5432), target.hostname), socket, () =>
      sockets.delete(socket),
    );
  });

  async function start() {
    await once(listener.listen(Number(port), "127.0.0.1"), "listening");
  }

  /** Drops the open connections and refuses new ones, until `start`. */
  function stop() {
    listener.close();
    for (const socket of sockets) socket.destroy();
  }

  /** Keeps the open connections open and forwards nothing more from them, as a failed network does. */
  function stallConnections() {
    for (const socket of sockets) socket.unpipe();
  }

  await start();
  return {
    databaseUrl: Object.assign(new URL(targetUrl), { hostname: "127.0.0.1", port }).href,
    start,
    stop,
    stallConnections,
  };
}
