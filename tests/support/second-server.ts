import { buildDevServer } from "@lending/dev-server/dev-server.ts";
import { onTestFinished } from "vitest";
import { createApiClient } from "./api-client.ts";
import type { World } from "./world.ts";

/** Another server in this process, on the world's database and file store. Its clock starts at the world's time. */
export async function startSecondServer(world: World) {
  const { http } = await buildDevServer(world.config);
  onTestFinished(() => http.close());
  const url = await http.listen({ host: "127.0.0.1", port: 0 });
  return { url, api: createApiClient(url) };
}
