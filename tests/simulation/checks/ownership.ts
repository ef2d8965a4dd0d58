import { assertRefusal, type Client } from "../client.ts";
import type { Customer } from "../model/records.ts";
import type { Simulation } from "../simulation.ts";

/** One time in twenty, another customer sends a request that names a row of `owner`. It must not be found. */
export async function probeOwnership(
  { random, customers, countEvent }: Simulation,
  owner: Customer,
  ...request: Parameters<Client["send"]>
) {
  if (!random.drawBoolean(0.05)) return;
  const otherCustomer = random.drawItem(customers);
  if (otherCustomer === owner || otherCustomer.isDeleted) return;
  assertRefusal(await otherCustomer.client.send(...request), "not_found");
  countEvent("checks of ownership");
}
