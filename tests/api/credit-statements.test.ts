import { addDays } from "@lending/core/day.ts";
import { fromPesos } from "@lending/core/money.ts";
import { expect, test } from "vitest";
import { findDiscrepancies } from "../support/audit.ts";
import { createLineHolder, type LineHolder } from "../support/credit-line.ts";
import { readNotifications } from "../support/notifications.ts";
import { completePayment, reportOutcome, reversePayment } from "../support/payments.ts";
import { createTestWorld } from "../support/test-world.ts";
import { parseManilaTime } from "../support/world.ts";

/** ₱10,000 bought on July 16: the August 15 statement will be ₱9,900, due on September 15. */
async function createHolderWithPurchase() {
  const world = await createTestWorld({ startAt: "2027-07-16" });
  const luz = await createLineHolder(world);
  return { world, luz, confirmation: await luz.makePurchase(fromPesos(10_000)) };
}

async function readLatestStatement(holder: LineHolder) {
  const [latest] = await holder.listStatements();
  return holder.customer.api.get(`/credit-line/statements/${latest.id}`);
}

test("a missed minimum freezes the line until it is paid", async () => {
  const { world, luz } = await createHolderWithPurchase();
  await world.setClock("2027-09-15");
  await luz.payLine(fromPesos(900));
  await world.setClock("2027-10-15 23:58");
  expect((await luz.getLine()).status).toBe("active");

  await world.setClock("2027-10-16 00:01");
  expect(await luz.getLine()).toMatchObject({
    status: "frozen",
    dueDate: "2027-10-15",
    minimumDue: fromPesos(1_225),
  });
  expect(await luz.listStatements()).toMatchObject([
    { periodEnd: "2027-10-15", totalDue: fromPesos(9_225), minimumDue: fromPesos(1_225), status: "open" },
    { periodEnd: "2027-09-15", totalDue: fromPesos(9_000), status: "overdue" },
    { periodEnd: "2027-08-15", totalDue: fromPesos(9_900), paid: fromPesos(900), status: "paid" },
  ]);
  await expect(luz.createCode(fromPesos(100))).rejects.toThrow("line_not_active");

  await luz.payLine(fromPesos(500));
  expect((await luz.getLine()).status).toBe("active");
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("a payment at 23:58 that is confirmed after the closing pays the statement", async () => {
  const { world, luz } = await createHolderWithPurchase();
  await world.setClock("2027-08-15 23:57");
  const repayment = await luz.startPayment(fromPesos(9_900));
  await world.setClock("2027-08-16 00:20");

  await reportOutcome(world, repayment, "succeeded", { paidAt: "2027-08-15 23:58" });

  expect(await luz.listStatements()).toMatchObject([{ totalDue: fromPesos(9_900), status: "paid" }]);
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("late confirmation of a payment on the due date lifts the interest and the freeze", async () => {
  const { world, luz } = await createHolderWithPurchase();
  await world.setClock("2027-09-15 23:57");
  const repayment = await luz.startPayment(fromPesos(9_900));
  await world.setClock("2027-09-17");

  await reportOutcome(world, repayment, "succeeded", { paidAt: "2027-09-15 23:58" });

  expect(await luz.getLine()).toMatchObject({ status: "active", payoff: 0 });
  expect((await luz.customer.api.get(`/repayments/${repayment.id}`)).receipt.lifted.interest).toBe(1_650);
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("a refund after the statement was paid is owed to the customer", async () => {
  const { world, luz, confirmation } = await createHolderWithPurchase();
  await world.setClock("2027-08-20");
  const [{ id, totalDue }] = await luz.listStatements();
  await completePayment(world, luz.customer, { targetType: "statement", targetId: id, amount: totalDue });

  await luz.refundPurchase(confirmation, fromPesos(10_000));

  expect((await luz.customer.api.get("/home")).owedToYou).toBe(fromPesos(9_900));
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("the feed tells of a statement once, 7 days before it is due", async () => {
  const { world, luz } = await createHolderWithPurchase();
  await world.setClock("2027-09-07 23:58");
  expect(await readNotifications(luz.customer, "installment_due")).toEqual([]);

  await world.setClock("2027-09-08 00:01");
  expect(await readNotifications(luz.customer, "installment_due")).toMatchObject([
    { amount: fromPesos(500), dueDate: "2027-09-15" },
  ]);

  await luz.payLine(fromPesos(100));
  expect(await readNotifications(luz.customer, "installment_due")).toHaveLength(1);
});

test("a paid statement gets no notice", async () => {
  const { world, luz } = await createHolderWithPurchase();
  await world.setClock("2027-08-20");
  await luz.makePurchase(fromPesos(1_000));
  await luz.payLine(fromPesos(9_900));

  await world.setClock("2027-09-20");

  expect(await readNotifications(luz.customer, "installment_due")).toEqual([]);
});

test("a statement lists the entries that lead from the previous balance to its total", async () => {
  const { world, luz, confirmation } = await createHolderWithPurchase();
  await world.setClock("2027-09-25");
  await luz.payLine(fromPesos(1_920));
  await luz.refundPurchase(confirmation, fromPesos(2_000));
  await luz.makePurchase(fromPesos(3_000));
  await world.setClock("2027-10-16");

  expect(await readLatestStatement(luz)).toMatchObject({
    periodStart: "2027-09-16",
    purchases: [{ amount: fromPesos(3_000) }],
    refunds: [{ amount: fromPesos(2_000), day: "2027-09-25", storeName: luz.store.name }],
    payments: [{ amount: fromPesos(1_920), day: "2027-09-25" }],
    summary: {
      previousBalance: 990_000,
      cashback: 3_000,
      cashbackReversed: 2_000,
      interest: 18_250,
      adjustments: 0,
    },
    totalDue: 915_250,
  });
});

test("a reversal leaves the issued statement alone, and is an adjustment on the next", async () => {
  const { world, luz } = await createHolderWithPurchase();
  const repayment = await luz.payLine(fromPesos(900));
  await world.setClock("2027-08-20");

  await reversePayment(world, repayment);
  await world.setClock("2027-09-16");

  expect(await readLatestStatement(luz)).toMatchObject({
    summary: { previousBalance: fromPesos(9_000), adjustments: fromPesos(900) },
    totalDue: fromPesos(9_900),
  });
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("a statement after a period that owed nothing omits that period's payments", async () => {
  const { world, luz } = await createHolderWithPurchase();
  await luz.payLine(fromPesos(9_900));
  await world.setClock("2027-08-20");
  await luz.makePurchase(fromPesos(1_000));
  await world.setClock("2027-09-16");

  expect(await readLatestStatement(luz)).toMatchObject({
    payments: [],
    summary: { previousBalance: 0, adjustments: 0 },
  });
});

test("reading issues a statement that due work has not reached", async () => {
  const { world, luz } = await createHolderWithPurchase();

  await world.server.clock.setTime(parseManilaTime("2027-08-16"));

  expect(await luz.listStatements()).toMatchObject([{ periodEnd: "2027-08-15" }]);
});

test("the database refuses to change an issued total", async () => {
  const { world } = await createHolderWithPurchase();
  await world.setClock("2027-08-16");

  await expect(world.runSql("update statements set total_due = total_due + 1")).rejects.toThrow(
    "not allowed",
  );
});

test("a server that was off for 90 days reaches the same books as one that ran daily", async () => {
  const daily = await createHolderWithPurchase();
  const resumed = await createHolderWithPurchase();
  const booksQuery = `select period_end, total_due, minimum_due, statements.status, is_notice_sent, posted, balance
    from statements join accounts on accounts.id = credit_line_id order by period_end`;

  for (let offset = 1; offset <= 90; offset++) await daily.world.setClock(addDays("2027-08-01", offset));
  await resumed.world.setClock(addDays("2027-08-01", 90));

  const books = await resumed.world.runSql(booksQuery);
  expect(books).toHaveLength(3);
  expect(books).toEqual(await daily.world.runSql(booksQuery));
  expect(await findDiscrepancies(resumed.world)).toEqual([]);
});
