import { checkPurchase } from "@lending/core/credit-line/purchase.ts";
import {
  checkLinePayment,
  listLineRepayOptions,
  previewLinePayment,
} from "@lending/core/credit-line/repay.ts";
import { addDays } from "@lending/core/day.ts";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { findDiscrepancies } from "../support/audit.ts";
import { createLineHolder } from "../support/credit-line.ts";
import { createTestWorld } from "../support/test-world.ts";

const scenarioArbitrary = fc.record({
  statementDay: fc.integer({ min: 1, max: 28 }),
  purchases: fc.array(
    fc.record({
      amount: fc.integer({ min: 50_000, max: 3_000_000 }),
      waitDays: fc.integer({ min: 1, max: 50 }),
    }),
    { minLength: 1, maxLength: 4 },
  ),
  customPercent: fc.integer({ min: 1, max: 99 }),
  amountIndex: fc.nat(),
});

function chooseAmount(line, { customPercent, amountIndex }) {
  const amounts = [
    ...listLineRepayOptions(line).map(({ amount }) => amount),
    Math.ceil((line.payoff * customPercent) / 100),
    line.used + 1,
  ];
  const payableAmounts = amounts.filter((amount) => !checkLinePayment(line, amount));
  return payableAmounts[amountIndex % payableAmounts.length];
}

test("a preview from GET /credit-line equals what the server then books", async () => {
  const world = await createTestWorld();
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const luz = await createLineHolder(world, { creditLimit: 250_000, statementDay: scenario.statementDay });
    let { line } = luz;
    for (const { amount, waitDays } of scenario.purchases) {
      if (!checkPurchase(line, amount)) await luz.makePurchase(amount);
      await world.setClock(addDays(line.lineBalance.day, waitDays));
      line = await luz.getLine();
    }
    const amount = chooseAmount(line, scenario);
    const { covered, nextDue, nextStatement, followingStatement, ...figures } = previewLinePayment(
      line,
      amount,
    );

    const { receipt } = await luz.payLine(amount);

    const booked = await luz.getLine();
    expect(receipt.covered).toEqual(covered);
    expect(booked).toMatchObject(figures);
    expect(booked.dues[0] ?? null).toEqual(nextDue);

    await world.setClock(addDays(followingStatement.periodEnd, 1));
    const { used } = await luz.getLine();
    expect(used).toBe(figures.used + nextStatement.interest + followingStatement.interest);
  });

  await fc.assert(property, { seed: 20_270_716, numRuns: 20 });
  expect(await findDiscrepancies(world)).toEqual([]);
});
