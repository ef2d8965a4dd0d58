import { expect, test } from "vitest";
import { createBorrower } from "../support/loans.ts";
import { reversePayment } from "../support/payments.ts";
import { createTestWorld } from "../support/test-world.ts";

test.each([
  "update journal_entries set amount = 1",
  "delete from journal_entries",
  "truncate journal_entries",
])("the journal refuses %j", async (statement) => {
  const world = await createTestWorld();
  await expect(world.runSql(statement)).rejects.toThrow("append-only");
});

test("a reversal adds an entry with the sides swapped", async () => {
  const world = await createTestWorld();
  const luz = await createBorrower(world);
  await reversePayment(world, await luz.payLoan(500_00));
  expect(
    await world.runSql("select kind, debit, credit, amount from journal_entries order by revision"),
  ).toEqual([
    { kind: "disbursement", debit: "receivables", credit: "owed_to_stores", amount: 12_000_00 },
    { kind: "payment", debit: "cash", credit: "receivables", amount: 500_00 },
    { kind: "payment", debit: "receivables", credit: "cash", amount: 500_00 },
  ]);
});
