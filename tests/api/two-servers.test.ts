import { fromPesos } from "@lending/core/money.ts";
import { expect, onTestFinished, test } from "vitest";
import { createApiClient } from "../support/api-client.ts";
import { findDiscrepancies } from "../support/audit.ts";
import { createLineHolder } from "../support/credit-line.ts";
import { generatePhone, requestOtp } from "../support/customers.ts";
import { connectLive } from "../support/live.ts";
import { createBorrower } from "../support/loans.ts";
import { reportOutcome } from "../support/payments.ts";
import { startDevServerProcess } from "../support/server-process.ts";
import { createTestWorld } from "../support/test-world.ts";
import { parseManilaTime } from "../support/world.ts";

/** The world's server runs in this process, and the other in its own. */
async function startTwoServers() {
  const world = await createTestWorld();
  const otherServer = await startDevServerProcess(world.config);
  onTestFinished(() => otherServer.stop());
  return { world, otherServer, servers: [world, otherServer] };
}

test("a socket on one server hears of a payment settled on the other", async () => {
  const { world, otherServer } = await startTwoServers();
  const borrower = await createBorrower(world);
  const live = await connectLive(otherServer, borrower.customer);
  const repayment = await borrower.startPayment(fromPesos(2120));
  await reportOutcome(world, repayment, "succeeded");
  expect(await live.waitForMessage({ type: "repayment", status: "succeeded" })).toMatchObject({
    id: repayment.id,
  });
});

test("wrong sign-in codes on both servers count toward one lock", async () => {
  const { world, otherServer, servers } = await startTwoServers();
  const phone = generatePhone();
  const code = await requestOtp(world, phone);
  const wrongCode = code === "000000" ? "000001" : "000000";
  await Promise.all(
    Array.from({ length: 5 }, (_, index) =>
      servers[index % 2].api.send("POST", "/auth/verify-otp", { phone, code: wrongCode }),
    ),
  );
  expect((await otherServer.api.send("POST", "/auth/verify-otp", { phone, code })).status).toBe(429);
});

test("a code confirmed on both servers at once does not pass the credit limit", async () => {
  const { world, servers } = await startTwoServers();
  const { store, createCode } = await createLineHolder(world, { creditLimit: 20_000 });
  const amount = fromPesos(15_000);
  const { code } = await createCode(amount);
  const tills = servers.map((server) => createApiClient(server.url, () => store.key));
  await Promise.all(
    Array.from({ length: 8 }, (_, index) =>
      tills[index % 2].send("POST", "/pos/confirmations", { code, amount }),
    ),
  );
  expect(await world.runSql("select amount from credit_txns")).toEqual([{ amount }]);
});

test("midnight's work is done once", async () => {
  const { world, servers } = await startTwoServers();
  await Promise.all(Array.from({ length: 10 }, () => createBorrower(world)));
  for (const midnight of ["2027-02-08 00:00", "2027-02-16 00:00"]) {
    await Promise.all(servers.map(({ api }) => api.post("/dev/clock", { now: parseManilaTime(midnight) })));
  }
  expect(
    await world.runSql("select id from notifications where event ->> 'type' = 'installment_due'"),
  ).toHaveLength(10);
  expect(await world.runSql("select amount from journal_entries where kind = 'penalty'")).toHaveLength(10);
  expect(await findDiscrepancies(world)).toEqual([]);
});
