// The entry point for `startDevServerProcess`: the server and its stand-ins, with no migration or demo data.
import { parseDevConfig } from "@lending/dev-server/dev-config.ts";
import { buildDevServer } from "@lending/dev-server/dev-server.ts";

const config = parseDevConfig(process.env);
const { http } = await buildDevServer(config);
await http.listen({ host: config.host, port: config.port });

// stdin closes when the parent ends, so an aborted run leaves no server behind.
process.stdin.on("close", () => process.exit()).resume();
