import { DAY_MS } from "@lending/core/day.ts";
import { sql } from "kysely";
import { z } from "zod";
import { registerCustomer } from "../../demo/steps/customers.ts";
import { RAFFLE_DURATION_DAYS } from "../../demo/steps/operator.ts";
import { addAction } from "../action.ts";
import type { DeskServer } from "../desk-server.ts";
import { type Scenario, SCENARIOS } from "../scenarios.ts";

/** Reserved for fiction in the North American numbering plan. */
const FOREIGN_PHONE = "+1 202 555 0143";

/** Before any backdated step, and before a running demo raffle began, so that registering earns no entry. */
const REGISTERED_DAYS_AGO = RAFFLE_DURATION_DAYS + 2;

export function addScenarioActions(server: DeskServer): void {
  for (const scenario of SCENARIOS) {
    addAction(server.http, `set_up_check_${scenario.checkNumber}`, z.object({}), async () => {
      const phone = scenario.isForeignNumber ? FOREIGN_PHONE : await createScenarioCustomer(server, scenario);
      return `Sign in with ${phone}. ${scenario.instructions}`;
    });
  }
}

/** Returns the customer's number: 0900, the check's number, and a serial number. */
async function createScenarioCustomer(
  { context, devDb, scheduler }: DeskServer,
  scenario: Scenario,
): Promise<string> {
  const { serialNumber } = await devDb
    .selectNoFrom(sql<number>`nextval('dev.scenario_numbers')`.as("serialNumber"))
    .executeTakeFirstOrThrow();
  const phone = `0900 ${String(scenario.checkNumber).padStart(3, "0")} ${String(serialNumber).padStart(4, "0")}`;
  const profile = { fullName: `Subok ${serialNumber} (check ${scenario.checkNumber})` };
  const registeredAt = new Date(context.clock.now().getTime() - REGISTERED_DAYS_AGO * DAY_MS);
  const userId = await registerCustomer(context, { phone, profile, kycStatus: "verified" }, registeredAt);
  await scenario.prepareCustomer?.({ ...context, devDb, userId });
  await scheduler.runDueWork();
  return phone;
}
