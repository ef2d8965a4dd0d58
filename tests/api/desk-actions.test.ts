import { fromPesos } from "@lending/core/money.ts";
import { beforeEach, describe, expect, test } from "vitest";
import { createApprovedApplication, MOTO_LOAN_REQUEST } from "../support/applications.ts";
import { createLineHolder } from "../support/credit-line.ts";
import { createVerifiedCustomer } from "../support/customers.ts";
import { importDeskStores, runDeskAction } from "../support/desk.ts";
import { createApplicant } from "../support/loans.ts";
import { startWorld } from "../support/world.ts";

let world;

beforeEach(async () => {
  world = await startWorld({ startAt: "2027-01-15" });
  return world.close;
});

async function readClockDay() {
  return (await world.api.get("/dev/clock")).now.slice(0, 10);
}

describe("the till", () => {
  beforeEach(async () => {
    await importDeskStores(world);
  });

  async function createMotoCode() {
    const customer = await createVerifiedCustomer(world);
    return (await createApprovedApplication(world, customer, MOTO_LOAN_REQUEST)).purchaseCode;
  }

  test("confirms a product loan as the store that the customer chose", async () => {
    const { customer, store, request } = await createApplicant(world);
    const { purchaseCode } = await createApprovedApplication(world, customer, request);
    await runDeskAction(world, "confirm_sale", { code: purchaseCode.toLowerCase() });
    expect((await customer.api.get("/loans")).items).toMatchObject([{ store: { id: store.id } }]);
  });

  test("confirms a motorcycle loan as a dealer", async () => {
    expect(await runDeskAction(world, "confirm_sale", { code: await createMotoCode() })).toEqual({
      message: "Motorcycle loan: the sale of ₱100,000.00 is confirmed.",
    });
  });

  test("confirms a credit purchase at the typed price", async () => {
    const holder = await createLineHolder(world);
    const { code } = await holder.createCode(fromPesos(2_000));
    await runDeskAction(world, "confirm_sale", { code, price: "₱1,500.50" });
    expect((await holder.customer.api.get("/credit-line/transactions")).items).toMatchObject([
      { amount: 150_050 },
    ]);
  });

  test("looks up what to collect", async () => {
    expect(await runDeskAction(world, "look_up_code", { code: await createMotoCode() })).toEqual({
      message: "Luz Halimbawa has a loan for a price of ₱100,000.00. Collect ₱10,000.00 down.",
    });
  });

  test("passes on a refusal with its figure and code", async () => {
    expect(
      await runDeskAction(world, "confirm_sale", { code: await createMotoCode(), price: "99,000" }),
    ).toMatchObject({
      status: 422,
      detail: "The amount must be ₱100,000.00. (amount_mismatch)",
    });
  });

  test("refuses an unknown code", async () => {
    expect(await runDeskAction(world, "look_up_code", { code: "ABCD2345" })).toMatchObject({
      code: "purchase_code_not_found",
    });
  });
});

describe("the calendar", () => {
  test("moves ahead by a fixed duration", async () => {
    await runDeskAction(world, "advance_7_days");
    expect(await readClockDay()).toBe("2027-01-22");
  });

  test("reads a typed time as Manila's", async () => {
    await runDeskAction(world, "set_manila_time", { manilaTime: "2027-02-15T23:58" });
    expect((await world.api.get("/dev/clock")).now).toMatch(/^2027-02-15T15:58/);
  });

  test.each([
    ["2026-02-15T10:00", "only moves forward"],
    ["2207-02-15T10:00", "at most 6 years"],
  ])("refuses %s", async (manilaTime, expectedReason) => {
    expect((await runDeskAction(world, "set_manila_time", { manilaTime })).detail).toContain(expectedReason);
  });
});

test.each([
  [{ monthlyRate: "2.5%" }, "Monthly rate: Expected a fraction, such as 0.025."],
  [{ creditLimit: "plenty" }, "Credit limit: Expected pesos above zero, such as 1,500.00."],
  [{ statementDay: "15th" }, "Statement day: Expected a whole number, such as 15."],
])("the field of %o is named in its refusal", async (fields, detail) => {
  expect(
    await runDeskAction(world, "approve_application", { id: crypto.randomUUID(), ...fields }),
  ).toMatchObject({ status: 400, detail });
});

test("a second raffle is refused in the SQL's own words", async () => {
  await runDeskAction(world, "start_raffle");
  expect((await runDeskAction(world, "start_raffle")).detail).toMatch(
    /^Another raffle runs during that period/,
  );
});

describe("the request guards", () => {
  test.each(["https://other-site.example", "http://localhost:8081", "null"])(
    "refuse a post from the origin %s",
    async (origin) => {
      const { status } = await world.api.send("POST", "/dev/desk/advance_1_day", {}, { origin });
      expect([status, await readClockDay()]).toEqual([403, "2027-01-15"]);
    },
  );

  test.each(["text/plain", "application/x-www-form-urlencoded"])(
    "refuse %s, which needs no preflight",
    async (contentType) => {
      const body = { now: "2027-03-01T00:00:00Z" };
      await world.api.send("POST", "/dev/clock", body, { "content-type": contentType });
      expect(await readClockDay()).toBe("2027-01-15");
    },
  );

  test.each(["/dev", "/dev/sms"])("refuse %s under another site's host name", async (url) => {
    const response = await world.server.http.inject({ url, headers: { host: "other-site.example:3000" } });
    expect(response.statusCode).toBe(403);
  });

  test("accept the desk's own page at an address on the local network", async () => {
    const headers = { host: "192.0.2.10:3000", origin: "http://192.0.2.10:3000" };
    await world.server.http.inject({ method: "POST", url: "/dev/desk/advance_1_day", body: {}, headers });
    expect(await readClockDay()).toBe("2027-01-16");
  });
});
