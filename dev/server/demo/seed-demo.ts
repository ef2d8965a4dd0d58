import type { DevServer } from "../dev-server.ts";
import { seedOffers } from "./offers.ts";

/** The numbers that the dev server prints at start-up. */
export const DEMO_CUSTOMERS: { phone: string; description: string }[] = [];

/** Fills a newly migrated database. `server` is not listening, so due work runs only when it is called. */
export async function seedDemo(server: DevServer): Promise<void> {
  await seedOffers(server.context.db);
}
