import { fromPesos } from "@lending/core/money.ts";
import { PAGE_SIZE } from "@lending/server/db/pagination.ts";
import { expect, test } from "vitest";
import { findDiscrepancies } from "../support/audit.ts";
import { createLineHolder } from "../support/credit-line.ts";
import { createVerifiedCustomer } from "../support/customers.ts";
import { completeDuplicatePayments, reversePayment } from "../support/payments.ts";
import { createTestWorld } from "../support/test-world.ts";

test("a purchase uses the line, earns cashback and shows its interest-free date", async () => {
  const world = await createTestWorld({ startAt: "2027-07-16" });
  const luz = await createLineHolder(world);

  const { creditTxnId } = await luz.makePurchase(fromPesos(10_000));

  expect(await luz.getLine()).toMatchObject({
    status: "active",
    limit: fromPesos(20_000),
    used: fromPesos(9_900),
    available: fromPesos(10_100),
    cashbackThisMonth: fromPesos(100),
    statementDate: "2027-08-15",
    dueDate: null,
  });
  expect(await luz.customer.api.get(`/credit-line/transactions/${creditTxnId}`)).toMatchObject({
    storeName: luz.store.name,
    amount: fromPesos(10_000),
    cashback: fromPesos(100),
    interestFreeUntil: "2027-09-15",
  });
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("transactions are paged newest first", async () => {
  const luz = await createLineHolder(await createTestWorld());
  const amounts = Array.from({ length: PAGE_SIZE + 2 }, (_, index) => fromPesos(index + 1));
  for (const amount of amounts) await luz.makePurchase(amount);

  const firstPage = await luz.customer.api.get("/credit-line/transactions");
  const lastPage = await luz.customer.api.get(`/credit-line/transactions?cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...lastPage.items].map((item) => item.amount)).toEqual(amounts.toReversed());
  expect(lastPage.nextCursor).toBeNull();
});

test("another customer's line, purchase, statement and code are not found", async () => {
  const world = await createTestWorld({ startAt: "2027-07-16" });
  const luz = await createLineHolder(world);
  const ben = await createLineHolder(world);
  const { creditTxnId } = await luz.makePurchase(fromPesos(1_000));
  await world.setClock("2027-08-16");
  const [statement] = await luz.listStatements();
  const code = await luz.createCode(fromPesos(100));

  for (const path of [
    `/credit-line?creditLineId=${luz.line.id}`,
    `/credit-line/transactions?creditLineId=${luz.line.id}`,
    `/credit-line/statements?creditLineId=${luz.line.id}`,
    `/credit-line/transactions/${creditTxnId}`,
    `/credit-line/statements/${statement.id}`,
    `/credit-line/codes/${code.id}`,
  ]) {
    expect((await ben.customer.api.send("GET", path)).status, path).toBe(404);
  }
});

test("a customer without a line gets 404", async () => {
  const customer = await createVerifiedCustomer(await createTestWorld());
  expect((await customer.api.send("GET", "/credit-line")).status).toBe(404);
});

test("a line that owes anything cannot be closed", async () => {
  const luz = await createLineHolder(await createTestWorld());
  await luz.makePurchase(fromPesos(1_000));

  const response = await luz.customer.api.send("DELETE", "/credit-line");

  expect(response.body).toMatchObject({ status: 409, code: "line_has_balance", payoff: fromPesos(990) });
});

test("closing a line voids its live code", async () => {
  const luz = await createLineHolder(await createTestWorld());
  const { code } = await luz.createCode(fromPesos(1_000));

  expect(await luz.customer.api.delete("/credit-line")).toMatchObject({ status: "closed", available: 0 });

  const response = await luz.store.api.send("POST", "/pos/confirmations", { code, amount: fromPesos(1_000) });
  expect(response.body.code).toBe("purchase_code_void");
});

test("a reversal on a closed line brings it back to Home, and it can be paid beside a new line", async () => {
  const world = await createTestWorld();
  const luz = await createLineHolder(world);
  await luz.makePurchase(fromPesos(1_000));
  const repayment = await luz.payLine(fromPesos(990));
  await luz.customer.api.delete("/credit-line");
  await createLineHolder(world, { customer: luz.customer });
  const countHomeAccounts = async () => (await luz.customer.api.get("/home")).accounts.length;

  await reversePayment(world, repayment);
  const closedLine = await luz.customer.api.get(`/credit-line?creditLineId=${luz.line.id}`);
  expect(closedLine).toMatchObject({ status: "closed", used: fromPesos(990) });
  expect(await countHomeAccounts()).toBe(2);

  await luz.payLine(fromPesos(990));
  expect(await countHomeAccounts()).toBe(1);
  expect(await findDiscrepancies(world)).toEqual([]);
});

test("a purchase does not consume an overpayment made earlier that day", async () => {
  const world = await createTestWorld();
  const luz = await createLineHolder(world);
  await luz.makePurchase(fromPesos(1_000));
  await completeDuplicatePayments(world, luz.customer, { ...luz.target, amount: fromPesos(990) });

  await luz.makePurchase(fromPesos(500));

  expect((await luz.getLine()).used).toBe(fromPesos(495));
  expect((await luz.customer.api.get("/home")).owedToYou).toBe(fromPesos(990));
});
