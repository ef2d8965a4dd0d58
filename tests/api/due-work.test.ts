import { DAY_MS, HOUR_MS, SECOND_MS } from "@lending/core/day.ts";
import { expect, test } from "vitest";
import { MOTO_LOAN_REQUEST } from "../support/applications.ts";
import { findDiscrepancies } from "../support/audit.ts";
import { readLedgerBalances } from "../support/books.ts";
import { createLineHolder } from "../support/credit-line.ts";
import { openDeposit } from "../support/deposits.ts";
import { createBorrower } from "../support/loans.ts";
import { reportOutcome } from "../support/payments.ts";
import { createTestWorld } from "../support/test-world.ts";
import { parseManilaTime } from "../support/world.ts";

function loadAccount({ db }, { id }) {
  return db.selectFrom("accounts").selectAll().where("id", "=", id).executeTakeFirstOrThrow();
}

function updateAccount({ db }, { id }, columns) {
  return db.updateTable("accounts").set(columns).where("id", "=", id).execute();
}

/** Two loans turn late. The first has a revision that is already in the journal, so posting its penalty fails. */
async function createFailingSweep(failureCount) {
  const world = await createTestWorld({ environment: { LOG_LEVEL: "silent" } });
  const { loan: failingLoan } = await createBorrower(world);
  const { loan: otherLoan } = await createBorrower(world);
  await updateAccount(world, failingLoan, { revision: 0, posted: {}, failureCount });
  await world.setClock("2027-02-16");
  return { world, failingLoan, otherLoan };
}

/** On 2027-06-01 one customer holds all four products, and the webhook of their last payment is lost. */
async function createFullBook() {
  const world = await createTestWorld();
  const { customer, payLoan, startPayment } = await createBorrower(world);
  await createBorrower(world, { customer, ...MOTO_LOAN_REQUEST });
  await openDeposit(world, customer, { termMonths: 6, annualRate: "0.045" });
  const { makePurchase } = await createLineHolder(world, { customer });
  await payLoan(5_000_00);
  await world.setClock("2027-06-01");
  await makePurchase(10_000_00);
  await reportOutcome(world, await startPayment(6_000_00), "succeeded", { deliver: false });
  return world;
}

async function readBooks(world) {
  return {
    ledger: await readLedgerBalances(world),
    accounts: await world.runSql(
      "select balance, card, posted, next_change_day from accounts order by created_at",
    ),
    statements: await world.runSql(
      "select period_end, total_due, minimum_due, status from statements order by period_end",
    ),
  };
}

test("a row that fails stops no other", async () => {
  const { world, otherLoan } = await createFailingSweep(0);
  expect((await loadAccount(world, otherLoan)).card.status).toBe("overdue");
});

test("a row's seventh failure backs off for 320 seconds", async () => {
  const { world, failingLoan } = await createFailingSweep(6);
  const { failureCount, attentionAt } = await loadAccount(world, failingLoan);
  const failedAtMs = attentionAt.getTime() - 320 * SECOND_MS;
  expect(failureCount).toBe(7);
  expect(failedAtMs).toBeGreaterThanOrEqual(parseManilaTime("2027-02-16").getTime());
  expect(failedAtMs).toBeLessThanOrEqual(world.server.clock.now().getTime());
});

test("a failed row catches up once its fault is gone", async () => {
  const { world, failingLoan } = await createFailingSweep(0);
  await updateAccount(world, failingLoan, { revision: 1, posted: { disbursement: failingLoan.principal } });
  await world.advanceClock(HOUR_MS);
  expect(await loadAccount(world, failingLoan)).toMatchObject({
    failureCount: 0,
    card: { status: "overdue" },
  });
});

test("a customer locked by an open transaction does not hold up work that falls due later", async () => {
  const world = await createTestWorld();
  const { customer: lockedCustomer } = await createBorrower(world);
  const { loan } = await createBorrower(world);
  const pollPenalty = () =>
    expect.poll(async () => (await loadAccount(world, loan)).card.unpaidPenalty, { timeout: 20_000 });

  await world.db.transaction().execute(async (db) => {
    await db.selectFrom("users").select("id").where("id", "=", lockedCustomer.id).forNoKeyUpdate().execute();
    await world.server.clock.setTime(parseManilaTime("2027-02-16"));
    void world.server.scheduler.runDueWork();
    await pollPenalty().toBe(106_00);
    await world.server.clock.setTime(parseManilaTime("2027-03-16"));
    await pollPenalty().toBe(212_00);
  });
});

test("a server that was off for 90 days reaches the same books as one that ran each day", async () => {
  const [dailyWorld, stoppedWorld] = await Promise.all([createFullBook(), createFullBook()]);
  for (let day = 0; day < 90; day += 1) await dailyWorld.advanceClock(DAY_MS);
  await stoppedWorld.advanceClock(90 * DAY_MS);

  const expected = await readBooks(dailyWorld);
  expect(expected.statements).toHaveLength(3);
  expect(await readBooks(stoppedWorld)).toEqual(expected);
  expect(await findDiscrepancies(dailyWorld)).toEqual([]);
  expect(await findDiscrepancies(stoppedWorld)).toEqual([]);
});
