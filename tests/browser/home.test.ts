import { fromPesos } from "@lending/core/money.ts";
import { expect } from "@playwright/test";
import { approveApplication, MOTO_LOAN_REQUEST } from "../support/applications.ts";
import { createLineHolder } from "../support/credit-line.ts";
import { createApplicant, createBorrower } from "../support/loans.ts";
import { test } from "./support/fixtures.ts";
import { getPaymentPageButton } from "./support/payment-page.ts";

test("the payment page is 2 taps from Home, with no scrolling", async ({ app, page, world }) => {
  const { customer } = await createBorrower(world);
  await app.openAs(customer);

  for (const name of ["Pay", "Pay ₱2,120.00"]) {
    await expect(page.getByRole("button", { name, exact: true })).toBeInViewport({ ratio: 1 });
    await app.tapButton(name);
  }

  await expect(getPaymentPageButton(page, "Pay successfully")).toBeVisible();
});

test("Home leads with the most urgent payment and its penalty", async ({ app, page, world }) => {
  const { customer } = await createBorrower(world);
  await world.setClock("2027-01-25");
  await createBorrower(world, { customer, ...MOTO_LOAN_REQUEST });
  await world.setClock("2027-02-17");

  await app.openAs(customer);

  await expect(app.getText("₱2,226.00")).toBeInViewport();
  await expect(app.getText("Includes a ₱106.00 late penalty")).toBeVisible();
  await app.tapButton("Pay");
  await expect(page.getByRole("button", { name: "Pay ₱2,226.00" })).toBeVisible();
});

test("an open application replaces its offer, and shows its approval unasked", async ({ app, world }) => {
  const { customer, request } = await createApplicant(world);
  const application = await customer.api.post("/applications", request);
  await app.openAs(customer);
  await expect(app.getCard("Product loan")).toContainText("We're reviewing your application.");
  await expect(app.getText("Buy now, pay monthly.")).toBeHidden();

  await approveApplication(world, application);

  await expect(app.getCard("Product loan")).toContainText("Approved. Show your code at the store by Jan 16");
});

test("Coming up totals the dues of all products by payday", async ({ app, page, world }) => {
  const { customer, store } = await createBorrower(world);
  const { makePurchase } = await createLineHolder(world, { customer, store, statementDay: 20 });
  await makePurchase(fromPesos(5000));
  await world.setClock("2027-02-01");
  await app.openAs(customer);

  await app.tapCard("Coming up");

  await expect(app.getText(/^Total by Feb\s15₱2,120.00$/)).toBeVisible();
  await expect(app.getText(/^Total by Feb\s28₱2,620.00$/)).toBeVisible();
  await expect(app.getText("₱4,740.00")).toBeVisible();
  await expect(page.getByRole("button").filter({ hasText: "₱" })).toHaveText([
    /^Product loan.*₱2,120.00$/,
    /^Credit line.*₱500.00$/,
    /^Product loan.*₱2,120.00$/,
  ]);
});
