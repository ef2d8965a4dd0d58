import assert from "node:assert/strict";
import { inspect } from "node:util";
import { parseDevConfig } from "@lending/dev-server/dev-config.ts";
import { buildServer, type Server } from "@lending/server/build-server.ts";
import type { Ports } from "@lending/server/ports.ts";

export type ServerHost = Awaited<ReturnType<typeof startServerHost>>;

/** The real server, in this process. It never listens, so due work runs only when the simulation calls for it. */
export async function startServerHost(databaseUrl: string, ports: Ports) {
  const config = parseDevConfig({ DATABASE_URL: databaseUrl });
  const loggedErrors: unknown[] = [];
  let server: Server | undefined;

  async function start() {
    server = await buildServer(ports, config);
    // Due work logs a failure and carries on, so the log is the only place to see one.
    server.context.logger.error = (...entry: unknown[]) => void loggedErrors.push(entry);
  }

  async function stop() {
    await server?.http.close();
    server = undefined;
  }

  function getServer() {
    assert(server, "A task used the server while it was off");
    return server;
  }

  function assertNoErrorLogged() {
    assert(loggedErrors.length === 0, `The server logged ${inspect(loggedErrors[0])}`);
  }

  await start();
  return {
    assertNoErrorLogged,
    start,
    stop,
    getServer,
    runDueWork: async () => {
      await getServer().scheduler.runDueWork();
      assertNoErrorLogged();
    },
    [Symbol.asyncDispose]: stop,
  };
}
