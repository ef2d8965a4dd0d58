import { DAY_MS } from "@lending/core/day.ts";
import { afterAll, expect, test } from "vitest";
import { MOTO_LOAN_REQUEST } from "../support/applications.ts";
import { createLineHolder } from "../support/credit-line.ts";
import { signIn, submitKyc } from "../support/customers.ts";
import { readDatabaseContents } from "../support/database-contents.ts";
import { openDeposit, recordPayout, requestPayout } from "../support/deposits.ts";
import { createBorrower } from "../support/loans.ts";
import { startWorld } from "../support/world.ts";

const NOTE = "Spoke to her sister Marites on 09175550123";
const OTHER_NOTE = "The photo of another customer is blurred";

const world = await startWorld();
afterAll(world.close);
await rejectKyc(await signIn(world), OTHER_NOTE);
await deleteCustomerWithNotes();
const entriesBefore = await world.runSql("select * from ops.audit_log");
await world.setClock("2033-01-01");
const entriesAfter = await world.runSql("select * from ops.audit_log");

async function rejectKyc(customer, note) {
  await submitKyc(customer);
  await world.runSql("select ops.reject_kyc($1, $2)", [customer.id, note]);
}

function callWithNote(functionName, { id }) {
  return world.runSql(`select ops.${functionName}($1, note => $2)`, [id, NOTE]);
}

/** The operator passes NOTE to every function that takes one, and changes the customer's number. */
async function deleteCustomerWithNotes() {
  const customer = await signIn(world);
  await rejectKyc(customer, NOTE);
  await submitKyc(customer);
  await world.runSql("select ops.verify_kyc($1)", [customer.id]);
  await callWithNote("reject_application", await customer.api.post("/applications", MOTO_LOAN_REQUEST));

  const { line } = await createLineHolder(world, { customer });
  await callWithNote("freeze_credit_line", line);
  await callWithNote("unfreeze_credit_line", line);

  const deposit = await openDeposit(world, customer);
  await callWithNote("decline_payout", await requestPayout(customer, deposit.id));
  await recordPayout(world, await requestPayout(customer, deposit.id));

  const { loan, getLoan, payLoan } = await createBorrower(world, { customer });
  await callWithNote("reverse_payment", await payLoan(loan.payoff));
  await world.advanceClock(40 * DAY_MS);
  await world.runSql("select ops.waive_penalty($1, 1, $2)", [loan.id, NOTE]);
  await callWithNote("write_off_loan", loan);
  await payLoan((await getLoan()).payoff);

  await world.runSql("select ops.change_phone($1, '09177654321')", [customer.id]);
  await (await signIn(world, "+639177654321")).api.delete("/me");
}

test("before erasure, the audit log shows the note of every function that takes one", async () => {
  const functions = await world.runSql(
    "select proname from pg_proc where pronamespace = 'ops'::regnamespace and 'note' = any(proargnames)",
  );
  const notedActions = entriesBefore
    .filter(({ details }) => details.note === NOTE)
    .map(({ action }) => action);
  expect(new Set(notedActions)).toEqual(new Set(functions.map(({ proname }) => proname)));
});

test("erasure removes the customer's notes from every table", async () => {
  expect(JSON.stringify(await readDatabaseContents(world))).not.toContain(NOTE);
});

test("erasure removes the digits of a changed number", () => {
  const { details } = entriesAfter.find(({ action }) => action === "change_phone");
  expect(Object.keys(details)).toEqual(["user_id"]);
});

test("erasure keeps who did what and when", () => {
  const summarizeEntry = ({ actor, action, recordedAt }) => ({ actor, action, recordedAt });
  expect(entriesAfter.map(summarizeEntry)).toEqual(entriesBefore.map(summarizeEntry));
});

test("erasure keeps another customer's notes", () => {
  expect(entriesAfter.flatMap(({ details }) => details.note ?? [])).toEqual([OTHER_NOTE]);
});
