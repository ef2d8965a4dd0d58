import { routes } from "@lending/core/api/routes.ts";
import { DAY_MS } from "@lending/core/day.ts";
import { fromPesos } from "@lending/core/money.ts";
import { expect, test } from "vitest";
import { MOTO_LOAN_REQUEST } from "../support/applications.ts";
import { generatePhone } from "../support/customers.ts";
import { createBorrower } from "../support/loans.ts";
import { listSms } from "../support/sign-in.ts";
import { createTestWorld } from "../support/test-world.ts";

const amount = fromPesos(100);
const RATE_LIMITED = { status: 429, code: "rate_limited" };

function createWorldWithLimitOfOne() {
  return createTestWorld({ environment: { RATE_LIMIT_COSTLY_PER_CUSTOMER: "1" } });
}

test("every customer route that creates a resource, takes a file or renders a PDF is declared costly", () => {
  const unlimitedRoutes = Object.entries(routes)
    .filter(([, spec]) => spec.isIdempotent || spec.rawBody || spec.responseType === "application/pdf")
    .filter(([, spec]) => spec.auth === "customer" && !spec.isCostly);
  expect(unlimitedRoutes.map(([key]) => key)).toEqual([]);
});

test("a customer at the hourly limit starts no more repayments", async () => {
  const world = await createWorldWithLimitOfOne();
  const { startPayment } = await createBorrower(world);
  await startPayment(amount);
  await expect(startPayment(amount)).rejects.toThrow("rate_limited");
  expect(await world.runSql("select id from repayments")).toHaveLength(1);
});

test("a customer at the hourly limit of a document can still pay", async () => {
  const { customer, loan, startPayment } = await createBorrower(await createWorldWithLimitOfOne());
  const path = `/loans/${loan.id}/disclosure.pdf`;
  await customer.api.get(path);
  expect((await customer.api.send("GET", path)).body).toMatchObject(RATE_LIMITED);
  expect(await startPayment(amount)).toMatchObject({ status: "pending" });
});

test("a HEAD request, which also renders the document, counts toward its limit", async () => {
  const { customer, loan } = await createBorrower(await createWorldWithLimitOfOne());
  const path = `/loans/${loan.id}/disclosure.pdf`;
  await customer.api.send("HEAD", path);
  expect((await customer.api.send("GET", path)).body).toMatchObject(RATE_LIMITED);
});

test("one customer's limit affects neither another customer nor their store", async () => {
  const world = await createWorldWithLimitOfOne();
  const { store } = await createBorrower(world);
  expect((await createBorrower(world, { store })).loan).toMatchObject({ status: "active" });
});

test("one address cannot use up the daily ceiling on SMS", async () => {
  const world = await createTestWorld({
    environment: { RATE_LIMIT_COSTLY_PER_ADDRESS: "1", TRUST_PROXY: "127.0.0.0/8" },
  });
  const statuses = [];
  for (const address of ["192.0.2.1", "192.0.2.1", "192.0.2.2"]) {
    const headers = { "x-forwarded-for": address };
    statuses.push(
      (await world.api.send("POST", "/auth/request-otp", { phone: generatePhone() }, headers)).status,
    );
  }
  expect(statuses).toEqual([200, 429, 200]);
  expect(await listSms(world)).toHaveLength(2);
});

test("documents beyond the server's queue are refused, and the others are served", async () => {
  const { customer, loan } = await createBorrower(await createTestWorld(), MOTO_LOAN_REQUEST);
  const responses = await Promise.all(
    Array.from({ length: 20 }, () => customer.api.send("GET", `/loans/${loan.id}/disclosure.pdf`)),
  );
  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200, 429]));
});

test("an idempotency key is kept for 30 days", async () => {
  const world = await createTestWorld();
  const { customer, target } = await createBorrower(world);
  const startPayment = () =>
    customer.api.post("/repayments", { ...target, amount }, { "idempotency-key": "a" });
  const { id } = await startPayment();
  await world.advanceClock(29 * DAY_MS);
  expect(await startPayment()).toMatchObject({ id });
  await world.advanceClock(DAY_MS);
  expect(await world.runSql("select key from idempotency_keys")).toEqual([]);
});
