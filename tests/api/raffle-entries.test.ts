import { randomUUID } from "node:crypto";
import { runTransaction } from "@lending/server/db/transaction.ts";
import { awardRaffleEntries } from "@lending/server/features/raffle/award-entries.ts";
import { expect, test } from "vitest";
import { signIn } from "../support/customers.ts";
import { readAllPages } from "../support/pages.ts";
import { countEntries, PERMIT_NUMBER, PRIZES, startRaffle, visitDaily } from "../support/raffle.ts";
import { createTestWorld } from "../support/test-world.ts";

test("signing in twice in a day earns one entry", async () => {
  const world = await createTestWorld();
  const raffleId = await startRaffle(world);
  const { phone } = await signIn(world);
  await world.setClock("2027-01-15 20:00");
  const luz = await signIn(world, phone);

  expect(await luz.api.get("/raffle/entries")).toMatchObject({
    items: [{ raffleId, userId: luz.id, reason: "login" }],
    nextCursor: null,
  });
});

test("the raffle shows its dates, prizes, permit and the customer's own entries", async () => {
  const world = await createTestWorld();
  const id = await startRaffle(world);
  const luz = await signIn(world);
  await signIn(world);

  expect(await luz.api.get("/raffle")).toEqual({
    id,
    startsAt: "2026-12-31T16:00:00.000Z",
    drawAt: "2027-03-31T10:00:00.000Z",
    prizes: PRIZES,
    permitNumber: PERMIT_NUMBER,
    status: "open",
    entryCount: 1,
    entryCountByReason: { login: 1, repayment: 0, new_product: 0 },
    result: null,
  });
});

test("opening the app 12 times at once earns one entry and one notification", async () => {
  const world = await createTestWorld();
  const luz = await signIn(world);
  const raffleId = await startRaffle(world);

  await Promise.all(Array.from({ length: 12 }, () => luz.api.post("/raffle/visits")));

  expect(await countEntries(luz)).toMatchObject({ login: 1 });
  expect((await luz.api.get("/notifications")).items).toMatchObject([
    { type: "raffle_entry", raffleId, reason: "login" },
  ]);
});

test("the daily limit resets at midnight in Manila, not in UTC", async () => {
  const world = await createTestWorld({ startAt: "2027-01-15 00:01" });
  await startRaffle(world);
  const luz = await signIn(world);

  await world.setClock("2027-01-15 23:59");
  await luz.api.post("/raffle/visits");
  expect(await countEntries(luz)).toMatchObject({ login: 1 });

  await world.setClock("2027-01-16 00:01");
  await luz.api.post("/raffle/visits");
  expect(await countEntries(luz)).toMatchObject({ login: 2 });
});

test("a raffle is hidden until it starts", async () => {
  const world = await createTestWorld();
  await startRaffle(world, { startsAt: "2027-01-15 12:00" });
  const luz = await signIn(world);

  expect((await luz.api.send("GET", "/raffle")).status).toBe(404);
  expect((await luz.api.get("/raffle/entries")).items).toEqual([]);
});

test("a sign-in before the start earns nothing and leaves that day's entry to be earned", async () => {
  const world = await createTestWorld();
  await startRaffle(world, { startsAt: "2027-01-15 12:00" });
  const luz = await signIn(world);

  await world.setClock("2027-01-15 12:00");
  expect(await countEntries(luz)).toMatchObject({ login: 0 });

  await luz.api.post("/raffle/visits");
  expect(await countEntries(luz)).toMatchObject({ login: 1 });
});

test("nothing is earned from the draw time on", async () => {
  const world = await createTestWorld();
  await startRaffle(world, { drawAt: "2027-01-20 18:00" });
  const luz = await signIn(world);

  await world.setClock("2027-01-20 18:00");
  await luz.api.post("/raffle/visits");

  expect(await luz.api.get("/raffle")).toMatchObject({ status: "closed", entryCount: 1 });
});

test("closing a raffle waits for an entry that is not yet committed", async () => {
  const world = await createTestWorld();
  const luz = await signIn(world);
  await startRaffle(world, { drawAt: "2027-01-20 18:00" });

  const { closing } = await runTransaction(world.server.context, async (tx) => {
    await awardRaffleEntries(tx, [
      { userId: luz.id, reason: "repayment", sourceId: randomUUID(), earnedAt: tx.now },
    ]);
    const clockChange = world.setClock("2027-01-20 18:00");
    const waitingLocks = world.db
      .selectFrom("pg_stat_activity")
      .select("pid")
      .where("datname", "=", world.db.fn("current_database"))
      .where("waitEvent", "=", "relation");
    await expect.poll(() => waitingLocks.execute(), { timeout: 10_000 }).toHaveLength(1);
    return { closing: clockChange };
  });
  await closing;

  expect(await world.runSql("select status, entry_count from ops.raffles")).toEqual([
    { status: "closed", entryCount: 1 },
  ]);
});

test("each raffle keeps its own entries, even on a day that two share", async () => {
  const world = await createTestWorld();
  const firstId = await startRaffle(world, { drawAt: "2027-01-15 18:00" });
  const secondId = await startRaffle(world, { startsAt: "2027-01-15 18:00" });
  const luz = await signIn(world);
  await world.setClock("2027-01-15 19:00");
  await luz.api.post("/raffle/visits");

  expect((await luz.api.get("/raffle/entries")).items).toMatchObject([{ raffleId: secondId }]);
  expect((await luz.api.get(`/raffle/entries?raffleId=${firstId}`)).items).toMatchObject([
    { raffleId: firstId },
  ]);
});

test("an entry count omits the entries of an earlier raffle", async () => {
  const world = await createTestWorld();
  const firstId = await startRaffle(world, { drawAt: "2027-01-15 18:00" });
  await startRaffle(world, { startsAt: "2027-01-15 18:00" });
  const luz = await signIn(world);
  await visitDaily(world, luz, 2);

  expect((await luz.api.get(`/raffle?raffleId=${firstId}`)).entryCount).toBe(1);
  expect((await luz.api.get("/raffle")).entryCount).toBe(2);
  expect((await luz.api.get("/home")).raffle.entryCount).toBe(2);
});

test("entries come in pages, newest first", async () => {
  const world = await createTestWorld();
  await startRaffle(world);
  const luz = await signIn(world);
  await visitDaily(world, luz, 31);

  const pages = await readAllPages(luz.api, "/raffle/entries");

  const times = pages.flat().map((entry) => Date.parse(entry.createdAt));
  expect(pages.map((page) => page.length)).toEqual([30, 2]);
  expect(times).toEqual([...new Set(times)].sort((left, right) => right - left));
});
