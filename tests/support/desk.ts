import { listDemoStores } from "@lending/dev-server/demo/stores.ts";
import { importStores } from "@lending/server/features/stores/import-stores.ts";
import type { World } from "./world.ts";

/** Imports only the demo stores that the desk's till and scenarios use, which is quicker than importing all. */
export function importDeskStores(world: World) {
  return importStores(
    world.db,
    listDemoStores().filter((store) => store.city === "Parañaque City"),
  );
}

/** Posts what one of the desk's buttons posts. Returns the body: `{message}`, or the problem JSON of a refusal. */
export async function runDeskAction(world: World, action: string, fields: Record<string, string> = {}) {
  return (await world.api.send("POST", `/dev/desk/${action}`, fields)).body;
}

/** Makes a customer in an acceptance check's starting state, and returns their number. Needs `importDeskStores`. */
export async function setUpCheck(world: World, checkNumber: number) {
  const { message } = await world.api.post(`/dev/desk/set_up_check_${checkNumber}`, {});
  return /Sign in with ([+\d ]+)\./.exec(message)![1];
}
