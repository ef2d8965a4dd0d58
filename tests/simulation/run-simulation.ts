import { addMonths, DAY_MS, getStartOfDay, toDay } from "@lending/core/day.ts";
import { createMigratedDatabase, dropDatabase, generateScratchUrl } from "@lending/dev-server/databases.ts";
import { seedOffers } from "@lending/dev-server/demo/offers.ts";
import { connectDatabase } from "@lending/server/db/database.ts";
import { BASE_DATABASE_URL } from "../support/environment.ts";
import { createEventCounter } from "../support/event-counter.ts";
import { createRandom } from "../support/random.ts";
import { runCustomer } from "./actors/customer.ts";
import { runOfferChanges, startRaffle } from "./actors/offers.ts";
import { runDeletedCustomerPayouts } from "./actors/payouts.ts";
import { MAX_RESULT_DELAY_MS } from "./actors/provider.ts";
import { runOutages, runPeriodicDueWork } from "./actors/server.ts";
import { openStores } from "./actors/store.ts";
import { checkFinalBooks, runMonthlyChecks } from "./checks/books.ts";
import { computeDigest } from "./checks/digest.ts";
import { startServerHost } from "./server-host.ts";
import type { Simulation } from "./simulation.ts";
import { createStandIns } from "./stand-ins.ts";
import { createTimeline } from "./timeline.ts";

interface SimulationOptions {
  seed: number;
  customerCount: number;
  monthCount: number;
}

const FIRST_DAY = toDay("2027-01-01");
const DEMO_CASHBACK_RATE = "0.01";

/** Rejects at the first discrepancy. Resolves to the event counts and a digest of the final books. */
export async function runSimulation(options: SimulationOptions) {
  await using resources = new AsyncDisposableStack();
  const simulation = await createSimulation(options, resources);
  const { timeline } = simulation;
  await seedOffers(simulation.db);
  await openStores(simulation);

  const actors = [
    startRaffle,
    runOfferChanges,
    runDeletedCustomerPayouts,
    runPeriodicDueWork,
    runOutages,
    runMonthlyChecks,
  ];
  for (const runActor of actors) timeline.spawnTask(() => runActor(simulation));
  for (let index = 0; index < options.customerCount; index++) {
    timeline.spawnTask(() => runCustomer(simulation, index));
  }
  // The margin covers a last payment that an outage postponed and that was then paid slowly.
  await timeline.runUntil(simulation.activityEndMs + MAX_RESULT_DELAY_MS + 20 * DAY_MS);
  await checkFinalBooks(simulation);
  return { counts: simulation.counts, digest: await computeDigest(simulation.db) };
}

async function createSimulation(
  { seed, monthCount }: SimulationOptions,
  resources: AsyncDisposableStack,
): Promise<Simulation> {
  const databaseUrl = resources.adopt(generateScratchUrl(BASE_DATABASE_URL), dropDatabase);
  await createMigratedDatabase(databaseUrl);
  const operatorUrl = new URL(databaseUrl);
  operatorUrl.searchParams.set("options", "--role=lending_operator");
  const timeline = createTimeline(getStartOfDay(FIRST_DAY).getTime());
  const { ports, ...standInState } = createStandIns(timeline);
  return {
    ...createEventCounter(),
    ...standInState,
    random: createRandom(seed),
    timeline,
    host: resources.use(await startServerHost(databaseUrl, ports)),
    db: resources.use(connectDatabase(databaseUrl, 1)),
    operatorDb: resources.use(connectDatabase(operatorUrl.href, 1)),
    stores: [],
    customers: [],
    cashbackRate: DEMO_CASHBACK_RATE,
    activityEndMs: getStartOfDay(addMonths(FIRST_DAY, monthCount)).getTime(),
  };
}
