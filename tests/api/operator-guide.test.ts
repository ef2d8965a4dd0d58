import { fromPesos } from "@lending/core/money.ts";
import { expect, test } from "vitest";
import { MOTO_LOAN_REQUEST } from "../support/applications.ts";
import { createLineHolder } from "../support/credit-line.ts";
import { createVerifiedCustomer, signIn, submitKyc } from "../support/customers.ts";
import { openDeposit, requestPayout } from "../support/deposits.ts";
import { extractCodeBlocks, readDoc } from "../support/docs.ts";
import { createBorrower } from "../support/loans.ts";
import { createTestOperator, createTestWorld } from "../support/test-world.ts";
import type { World } from "../support/world.ts";

const guide = readDoc("operator.md");

/** Creates the rows that the guide's statements act on, and returns its psql variables. */
async function createGuideVariables(world: World) {
  const [raffle] = await world.runSql(
    "select ops.start_raffle('2027-01-01', '2027-02-01', array['A phone'], 'PERMIT-1') as id",
  );
  const customer = await createVerifiedCustomer(world, { phone: "+639170000001" });
  const borrower = await createBorrower(world, { customer });
  const applicant = await signIn(world);
  await submitKyc(applicant);
  const lineHolder = await createLineHolder(world);
  const deposit = await openDeposit(world, lineHolder.customer);
  const frozenLine = (await createLineHolder(world)).line;
  await world.runSql("select ops.freeze_credit_line($1)", [frozenLine.id]);
  await world.setClock("2027-02-20");
  return {
    applicant_id: applicant.id,
    credit_application_id: (await customer.api.post("/applications", { product: "credit" })).id,
    credit_line_id: lineHolder.line.id,
    frozen_line_id: frozenLine.id,
    loan_application_id: (await customer.api.post("/applications", MOTO_LOAN_REQUEST)).id,
    loan_id: borrower.loan.id,
    payment_id: (await borrower.payLoan(fromPesos(100))).id,
    payout_id: (await requestPayout(lineHolder.customer, deposit.id)).id,
    raffle_id: raffle.id,
    store_id: borrower.store.id,
    user_id: customer.id,
  };
}

test("the restricted role can run each statement of the guide, and each change is logged with its login", async () => {
  const world = await createTestWorld();
  const variables = await createGuideVariables(world);
  const operator = await createTestOperator(world);
  const statements = extractCodeBlocks(guide, "sql").flatMap((block) => block.split(";\n").filter(Boolean));
  expect(statements.length).toBeGreaterThan(30);

  for (const statement of statements) {
    // Rolled back, because the guide shows alternatives, such as approving and rejecting one application.
    await operator.runSql("begin");
    const rows = await operator.runSql(
      statement.replaceAll(/:'(\w+)'/g, (_, name) => `'${variables[name]}'`),
    );
    const logEntries = await operator.runSql("select * from ops.audit_log where actor = $1", [
      operator.login,
    ]);
    await operator.runSql("rollback");
    const isReport = statement.includes(" from ops.");
    expect(isReport ? rows : logEntries, statement).not.toEqual([]);
  }
});

test("the guide mentions every table, view and function of ops", async () => {
  const world = await createTestWorld();
  const objects = await world.runSql(`
    select table_name as name from information_schema.tables where table_schema = 'ops'
    union all select routine_name from information_schema.routines where routine_schema = 'ops'`);
  expect(objects.filter(({ name }) => !guide.includes(`ops.${name}`))).toEqual([]);
});
