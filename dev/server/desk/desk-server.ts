import type { Server } from "@lending/server/build-server.ts";
import type { DevDatabase } from "../dev-database.ts";

export interface DeskServer extends Server {
  devDb: DevDatabase;
}
