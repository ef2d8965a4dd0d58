// Node loads this module, and tests reach its exports through the global `host`.
import { extractText } from "unpdf";
import type { World } from "../../support/world.ts";

export { approveApplication } from "../../support/applications.ts";
export { createLineHolder } from "../../support/credit-line.ts";
export {
  createImage,
  createVerifiedCustomer,
  listPhotoFiles,
  readOtp,
  signIn,
} from "../../support/customers.ts";
export { createStore } from "../../support/stores.ts";
export { startWorld } from "../../support/world.ts";

export const { fetch } = globalThis;

export async function extractPdfText(bytes: Uint8Array) {
  return (await extractText(new Uint8Array(bytes), { mergePages: true })).text;
}

/** Node reconnects after an aborted request, and the server would wait for that connection to time out. */
export function closeWorld(world: World) {
  const { server } = world.server.http;
  server.on("connection", (socket) => socket.destroy());
  server.closeAllConnections();
  return world.close();
}

declare global {
  const host: typeof import("./host.ts");
}
