import { fromPesos } from "@lending/core/money.ts";
import { expect, test } from "vitest";
import { createLineHolder } from "../support/credit-line.ts";
import { signIn } from "../support/customers.ts";
import { readPdfPages, readPdfText } from "../support/documents.ts";
import { createTestWorld } from "../support/test-world.ts";

/** A line with a purchase of ₱10,000 on 2027-07-16. */
async function createShopper() {
  const world = await createTestWorld({ startAt: "2027-07-16" });
  const holder = await createLineHolder(world);
  return { world, holder, purchase: await holder.makePurchase(fromPesos(10_000)) };
}

async function getLatestStatementPath(holder) {
  const [statement] = await holder.listStatements();
  return `/credit-line/statements/${statement.id}/statement.pdf`;
}

async function readLatestStatement(holder) {
  return readPdfText(holder.customer, await getLatestStatementPath(holder));
}

test("a statement says how much to pay and by when", async () => {
  const { world, holder } = await createShopper();
  await world.setClock("2027-08-16");

  expect(await readLatestStatement(holder)).toContain(
    "Total due ₱9,900.00 Minimum due ₱500.00 Due date September 15, 2027",
  );
});

test("the summary adds up to the total due", async () => {
  const { world, holder, purchase } = await createShopper();
  await holder.payLine(fromPesos(900));
  await holder.refundPurchase(purchase, fromPesos(2000));
  await world.setClock("2027-08-16");

  expect(await readLatestStatement(holder)).toContain(
    "Previous balance ₱0.00 Payments −₱900.00 Purchases ₱10,000.00 Cashback −₱100.00 Interest ₱0.00 " +
      "Refunds −₱2,000.00 Cashback on refunded purchases ₱20.00 Total due ₱7,020.00",
  );
});

test("interest is shown with the days and the balance that bore it", async () => {
  const { world, holder } = await createShopper();
  await world.setClock("2027-09-15");
  await holder.payLine(fromPesos(900));
  await world.setClock("2027-10-16");

  expect(await readLatestStatement(holder)).toContain(
    "Sep 16, 2027 – Oct 15, 2027 30 ₱9,000.00 Interest ₱225.00",
  );
});

test("a 200-line statement runs over numbered pages that each repeat the table's header", async () => {
  const { world, holder } = await createShopper();
  for (let purchaseCount = 1; purchaseCount < 200; purchaseCount++) await holder.makePurchase(fromPesos(50));
  await world.setClock("2027-08-16");

  const pages = await readPdfPages(holder.customer, await getLatestStatementPath(holder));

  const tablePages = pages.filter((page) => page.includes(holder.store.name));
  expect(pages.join(" ").split(holder.store.name).length - 1).toBe(200);
  expect(tablePages.length).toBeGreaterThan(1);
  for (const page of tablePages) expect(page).toContain("Date Description Amount Cashback");
  for (const [index, page] of pages.entries()) expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
});

test("someone else's statement is a 404", async () => {
  const { world, holder } = await createShopper();
  await world.setClock("2027-08-16");
  const stranger = await signIn(world);

  expect((await stranger.api.send("GET", await getLatestStatementPath(holder))).status).toBe(404);
});
