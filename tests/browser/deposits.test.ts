import { expect } from "@playwright/test";
import { findDiscrepancies } from "../support/audit.ts";
import { createVerifiedCustomer } from "../support/customers.ts";
import {
  createDeposit,
  declinePayout,
  openDeposit,
  recordPayout,
  requestPayout,
  toFundingRequest,
} from "../support/deposits.ts";
import { submitDepositForm } from "./support/deposits.ts";
import { readSharedPdf } from "./support/documents.ts";
import { test } from "./support/fixtures.ts";
import { getPaymentPageButton } from "./support/payment-page.ts";
import { submitPayoutForm } from "./support/payout.ts";

async function showDeposit(app, customer) {
  await app.openAs(customer);
  await app.tapCard("Time deposit");
}

/** Starts on the payout form, has the operator send the money, and returns to the deposit. */
async function completePayout(app, world, customer) {
  await submitPayoutForm(app);
  await expect(app.getText("Payout requested")).toBeVisible();
  await app.tapButton("Done");
  await expect(app.getText("Withdrawal requested")).toBeInViewport();
  const [payout] = (await customer.api.get("/payouts")).items;
  await recordPayout(world, payout);
  await expect(app.getText("Withdrawal sent")).toBeVisible();
}

test("a time deposit goes from its offer through funding and maturity to its payout", async ({
  app,
  page,
  world,
}) => {
  test.slow();
  const luz = await createVerifiedCustomer(world);
  await app.openAs(luz);

  await test.step("choose the terms", async () => {
    await app.openTab("Products");
    await app.tapCard("Time deposit");
    await app.tapButton("Open a time deposit");
    await submitDepositForm(app, page, "10,000");
    await app.tapButton("Confirm deposit");
  });

  await test.step("fund it", async () => {
    await app.tapButton("Fund ₱10,000.00");
    await getPaymentPageButton(page, "Pay successfully").click();
    await expect(app.getText("Payment received")).toBeVisible();
    await app.tapButton("Done");
    await expect(app.getText("Certificate of time deposit")).toBeVisible();
    await expect(app.getText("365 days to go")).toBeVisible();
  });

  await test.step("withdraw it at maturity", async () => {
    await world.setClock("2028-01-15");
    await showDeposit(app, luz);
    await app.tapButton("Withdraw ₱10,400.00");
    await completePayout(app, world, luz);
    await expect(app.getText("This deposit ended on January 15, 2028.")).toBeVisible();
  });

  expect(await findDiscrepancies(world)).toEqual([]);
});

test("an early withdrawal first shows what it gives up, and pays what it showed", async ({ app, world }) => {
  const luz = await createVerifiedCustomer(world);
  await openDeposit(world, luz);
  await world.setClock("2027-04-25");
  await showDeposit(app, luz);

  await app.tapButton("Withdraw early");
  await expect(app.getText("₱378.08")).toBeInViewport();
  await app.tapButton("Withdraw ₱10,021.92");
  await completePayout(app, world, luz);

  await expect(app.getText("₱10,021.92 to Halimbawa Bank")).toBeVisible();
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("a declined withdrawal gives its reason and can be requested again", async ({ app, world }) => {
  const luz = await createVerifiedCustomer(world);
  const deposit = await openDeposit(world, luz);
  await declinePayout(world, await requestPayout(luz, deposit.id));

  await showDeposit(app, luz);

  await expect(app.getText("Reason: The account name does not match.")).toBeVisible();
  await expect(app.getCard("Withdraw early")).toBeEnabled();
});

test("a rate that changes during the review is shown before a deposit is created", async ({
  app,
  page,
  world,
}) => {
  const luz = await createVerifiedCustomer(world);
  await app.openAs(luz);
  await app.tapCard("Time deposit");
  await submitDepositForm(app, page, "10,000");
  await expect(app.getCard("Net interest")).toContainText("+₱400.00");
  await world.runSql("update ops.deposit_rates set annual_rate = 0.04 where term_months = 12");

  await app.tapButton("Confirm deposit");

  await expect(app.getAlert("The rate has changed to 4%")).toBeInViewport();
  await expect(app.getCard("Net interest")).toContainText("+₱320.00");
  expect((await luz.api.get("/deposits")).items).toEqual([]);
});

test("a deposit whose funding is pending offers neither a second payment nor discarding", async ({
  app,
  world,
}) => {
  const luz = await createVerifiedCustomer(world);
  await luz.api.post("/repayments", toFundingRequest(await createDeposit(luz)));

  await showDeposit(app, luz);

  await expect(app.getText("Send it in one payment")).toBeVisible();
  await expect(app.getCard("View pending payment")).toBeVisible();
  await expect(app.getCard("Fund ₱")).toBeHidden();
  await expect(app.getCard("Discard this deposit")).toBeHidden();
});

test("the certificate can be shared as a PDF", async ({ app, page, world }) => {
  const luz = await createVerifiedCustomer(world);
  await openDeposit(world, luz);
  await showDeposit(app, luz);

  const pdf = await readSharedPdf(page, () => app.tapCard("Copy of your certificate"));

  expect(pdf.text).toContain("₱10,400.00");
});

test("a certificate that failed to download says so, and downloads on the next tap", async ({
  app,
  page,
  world,
}) => {
  const luz = await createVerifiedCustomer(world);
  const deposit = await openDeposit(world, luz);
  await showDeposit(app, luz);
  await app.failApi(`/deposits/${deposit.id}/certificate`);

  await app.tapCard("Copy of your certificate");
  await expect(app.getCard("Copy of your certificate")).toContainText("Something went wrong on our side");
  await app.restoreApi();
  const pdf = await readSharedPdf(page, () => app.tapCard("Copy of your certificate"));

  expect(pdf.fileName).toBe("time-deposit-certificate-2027-01-15.pdf");
});

test("an unfinished deposit form is marked as a draft in Products", async ({ app, world }) => {
  await showDeposit(app, await createVerifiedCustomer(world));
  await app.fillField("How much will you save?", "10,000");

  await app.tapButton("Back");
  await app.openTab("Products");

  await expect(app.getText("Draft")).toBeVisible();
});
