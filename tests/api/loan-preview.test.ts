import { addDays, toManilaDay } from "@lending/core/day.ts";
import { previewLoanPayment } from "@lending/core/loan/preview.ts";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { MOTO_LOAN_REQUEST, PRODUCT_LOAN_REQUEST } from "../support/applications.ts";
import { findDiscrepancies } from "../support/audit.ts";
import { type Borrower, createBorrower } from "../support/loans.ts";
import { createTestWorld } from "../support/test-world.ts";

const requestArbitrary = fc.constantFrom(PRODUCT_LOAN_REQUEST, MOTO_LOAN_REQUEST);
const stepsArbitrary = fc.array(
  fc.record({ delayDayCount: fc.integer({ min: 1, max: 70 }), percent: fc.integer({ min: 1, max: 60 }) }),
  { minLength: 3, maxLength: 6 },
);

async function assertPreviewIsBooked({ getLoan, payLoan }: Borrower, today, amount) {
  const before = await getLoan();
  const preview = previewLoanPayment(before, before.payments, today, amount);
  const { receipt } = await payLoan(amount);
  const after = await getLoan();
  expect(preview).toMatchObject({
    covered: receipt.covered,
    nextDue: receipt.nextDue,
    outstanding: after.outstanding,
    payoff: after.payoff,
    closesLoan: after.status === "paid",
  });
}

test("a preview computed from a loan's response equals what the server then books", async () => {
  const world = await createTestWorld();
  const property = fc.asyncProperty(requestArbitrary, stepsArbitrary, async (request, steps) => {
    const borrower = await createBorrower(world, request);
    for (const { delayDayCount, percent } of steps) {
      const today = addDays(toManilaDay(world.server.clock.now()), delayDayCount);
      await world.setClock(today);
      const { principal, payoff } = await borrower.getLoan();
      if (payoff === 0) break;
      await assertPreviewIsBooked(borrower, today, Math.min(payoff, (principal * percent) / 100));
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 10 });
  expect(await findDiscrepancies(world)).toEqual([]);
});
