import { hash } from "node:crypto";
import { describe, expect, test } from "vitest";
import { createVerifiedCustomer, signIn, submitKyc } from "../support/customers.ts";
import { readNotifications } from "../support/notifications.ts";
import { drawRaffle, PRIZES, startRaffle, visitDaily } from "../support/raffle.ts";
import { createTestWorld } from "../support/test-world.ts";

const SEED = "07-19-22-31-40-55";
const AFTER_DRAW_TIME = "2027-04-01";

/** Follows "Repeating a draw" in docs/raffle.md, and shares no code with the draw itself. */
async function repeatDrawAsAuditor(world, raffleId) {
  const [{ seed, prizes }] = await world.runSql("select * from ops.raffles where id = $1", [raffleId]);
  const entries = await world.runSql("select * from ops.raffle_entries where raffle_id = $1", [raffleId]);
  const orderedEntries = entries
    .filter((entry) => !entry.isExcluded)
    .map((entry) => ({ ...entry, digest: hash("sha256", seed + entry.entryId) }))
    .sort((left, right) => (left.digest < right.digest ? -1 : 1));
  const winners = [];
  for (const prize of prizes) {
    const entry = orderedEntries.find(({ userId }) => winners.every((winner) => winner.userId !== userId));
    if (entry) winners.push({ prize, userId: entry.userId, entryId: entry.entryId });
  }
  return winners;
}

async function createWorldWithRaffle(options) {
  const world = await createTestWorld();
  return { world, raffleId: await startRaffle(world, options) };
}

test("an auditor who repeats the draw gets the same winners", async () => {
  const prizes = Array.from({ length: 6 }, (_, index) => `Prize ${index + 1}`);
  const { world, raffleId } = await createWorldWithRaffle({ prizes });
  for (const visitCount of [0, 0, 1, 1, 2, 3, 5, 12]) {
    await visitDaily(world, await createVerifiedCustomer(world), visitCount);
  }
  await world.setClock(AFTER_DRAW_TIME);

  const winners = await drawRaffle(world, raffleId, SEED);

  expect(winners.map((winner) => winner.rank)).toEqual([1, 2, 3, 4, 5, 6]);
  expect(winners).toMatchObject(await repeatDrawAsAuditor(world, raffleId));
});

test("the draw can still be repeated after an excluded customer is verified", async () => {
  const { world, raffleId } = await createWorldWithRaffle();
  await createVerifiedCustomer(world);
  const ben = await signIn(world);
  await submitKyc(ben);
  await world.setClock(AFTER_DRAW_TIME);
  const winners = await drawRaffle(world, raffleId);

  await world.runSql("select ops.verify_kyc($1)", [ben.id]);

  expect(winners).toMatchObject(await repeatDrawAsAuditor(world, raffleId));
});

test("unverified and deleted customers cannot win, even with prizes left over", async () => {
  const { world, raffleId } = await createWorldWithRaffle();
  const luz = await createVerifiedCustomer(world, { fullName: "Luz Peña" });
  await signIn(world);
  await (await createVerifiedCustomer(world)).api.delete("/me");
  await world.setClock(AFTER_DRAW_TIME);

  expect(await drawRaffle(world, raffleId)).toMatchObject([
    { rank: 1, prize: PRIZES[0], userId: luz.id, fullName: "Luz Peña", phone: luz.phone },
  ]);
});

test("each customer sees the seed and only their own prize", async () => {
  const { world, raffleId } = await createWorldWithRaffle();
  const luz = await createVerifiedCustomer(world);
  const ben = await signIn(world);
  await world.setClock(AFTER_DRAW_TIME);

  await drawRaffle(world, raffleId, SEED);

  expect(await luz.api.get("/raffle")).toMatchObject({
    status: "drawn",
    result: { seed: SEED, prize: PRIZES[0] },
  });
  expect(await ben.api.get("/raffle")).toMatchObject({
    status: "drawn",
    result: { seed: SEED, prize: null },
  });
});

test("a winner is told in the feed", async () => {
  const { world, raffleId } = await createWorldWithRaffle();
  const luz = await createVerifiedCustomer(world);
  await world.setClock(AFTER_DRAW_TIME);

  await drawRaffle(world, raffleId);

  expect(await readNotifications(luz, "raffle_prize")).toMatchObject([{ raffleId, prize: PRIZES[0] }]);
});

test("the audit log records the start and the draw", async () => {
  const { world, raffleId } = await createWorldWithRaffle();
  await world.setClock(AFTER_DRAW_TIME);
  await drawRaffle(world, raffleId, SEED);

  expect(await world.runSql("select * from ops.audit_log where action like '%raffle'")).toMatchObject([
    { action: "draw_raffle", details: { id: raffleId, seed: SEED } },
    { action: "start_raffle", details: { id: raffleId, prizes: PRIZES } },
  ]);
});

test("a raffle without entries can be cancelled", async () => {
  const { world, raffleId } = await createWorldWithRaffle();
  await world.runSql("select ops.cancel_raffle($1)", [raffleId]);
  expect(await world.runSql("select * from ops.raffles")).toEqual([]);
});

describe("the operator is refused", () => {
  test("a cancellation after the first entry", async () => {
    const { world, raffleId } = await createWorldWithRaffle();
    await signIn(world);
    await expect(world.runSql("select ops.cancel_raffle($1)", [raffleId])).rejects.toThrow(
      "cannot be cancelled",
    );
  });

  test("a draw before the draw time", async () => {
    const { world, raffleId } = await createWorldWithRaffle({ drawAt: "2027-03-31 18:00" });
    await world.setClock("2027-03-31 17:59");
    await expect(drawRaffle(world, raffleId)).rejects.toThrow("takes entries until 2027-03-31 18:00");
  });

  test("all but one of several draws at once", async () => {
    const { world, raffleId } = await createWorldWithRaffle();
    await world.setClock(AFTER_DRAW_TIME);

    const results = await Promise.allSettled(
      ["1", "2", "3"].map((seed) => drawRaffle(world, raffleId, seed)),
    );

    const messages = results.flatMap((result) => result.reason?.message ?? []);
    expect(messages).toEqual(Array(2).fill(expect.stringContaining("a draw is final")));
  });

  test("a draw with a missing or padded seed", async () => {
    const { world, raffleId } = await createWorldWithRaffle();
    await world.setClock(AFTER_DRAW_TIME);
    for (const seed of [null, "", " 123", "123\n"]) {
      await expect(drawRaffle(world, raffleId, seed)).rejects.toThrow("Give the publicly drawn number");
    }
  });

  test("a draw of an unknown raffle", async () => {
    const world = await createTestWorld();
    await expect(drawRaffle(world, null)).rejects.toThrow("Copy the id from ops.raffles");
  });

  test("a raffle that overlaps another", async () => {
    const { world } = await createWorldWithRaffle({ drawAt: "2027-02-01 18:00" });
    await expect(startRaffle(world, { startsAt: "2027-02-01 17:59" })).rejects.toThrow("Another raffle runs");
  });

  test.each([
    ["'2027-03-01', '2027-02-01', array['A phone'], 'P-1'", "a later draw_at"],
    ["null, '2027-02-01', array['A phone'], 'P-1'", "a later draw_at"],
    ["'2027-01-01', '2072-02-01', array['A phone'], 'P-1'", "Check the years"],
    ["'2027-01-01', '2027-02-01', '{}', 'P-1'", "Give 1 to 1,000 prizes"],
    ["'2027-01-01', '2027-02-01', null, 'P-1'", "Give 1 to 1,000 prizes"],
    ["'2027-01-01', '2027-02-01', array['A phone', null], 'P-1'", "Give 1 to 1,000 prizes"],
    ["'2027-01-01', '2027-02-01', array['A phone'], ' '", "permit_number"],
  ])("start_raffle(%s)", async (argumentList, expectedMessage) => {
    const world = await createTestWorld();
    await expect(world.runSql(`select ops.start_raffle(${argumentList})`)).rejects.toThrow(expectedMessage);
  });
});
