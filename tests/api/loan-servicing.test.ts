import { expect, test } from "vitest";
import { findDiscrepancies } from "../support/audit.ts";
import { createBorrower } from "../support/loans.ts";
import { reportOutcome } from "../support/payments.ts";
import { createTestWorld } from "../support/test-world.ts";

/** The first installment is late, with a penalty of ₱106.00. */
async function createOverdueLoan() {
  const world = await createTestWorld();
  const borrower = await createBorrower(world);
  const { loan, store, confirmation } = borrower;
  await world.setClock("2027-02-20");
  return {
    world,
    ...borrower,
    waivePenalty: (seq, note = "Typhoon") =>
      world.runSql("select ops.waive_penalty($1, $2, $3)", [loan.id, seq, note]),
    writeOffLoan: (loanId = loan.id) =>
      world.runSql("select ops.write_off_loan($1, 'Unreachable')", [loanId]),
    refundSale: () => store.api.post("/pos/refunds", { confirmationId: confirmation.id, amount: 12_000_00 }),
  };
}

test("a waiver removes the penalty", async () => {
  const { world, getLoan, waivePenalty } = await createOverdueLoan();
  await waivePenalty(1);
  expect(await getLoan()).toMatchObject({ totalDue: 2_120_00, waivedSeqs: [1] });
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("the operator sees each installment's penalty in pesos", async () => {
  const { world } = await createOverdueLoan();
  expect(await world.runSql("select seq, penalty from ops.installments where penalty > 0")).toEqual([
    { seq: 1, penalty: "106" },
  ]);
});

test("each mistake in a waiver is refused with what to do instead", async () => {
  const { waivePenalty } = await createOverdueLoan();
  await expect(waivePenalty(2)).rejects.toThrow("Give the seq of one that has");
  await expect(waivePenalty(1, " ")).rejects.toThrow("note is empty");
  await waivePenalty(1);
  await expect(waivePenalty(1)).rejects.toThrow("already waived");
});

test("a written-off loan earns no new penalty", async () => {
  const { world, getLoan, writeOffLoan } = await createOverdueLoan();
  await writeOffLoan();
  await world.setClock("2027-09-01");
  expect(await getLoan()).toMatchObject({
    status: "written_off",
    writtenOffOn: "2027-02-20",
    payoff: 12_826_00,
  });
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("a written-off loan still takes payments", async () => {
  const { world, getLoan, payLoan, writeOffLoan } = await createOverdueLoan();
  await writeOffLoan();
  await payLoan(826_00);
  expect(await getLoan()).toMatchObject({ status: "written_off", outstanding: 12_000_00 });
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("each mistake in a write-off is refused with what to do instead", async () => {
  const { writeOffLoan } = await createOverdueLoan();
  await expect(writeOffLoan(null)).rejects.toThrow("No loan has the id");
  await writeOffLoan();
  await expect(writeOffLoan()).rejects.toThrow("Give the id of an active or overdue loan");
});

test("a refund cancels the loan, and all that was paid is owed back", async () => {
  const { world, customer, getLoan, payLoan, refundSale } = await createOverdueLoan();
  await payLoan(2_226_00);
  await refundSale();
  expect(await getLoan()).toMatchObject({ status: "cancelled", outstanding: 0, payoff: 0 });
  expect(await customer.api.get("/home")).toMatchObject({ owedToYou: 2_226_00 });
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("a payment that succeeds after a refund is owed back", async () => {
  const { world, customer, startPayment, refundSale } = await createOverdueLoan();
  const repayment = await startPayment(500_00);
  await refundSale();
  await reportOutcome(world, repayment, "succeeded");
  expect(await customer.api.get("/home")).toMatchObject({ owedToYou: 500_00 });
});
