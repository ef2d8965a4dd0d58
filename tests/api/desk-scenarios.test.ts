import { DAY_MS, MINUTE_MS } from "@lending/core/day.ts";
import { fromPesos } from "@lending/core/money.ts";
import { SCENARIOS } from "@lending/dev-server/desk/scenarios.ts";
import { beforeEach, expect, test } from "vitest";
import { findDiscrepancies } from "../support/audit.ts";
import { signIn } from "../support/customers.ts";
import { importDeskStores, setUpCheck } from "../support/desk.ts";
import { countEntries, startRaffle } from "../support/raffle.ts";
import { listSms, sendOtpRequest } from "../support/sign-in.ts";
import { startWorld } from "../support/world.ts";

let world;

beforeEach(async () => {
  world = await startWorld({ startAt: "2027-01-15" });
  await importDeskStores(world);
  return world.close;
});

async function signInForCheck(checkNumber) {
  return signIn(world, await setUpCheck(world, checkNumber));
}

async function setUpEveryCheck() {
  for (const { checkNumber } of SCENARIOS) await setUpCheck(world, checkNumber);
}

async function readFirstItem(customer, path) {
  const { items } = await customer.api.get(path);
  return customer.api.get(`${path}/${items[0].id}`);
}

test("there is a scenario for each of the 12 checks", () => {
  expect(SCENARIOS.map((scenario) => scenario.checkNumber)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
});

test("check 1 gives a number that is not Philippine", async () => {
  expect(await sendOtpRequest(world, await setUpCheck(world, 1))).toMatchObject({
    code: "phone_not_philippine",
  });
});

test.each([2, 3, 4, 8])("check %i starts with a verified customer who holds nothing", async (checkNumber) => {
  const customer = await signInForCheck(checkNumber);
  expect(await customer.api.get("/home")).toMatchObject({
    kycStatus: "verified",
    accounts: [],
    applications: [],
  });
});

test("check 5 starts with a live code that expires ten minutes later", async () => {
  const customer = await signInForCheck(5);
  expect(await readFirstItem(customer, "/applications")).toMatchObject({
    status: "approved",
    purchaseCode: expect.any(String),
  });
  await world.advanceClock(10 * MINUTE_MS + 5000);
  expect(await readFirstItem(customer, "/applications")).toMatchObject({
    status: "expired",
    purchaseCode: null,
  });
});

test("check 6 starts with ₱19,500 used of ₱20,000", async () => {
  const customer = await signInForCheck(6);
  expect(await customer.api.get("/credit-line")).toMatchObject({
    limit: fromPesos(20_000),
    used: fromPesos(19_500),
  });
});

test("check 7 starts with a month's cashback at the cap", async () => {
  const customer = await signInForCheck(7);
  expect(await customer.api.get("/credit-line")).toMatchObject({ cashbackThisMonth: fromPesos(1_250) });
});

test("check 9 starts on the day after an unpaid due date", async () => {
  const loan = await readFirstItem(await signInForCheck(9), "/loans");
  expect(loan.installments[0]).toMatchObject({
    dueDate: "2027-01-14",
    status: "late",
    penalty: fromPesos(106),
  });
});

test("check 9 is late even when the previous month lacks yesterday's date", async () => {
  await world.setClock("2027-03-31");
  const loan = await readFirstItem(await signInForCheck(9), "/loans");
  expect(loan.installments[0]).toMatchObject({ dueDate: "2027-03-28", status: "late" });
});

test("a backdated loan starts while due work runs without pause", async () => {
  let isSettingUp = true;
  const customerPromise = signInForCheck(9).finally(() => (isSettingUp = false));
  while (isSettingUp) await world.server.scheduler.runDueWork();
  expect(await readFirstItem(await customerPromise, "/loans")).toMatchObject({
    startDate: "2026-12-14",
    status: "overdue",
  });
});

test.each([10, 11])("check %i starts with an installment that is due", async (checkNumber) => {
  const loan = await readFirstItem(await signInForCheck(checkNumber), "/loans");
  expect(loan.installments[0]).toMatchObject({ dueDate: "2027-01-20", status: "due" });
});

test("check 12 starts with no entry in the running raffle", async () => {
  await startRaffle(world);
  await setUpCheck(world, 12);
  expect(await world.runSql("select entry_count from ops.raffles")).toEqual([{ entryCount: 0 }]);
});

test("check 12 starts a raffle if the last one has ended", async () => {
  await startRaffle(world);
  await world.advanceClock(100 * DAY_MS);
  expect(await countEntries(await signInForCheck(12))).toMatchObject({ login: 1 });
});

test("simultaneous set-ups make different customers", async () => {
  const phones = await Promise.all([setUpCheck(world, 2), setUpCheck(world, 2)]);
  expect(phones.toSorted()).toEqual(["0900 002 0001", "0900 002 0002"]);
});

test("no scenario moves the shared clock", async () => {
  const clockBefore = await world.runSql("select offset_ms from dev.clock");
  await setUpEveryCheck();
  expect(await world.runSql("select offset_ms from dev.clock")).toEqual(clockBefore);
});

test("no scenario puts a text in the SMS inbox", async () => {
  await setUpEveryCheck();
  expect(await listSms(world)).toEqual([]);
});

test("the audit agrees after every scenario", async () => {
  await setUpEveryCheck();
  expect(await findDiscrepancies(world)).toEqual([]);
});
