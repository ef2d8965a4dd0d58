import { MINUTE_MS } from "@lending/core/day.ts";
import { expect, test, vi } from "vitest";
import { runSimulation } from "../simulation/run-simulation.ts";

const TINY_RUN = { customerCount: 5, monthCount: 6 };

vi.setConfig({ testTimeout: 10 * MINUTE_MS });

test("a short simulation reaches every product and fault with no discrepancy", async () => {
  const { counts } = await runSimulation({ seed: 1, customerCount: 30, monthCount: 14 });
  expect(Object.keys(counts)).toEqual(
    expect.arrayContaining([
      "loans started",
      "purchases made",
      "purchase refunds",
      "deposits created",
      "payments started twice",
      "webhooks delayed",
      "webhooks repeated",
      "webhooks reordered",
      "webhooks dropped",
      "ops.record_payout",
      "offer changes",
      "server outages",
      "requests raced against a copy",
      "checks of ownership",
      "customers deleted",
    ]),
  );
});

test("the books depend on the seed and on nothing else", async () => {
  const run = await runSimulation({ ...TINY_RUN, seed: 2 });
  expect(await runSimulation({ ...TINY_RUN, seed: 2 })).toEqual(run);
  expect((await runSimulation({ ...TINY_RUN, seed: 3 })).digest).not.toBe(run.digest);
});
