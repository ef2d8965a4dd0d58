import assert from "node:assert/strict";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@lending/core/day.ts";
import { signAccessToken, verifyRefreshToken } from "@lending/server/features/auth/tokens.ts";
import { createImage, PROFILE } from "../../support/customers.ts";
import { createClient } from "../client.ts";
import { isDeletable } from "../model/customer.ts";
import type { Customer } from "../model/records.ts";
import { getToday, type Simulation, waitBetween, waitUntil } from "../simulation.ts";
import { runCreditLine } from "./credit-line.ts";
import { runDeposit } from "./deposit.ts";
import { runLoan } from "./loan.ts";
import { callOpsFunction, waitForOperator } from "./operator.ts";
import { claimMoneyOwed } from "./payouts.ts";

type ProductActor = (simulation: Simulation, customer: Customer) => Promise<void>;

const PRODUCT_ACTORS = {
  product: (simulation, customer) => runLoan(simulation, customer, "product"),
  moto: (simulation, customer) => runLoan(simulation, customer, "moto"),
  credit: runCreditLine,
  deposit: runDeposit,
} satisfies Record<string, ProductActor>;

const PRODUCT_WEIGHTS = { product: 4, moto: 1, credit: 3, deposit: 3 };
const HABIT_WEIGHTS = { early: 2, punctual: 2, last_minute: 2, late: 3, defaulting: 2 };
const PHOTO = await createImage().jpeg().toBuffer();

/** Joins in the first 80% of the run, uses one or more products side by side, and may then leave. */
export async function runCustomer(simulation: Simulation, index: number) {
  const { timeline, random, activityEndMs } = simulation;
  const joinWindowMs = Math.round(0.8 * (activityEndMs - timeline.getTime()));
  await waitUntil(simulation, timeline.getTime() + random.drawInteger(0, joinWindowMs));
  const customer = await signUp(simulation, `+63997${String(index).padStart(7, "0")}`);
  await verifyIdentity(simulation, customer);

  const products = new Set([random.drawWeighted(PRODUCT_WEIGHTS)]);
  while (random.drawBoolean(0.25)) products.add(random.drawWeighted(PRODUCT_WEIGHTS));
  for (const product of products) {
    timeline.spawnTask(async () => {
      await runProduct(simulation, customer, PRODUCT_ACTORS[product]);
      products.delete(product);
      if (products.size === 0 && random.drawBoolean(0.6)) await requestDeletion(simulation, customer);
    });
  }
}

async function signUp(simulation: Simulation, phone: string) {
  const { host, random, latestSmsByPhone } = simulation;
  const anonymousClient = createClient(simulation);
  await anonymousClient.post("/auth/request-otp", { phone });
  const [code] = /\d{6}/.exec(latestSmsByPhone.get(phone)!)!;
  const { user, refreshToken } = await anonymousClient.post("/auth/verify-otp", { phone, code });
  const claims = verifyRefreshToken(host.getServer().context, refreshToken);
  const customer: Customer = {
    id: user.id,
    client: createClient(simulation, () => signAccessToken(host.getServer().context, claims!)),
    habit: random.drawWeighted(HABIT_WEIGHTS),
    accounts: [],
    checkouts: [],
    requestedPayout: 0,
    paidOut: 0,
  };
  simulation.countEvent("customers joined");
  return customer;
}

async function verifyIdentity(simulation: Simulation, customer: Customer) {
  for (const kind of ["id", "selfie"]) {
    await customer.client.put(`/kyc/photos/${kind}`, PHOTO, { "content-type": "image/jpeg" });
  }
  await customer.client.post("/kyc", PROFILE);
  await waitForOperator(simulation, HOUR_MS, 3 * DAY_MS);
  await callOpsFunction(simulation, "verify_kyc($1)", [customer.id]);
  simulation.customers.push(customer);
}

async function runProduct(simulation: Simulation, customer: Customer, runActor: ProductActor) {
  do {
    await waitBetween(simulation, HOUR_MS, 120 * DAY_MS);
    await runActor(simulation, customer);
    await claimMoneyOwed(simulation, customer);
  } while (simulation.random.drawBoolean(0.15));
}

async function requestDeletion(simulation: Simulation, customer: Customer) {
  await waitBetween(simulation, MINUTE_MS, 30 * DAY_MS);
  const { isSuccess, description } = await customer.client.send("DELETE", "/me");
  assert.equal(isSuccess, isDeletable(customer, getToday(simulation)), description);
  simulation.countEvent(isSuccess ? "customers deleted" : "customers refused deletion");
  if (!isSuccess) return;
  customer.isDeleted = true;
  for (const account of customer.accounts) {
    if (account.kind === "credit_line") account.isClosed = true;
    if (account.kind === "deposit" && !account.payout) account.isDiscarded = true;
  }
}
