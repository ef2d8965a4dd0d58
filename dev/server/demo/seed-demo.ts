import { addDays, DAY_MS, getStartOfDay, toManilaDay } from "@lending/core/day.ts";
import type { DevServer } from "../dev-server.ts";
import { DEMO_CUSTOMERS } from "./customers.ts";
import { seedOffers } from "./offers.ts";
import { type History, replayHistories } from "./replay-history.ts";
import { registerCustomer } from "./steps/customers.ts";
import { startDemoRaffle } from "./steps/operator.ts";
import { seedStores } from "./stores.ts";

const RAFFLE_START_DAYS_AGO = 30;

/** Fills a newly migrated database. `server` must not be listening: its due work would overtake the history. */
export async function seedDemo({ context, devDb, scheduler }: DevServer): Promise<void> {
  const now = context.clock.now();
  await seedOffers(context.db);
  await seedStores(context.db);
  await startDemoRaffle(context.db, getStartOfDay(addDays(toManilaDay(now), -RAFFLE_START_DAYS_AGO)));
  const historiesByUser = new Map<string, History>();
  for (const customer of DEMO_CUSTOMERS) {
    const registeredAt = new Date(now.getTime() - customer.registeredDaysAgo * DAY_MS);
    const userId = await registerCustomer(context, customer, registeredAt);
    if (customer.history) historiesByUser.set(userId, customer.history);
  }
  await replayHistories({ ...context, devDb }, historiesByUser);
  await scheduler.runDueWork();
}
