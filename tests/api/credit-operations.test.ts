import { fromPesos } from "@lending/core/money.ts";
import { expect, test } from "vitest";
import { findDiscrepancies } from "../support/audit.ts";
import { createLineHolder } from "../support/credit-line.ts";
import { createTestWorld } from "../support/test-world.ts";

async function createOperatedLine() {
  const world = await createTestWorld({ startAt: "2027-07-16" });
  const luz = await createLineHolder(world);
  return { world, luz, callOperation: (call: string) => world.runSql(`select ops.${call}`, [luz.line.id]) };
}

test("a new limit applies at once", async () => {
  const { world, luz, callOperation } = await createOperatedLine();

  await callOperation("set_credit_terms($1, credit_limit => 50000)");

  expect(await luz.getLine()).toMatchObject({
    limit: fromPesos(50_000),
    monthlyRate: "0.025",
    nextRate: null,
  });
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("a new rate is announced, and applies from the day after the next statement", async () => {
  const { world, luz, callOperation } = await createOperatedLine();
  await luz.makePurchase(fromPesos(10_000));
  await luz.payLine(fromPesos(900));
  await world.setClock("2027-09-20");

  await callOperation("set_credit_terms($1, monthly_rate => 0.03)");
  expect(await luz.getLine()).toMatchObject({
    monthlyRate: "0.025",
    nextRate: { effectiveFrom: "2027-10-16", monthlyRate: "0.03" },
  });

  await world.setClock("2027-10-16");
  expect(await luz.getLine()).toMatchObject({ monthlyRate: "0.03", payoff: fromPesos(9_000 + 225 + 9) });
});

test("setting the rate back before it applies withdraws the change", async () => {
  const { luz, callOperation } = await createOperatedLine();

  await callOperation("set_credit_terms($1, monthly_rate => 0.03)");
  await callOperation("set_credit_terms($1, monthly_rate => 0.025)");

  expect((await luz.getLine()).nextRate).toBeNull();
});

test("an operator's freeze stops a live code at the till", async () => {
  const { luz, callOperation } = await createOperatedLine();
  const { code, amount } = await luz.createCode(fromPesos(1_000));

  await callOperation("freeze_credit_line($1)");

  await expect(luz.store.api.post("/pos/confirmations", { code, amount })).rejects.toThrow("line_not_active");
});

test("an operator's freeze outlasts a payment, until the operator lifts it", async () => {
  const { luz, callOperation } = await createOperatedLine();
  await luz.makePurchase(fromPesos(1_000));
  await callOperation("freeze_credit_line($1)");

  await luz.payLine(fromPesos(990));
  expect(await luz.getLine()).toMatchObject({ status: "frozen", freezeReason: "operator" });

  await callOperation("unfreeze_credit_line($1)");
  expect((await luz.getLine()).status).toBe("active");
});

test("each change is recorded in the audit log", async () => {
  const { world, callOperation } = await createOperatedLine();

  await callOperation("set_credit_terms($1, credit_limit => 50000)");
  await callOperation("freeze_credit_line($1, 'Reported a lost phone')");
  await callOperation("unfreeze_credit_line($1)");

  expect(await world.runSql("select action, details from ops.audit_log limit 3")).toMatchObject([
    { action: "unfreeze_credit_line" },
    { action: "freeze_credit_line", details: { note: "Reported a lost phone" } },
    { action: "set_credit_terms" },
  ]);
});

test.each([
  ["set_credit_terms($1, credit_limit => 250001)", "from 1 to 250000"],
  ["set_credit_terms($1, credit_limit => 30000, monthly_rate => 2.5)", "0.025 means 2.5%"],
  ["set_credit_terms($1)", "Give credit_limit"],
  ["unfreeze_credit_line($1)", "No operator has frozen"],
])("ops.%s changes nothing and says what to do", async (call, expectedMessage) => {
  const { luz, callOperation } = await createOperatedLine();

  await expect(callOperation(call)).rejects.toThrow(expectedMessage);

  expect(await luz.getLine()).toEqual(luz.line);
});

test("an unknown id names the view that lists the lines", async () => {
  const world = await createTestWorld();
  await expect(world.runSql("select ops.freeze_credit_line(null)")).rejects.toThrow("ops.credit_lines");
});

test("a closed line cannot be changed", async () => {
  const { luz, callOperation } = await createOperatedLine();
  await luz.customer.api.delete("/credit-line");

  await expect(callOperation("freeze_credit_line($1)")).rejects.toThrow("is closed");
});
